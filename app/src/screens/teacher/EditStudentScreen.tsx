import { studentInput, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { useSession } from '../../api/SessionProvider'
import { FOR_EDITING, useRead } from '../../api/useRead'
import { StudentFields } from '../../classes/StudentFields'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { useSavingForm } from '../../ui/useSavingForm'

function StudentForm({
  student: { id, displayName, externalId },
}: {
  student: Student
}): ReactNode {
  const { api } = useSession()
  const { control, write, submit } = useSavingForm(
    studentInput,
    { displayName, externalId: externalId ?? '' },
    async (values, { leave }) => {
      await api.updateStudent(id, values)
      leave()
    },
  )
  return (
    <Page footer={<SubmitButton write={write} label="Save" onPress={submit} />}>
      <StudentFields control={control} onSubmit={submit} />
    </Page>
  )
}

export function EditStudentScreen({ route }: ScreenProps<'EditStudent'>): ReactNode {
  return (
    <Screen title="Edit student">
      <Loaded query={useRead('getStudent', [route.params.studentId], FOR_EDITING)}>
        {(student) => <StudentForm student={student} />}
      </Loaded>
    </Screen>
  )
}
