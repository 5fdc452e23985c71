import { isUnusual, type Report, type ReportRow } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Figures } from '../ui/Gauges'
import { Notice } from '../ui/Notice'
import { Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { concernOf, workedMark } from './teamModel'
import { MarksButton } from './TeamsLine'
import { NO_TEAM, SOURCE_LABELS, UNUSUAL } from './teamWording'
import { figureText } from './wording'

function factorText(report: Report, { team, weightedTotal, teamMean, factor }: ReportRow): string {
  const members = report.rows.filter((row) => row.team === team)
  if (team === null) return 'A student with no team has no factor.'
  if (factor === null) return concernOf(report, members) ?? ''
  return teamMean === 0
    ? 'Factor: 1.00, because the team mean is 0'
    : `Factor: ${figureText(weightedTotal)} ÷ ${figureText(teamMean)} = ${figureText(factor)}`
}

/** For the teacher alone: with their own total, these would tell a student their teammates'. */
export function MarkCard({ report, row }: { report: Report; row: ReportRow }): ReactNode {
  const worked = workedMark(report, row)
  return (
    <Card title={row.team ?? NO_TEAM} aside={<MarksButton report={report} />}>
      <Figures
        items={[
          { value: figureText(row.teamMean), label: 'Team mean' },
          { value: figureText(row.factor), label: 'Factor' },
          {
            value: figureText(row.mark),
            label: worked ? `Mark, of ${report.marks?.outOf}` : 'Mark',
          },
        ]}
      />
      <Stack gap="xs">
        <Text size="small">{factorText(report, row)}</Text>
        <Text size="small">
          {worked ? (SOURCE_LABELS[worked.source] ?? `Mark: ${worked.working}`) : 'No mark yet'}
        </Text>
      </Stack>
      {isUnusual(row.factor) && (
        <Notice kind="warning" text={`A factor ${UNUSUAL} is worth a conversation.`} />
      )}
      <Hint>Only you see these. They are not on the student’s screen or printed sheet.</Hint>
    </Card>
  )
}
