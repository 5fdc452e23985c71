import { scaleRange, twoPlaces, type ClassSummary, type Report } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Disclosure } from '../ui/Disclosure'
import { Figures, LabelledMeter } from '../ui/Gauges'
import { Divider } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { useRoomy } from '../ui/useRoomy'
import { participationText } from './wording'

export function HeadlineCard({
  report,
  summary,
}: {
  report: Report
  summary: ClassSummary | null
}): ReactNode {
  const withheld = { value: report.rows.filter((row) => row.withheld).length, label: 'Withheld' }
  const participation = { value: participationText(report), label: 'Participation' }
  return (
    <Card>
      <Hint centred>
        {report.className} · {report.period.title} · scale&nbsp;{scaleRange(report.rubric)}
      </Hint>
      {summary ? (
        <>
          <Figures
            items={[
              { value: twoPlaces(summary.mean), label: 'Class mean' },
              { value: twoPlaces(summary.median), label: 'Median' },
              withheld,
            ]}
          />
          <Divider />
          <Figures
            items={[
              { value: twoPlaces(summary.lowest), label: 'Lowest total' },
              { value: twoPlaces(summary.highest), label: 'Highest total' },
              participation,
            ]}
          />
        </>
      ) : (
        <Figures
          items={[{ value: report.received, label: 'Evaluations' }, participation, withheld]}
        />
      )}
      {report.period.allowSelf && <Hint centred>Self-ratings are included in the means.</Hint>}
    </Card>
  )
}

export function CriteriaMeansCard({
  summary: { criteria, strongest, weakest },
  scaleMax,
}: {
  summary: ClassSummary
  scaleMax: number
}): ReactNode {
  const roomy = useRoomy()
  const verdict = strongest.length
    ? `Strongest: ${strongest.join(', ')}. Weakest: ${weakest.join(', ')}.`
    : undefined
  return (
    <Card style={{ flexGrow: 1 }}>
      <Disclosure
        title="Class mean by criterion"
        summary={verdict}
        startOpen={roomy && criteria.length <= 6}
      >
        {criteria.map(({ id, title, mean }) => (
          <LabelledMeter key={id} label={title} value={twoPlaces(mean)} share={mean / scaleMax} />
        ))}
      </Disclosure>
    </Card>
  )
}
