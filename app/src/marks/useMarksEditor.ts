import { ApiError, type Report } from '@classround/core'
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { DRAFTS } from '../api/session'
import { useDraft } from '../api/useDraft'
import { useReadNow } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import { useToast } from '../ui/Toasts'
import { useLeaveGuard, type Leave } from '../ui/useLeaveGuard'
import type { TaskState } from '../ui/useTask'
import { marksForm, savedTexts, type Field, type Texts } from './marksForm'
import { createTyping, type Typing } from './typing'

interface MarksEditor {
  typing: Typing
  restored: boolean
  type: (field: Field, text: string) => void
  write: TaskState
  save: () => void
}

export function useMarksEditor({ period, marks: saved }: Report): MarksEditor {
  const draft = useDraft<Texts>(`${DRAFTS}marks.${period.id}`)
  const [typing] = useState(() => createTyping(draft.restored ?? {}))
  const changed = useSyncExternalStore(
    typing.subscribe,
    () => Object.keys(typing.texts()).length > 0,
  )
  useEffect(
    () =>
      typing.subscribe(() =>
        Object.keys(typing.texts()).length > 0
          ? draft.atPause(() => draft.keep(typing.texts()))
          : draft.discard(),
      ),
    [typing, draft],
  )

  const readNow = useReadNow()
  const toast = useToast()
  const write = useWrite(async (api, leave: Leave) => {
    // A save replaces every mark, so it starts from what the server has now.
    const { marks, errors } = marksForm(await readNow('getReport', period.id), typing.texts())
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
  const stored = useMemo(() => savedTexts(saved), [saved])
  const type = useCallback<MarksEditor['type']>(
    (field, text) =>
      typing.set(field, text === (stored[field] ?? '') && !inDoubt ? undefined : text),
    [typing, stored, inDoubt],
  )
  return {
    typing,
    restored: changed && !!draft.restored,
    type,
    write,
    save() {
      if (changed) draft.keep(typing.texts())
      write.start(leave)
    },
  }
}
