import type { StudentSheet } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { LabelledMeter } from '../ui/Gauges'
import { Line } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { trendOf } from './wording'

/** A withheld period has no bar, since an empty one would read as the lowest score. */
export function TrendCard({ history }: { history: StudentSheet['history'] }): ReactNode {
  const trend = trendOf(history)
  return (
    <Card title="Over time">
      {trend?.points.map(({ periodId, title, text, share }) =>
        share === null ? (
          <Line key={periodId} accessible>
            <Hint grow>{title}</Hint>
            <Hint>{text}</Hint>
          </Line>
        ) : (
          <LabelledMeter key={periodId} label={title} value={text} share={share} />
        ),
      )}
      <Hint>{trend?.basis ?? 'The trend appears once an earlier period has been released.'}</Hint>
    </Card>
  )
}
