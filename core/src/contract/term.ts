import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList } from './fields'
import { named } from './classes'
import { outcome } from './results'
import { rubricView } from './rubrics'

export const gradebookAnswer = z.object({
  className: z.string(),
  /** The released ones, oldest first. */
  periods: z.array(
    z.object({ id: z.string(), title: z.string(), scaleMin: z.number(), scaleMax: z.number() }),
  ),
  rows: z.array(
    z.object({
      studentId: z.string(),
      ...named,
      externalId: z.string().nullable(),
      /** By period id. Null where the student was withheld or has no result. */
      totals: z.record(z.string(), z.number().nullable()),
    }),
  ),
})

/** Each released period in which a student has a result, oldest first. It has no class figure. */
export const recordAnswer = z.array(
  outcome.extend({
    periodId: z.string(),
    title: z.string(),
    releasedAt: z.string(),
    allowSelf: z.boolean(),
    presentedAs: z.string().nullable(),
    given: z.number(),
    assigned: z.number(),
    rubric: rubricView,
    comments: z.array(z.string()),
  }),
)

export const periodCopiesInput = z.object({
  classIds: boundedList(
    z.guid(),
    LIMITS.copies,
    `Copy to at most ${LIMITS.copies} classes at a time.`,
  ).refine((ids) => ids.length > 0, 'Choose a class.'),
})

export type Gradebook = z.output<typeof gradebookAnswer>
export type RecordEntry = z.output<typeof recordAnswer>[number]
