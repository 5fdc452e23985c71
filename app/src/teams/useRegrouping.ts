import { useMemo, useState } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { useToast } from '../ui/Toasts'
import { membersFor, reverse, type Change, type Plan } from './changes'

export interface Regroup {
  apply(plan: Plan): void
  undo(change: Change): void
  /** For a change that was saved elsewhere on the screen. */
  record(change: Change): void
}

interface Regrouping {
  /** Stable, so that the list's rows can hold it. */
  regroup: Regroup
  saving: boolean
  /** The latest change that has not been undone. */
  last: Change | undefined
  /** The student whom the latest change or undo moved, if it moved only one. */
  movedId: string | undefined
}

/** Saves changes to a class's teams, and keeps them so that each can be undone in turn. */
export function useRegrouping(classId: string): Regrouping {
  const { attempt } = useWriteActions()
  const readNow = useReadNow()
  const toast = useToast()
  const [history, setHistory] = useState<Change[]>([])
  const [movedId, setMovedId] = useState<string>()
  const [running, setRunning] = useState(0)

  const regroup = useMemo((): Regroup => {
    function save(plan: Plan, then: (change: Change) => void): void {
      // Planned once: Retry must send the same draw, and Undo must know what came before it.
      let change: Change | undefined
      attempt(async (api) => {
        toast(undefined)
        setRunning((count) => count + 1)
        try {
          change ??= plan(await readNow('listStudents', classId))
          if (change.moves.length) await api.setTeams(classId, membersFor(change))
          setMovedId(change.moves.length === 1 ? change.moves[0]!.studentId : undefined)
          then(change)
        } finally {
          setRunning((count) => count - 1)
        }
      })
    }
    function record(change: Change): void {
      if (change.moves.some(({ from, team }) => from !== team))
        setHistory((earlier) => [...earlier, change])
    }
    return {
      record,
      apply: (plan) =>
        save(plan, (change) => (change.moves.length ? record(change) : toast(change.said))),
      undo: (change) =>
        save(reverse(change), ({ said }) => {
          setHistory((all) => all.filter((one) => one !== change))
          toast(said)
        }),
    }
  }, [attempt, classId, readNow, toast])

  return { regroup, saving: running > 0, last: history.at(-1), movedId }
}
