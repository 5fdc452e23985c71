import {
  clipText,
  distribution,
  figuresOf,
  TOTAL,
  type Measure,
  type Report,
} from '@classround/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Heading, Text } from '../ui/Text'
import { Histogram } from './Histogram'
import { EVERYONE, type RowFilter } from './rowFilter'

export const brief = (text: string, length: number): string =>
  clipText(text, length) === text ? text : `${clipText(text, length - 1)}…`

interface DistributionProps {
  report: Report
  filter: RowFilter
  onChange: (filter: RowFilter) => void
}

export function Distribution({
  report: { rubric, rows },
  filter,
  onChange,
}: DistributionProps): ReactNode {
  const sheet = useSheet()
  const [measure, setMeasure] = useState(TOTAL)
  const nameOf = (one: Measure): string =>
    rubric.criteria.find(({ id }) => id === one)?.title ?? 'Weighted total'
  const choose = (): void =>
    sheet.menu(
      'Show the distribution of',
      [TOTAL, ...rubric.criteria.map(({ id }) => id)].map((one) => ({
        title: nameOf(one),
        chosen: one === measure,
        onPress() {
          setMeasure(one)
          if (filter.kind === 'bar') onChange(EVERYONE)
        },
      })),
    )
  return (
    <Stack gap="none">
      <Line gap="none" style={styles.title}>
        <Stack gap="none" grow>
          <Heading>Score distribution</Heading>
          <Text size="caption" tone="muted">
            Tap a bar to see who
          </Text>
        </Stack>
        <Button
          kind="bare"
          icon="chevron-down"
          label={brief(nameOf(measure), 14)}
          spoken={`Chart of ${nameOf(measure)}. Change`}
          onPress={choose}
        />
      </Line>
      <Histogram
        bins={distribution(rubric, figuresOf(rows, measure))}
        selected={filter.kind === 'bar' ? filter.bin : undefined}
        onSelect={(bin) => onChange(bin ? { kind: 'bar', measure, bin } : EVERYONE)}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({ title: { marginTop: -GAP.xs, marginRight: -GAP.sm } })
