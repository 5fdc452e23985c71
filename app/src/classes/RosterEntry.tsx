import { shownName, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { GAP } from '../theme/measures'
import { IconButton } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Pill } from '../ui/Pill'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { AccessCode } from './AccessCode'
import { useStudentActions } from './useStudentActions'

export function RosterEntry({ student }: { student: Student }): ReactNode {
  const { openMenu } = useStudentActions()
  const name = shownName(student)
  return (
    <Line gap="none">
      <Stack gap="none" grow style={{ paddingTop: GAP.sm }}>
        <Text weight="medium">
          {name} {student.externalId && <Hint>{student.externalId}</Hint>}
        </Text>
        {student.team && (
          <Line gap="xs">
            <Icon name="people-outline" size={14} tone="muted" />
            <Hint grow>{student.team}</Hint>
          </Line>
        )}
        <Line gap="xs" wrap>
          <AccessCode student={student} />
          {student.codeActive ? (
            <Pill kind="quiet" label="Active" />
          ) : (
            <Pill kind="warning" icon="ban-outline" label="Disabled" />
          )}
        </Line>
      </Stack>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${name}`}
        onPress={() => openMenu(student)}
      />
    </Line>
  )
}
