import { markOf, shownName, twoPlaces } from '@classround/core'
import type { Marks, Report, ReportRow, Team } from '@classround/core'
import { createContext, memo, use, useMemo, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { NO_TEAM, SOURCE_LABELS } from '../results/teamWording'
import { figureText } from '../results/wording'
import { useInk } from '../theme/LookProvider'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { MarkField, type Wiring } from './MarkField'
import { fieldsOf, marksForm, ownField, teamField, type Entry } from './marksForm'
import { useTyped } from './typing'

interface MemberProps {
  row: ReportRow
  own: Entry
  wiring: Wiring
}

export const MEMBER_HEIGHT = 50

const WorkedWith = createContext<Marks | null>(null)

/** The only parts of a member's row that a keystroke elsewhere changes. */
function Working({
  row,
  own,
  children,
}: Pick<MemberProps, 'row' | 'own'> & { children: ReactNode }): ReactNode {
  const marks = use(WorkedWith)
  const worked = marks && !own.error ? markOf(row, marks) : null
  const note = worked
    ? (SOURCE_LABELS[worked.source] ?? worked.working)
    : row.factor !== null && `Factor ${twoPlaces(row.factor)}`
  return (
    <>
      <Stack gap="none" grow>
        {children}
        {!!note && (
          <Text size="caption" tone="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Text weight="bold" style={styles.figure}>
        {figureText(worked?.mark)}
      </Text>
    </>
  )
}

const Member = memo(
  function Member({ row, own, wiring }: MemberProps): ReactNode {
    const name = shownName(row)
    const { field, text } = own
    const [opened, setOpened] = useState(false)
    const [held, setHeld] = useState(false)
    // Emptying the field to retype it must not take it away.
    if (text && !held) setHeld(true)
    const open = opened || held
    function toggle(): void {
      if (text) return wiring.focus(field)
      setOpened(!open)
      setHeld(false)
    }
    function remove(): void {
      wiring.type(field, '')
      setOpened(false)
      setHeld(false)
    }
    return (
      <>
        <Touchable
          aria-expanded={open}
          onPress={toggle}
          style={[styles.member, { borderColor: useInk().divider }]}
        >
          <Working row={row} own={own}>
            <Text size="small" weight="medium">
              {name}
            </Text>
          </Working>
          <Icon name="create-outline" size={16} tone="muted" />
        </Touchable>
        {open && (
          <Stack gap="none">
            <MarkField label={`Own mark for ${name}`} {...own} wiring={wiring} autoFocus={opened} />
            <Line>
              <Button
                kind="bare"
                label="Remove own mark"
                spoken={`Remove own mark for ${name}`}
                onPress={remove}
              />
            </Line>
          </Stack>
        )}
      </>
    )
  },
  (before, after) =>
    before.row === after.row &&
    before.wiring === after.wiring &&
    before.own.text === after.own.text &&
    before.own.error === after.own.error,
)

interface TeamMarkCardProps {
  report: Report
  team: Team<ReportRow>
  wiring: Wiring
  near: boolean
  /** Of each team's members, as last drawn, so that the page keeps its length without them. */
  heights: Map<string | null, number>
}

export const TeamMarkCard = memo(function TeamMarkCard({
  report,
  team,
  wiring,
  near,
  heights,
}: TeamMarkCardProps): ReactNode {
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
  return (
    <Card title={name === null ? NO_TEAM : undefined} style={styles.card}>
      {name === null ? (
        <Hint>These students have a mark only if you give them their own.</Hint>
      ) : (
        <MarkField label={`Mark for ${name}`} {...form.entry(teamField(name))} wiring={wiring} />
      )}
      {drawn ? (
        <View onLayout={({ nativeEvent }) => heights.set(name, nativeEvent.layout.height)}>
          <WorkedWith value={report.period.revealed ? form.marks : null}>
            {members.map((row) => (
              <Member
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
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  figure: { fontVariant: ['tabular-nums'] },
})
