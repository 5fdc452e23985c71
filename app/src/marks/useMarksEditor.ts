import { ApiError, type Report } from '@classround/core'
import { useCallback, useEffect, useState } from 'react'
import { DRAFTS } from '../api/session'
import { useDraft } from '../api/useDraft'
import { useReadNow } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import { useToast } from '../ui/Toasts'
import { useLeaveGuard, type Leave } from '../ui/useLeaveGuard'
import type { TaskState } from '../ui/useTask'
import { marksForm, savedTexts, type Field, type Texts } from './marksForm'

interface MarksEditor {
  /** Only the fields changed here, so that the others follow the server. */
  typed: Texts
  restored: boolean
  type: (field: Field, text: string) => void
  write: TaskState
  save: () => void
}

export function useMarksEditor({ period, marks: saved }: Report): MarksEditor {
  const draft = useDraft<Texts>(`${DRAFTS}marks.${period.id}`)
  const [typed, setTyped] = useState(draft.restored ?? {})
  const changed = Object.keys(typed).length > 0
  useEffect(() => (changed ? draft.keep(typed) : draft.discard()), [draft, changed, typed])

  const readNow = useReadNow()
  const toast = useToast()
  const write = useWrite(async (api, leave: Leave) => {
    // A save replaces every mark, so it starts from what the server has now.
    const { marks, errors } = marksForm(await readNow('getReport', period.id), typed)
    if (!marks || Object.keys(errors).length > 0) {
      const message = 'The marks were changed on another device. Correct those that no longer fit.'
      throw new ApiError('invalid', message)
    }
    await api.setMarks(period.id, marks)
    draft.discard()
    leave()
    toast('Marks saved.')
  })
  const leave = useLeaveGuard({ changed, write, onDiscard: draft.discard })

  // After a failed save the server may hold either value, so typing the old one is a change too.
  const inDoubt = !!write.error
  const type = useCallback<MarksEditor['type']>(
    (field, text) =>
      setTyped(({ [field]: _, ...others }) =>
        text === (savedTexts(saved)[field] ?? '') && !inDoubt
          ? others
          : { ...others, [field]: text },
      ),
    [saved, inDoubt],
  )
  return {
    typed,
    restored: changed && !!draft.restored,
    type,
    write,
    save: () => write.start(leave),
  }
}
