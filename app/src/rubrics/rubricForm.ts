import { LIMITS, nullIfBlank, readDecimal, rubricIssues } from '@classround/core'
import type { CriterionContent, RubricContent } from '@classround/core'
import { layoutOf, typedScale, type Layout } from './scaleLayout'

export { typedScale }

export interface CriterionValues {
  id: string
  title: string
  description: string
  weight: string
  levels: string[]
}

/**
 * The editor's fields, as typed. Labels and levels have eleven slots, and their text never moves:
 * a change of scale only changes which slot each point shows, so nothing is lost before Save.
 */
export interface RubricValues {
  name: string
  scaleMin: string
  scaleMax: string
  scaleLabels: string[]
  criteria: CriterionValues[]
  /** Absent from a draft that version 0.1 stored. */
  commentPrompt?: string
  /** Absent until the scale is changed. Each point then shows the slot with its own number. */
  layout?: Layout
}

const intoSlots = (scaleMin: number, list?: readonly string[] | null): string[] =>
  Array.from({ length: LIMITS.scalePoint + 1 }, (_, point) => list?.[point - scaleMin] ?? '')

export const blankCriterion = (id: string): CriterionValues => ({
  id,
  title: '',
  description: '',
  weight: '1',
  levels: intoSlots(0),
})

export const blankRubric = (criterionId: string): RubricValues => ({
  name: '',
  scaleMin: '1',
  scaleMax: '5',
  scaleLabels: intoSlots(0),
  criteria: [blankCriterion(criterionId)],
  commentPrompt: '',
})

export const toValues = ({
  name,
  scaleMin,
  scaleMax,
  scaleLabels,
  criteria,
  commentPrompt,
}: RubricContent): RubricValues => ({
  name,
  scaleMin: String(scaleMin),
  scaleMax: String(scaleMax),
  scaleLabels: intoSlots(scaleMin, scaleLabels),
  commentPrompt: commentPrompt ?? '',
  criteria: criteria.map(({ id, title, description, weight, levels }) => ({
    id,
    title,
    description: description ?? '',
    weight: Number.isNaN(weight) ? '' : String(weight),
    levels: intoSlots(scaleMin, levels),
  })),
})

export function toContent(values: RubricValues): RubricContent {
  const scale = typedScale(values.scaleMin, values.scaleMax)
  const { slots } = layoutOf(values).shown
  const inRange = (texts: string[]): string[] | null =>
    scale ? nullIfBlank(slots.map((slot) => texts[slot] ?? '')) : null
  return {
    name: values.name,
    scaleMin: readDecimal(values.scaleMin),
    scaleMax: readDecimal(values.scaleMax),
    scaleLabels: inRange(values.scaleLabels),
    commentPrompt: values.commentPrompt || null,
    criteria: values.criteria.map((criterion): CriterionContent => ({
      ...criterion,
      weight: readDecimal(criterion.weight),
      levels: inRange(criterion.levels),
    })),
  }
}

export interface FieldProblem {
  field: string
  message: string
}

/** What the server's schema says is wrong, by field name, from the top of the form down. */
export function problemsIn(values: RubricValues): FieldProblem[] {
  const { slots } = layoutOf(values).shown
  const problems = rubricIssues(toContent(values)).map(({ path, message }) => {
    const perPoint = path.at(-2) === 'levels' || path.at(-2) === 'scaleLabels'
    const field = perPoint ? [...path.slice(0, -1), slots[Number(path.at(-1))]] : path
    return { field: field.join('.'), message }
  })
  const section = ({ field }: FieldProblem): number =>
    ['name', 'scale', 'criteria', 'commentPrompt'].findIndex((start) => field.startsWith(start))
  return problems.sort((a, b) => section(a) - section(b))
}
