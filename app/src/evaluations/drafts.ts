import type { Classmate } from '@classround/core'
import { belongings } from '../storage/deviceStore'

export interface EvaluationDraft {
  scores: Record<string, number>
  comment: string
}

export const evaluationDraftKey = (studentId: string, periodId: string, targetId: string): string =>
  `draft.evaluation.${studentId}.${periodId}.${targetId}`

export const hasDraft = (studentId: string, periodId: string, target: Classmate): boolean =>
  !target.done && belongings.read(evaluationDraftKey(studentId, periodId, target.id)) !== undefined
