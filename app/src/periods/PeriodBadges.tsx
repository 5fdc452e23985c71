import type { Period, PeriodState } from '@classround/core'
import type { ReactNode } from 'react'
import { serverNow } from '../time/serverClock'
import { useTicker } from '../time/useTicker'
import { durationText } from '../time/wording'
import { Pill, type PillProps } from '../ui/Pill'
import { Text, type TextProps } from '../ui/Text'

const STATE_PILLS: Record<PeriodState, PillProps> = {
  draft: { label: 'Draft', kind: 'quiet' },
  open: { label: 'Open', kind: 'live' },
  closed: { label: 'Closed', kind: 'warning', icon: 'lock-closed-outline' },
  released: { label: 'Released', icon: 'checkmark' },
}

export const StatePill = ({ state }: { state: PeriodState }): ReactNode => (
  <Pill {...STATE_PILLS[state]} />
)

/** Counts down on the server's clock. */
export function Countdown({ closesAt, ...text }: Pick<Period, 'closesAt'> & TextProps): ReactNode {
  const left = Date.parse(closesAt ?? '') - useTicker(serverNow)
  return (
    <Text {...text}>
      {!closesAt ? 'No close time' : left > 0 ? `Closes in ${durationText(left)}` : 'Closing…'}
    </Text>
  )
}
