import type { ReactNode } from 'react'
import { serverNow } from '../time/serverClock'
import { useTicker } from '../time/useTicker'
import { durationText, HOUR_MS, momentText } from '../time/wording'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'

/** When a period closes. In its last hour this is a warning that counts down. */
export function Deadline({
  closesAt,
  onlyNear,
}: {
  closesAt: string
  onlyNear?: boolean
}): ReactNode {
  const left = Date.parse(closesAt) - useTicker(serverNow)
  if (left < HOUR_MS)
    return <Notice kind="warning" icon="time-outline" text={`Closes in ${durationText(left)}.`} />
  return !onlyNear && <Hint>Closes {momentText(closesAt)}</Hint>
}
