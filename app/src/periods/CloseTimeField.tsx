import type { ReactNode } from 'react'
import { DateTimeInput } from './DateTimeInput'
import { serverNow } from '../time/serverClock'
import { endOfDay } from '../time/wording'
import { Choices } from '../ui/Choices'

const MODES = [
  { value: false, label: 'When I close it' },
  { value: true, label: 'At a set time' },
]

/** The teacher picks a local date and time; the value is the instant. */
export function CloseTimeField({
  value,
  onChange,
}: {
  value: string | null | undefined
  onChange: (value: string | null) => void
}): ReactNode {
  return (
    <>
      <Choices
        label="Closing"
        options={MODES}
        value={!!value}
        onChange={(timed) =>
          onChange(timed ? (value ?? endOfDay(serverNow()).toISOString()) : null)
        }
      />
      {!!value && (
        <DateTimeInput
          label="Close date and time"
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
        />
      )}
    </>
  )
}
