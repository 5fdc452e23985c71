import type { Period } from '@classround/core'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useSession } from '../api/SessionProvider'
import { serverNow } from '../time/serverClock'
import { HOUR_MS, MINUTE_MS } from '../time/wording'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { SubmitButton } from '../ui/SubmitButton'
import { CloseTimeField } from './CloseTimeField'

const EXTENSIONS = { '10 min': 10 * MINUTE_MS, '1 hour': HOUR_MS, '1 day': 24 * HOUR_MS }

export function CloseTimeSheet({ period }: { period: Period }): ReactNode {
  const { refreshing } = useSession()
  const { close } = useSheet()
  const [closesAt, setClosesAt] = useState(period.closesAt)
  const write = useMutation({
    mutationFn: () => refreshing.updatePeriod(period.id, { closesAt }),
    onSuccess: close,
  })
  const extend = (ms: number): void =>
    setClosesAt(
      new Date(Math.max(serverNow(), closesAt ? Date.parse(closesAt) : 0) + ms).toISOString(),
    )
  return (
    <>
      <CloseTimeField value={closesAt} onChange={setClosesAt} />
      <Line wrap>
        {Object.entries(EXTENSIONS).map(([name, ms]) => (
          <Button
            key={name}
            kind="chip"
            grow
            label={`${closesAt ? '+' : 'In'} ${name}`}
            onPress={() => extend(ms)}
          />
        ))}
      </Line>
      <SubmitButton write={write} label="Save close time" onPress={write.mutate} />
    </>
  )
}
