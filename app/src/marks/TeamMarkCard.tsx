import { markOf, shownName, twoPlaces } from '@classround/core'
import type { Report, ReportRow, Team } from '@classround/core'
import { memo, useState, type ReactNode } from 'react'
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
import { fieldsOf, marksForm, ownField, teamField, type MarksForm, type Texts } from './marksForm'

const Pencil = memo(function Pencil(): ReactNode {
  return <Icon name="create-outline" size={16} tone="muted" />
})

interface MemberProps {
  row: ReportRow
  form: MarksForm
  revealed: boolean
  wiring: Wiring
}

function Member({ row, form, revealed, wiring }: MemberProps): ReactNode {
  const [name, factor] = [shownName(row), row.factor]
  const own = form.entry(ownField(row.studentId))
  const { field, text } = own
  const worked = revealed && form.marks && !own.error ? markOf(row, form.marks) : null
  const [opened, setOpened] = useState(false)
  const [held, setHeld] = useState(false)
  // Emptying the field to retype it must not take it away.
  if (text && !held) setHeld(true)
  const open = opened || held
  const note = worked
    ? (SOURCE_LABELS[worked.source] ?? worked.working)
    : factor !== null && `Factor ${twoPlaces(factor)}`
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
        <Stack gap="none" grow>
          <Text size="small" weight="medium">
            {name}
          </Text>
          {!!note && (
            <Text size="caption" tone="muted">
              {note}
            </Text>
          )}
        </Stack>
        <Text weight="bold" style={styles.figure}>
          {figureText(worked?.mark)}
        </Text>
        <Pencil />
      </Touchable>
      {open && (
        <Stack gap="none">
          <MarkField
            label={`Own mark for ${name}`}
            entry={own}
            wiring={wiring}
            autoFocus={opened}
          />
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
}

interface TeamMarkCardProps {
  report: Report
  team: Team<ReportRow>
  typed: Texts
  wiring: Wiring
}

/** Renders again only when something on it has changed. */
export const TeamMarkCard = memo(
  function TeamMarkCard({
    report,
    team: { name, members },
    typed,
    wiring,
  }: TeamMarkCardProps): ReactNode {
    const form = marksForm({ rows: members, marks: report.marks }, typed)
    return (
      <Card title={name === null ? NO_TEAM : undefined} style={styles.card}>
        {name === null ? (
          <Hint>These students have a mark only if you give them their own.</Hint>
        ) : (
          <MarkField
            label={`Mark for ${name}`}
            entry={form.entry(teamField(name))}
            wiring={wiring}
          />
        )}
        <View>
          {members.map((row) => (
            <Member
              key={row.studentId}
              {...{ row, form, wiring }}
              revealed={report.period.revealed}
            />
          ))}
        </View>
      </Card>
    )
  },
  (before, after) =>
    (['report', 'team', 'wiring'] as const).every((key) => before[key] === after[key]) &&
    fieldsOf(after.team).every((field) => before.typed[field] === after.typed[field]),
)

const styles = StyleSheet.create({
  card: {
    paddingBottom: GAP.xs,
    marginBottom: GAP.md,
    // A browser then skips the teams that are out of view when it paints.
    ...Platform.select({
      web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 340px' } as object,
    }),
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
