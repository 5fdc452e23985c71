import { MIN_CLASS_SIZE, MIN_EVALUATORS, plural, shownName, type Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Hint, Text } from '../ui/Text'
import { AccessCode } from './AccessCode'
import { StudentLink } from './StudentLink'
import { useJoiningNow } from './useJoining'

interface StudentActions {
  showCode(student: Student, more?: ReactNode): void
  openMenu(student: Student): void
}

export function useStudentActions(): StudentActions {
  const { confirm, attempt } = useWriteActions()
  const navigation = useNavigation()
  const sheet = useSheet()
  const readNow = useReadNow()
  const joiningNow = useJoiningNow()

  const codeSheet = (student: Student): ReactNode => (
    <>
      <AccessCode student={student} large />
      {student.codeActive ? (
        <Hint>Show this to the student only.</Hint>
      ) : (
        <Notice kind="warning" text="This code is disabled." />
      )}
      <Button
        kind="outline"
        icon="refresh-outline"
        label="Regenerate code"
        onPress={() => regenerate(student)}
      />
    </>
  )
  const showCode = (student: Student, more?: ReactNode): void =>
    sheet.show(
      shownName(student),
      <>
        {codeSheet(student)}
        {more}
      </>,
    )

  const showLink = ({ id }: Student): void =>
    attempt(async () => {
      const [student, joining] = await Promise.all([readNow('getStudent', id), joiningNow()])
      sheet.show(`Link for ${shownName(student)}`, <StudentLink {...{ student, joining }} />)
    })

  // Each question is put from what the server says now, because it states the effect.
  const regenerate = ({ id }: Student): void =>
    attempt(async () => {
      const student = await readNow('getStudent', id)
      confirm({
        title: `New code for ${shownName(student)}?`,
        body: student.codeActive
          ? 'The old code stops working and they are signed out everywhere. What they have submitted stays.'
          : 'Their code is disabled. A new one enables them again, and they join any open period.',
        label: 'Regenerate',
        run: (api) => api.regenerateCode(id).then(showCode),
      })
    })

  const disable = (student: Student): void =>
    attempt(async () => {
      const roster = await readNow('listStudents', student.classId)
      const left = roster.filter(({ id, codeActive }) => codeActive && id !== student.id).length
      confirm({
        title: `Disable the code of ${shownName(student)}?`,
        body: (
          <>
            <Text>
              They are signed out and leave any open period. Ratings already given still count.
            </Text>
            {left < MIN_CLASS_SIZE && (
              <Notice
                kind="warning"
                text={`That leaves ${plural(left, 'student')} with an active code: too few to start a period, or for anyone who is still waiting to reach ${MIN_EVALUATORS} raters.`}
              />
            )}
          </>
        ),
        label: 'Disable',
        run: (api) => api.updateStudent(student.id, { codeActive: false }),
      })
    })

  const remove = (student: Student): void =>
    attempt(async () => {
      const { fallShort } = await readNow('getDeparture', student.id)
      confirm({
        title: `Delete ${shownName(student)}?`,
        body: (
          <>
            <Text>
              This erases their name, code and every rating they received, and cannot be undone.
              Results that have been shown do not change.
            </Text>
            {fallShort.map(({ periodId, title, students }) => (
              <Notice
                key={periodId}
                kind="warning"
                text={`${title}: ${students.map(shownName).join(', ')} would fall below ${MIN_EVALUATORS} raters and be withheld.`}
              />
            ))}
            {student.codeActive && (
              <Button
                kind="outline"
                icon="ban-outline"
                label="Disable instead"
                onPress={() => disable(student)}
              />
            )}
          </>
        ),
        label: 'Delete student',
        danger: true,
        run: (api) => api.deleteStudent(student.id),
      })
    })

  return {
    showCode,
    openMenu(student) {
      const ids = { classId: student.classId, studentId: student.id }
      sheet.menu(shownName(student), [
        {
          icon: 'create-outline',
          title: 'Edit name or ID',
          onPress: () => navigation.navigate('EditStudent', ids),
        },
        student.codeActive && {
          icon: 'print-outline',
          title: 'Print this code',
          onPress: () => navigation.navigate('PrintCodes', ids),
        },
        student.codeActive && {
          icon: 'link-outline',
          title: 'Copy or share their link',
          onPress: () => showLink(student),
        },
        { icon: 'refresh-outline', title: 'Regenerate code', onPress: () => regenerate(student) },
        student.codeActive
          ? { icon: 'ban-outline', title: 'Disable code', onPress: () => disable(student) }
          : {
              icon: 'checkmark-circle-outline',
              title: 'Enable code',
              onPress: () => attempt((api) => api.updateStudent(student.id, { codeActive: true })),
            },
        {
          icon: 'trash-outline',
          title: 'Delete student and data',
          danger: true,
          onPress: () => remove(student),
        },
      ])
    },
  }
}
