import { studentInput, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { UNCACHED, useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import { StudentFields } from '../../classes/StudentFields'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'

function StudentForm({
  student: { id, displayName, externalId },
}: {
  student: Student
}): ReactNode {
  const { control, write, submit } = useSavingForm(
    studentInput,
    { displayName, externalId: externalId ?? '' },
    async (api, values, leave) => {
      await api.updateStudent(id, values)
      leave()
    },
  )
  return (
    <FormPage write={write} label="Save" onPress={submit}>
      <StudentFields control={control} onSubmit={submit} />
    </FormPage>
  )
}

export function EditStudentScreen({ route }: ScreenProps<'EditStudent'>): ReactNode {
  return (
    <Screen title="Edit student">
      <Loaded query={useRead('getStudent', [route.params.studentId], UNCACHED)}>
        {(student) => <StudentForm student={student} />}
      </Loaded>
    </Screen>
  )
}
