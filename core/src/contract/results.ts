import { z } from 'zod'
import { LIMITS } from '../limits'
import { boundedList } from '../text'
import { me, named } from './classes'
import { marksAnswer } from './marks'
import { periodAnswer } from './periods'
import { rubricView } from './rubrics'

const commentStatus = z.enum(['approved', 'hidden'])

export const commentChange = z.object({ status: commentStatus })
export const approvalInput = z.object({
  /** The hidden comments that the teacher was asked about. Any hidden since then stay hidden. */
  ids: boundedList(
    z.guid(),
    LIMITS.commentsPerRequest,
    `Approve at most ${LIMITS.commentsPerRequest} comments at a time.`,
  ),
})
export const reviewAnswer = z.array(
  z.object({
    id: z.string(),
    targetStudentId: z.string(),
    text: z.string(),
    status: commentStatus,
  }),
)

/** Means and total are null when withheld or not yet shown. */
const outcome = z.object({
  evaluatorCount: z.number(),
  withheld: z.boolean(),
  criterionMeans: z.record(z.string(), z.number()).nullable(),
  weightedTotal: z.number().nullable(),
})

export const reportAnswer = z.object({
  period: periodAnswer,
  className: z.string(),
  rubric: rubricView,
  received: z.number(),
  expected: z.number(),
  rows: z.array(
    outcome.extend({
      studentId: z.string(),
      ...named,
      externalId: z.string().nullable(),
      /** In the row of a team that presented, whose `studentId` is the presenter's id. */
      members: z
        .array(z.object({ studentId: z.string(), ...named, externalId: z.string().nullable() }))
        .nullable(),
      given: z.number(),
      assigned: z.number(),
      /** These four are the teacher's alone, and null outside a team period. */
      team: z.string().nullable(),
      teamMean: z.number().nullable(),
      factor: z.number().nullable(),
      mark: z.number().nullable(),
    }),
  ),
  marks: marksAnswer.nullable(),
})

export const sheetsInput = z.object({ studentId: z.guid().optional() })
export const sheetsAnswer = z.array(
  z.object({
    studentId: z.string(),
    comments: z.array(z.string()),
    /** The student's released periods before this one, then this one. A withheld total is null. */
    history: z.array(
      z.object({
        periodId: z.string(),
        title: z.string(),
        scaleMin: z.number(),
        scaleMax: z.number(),
        weightedTotal: z.number().nullable(),
      }),
    ),
  }),
)

export const myResultsAnswer = outcome.extend({
  me,
  /** False for someone who did not present. They are not withheld. */
  hasResult: z.boolean(),
  /** The team whose talk this is the result of. */
  presentedAs: z.string().nullable(),
  title: z.string(),
  allowSelf: z.boolean(),
  rubric: rubricView,
  comments: z.array(z.string()),
})

export type CommentStatus = z.output<typeof commentStatus>
export type ReviewComment = z.output<typeof reviewAnswer>[number]
export type Outcome = z.output<typeof outcome>
export type Report = z.output<typeof reportAnswer>
export type ReportRow = Report['rows'][number]
export type StudentSheet = z.output<typeof sheetsAnswer>[number]
