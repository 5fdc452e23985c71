import type { StudentProgress } from '@classround/core'
import { useIsFocused } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { attentionOrder, type Filter } from './attention'

interface SteadyOrder {
  rows: StudentProgress[]
  /** Present when the live order has drifted from the one shown. */
  resort?: () => void
}

/**
 * Rows keep their places while polls land, so nothing moves under a finger. The order is renewed
 * by a change of filter, by coming back to the screen, or on request. Newcomers go at the end.
 */
export function useSteadyOrder(
  students: StudentProgress[],
  filter: Filter,
  talks: boolean,
): SteadyOrder {
  const live = useMemo(() => attentionOrder(students, filter, talks), [students, filter, talks])
  const occasion = `${filter} ${useIsFocused()}`
  const [held, setHeld] = useState({ occasion, ids: live })
  if (held.occasion !== occasion) setHeld({ occasion, ids: live })

  const rows = useMemo(() => {
    const byId = new Map(students.map((student) => [student.id, student]))
    return [...new Set([...held.ids, ...live])].flatMap((id) => byId.get(id) ?? [])
  }, [students, held, live])
  if (live.some((id) => !held.ids.includes(id)) && held.occasion === occasion)
    setHeld({ occasion, ids: rows.map(({ id }) => id) })

  const drifted = rows.some(({ id }, index) => id !== live[index])
  return { rows, resort: drifted ? () => setHeld({ occasion, ids: live }) : undefined }
}
