import { MIN_TEAM_SIZE, plural, shownName, type Student, type Team } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP, TAP_SIZE } from '../theme/measures'
import { Button, IconButton } from '../ui/Button'
import { Pill } from '../ui/Pill'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { isTooSmall, NO_TEAM, sizeOf } from './grouping'
import type { TeamMenus } from './useTeamMenus'

interface TeamEntryProps {
  team: Team<Student>
  menus: TeamMenus
}

// Teams are worked out afresh from each roster, but an unchanged student is the same object.
const unchanged = ({ team: a, menus }: TeamEntryProps, next: TeamEntryProps): boolean =>
  menus === next.menus &&
  a.members.length === next.team.members.length &&
  a.members.every((member, place) => member === next.team.members[place])

export const TeamEntry = memo(function TeamEntry({ team, menus }: TeamEntryProps): ReactNode {
  const { name, members } = team
  const size = plural(sizeOf(team), 'student')
  return (
    <Stack gap="xs" style={styles.entry}>
      <Line gap="none">
        <Line wrap grow style={styles.title}>
          <Text role="heading" aria-level={2} weight="bold" style={styles.name}>
            {name ?? NO_TEAM}
          </Text>
          {name === null || isTooSmall(team) ? (
            <Pill
              kind="warning"
              icon="alert-circle-outline"
              label={name ? `${size}, needs ${MIN_TEAM_SIZE}` : `${size} to place`}
            />
          ) : (
            <Pill kind="quiet" label={size} />
          )}
        </Line>
        {name !== null && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${name}`}
            onPress={() => menus.forTeam({ name, members })}
          />
        )}
      </Line>
      <Line wrap>
        {members.map((student) => {
          const label = shownName(student) + (student.codeActive ? '' : ' (disabled)')
          return (
            <Button
              key={student.id}
              kind={student.codeActive ? 'chip' : 'outline'}
              label={label}
              spoken={`Move ${label}`}
              onPress={() => menus.forStudent(student)}
            />
          )
        })}
      </Line>
    </Stack>
  )
}, unchanged)

const styles = StyleSheet.create({
  entry: { paddingBottom: GAP.sm },
  title: { minHeight: TAP_SIZE, alignContent: 'center', rowGap: 0, paddingVertical: GAP.xs },
  name: { maxWidth: '100%' },
})
