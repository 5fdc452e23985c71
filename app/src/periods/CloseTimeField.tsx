import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import type { View } from 'react-native'
import { serverNow } from '../time/serverClock'
import { endOfDay } from '../time/wording'
import { Choices } from '../ui/Choices'
import { usePageScroll } from '../ui/pageScroll'
import { Stack } from '../ui/Stack'
import { FieldError } from '../ui/TextField'
import { DateTimeInput } from './DateTimeInput'
import { NO_DATE } from './localTime'

const MODES = [
  { value: false, label: 'When I close it' },
  { value: true, label: 'At a set time' },
]

interface CloseTimeProps {
  value: string | null | undefined
  onChange: (value: string | null) => void
  error?: string
  ref?: Ref<{ focus(): void }>
}

/** The teacher picks a local date and time; the value is the instant. */
export function CloseTimeField({ value, onChange, error, ref }: CloseTimeProps): ReactNode {
  const timed = typeof value === 'string'
  const box = useRef<View>(null)
  const page = usePageScroll()
  // Forms show their first error through this.
  useImperativeHandle(ref, () => ({ focus: () => page?.bringIntoView(box.current) }), [page])
  return (
    <Stack gap="md" ref={box}>
      <Choices
        label="Closing"
        options={MODES}
        value={timed}
        onChange={(chosen) =>
          onChange(chosen ? (value ?? endOfDay(serverNow()).toISOString()) : null)
        }
      />
      {timed && (
        <DateTimeInput label="Close date and time" invalid={!!error} {...{ value, onChange }} />
      )}
      <FieldError
        message={
          error && value === NO_DATE ? 'This date or time is incomplete, or does not exist.' : error
        }
      />
    </Stack>
  )
}
