import type { StudentProgress } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../ui/Card'
import { Meter } from '../ui/Gauges'
import { Icon } from '../ui/Icon'
import { Line } from '../ui/Stack'
import { Text } from '../ui/Text'
import { progressByTeam } from './teamProgress'

/** Each team's progress, for the projector. It has no student's name. */
export function TeamBoard({ students }: { students: StudentProgress[] }): ReactNode {
  const teams = progressByTeam(students).filter(({ assigned }) => assigned > 0)
  const many = teams.length > 12
  const size = many ? 'small' : 'heading'
  return (
    <Line wrap style={styles.board}>
      {teams.map(({ name, given, assigned, complete }) => (
        <Card key={name} accessible hero={complete} style={many ? styles.small : styles.large}>
          <Line gap="xs">
            <Text size={size} weight="bold" grow numberOfLines={1}>
              {name ?? 'No team'}
            </Text>
            {complete && <Icon name="checkmark-circle" size={many ? 16 : 24} />}
            <Text size={size} weight="regular">{`${given}/${assigned}`}</Text>
          </Line>
          <Meter share={given / assigned} />
        </Card>
      ))}
    </Line>
  )
}

const styles = StyleSheet.create({
  board: { justifyContent: 'center' },
  large: { width: 300, maxWidth: '100%', gap: 6, paddingVertical: 10 },
  small: { width: 148, gap: 2, paddingVertical: 6, paddingHorizontal: 10 },
})
