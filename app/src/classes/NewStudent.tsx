import {
  ApiError,
  groupedCode,
  shownName,
  studentInput,
  type Answer,
  type Student,
} from '@classround/core'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import type { z } from 'zod'
import { useSavingForm } from '../api/useSavingForm'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { SubmitButton } from '../ui/SubmitButton'
import { FormField } from '../ui/TextField'

export type Progress = 'saving' | 'failed' | 'added' | 'dropped'

interface NewStudentProps {
  classId: string
  typed: z.output<typeof studentInput>
  onProgress: (progress: Progress) => void
}

/** One typed name on its way to the server. If it does not get there, it can be corrected here. */
export function NewStudent({ classId, typed, onProgress }: NewStudentProps): ReactNode {
  const { control, write, submit, getValues } = useSavingForm(
    studentInput,
    typed,
    async (api, values) => {
      onProgress('saving')
      try {
        const [earlier] = (await api.settle('addStudents'))?.added ?? []
        const student = earlier
          ? await api.updateStudent(earlier.id, values)
          : onlyStudent(await api.addStudents(classId, { students: [values] }))
        onProgress('added')
        return student
      } catch (error) {
        onProgress('failed')
        throw error
      }
    },
    { quick: true },
  )
  const send = useEffectEvent(submit)
  useEffect(() => send(), [])

  const added = write.result as Student | undefined
  if (added)
    return (
      <Notice
        kind="good"
        text={`Added ${shownName(added)}. Code: ${groupedCode(added.accessCode)}`}
      />
    )
  if (!write.error)
    return <Notice icon="time-outline" text={`Adding ${getValues('displayName')}…`} />
  return (
    <Card
      title="Not added yet"
      aside={<Button kind="bare" label="Leave out" onPress={() => onProgress('dropped')} />}
    >
      <FormField control={control} name="displayName" label="Name" />
      <FormField control={control} name="externalId" label="Student ID" autoCapitalize="none" />
      <SubmitButton write={write} kind="outline" label="Add again" onPress={submit} />
    </Card>
  )
}

function onlyStudent({ added, reasons }: Answer<'addStudents'>): Student {
  if (reasons[0]) throw new ApiError('invalid', reasons[0].reason)
  return added[0]!
}
