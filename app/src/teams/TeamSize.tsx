import { MIN_TEAM_SIZE, plural, teamCount } from '@classround/core'
import type { ReactNode } from 'react'
import { IconButton } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Line } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'
import { shapeText } from './wording'

/** The least in which one missing member withholds nobody else. */
export const SUGGESTED_SIZE = MIN_TEAM_SIZE + 1

interface TeamSizeProps {
  students: number
  size: number
  onChange: (size: number) => void
}

/** The size to aim for, and the teams that it would give. */
export function TeamSize({ students, size, onChange }: TeamSizeProps): ReactNode {
  const count = teamCount(students, size)
  const sizes = Array.from({ length: count }, (_, team) => Math.ceil((students - team) / count))
  const outcome = `${plural(students, 'student')}: ${shapeText(sizes)}`
  useAnnouncement(outcome)
  return (
    <>
      <Line>
        <IconButton
          icon="remove-circle-outline"
          label="Smaller teams"
          disabled={size <= MIN_TEAM_SIZE}
          onPress={() => onChange(size - 1)}
        />
        <Text size="title" centred grow>
          About {size} in each
        </Text>
        <IconButton
          icon="add-circle-outline"
          label="Larger teams"
          disabled={size >= students}
          onPress={() => onChange(size + 1)}
        />
      </Line>
      <Text centred weight="medium" tone="accent" aria-live="polite">
        {outcome}
      </Text>
      {students < MIN_TEAM_SIZE && (
        <Notice kind="warning" text={`A team needs ${MIN_TEAM_SIZE} students to get results.`} />
      )}
    </>
  )
}
