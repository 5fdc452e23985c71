import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { DateTimePicker, DateTimePickerAndroid } from '../device/datePicker'
import { useInk, useLook } from '../theme/LookProvider'
import { Button } from '../ui/Button'
import { Line } from '../ui/Stack'

export interface DateTimeProps {
  label: string
  /** An instant, or `NO_DATE` where dates are typed. */
  value: string
  invalid: boolean
  onChange: (value: string) => void
}

/** A local date and time, picked with the platform's own controls. */
export function DateTimeInput({ label, value: instant, onChange }: DateTimeProps): ReactNode {
  const { dark } = useLook()
  const { accent } = useInk()
  const value = new Date(instant)
  const picker = {
    value,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString()),
  }
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        accessibilityLabel={label}
        accentColor={accent}
        themeVariant={dark ? 'dark' : 'light'}
      />
    )
  }
  // Android has one dialog for the date and another for the time.
  const button = (mode: 'date' | 'time', text: string): ReactNode => (
    <Button
      kind="outline"
      grow
      label={text}
      spoken={`${label}: ${mode}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
    />
  )
  return (
    <Line>
      {button(
        'date',
        new Intl.DateTimeFormat(undefined, {
          day: 'numeric',
          month: 'short',
          year: 'numeric',
        }).format(value),
      )}
      {button(
        'time',
        new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }).format(value),
      )}
    </Line>
  )
}
