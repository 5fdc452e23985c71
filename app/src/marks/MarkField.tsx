import type { ReactNode } from 'react'
import { TextField, type TextFieldProps } from '../ui/TextField'
import type { Field } from './marksForm'
import type { Entry } from './teamEntries'

/** What every field of the screen shares. Keep it stable. */
export interface Wiring {
  type: (field: Field, text: string) => void
  register: (field: Field, input: { focus(): void } | null) => void
  focus: (field: Field) => void
  /** Moves on from this field, as Enter does. */
  next: (field: Field) => void
}

export function MarkField({
  entry: { field, text, error },
  wiring,
  ...rest
}: TextFieldProps & { entry: Entry; wiring: Wiring }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="next"
      autoComplete="off"
      selectTextOnFocus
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
}
