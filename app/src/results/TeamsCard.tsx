import { plural, type Report } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode, type RefObject } from 'react'
import type { View } from 'react-native'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { usePageScroll } from '../ui/pageScroll'
import { Row, Rows } from '../ui/Row'
import { Stack } from '../ui/Stack'
import { Hint } from '../ui/Text'
import type { TeamSummary } from './teamModel'
import { FACTOR_RULE, MARKS_FOLLOW, UNUSUAL } from './teamWording'

const LISTED_AT_FIRST = 3

export function MarksButton({ report: { period, marks } }: { report: Report }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Button
      kind="chip"
      icon="create-outline"
      label={marks ? 'Edit marks' : 'Enter marks'}
      onPress={() => navigate('Marks', { classId: period.classId, periodId: period.id })}
    />
  )
}

function marksText({ marks, period }: Report, teams: number): string {
  if (!marks) return `${plural(teams, 'team')}, no marks yet.`
  const entered = `${marks.teams.length} of ${plural(teams, 'team')} marked, out of ${marks.outOf}, with a peer weighting of ${marks.peerWeight}%.`
  return period.revealed ? entered : `${entered} ${MARKS_FOLLOW}`
}

interface TeamsCardProps {
  report: Report
  teams: TeamSummary[]
  onChoose: (team: string | null) => void
  /** Where a chosen team is shown. */
  table: RefObject<View | null>
}

/** The way to the marks, and the teams that need a conversation. */
export function TeamsCard({ report, teams, onChoose, table }: TeamsCardProps): ReactNode {
  const page = usePageScroll()
  const [all, setAll] = useState(false)
  const troubled = teams.filter(({ concern }) => concern)
  const listed = all ? troubled : troubled.slice(0, LISTED_AT_FIRST)
  return (
    <Card title="Teams" aside={<MarksButton report={report} />}>
      <Hint>{marksText(report, teams.filter(({ name }) => name !== null).length)}</Hint>
      {troubled.length > 0 ? (
        <Stack gap="none">
          <Notice
            kind="warning"
            icon="chatbubbles-outline"
            text={`${plural(troubled.length, 'team needs', 'teams need')} a conversation: a factor ${UNUSUAL}, or no factors.`}
          />
          <Rows>
            {listed.map(({ name, concern }) => (
              <Row
                key={name}
                title={name!}
                meta={concern!}
                onPress={() => {
                  onChoose(name)
                  page?.bringIntoView(table.current)
                }}
              />
            ))}
          </Rows>
          {listed.length < troubled.length && (
            <Button
              kind="bare"
              label={`Show ${troubled.length - listed.length} more`}
              onPress={() => setAll(true)}
            />
          )}
        </Stack>
      ) : (
        report.period.revealed && <Notice kind="good" text={`No factor is ${UNUSUAL}.`} />
      )}
      {report.period.revealed && <Hint>{FACTOR_RULE}</Hint>}
    </Card>
  )
}
