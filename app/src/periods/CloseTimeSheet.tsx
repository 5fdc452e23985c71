import { firstProblem, periodChange, type Period } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useWrite } from '../api/useWrite'
import { serverNow } from '../time/serverClock'
import { HOUR_MS, MINUTE_MS } from '../time/wording'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { SubmitButton } from '../ui/SubmitButton'
import { CloseTimeField } from './CloseTimeField'

const EXTENSIONS = { '10 min': 10 * MINUTE_MS, '1 hour': HOUR_MS, '1 day': 24 * HOUR_MS }

export function CloseTimeSheet({ period }: { period: Period }): ReactNode {
  const { close } = useSheet()
  const [closesAt, setClosesAt] = useState(period.closesAt)
  const [tried, setTried] = useState(false)
  const problem = firstProblem(periodChange, { closesAt })
  const write = useWrite((api) => api.updatePeriod(period.id, { closesAt }).then(close))
  const extend = (ms: number): void =>
    setClosesAt(new Date(Math.max(serverNow(), Date.parse(closesAt ?? '') || 0) + ms).toISOString())
  return (
    <>
      <CloseTimeField value={closesAt} onChange={setClosesAt} error={tried ? problem : undefined} />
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
      <SubmitButton
        write={write}
        label="Save close time"
        onPress={() => (problem ? setTried(true) : write.start())}
      />
    </>
  )
}
