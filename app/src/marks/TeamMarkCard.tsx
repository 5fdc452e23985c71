import { twoPlaces } from '@classround/core'
import { replaceEqualDeep } from '@tanstack/react-query'
import { memo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { NO_TEAM, SOURCE_LABELS } from '../results/teamWording'
import { figureText } from '../results/wording'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Divider, Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { MarkField, type Wiring } from './MarkField'
import type { MemberEntry, TeamEntry } from './teamEntries'

const Pencil = memo(function Pencil(): ReactNode {
  return <Icon name="create-outline" size={16} tone="muted" />
})

function Member({ member, wiring }: { member: MemberEntry; wiring: Wiring }): ReactNode {
  const { name, factor, worked, text, field } = member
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
    <View>
      <Divider />
      <Touchable aria-expanded={open} onPress={toggle} style={styles.member}>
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
            entry={member}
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
    </View>
  )
}

/** Renders again only when something on it has changed. */
export const TeamMarkCard = memo(
  function TeamMarkCard({ team, wiring }: { team: TeamEntry; wiring: Wiring }): ReactNode {
    return (
      <Card title={team.entry ? undefined : NO_TEAM} style={styles.card}>
        {team.entry ? (
          <MarkField label={`Mark for ${team.name}`} entry={team.entry} wiring={wiring} />
        ) : (
          <Hint>These students have a mark only if you give them their own.</Hint>
        )}
        <View>
          {team.members.map((member) => (
            <Member key={member.field} member={member} wiring={wiring} />
          ))}
        </View>
      </Card>
    )
  },
  (before, after) =>
    before.wiring === after.wiring && replaceEqualDeep(before.team, after.team) === before.team,
)

const styles = StyleSheet.create({
  card: { paddingBottom: GAP.xs },
  member: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm, paddingVertical: 6 },
  figure: { fontVariant: ['tabular-nums'] },
})
