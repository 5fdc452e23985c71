import { useState, type ReactNode } from 'react'
import { useInk, useLook } from '../theme/LookProvider'
import { CORNER, FACES, GAP, TAP_SIZE, TEXT_SIZES } from '../theme/measures'
import type { DateTimeProps } from './DateTimeInput'

const localText = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16)

export function DateTimeInput({ label, value, onChange }: DateTimeProps): ReactNode {
  const { dark } = useLook()
  const ink = useInk()
  // A half-typed date has no value yet, and must not be overwritten while it is being typed.
  const [typed, setTyped] = useState<string>()
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={typed ?? localText(value)}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value)
        if (target.value) onChange(new Date(target.value))
      }}
      style={{
        minHeight: TAP_SIZE,
        padding: `0 ${GAP.md}px`,
        border: `1px solid ${ink.outline}`,
        borderRadius: CORNER.input,
        background: ink.field,
        color: ink.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `${TEXT_SIZES.body.fontSize}px ${FACES.regular}`,
      }}
    />
  )
}
