import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList } from './fields'
import { me, named } from './classes'
import { marksAnswer } from './marks'
import { periodAnswer } from './periods'
import { rubricView } from './rubrics'

/** Means and total are null when withheld or not yet shown. */
export const outcome = z.object({
  evaluatorCount: z.number(),
  withheld: z.boolean(),
  criterionMeans: z.record(z.string(), z.number()).nullable(),
  weightedTotal: z.number().nullable(),
})

const participation = z.object({
  studentId: z.string(),
  ...named,
  externalId: z.string().nullable(),
  given: z.number(),
  assigned: z.number(),
  absent: z.boolean(),
})

/** The student's released periods before this one, then this one. A withheld total is null. */
const history = z.array(
  z.object({
    periodId: z.string(),
    title: z.string(),
    scaleMin: z.number(),
    scaleMax: z.number(),
    weightedTotal: z.number().nullable(),
  }),
)

export const reportAnswer = z.object({
  period: periodAnswer,
  className: z.string(),
  rubric: rubricView,
  received: z.number(),
  expected: z.number(),
  rows: z.array(
    outcome.extend({
      /** In the row of a team that presented, whose `studentId` is the presenter's id. */
      members: z
        .array(z.object({ studentId: z.string(), ...named, externalId: z.string().nullable() }))
        .nullable(),
      ...participation.shape,
      /** These four are the teacher's alone, and null outside a team period. */
      team: z.string().nullable(),
      teamMean: z.number().nullable(),
      factor: z.number().nullable(),
      mark: z.number().nullable(),
    }),
  ),
  /** In a presentation period, every student's forms. In any other, the rows have them all. */
  audience: z.array(participation).nullable(),
  marks: marksAnswer.nullable(),
})

/** With neither, every student who has a result. */
export const sheetsInput = z.object({
  studentId: z.guid().optional(),
  studentIds: boundedList(
    z.guid(),
    LIMITS.classSize,
    `List at most ${LIMITS.classSize} students.`,
  ).optional(),
})
export const sheetsAnswer = z.array(
  z.object({
    studentId: z.string(),
    comments: z.array(z.string()),
    history,
  }),
)

export const myResultsAnswer = outcome.extend({
  me,
  history,
  /** False for someone who did not present. They are not withheld. */
  hasResult: z.boolean(),
  /** The team whose talk this is the result of. */
  presentedAs: z.string().nullable(),
  title: z.string(),
  allowSelf: z.boolean(),
  rubric: rubricView,
  comments: z.array(z.string()),
})

export type Participation = z.output<typeof participation>
export type Outcome = z.output<typeof outcome>
export type Report = z.output<typeof reportAnswer>
export type ReportRow = Report['rows'][number]
export type StudentSheet = z.output<typeof sheetsAnswer>[number]
