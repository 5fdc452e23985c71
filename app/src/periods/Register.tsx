import { shownName, stateObstacle, type Progress, type Student } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { studentText } from '../classes/studentText'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Message, NoMatch } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { Line } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { Tile, type TileStatus } from '../ui/Tile'
import { TileGrid } from '../ui/TileGrid'
import { useGoBack } from '../ui/useGoBack'
import { useSearch } from '../ui/useSearch'
import { useAttendance, type UnsavedMark } from './useAttendance'
import { useFindRaters } from './useFindRaters'

const HERE: TileStatus = { label: 'Here', kind: 'plain', icon: 'checkmark-circle-outline' }
const ABSENT: TileStatus = { label: 'Absent', kind: 'warning', icon: 'close-circle' }
const FAILED: TileStatus = { label: 'Not saved. Try again', kind: 'danger', icon: 'refresh' }

interface RegisterTileProps {
  student: Student
  absent: boolean
  unsaved?: UnsavedMark
  disabled: boolean
  mark: (studentId: string, absent: boolean) => void
}

const RegisterTile = memo(function RegisterTile({
  student,
  absent,
  unsaved,
  disabled,
  mark,
}: RegisterTileProps): ReactNode {
  const shown = unsaved?.absent ?? absent
  const failed = !!unsaved?.failure
  const status = failed ? FAILED : shown ? ABSENT : HERE
  const saving = unsaved && !failed ? 'Saving…' : undefined
  return (
    <Tile
      title={shownName(student)}
      status={status}
      figures={saving}

      disabled={disabled}
      onPress={() => mark(student.id, failed ? shown : !shown)}
    />
  )
})

export function Register({
  progress,
  roster,
  status,
}: {
  progress: Progress
  roster: Student[]
  status: ReactNode
}): ReactNode {
  const { period, absentees } = progress
  const { unsaved, mark } = useAttendance(period.id, absentees)
  const findRaters = useFindRaters(progress)
  const goBack = useGoBack()
  const students = roster.filter(({ codeActive }) => codeActive)
  const { found, field } = useSearch(students, studentText)
  const away = students.filter(({ id }) => absentees.includes(id)).length
  const over = stateObstacle('adjust', period.state)
  const failure = [...unsaved.values()].find((one) => one.failure)?.failure
  return (
    <TileGrid
      items={found}
      renderTile={(student) => (
        <RegisterTile
          student={student}
          absent={absentees.includes(student.id)}
          unsaved={unsaved.get(student.id)}
          disabled={!!over}
          mark={mark}
        />
      )}
      above={
        <>
          <Card hero style={{ gap: 0 }}>
            <Text
              size="title"
              aria-live="polite"
            >{`${students.length - away} here · ${away} absent`}</Text>
            <Hint>
              Tap whoever is away, and again if they arrive. For {period.title} only: they rate
              nobody, and can still be rated.
            </Hint>
          </Card>
          <SearchField label="Find a student" {...field} />
        </>
      }
      empty={
        students.length > 0 ? (
          <NoMatch />
        ) : (
          <Message
            icon="people-outline"
            title="No students yet"
            text="Add students to the class, then take the register."
          />
        )
      }
      footer={
        <>
          {/* Down here it stays in view, and moves no tile. */}
          {over ? (
            <Notice kind="warning" text={over.message} />
          ) : (
            failure && <Notice kind="danger" text={failure} />
          )}
          {status}
          <Line>
            {findRaters && (
              <Button
                kind="outline"
                label={findRaters.label}
                icon={findRaters.icon}
                onPress={findRaters.press}
              />
            )}
            <Button grow label="Done" onPress={goBack} />
          </Line>
        </>
      }
    />
  )
}
