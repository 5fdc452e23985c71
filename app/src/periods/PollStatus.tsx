import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useTicker } from '../time/useTicker'
import { ageText } from '../time/wording'
import { Pill } from '../ui/Pill'
import { Line } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'

/** A poll that has not answered by now is reported without waiting for its timeout. */
const PATIENCE_MS = 3000

/** How old the counts are. It keeps one height, so nothing below it moves. */
export function PollStatus({
  query: { isFetching, isError, dataUpdatedAt },
  note,
}: {
  query: UseQueryResult
  /** Shown at the end of the line while all is well. */
  note?: string
}): ReactNode {
  const [slowSince, setSlowSince] = useState<number>()
  useEffect(() => {
    const timer = isFetching
      ? setTimeout(() => setSlowSince(dataUpdatedAt), PATIENCE_MS)
      : undefined
    return () => clearTimeout(timer)
  }, [isFetching, dataUpdatedAt])
  const reconnecting = isError || slowSince === dataUpdatedAt
  useAnnouncement(reconnecting ? 'Reconnecting' : undefined)
  return (
    <Line style={{ minHeight: 24 }}>
      <Text size="caption" tone="muted" grow>
        Updated {ageText(useTicker(Date.now) - dataUpdatedAt)}
      </Text>
      <Line aria-live="polite">
        {reconnecting && <Pill kind="warning" icon="cloud-offline-outline" label="Reconnecting" />}
      </Line>
      {!reconnecting && !!note && (
        <Text size="caption" tone="muted">
          {note}
        </Text>
      )}
    </Line>
  )
}
