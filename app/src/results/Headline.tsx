import { scaleRange, twoPlaces, type ClassSummary, type Report } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { Figures, LabelledMeter } from '../ui/Gauges'
import { Icon } from '../ui/Icon'
import { useSheet } from '../ui/Sheets'
import { Divider, Line, Stack } from '../ui/Stack'
import { Heading, Hint, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { participationText } from './wording'

const captionOf = ({ className, period, rubric }: Report): string =>
  `${period.title} · ${className} · scale\u00a0${scaleRange(rubric)}`

function SummaryDetail({ report, summary }: { report: Report; summary: ClassSummary }): ReactNode {
  const { lowest, median, highest, criteria, strongest, weakest } = summary
  return (
    <>
      <Hint>{captionOf(report)}</Hint>
      <Figures
        items={[
          { value: twoPlaces(lowest), label: 'Lowest total' },
          { value: twoPlaces(median), label: 'Median' },
          { value: twoPlaces(highest), label: 'Highest total' },
        ]}
      />
      <Divider />
      <Heading>Class mean by criterion</Heading>
      {strongest.length > 0 && (
        <Hint>{`Strongest: ${strongest.join(', ')}. Weakest: ${weakest.join(', ')}.`}</Hint>
      )}
      {criteria.map(({ id, title, mean }) => (
        <LabelledMeter
          key={id}
          label={title}
          value={twoPlaces(mean)}
          share={mean / report.rubric.scaleMax}
        />
      ))}
      {report.period.allowSelf && <Hint>Self-ratings are included in the means.</Hint>}
    </>
  )
}

/** The class in three figures. The rest is a tap away, which leaves the screen to the students. */
export function Headline({
  report,
  summary,
}: {
  report: Report
  summary: ClassSummary | null
}): ReactNode {
  const sheet = useSheet()
  const content = (
    <Stack gap="xs">
      <Line gap="xs">
        <Text size="caption" tone="muted" grow numberOfLines={1}>
          {captionOf(report)}
        </Text>
        {summary && (
          <>
            <Text size="caption" weight="bold" tone="accent">
              Summary
            </Text>
            <Icon name="chevron-forward" size={14} />
          </>
        )}
      </Line>
      <Figures
        items={[
          summary
            ? { value: twoPlaces(summary.mean), label: 'Class mean' }
            : { value: report.received, label: 'Evaluations' },
          { value: participationText(report), label: 'Participation' },
          { value: report.rows.filter((row) => row.withheld).length, label: 'Withheld' },
        ]}
      />
    </Stack>
  )
  return summary ? (
    <Touchable
      style={styles.headline}
      onPress={() => sheet.show('Class summary', <SummaryDetail {...{ report, summary }} />)}
    >
      {content}
    </Touchable>
  ) : (
    <Stack style={styles.headline}>{content}</Stack>
  )
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, justifyContent: 'center', paddingTop: GAP.xs },
})
