import type { Classmate } from '@classround/core'
import { useMemo } from 'react'
import { DRAFTS } from '../api/session'
import { useSession, useStudent } from '../api/SessionProvider'

export interface EvaluationDraft {
  scores: Record<string, number>
  comment: string
}

interface EvaluationDrafts {
  keyOf(periodId: string, targetId: string): string
  has(periodId: string, target: Classmate): boolean
  /** Drops a period's drafts, except those that pass the test. */
  keepOnly(periodId: string, wanted: (targetId: string) => boolean): void
}

export function useEvaluationDrafts(): EvaluationDrafts {
  const { area } = useSession()
  const { studentId } = useStudent()
  return useMemo(() => {
    const keyOf: EvaluationDrafts['keyOf'] = (periodId, targetId) =>
      `${DRAFTS}evaluation.${studentId}.${periodId}.${targetId}`
    return {
      keyOf,
      has: (periodId, { id, done }) => !done && area.read(keyOf(periodId, id)) !== undefined,
      keepOnly(periodId, wanted) {
        const stem = keyOf(periodId, '')
        const dead = area.keys(stem).filter((key) => !wanted(key.slice(stem.length)))
        area.remove(...dead).catch(() => {})
      },
    }
  }, [area, studentId])
}
