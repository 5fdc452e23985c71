import { DRAFTS } from '../api/session'
import type { StoreArea } from '../storage/deviceStore'
import type { RubricValues } from './rubricForm'

/** What the editor was opened on. */
export interface EditorSource {
  rubricId?: string
  starter?: string
  /** An id for one import, which exists only as its draft. */
  imported?: string
}

export interface RubricDraft {
  source: EditorSource
  values: RubricValues
  /** The stored version that the edits began from. */
  version?: number
}

const STEM = `${DRAFTS}rubric.`

export const rubricDraftKey = ({ rubricId, starter, imported }: EditorSource): string =>
  STEM + (rubricId ?? starter ?? imported ?? 'blank')

export const unsavedRubrics = (area: StoreArea): RubricDraft[] =>
  area.keys(STEM).flatMap((key) => area.read<RubricDraft>(key) ?? [])
