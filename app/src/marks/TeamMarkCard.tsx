import type { Report, ReportRow, Team } from '@classround/core'
import { memo, useCallback, useMemo, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { NO_TEAM } from '../results/teamWording'
import { GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { Hint } from '../ui/Text'
import { MarkField, type Wiring } from './MarkField'
import { fieldsOf, marksForm, ownField, teamField } from './marksForm'
import { MEMBER_HEIGHT, MemberMark, WorkedWith } from './MemberMark'
import { useTyped } from './typing'

interface TeamMarkCardProps {
  report: Report
  team: Team<ReportRow>
  wiring: Wiring
  near: boolean
  /** Of each team's members, as last drawn, so that the page keeps its length without them. */
  heights: Map<string | null, number>
}

function TeamMarks({ report, team, wiring, near, heights }: TeamMarkCardProps): ReactNode {
  const { name, members } = team
  // Out of view only the team's own field shows, and the weighting cannot make that wrong.
  const fields = useMemo(
    () => fieldsOf(team).filter((field) => near || field !== 'peerWeight'),
    [team, near],
  )
  const saved = useMemo(
    () =>
      report.marks && {
        ...report.marks,
        teams: report.marks.teams.filter((one) => one.team === name),
      },
    [report.marks, name],
  )
  const typed = useTyped(wiring.typing, fields)
  // A save may have to put the cursor in one of these.
  const drawn = near || members.some(({ studentId }) => typed[ownField(studentId)])
  const form = marksForm({ rows: members, marks: saved }, typed)
  const measure = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => heights.set(name, nativeEvent.layout.height),
    [heights, name],
  )
  return (
    <>
      {name === null ? (
        <Hint>These students have a mark only if you give them their own.</Hint>
      ) : (
        <MarkField label={`Mark for ${name}`} {...form.entry(teamField(name))} wiring={wiring} />
      )}
      {drawn ? (
        <View onLayout={measure}>
          <WorkedWith value={report.period.revealed ? form.marks : null}>
            {members.map((row) => (
              <MemberMark
                key={row.studentId}
                row={row}
                own={form.entry(ownField(row.studentId))}
                wiring={wiring}
              />
            ))}
          </WorkedWith>
        </View>
      ) : (
        <View style={{ height: heights.get(name) ?? members.length * MEMBER_HEIGHT }} />
      )}
    </>
  )
}

export const TeamMarkCard = memo(function TeamMarkCard(props: TeamMarkCardProps): ReactNode {
  return (
    <Card title={props.team.name === null ? NO_TEAM : undefined} style={styles.card}>
      <TeamMarks {...props} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: {
    paddingBottom: GAP.xs,
    marginBottom: GAP.md,
    // A browser then lays out and paints the other teams no further.
    ...Platform.select({ web: { contain: 'content' } as object }),
  },
})
