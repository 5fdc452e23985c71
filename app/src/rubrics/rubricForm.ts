import { LIMITS, nullIfBlank, readDecimal, rubricInput } from '@classround/core'
import type { CriterionContent, RubricContent, Scale } from '@classround/core'

export interface CriterionValues {
  id: string
  title: string
  description: string
  weight: string
  levels: string[]
}

/**
 * The editor's fields, as typed. Labels and levels have a slot for every point from 0 to 10, so
 * they survive any change of range.
 */
export interface RubricValues {
  name: string
  scaleMin: string
  scaleMax: string
  scaleLabels: string[]
  criteria: CriterionValues[]
}

export const intoSlots = (scaleMin: number, list?: readonly string[] | null): string[] =>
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
})

export const toValues = ({
  name,
  scaleMin,
  scaleMax,
  scaleLabels,
  criteria,
}: RubricContent): RubricValues => ({
  name,
  scaleMin: String(scaleMin),
  scaleMax: String(scaleMax),
  scaleLabels: intoSlots(scaleMin, scaleLabels),
  criteria: criteria.map(({ id, title, description, weight, levels }) => ({
    id,
    title,
    description: description ?? '',
    weight: String(weight),
    levels: intoSlots(scaleMin, levels),
  })),
})

/** The typed range, when it is a usable one. */
export function typedScale(min: string, max: string): Scale | undefined {
  const [scaleMin, scaleMax] = [readDecimal(min), readDecimal(max)]
  const usable =
    Number.isInteger(scaleMin) &&
    Number.isInteger(scaleMax) &&
    scaleMin < scaleMax &&
    scaleMax <= LIMITS.scalePoint
  return usable ? { scaleMin, scaleMax } : undefined
}

export function toContent(values: RubricValues): RubricContent {
  const scale = typedScale(values.scaleMin, values.scaleMax)
  const inRange = (slots: string[]): string[] | null =>
    scale ? nullIfBlank(slots.slice(scale.scaleMin, scale.scaleMax + 1)) : null
  return {
    name: values.name,
    scaleMin: readDecimal(values.scaleMin),
    scaleMax: readDecimal(values.scaleMax),
    scaleLabels: inRange(values.scaleLabels),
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
  const content = toContent(values)
  const issues = rubricInput.safeParse(content).error?.issues ?? []
  const problems = issues.map(({ path, message }) => {
    const perPoint = path.at(-2) === 'levels' || path.at(-2) === 'scaleLabels'
    const field = perPoint ? [...path.slice(0, -1), Number(path.at(-1)) + content.scaleMin] : path
    return { field: field.join('.'), message }
  })
  const section = ({ field }: FieldProblem): number =>
    ['name', 'scale', 'criteria'].findIndex((start) => field.startsWith(start))
  return problems.sort((a, b) => section(a) - section(b))
}
