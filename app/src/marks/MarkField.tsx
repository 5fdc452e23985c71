import { memo, type ReactNode } from 'react'
import { Platform, type TextInputProps } from 'react-native'
import { TextField, type TextFieldProps } from '../ui/TextField'
import type { Entry, Field } from './marksForm'
import type { Typing } from './typing'

/** What every field of the screen shares. Keep it stable. */
export interface Wiring {
  typing: Typing
  type: (field: Field, text: string) => void
  register: (field: Field, input: { focus(): void } | null) => void
  focus: (field: Field) => void
  /** Moves on from this field, as Enter does. */
  next: (field: Field) => void
}

/** On the web, selectTextOnFocus selects a moment late, and a quick typist's first digit is lost. */
const SELECTING: TextInputProps =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true }

export const MarkField = memo(function MarkField({
  field,
  text,
  error,
  wiring,
  ...rest
}: TextFieldProps & Entry & { wiring: Wiring }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="next"
      autoComplete="off"
      {...SELECTING}
      // The keyboard stays up between fields. The web build does not know submitBehavior.
      blurOnSubmit={false}
      {...rest}
      ref={(input) => wiring.register(field, input)}
      value={text}
      error={error}
      onChangeText={(typed) => wiring.type(field, typed)}
      onSubmitEditing={() => wiring.next(field)}
    />
  )
})
