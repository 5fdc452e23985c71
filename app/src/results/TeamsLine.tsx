import { plural, type Report } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import type { RowFilter } from './rowFilter'
import type { TeamSummary } from './teamModel'
import { FACTOR_RULE, MARKS_FOLLOW, NO_TEAM, UNUSUAL } from './teamWording'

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

interface TeamsLineProps {
  report: Report
  teams: TeamSummary[]
  onChoose: (filter: RowFilter) => void
}

/** The way to the marks, and to the teams that need a conversation. */
export function TeamsLine({ report, teams, onChoose }: TeamsLineProps): ReactNode {
  const sheet = useSheet()
  const troubled = teams.filter(({ concern }) => concern)
  const count = teams.filter(({ name }) => name !== null).length
  const verdict =
    troubled.length > 0
      ? `${plural(troubled.length, 'team needs', 'teams need')} a conversation`
      : report.period.revealed
        ? `No factor is ${UNUSUAL}`
        : plural(count, 'team')
  const tone = troubled.length > 0 ? 'warning' : 'muted'
  const list = (): void =>
    sheet.menu(
      'Teams',
      (troubled.length > 0 ? troubled : teams).map(({ name, concern, facts }) => ({
        title: name ?? NO_TEAM,
        meta: concern ?? facts,
        onPress: () => onChoose({ kind: 'team', name }),
      })),
      `${marksText(report, count)} ${FACTOR_RULE} A team needs a conversation if it has a factor ${UNUSUAL}, or no factors.`,
    )
  return (
    <Line>
      <Stack grow>
        <Touchable onPress={list}>
          <Line gap="xs">
            <Text size="small" weight="medium" tone={tone} style={{ flexShrink: 1 }}>
              {verdict}
            </Text>
            <Icon name="chevron-forward" size={14} tone={tone} />
          </Line>
        </Touchable>
      </Stack>
      <MarksButton report={report} />
    </Line>
  )
}
