import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { DateTimePicker, DateTimePickerAndroid } from '../device/datePicker'
import { useInk, useLook } from '../theme/LookProvider'
import { Button } from '../ui/Button'
import { Line } from '../ui/Stack'

export interface DateTimeProps {
  label: string
  value: Date
  onChange: (value: Date) => void
}

/** A local date and time, picked with the platform's own controls. */
export function DateTimeInput({ label, value, onChange }: DateTimeProps): ReactNode {
  const { dark } = useLook()
  const { accent } = useInk()
  const picker = { value, onValueChange: (_event: unknown, picked: Date) => onChange(picked) }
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
