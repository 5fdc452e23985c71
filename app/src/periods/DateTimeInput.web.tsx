import { useState, type ReactNode } from 'react'
import { useInk, useLook } from '../theme/LookProvider'
import { CORNER, GAP, TAP_SIZE, TEXT_SIZES } from '../theme/measures'
import { faceOf } from '../ui/Text'
import type { DateTimeProps } from './DateTimeInput'
import { instantOf, localText } from './localTime'

export function DateTimeInput({ label, value, invalid, onChange }: DateTimeProps): ReactNode {
  const { dark } = useLook()
  const ink = useInk()
  // What was typed stays as it is, even when it is no date, until the value is set another way.
  const [typed, setTyped] = useState('')
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={invalid}
      max="2999-12-31T23:59"
      value={instantOf(typed) === value ? typed : localText(value)}
      onChange={({ target }) => {
        setTyped(target.value)
        onChange(instantOf(target.value))
      }}
      style={{
        minHeight: TAP_SIZE,
        padding: `0 ${GAP.md}px`,
        border: `1px solid ${invalid ? ink.danger : ink.outline}`,
        borderRadius: CORNER.input,
        background: ink.field,
        color: ink.text,
        colorScheme: dark ? 'dark' : 'light',
        fontSize: TEXT_SIZES.body.fontSize,
        ...faceOf('regular'),
      }}
    />
  )
}
