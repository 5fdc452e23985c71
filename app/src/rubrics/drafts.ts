import { belongings } from '../storage/deviceStore'
import type { RubricValues } from './rubricForm'

/** What the editor was opened on. */
export interface EditorSource {
  rubricId?: string
  starter?: string
}

export interface RubricDraft {
  source: EditorSource
  values: RubricValues
  /** The stored version that the edits began from. */
  version?: number
}

const STEM = 'draft.rubric.'

export const rubricDraftKey = ({ rubricId, starter }: EditorSource): string =>
  STEM + (rubricId ?? starter ?? 'blank')

export const unsavedRubrics = (): RubricDraft[] =>
  belongings.keys(STEM).flatMap((key) => belongings.read<RubricDraft>(key) ?? [])
