import { ApiError, groupedCode, shownName, studentInput, type Student } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useSession } from '../../api/SessionProvider'
import { StudentFields } from '../../classes/StudentFields'
import { newId } from '../../device/newId'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { useSavingForm } from '../../ui/useSavingForm'

export function AddStudentScreen({ route, navigation }: ScreenProps<'AddStudent'>): ReactNode {
  const { api } = useSession()
  const [requestId, setRequestId] = useState(newId)
  const [latest, setLatest] = useState<Student>()
  const { control, write, submit } = useSavingForm(
    studentInput,
    { displayName: '', externalId: '' },
    async (student, { reset, setFocus }) => {
      const { added, reasons } = await api.addStudents(route.params.classId, {
        students: [student],
        requestId,
      })
      if (reasons[0]) throw new ApiError('invalid', reasons[0].reason)
      setLatest(added[0])
      setRequestId(newId())
      // The form stays, ready for the next name.
      setFocus('displayName')
      reset()
    },
  )
  return (
    <Screen
      title="Add student"
      actions={latest && <Button kind="bare" label="Done" onPress={navigation.goBack} />}
    >
      <Page
        footer={
          <SubmitButton write={write} label="Add to class" busyLabel="Adding…" onPress={submit} />
        }
      >
        <StudentFields control={control} onSubmit={submit} />
        {latest && (
          <Notice
            kind="good"
            text={`Added ${shownName(latest)}. Code: ${groupedCode(latest.accessCode)}`}
          />
        )}
      </Page>
    </Screen>
  )
}
