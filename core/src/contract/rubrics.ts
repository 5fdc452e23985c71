import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList, lineText, paragraphText, requiredLine } from './fields'

const POINT_RULE = `Use a whole number from 0 to ${LIMITS.scalePoint}.`
const WEIGHT_RULE = `Weight must be from ${LIMITS.weightMin} to ${LIMITS.weight}, with at most 2 decimals.`
const PER_POINT_RULE = 'Give one entry for each point of the scale; an entry may be empty.'

const scalePoint = z.int(POINT_RULE).min(0, POINT_RULE).max(LIMITS.scalePoint, POINT_RULE)
const perPoint = (text: z.ZodString): z.ZodType<string[], string[]> =>
  boundedList(text, LIMITS.scalePoint + 1, PER_POINT_RULE)

const criterionInput = z.object({
  id: z.guid('A criterion id must be a UUID.'),
  title: requiredLine('Title', LIMITS.criterionTitle),
  description: paragraphText('Description', LIMITS.criterionDescription).nullish(),
  weight: z
    .number(WEIGHT_RULE)
    .min(LIMITS.weightMin, WEIGHT_RULE)
    .max(LIMITS.weight, WEIGHT_RULE)
    .refine((weight) => Math.round(weight * 100) / 100 === weight, WEIGHT_RULE)
    .default(1),
  /** What each point of the scale looks like for this criterion, lowest first. */
  levels: perPoint(paragraphText('A level description', LIMITS.levelDescription)).nullish(),
})

export const rubricInput = z
  .object({
    name: requiredLine('Rubric name', LIMITS.rubricName),
    scaleMin: scalePoint,
    scaleMax: scalePoint,
    scaleLabels: perPoint(lineText('A label', LIMITS.scaleLabel)).nullish(),
    commentPrompt: lineText('The comment prompt', LIMITS.commentPrompt).nullish(),
    criteria: boundedList(
      criterionInput,
      LIMITS.criteria,
      `A rubric can have at most ${LIMITS.criteria} criteria.`,
    ).refine((criteria) => criteria.length > 0, 'Add at least one criterion.'),
    /** When editing: the version that was loaded. A newer stored version refuses the save. */
    version: z.int32().optional(),
  })
  .superRefine(({ scaleMin, scaleMax, scaleLabels, criteria }, context) => {
    const refuse = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path })
    if (scaleMin >= scaleMax) {
      return refuse('The highest score must be greater than the lowest.', 'scaleMax')
    }
    const misfits = (list?: string[] | null): boolean =>
      !!list?.length && list.length !== scaleMax - scaleMin + 1
    if (misfits(scaleLabels)) refuse(PER_POINT_RULE, 'scaleLabels')
    criteria.forEach(({ id, levels }, index) => {
      if (misfits(levels)) refuse(PER_POINT_RULE, 'criteria', index, 'levels')
      if (criteria.findIndex((other) => other.id === id) < index) {
        refuse('Each criterion needs its own id.', 'criteria', index, 'id')
      }
    })
  })

/** The part of a rubric that students see and that results are computed from. */
export const rubricView = z.object({
  id: z.string(),
  name: z.string(),
  scaleMin: z.number(),
  scaleMax: z.number(),
  scaleLabels: z.array(z.string()).nullable(),
  commentPrompt: z.string().nullable(),
  criteria: z.array(
    z.object({
      id: z.string(),
      position: z.number(),
      title: z.string(),
      description: z.string().nullable(),
      weight: z.number(),
      levels: z.array(z.string()).nullable(),
    }),
  ),
})

export const rubricAnswer = rubricView.extend({
  teacherId: z.string(),
  locked: z.boolean(),
  version: z.number(),
  updatedAt: z.string(),
  usedBy: z.array(
    z.object({
      periodId: z.string(),
      title: z.string(),
      classId: z.string(),
      className: z.string(),
    }),
  ),
})
export const rubricsAnswer = z.array(rubricAnswer)

export type RubricContent = z.output<typeof rubricInput>
export type CriterionContent = RubricContent['criteria'][number]
export type RubricView = z.output<typeof rubricView>
export type Rubric = z.output<typeof rubricAnswer>
