import { plural } from '@classround/core'
import { useCallback, useState } from 'react'
import { useWriteActions } from '../api/useWrite'
import { useLeaveGuard } from '../ui/useLeaveGuard'

/** A tap that the server has not confirmed: on its way, or failed. */
export interface UnsavedMark {
  absent: boolean
  failure?: string
}

interface Attendance {
  unsaved: Map<string, UnsavedMark>
  mark: (studentId: string, absent: boolean) => void
}

/** Students are saved side by side. Taps on one student go in turn, so that the last one stands. */
export function useAttendance(periodId: string, absentees: string[]): Attendance {
  const { attempt } = useWriteActions()
  const [marks, setMarks] = useState<Record<string, UnsavedMark | undefined>>({})
  const [latest] = useState(() => new Map<string, Promise<unknown>>())
  const mark = useCallback<Attendance['mark']>(
    (studentId, absent) =>
      attempt(async (api) => {
        const note = (state?: UnsavedMark): void =>
          setMarks((all) => ({ ...all, [studentId]: state }))
        note({ absent })
        const sent = Promise.resolve(latest.get(studentId))
          .then(() => api.setAttendance(periodId, { studentId, absent }))
          .then(
            () => undefined,
            (error: Error) => ({ absent, failure: error.message }),
          )
        latest.set(studentId, sent)
        const outcome = await sent
        if (latest.get(studentId) === sent) note(outcome)
      }),
    [attempt, latest, periodId],
  )
  const unsaved = new Map(
    Object.entries(marks).flatMap(([id, state]) =>
      // A poll can show that a mark whose answer was lost did land.
      !state || (state.failure && state.absent === absentees.includes(id))
        ? []
        : [[id, state] as const],
    ),
  )
  const failed = [...unsaved.values()].filter(({ failure }) => failure).length
  useLeaveGuard({
    changed: failed > 0,
    write: { isPending: unsaved.size > failed, error: null },
    wording: {
      title: `Leave with ${plural(failed, 'change')} not saved?`,
      body: 'Tap a student marked “Not saved” to try again.',
      label: 'Leave',
      cancelLabel: 'Stay',
    },
  })
  return { unsaved, mark }
}
