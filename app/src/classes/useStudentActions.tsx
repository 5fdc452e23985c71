import { shownName, type Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSession } from '../api/SessionProvider'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Hint } from '../ui/Text'
import { useAttempt } from '../ui/Toasts'
import { AccessCode } from './AccessCode'

interface StudentActions {
  showCode(student: Student): void
  openMenu(student: Student): void
}

export function useStudentActions(): StudentActions {
  const { refreshing } = useSession()
  const navigation = useNavigation()
  const sheet = useSheet()
  const attempt = useAttempt()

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
  const showCode = (student: Student): void => sheet.show(shownName(student), codeSheet(student))

  const regenerate = (student: Student): void =>
    sheet.confirm({
      title: `New code for ${shownName(student)}?`,
      body: 'The old code stops working and they are signed out everywhere. What they have submitted stays.',
      label: 'Regenerate',
      run: () => refreshing.regenerateCode(student.id).then(showCode),
    })

  const disable = (student: Student): void =>
    sheet.confirm({
      title: `Disable the code of ${shownName(student)}?`,
      body: 'They are signed out and leave any open period. Ratings already given still count.',
      label: 'Disable',
      run: () => refreshing.updateStudent(student.id, { codeActive: false }),
    })

  const remove = (student: Student): void =>
    sheet.confirm({
      title: `Delete ${shownName(student)}?`,
      body: "This erases their name, code and every rating they received, and cannot be undone. Other students' results do not change.",
      label: 'Delete student',
      danger: true,
      run: () => refreshing.deleteStudent(student.id),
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
        { icon: 'refresh-outline', title: 'Regenerate code', onPress: () => regenerate(student) },
        student.codeActive
          ? { icon: 'ban-outline', title: 'Disable code', onPress: () => disable(student) }
          : {
              icon: 'checkmark-circle-outline',
              title: 'Enable code',
              onPress: () =>
                attempt(() => refreshing.updateStudent(student.id, { codeActive: true })),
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
