import {
  clipText,
  distribution,
  figuresOf,
  TOTAL,
  type Bin,
  type Measure,
  type Report,
} from '@classround/core'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { useSheet } from '../ui/Sheets'
import { Text } from '../ui/Text'
import { Histogram } from './Histogram'

export interface Band {
  measure: Measure
  bin?: Bin
}

export const measureName = ({ rubric }: Report, measure: Measure): string =>
  rubric.criteria.find(({ id }) => id === measure)?.title ?? 'Weighted total'

export function DistributionCard({
  report,
  band,
  onChange,
}: {
  report: Report
  band: Band
  onChange: (band: Band) => void
}): ReactNode {
  const sheet = useSheet()
  const name = measureName(report, band.measure)
  const brief = (length: number): string =>
    clipText(name, length) === name ? name : `${clipText(name, length - 1)}…`
  const choose = (): void =>
    sheet.menu(
      'Show the distribution of',
      [TOTAL, ...report.rubric.criteria.map(({ id }) => id)].map((measure) => ({
        title: measureName(report, measure),
        chosen: measure === band.measure,
        onPress: () => onChange({ measure }),
      })),
    )
  return (
    <Card
      title="Score distribution"
      aside={
        <Button
          kind="chip"
          icon="chevron-down"
          label={brief(14)}
          spoken={`Chart of ${name}. Change`}
          onPress={choose}
        />
      }
      style={{ flexGrow: 1 }}
    >
      <Histogram
        bins={distribution(report.rubric, figuresOf(report.rows, band.measure))}
        axisLabel={brief(32)}
        selected={band.bin}
        onSelect={(bin) => onChange({ ...band, bin })}
      />
      <Text size="caption" tone="muted" centred>
        Tap a bar to see who is in it.
      </Text>
    </Card>
  )
}
