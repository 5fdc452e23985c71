import { shownName, type Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { IconButton } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Pill } from '../ui/Pill'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { AccessCode } from './AccessCode'
import { useStudentActions } from './useStudentActions'

export function RosterEntry({ student }: { student: Student }): ReactNode {
  const { openMenu } = useStudentActions()
  const { navigate } = useNavigation()
  const name = shownName(student)
  return (
    <Line gap="none">
      <Stack gap="none" grow>
        <Touchable
          role="link"
          onPress={() =>
            navigate('StudentRecord', { classId: student.classId, studentId: student.id })
          }
        >
          <Text weight="medium" tone="accent">
            {name} {student.externalId && <Hint>{student.externalId}</Hint>}
          </Text>
        </Touchable>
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
