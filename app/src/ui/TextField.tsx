import { charCount } from '@classround/core'
import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { useInk, useLook } from '../theme/LookProvider'
import { CORNER, GAP, TAP_SIZE, TEXT_SIZES } from '../theme/measures'
import { Icon } from './Icon'
import { Locked } from './locked'
import { usePageScroll } from './pageScroll'
import { Line, Stack } from './Stack'
import { faceOf, Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export interface TextFieldProps extends TextInputProps {
  label: string
  error?: string
  hint?: string
  /** Shows a counter. Nothing is cut off: going over is an error. */
  limit?: number
  ref?: Ref<{ focus(): void }>
}

function Input({
  invalid,
  style,
  ...rest
}: TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }): ReactNode {
  const ink = useInk()
  return (
    <TextInput
      {...rest}
      readOnly={use(Locked) || rest.readOnly}
      aria-invalid={invalid}
      placeholderTextColor={ink.muted}
      keyboardAppearance={useLook().dark ? 'dark' : 'light'}
      style={[
        styles.input,
        rest.multiline && styles.paragraph,
        {
          color: ink.text,
          backgroundColor: ink.field,
          borderColor: invalid ? ink.danger : ink.outline,
        },
        style,
      ]}
    />
  )
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Line gap="xs">
      <Icon name="alert-circle-outline" size={16} tone="danger" />
      <Text size="small" tone="danger" role="alert" aria-live="polite" grow>
        {message}
      </Text>
    </Line>
  )
}

export function TextField({ label, error, hint, limit, ref, ...rest }: TextFieldProps): ReactNode {
  const input = useRef<TextInput>(null)
  const page = usePageScroll()
  // Forms focus their first error through this.
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        page?.bringIntoView(input.current)
        input.current?.focus()
      },
    }),
    [page],
  )
  const length = charCount(rest.value ?? '')
  return (
    <Stack gap="xs">
      <Line>
        <Text size="small" weight="bold" tone="accent" grow>
          {label}
        </Text>
        {limit !== undefined && (
          <Text size="caption" tone={length > limit ? 'danger' : 'muted'}>
            {length} / {limit}
          </Text>
        )}
      </Line>
      <Input {...rest} ref={input} aria-label={label} invalid={!!error} />
      <FieldError message={error} />
      {!!hint && !error && (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  )
}

/** A text field bound to a form. Typing in it renders nothing else. */
export function FormField<T extends FieldValues, Out>({
  control,
  name,
  deps,
  ...rest
}: TextFieldProps & {
  control: Control<T, unknown, Out>
  name: FieldPath<T>
  /** Another field to check again when this one changes. */ deps?: FieldPath<T>
}): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps } })
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string
  value: string
  onChange: (text: string) => void
}): ReactNode {
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" size={18} tone="muted" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: TAP_SIZE + 2,
    borderWidth: 1,
    borderRadius: CORNER.input,
    paddingHorizontal: GAP.md,
    paddingVertical: 10,
    ...faceOf('regular'),
    fontSize: TEXT_SIZES.body.fontSize,
  },
  paragraph: { minHeight: 72, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 38 },
  searchIcon: { position: 'absolute', left: GAP.md, pointerEvents: 'none' },
})
