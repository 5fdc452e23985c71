import * as z from 'zod'
import { LIMITS } from '../limits'
import { paragraphText } from './fields'
import { me, named } from './classes'
import { commentRule, periodMode, periodState } from './periods'
import { rubricView } from './rubrics'

export const commentText = paragraphText('A comment', LIMITS.comment)

export const skipInput = z.object({ targetStudentId: z.guid('Choose a classmate.') })

export const submissionInput = skipInput.extend({
  scores: z.record(z.string(), z.number('Each score must be a number.')),
  comment: commentText.nullish(),
})

const studentPeriod = z.object({
  id: z.string(),
  title: z.string(),
  state: periodState,
  mode: periodMode,
  team: z.string().nullable(),
  closesAt: z.string().nullable(),
  /** It can never be reopened, so nothing more can be sent. */
  final: z.boolean(),
  absent: z.boolean(),
  /** False in a presentation period, until they or their team have been up. */
  hasResult: z.boolean(),
  /** Who is up, in an open presentation period, and what that asks of this student. */
  onStage: z
    .object({ id: z.string(), ...named, part: z.enum(['present', 'rate', 'wait']) })
    .nullable(),
  done: z.number(),
  total: z.number(),
})

export const myPeriodsAnswer = z.array(studentPeriod)
export const myHomeAnswer = z.object({ me, periods: myPeriodsAnswer })

export const myPeriodAnswer = studentPeriod.extend({
  me,
  /** The teacher has been told that they opened it. */
  opened: z.boolean(),
  instructions: z.string().nullable(),
  comments: commentRule,
  commentsClosed: z.boolean(),
  rubric: rubricView,
  targets: z.array(z.object({ id: z.string(), ...named, done: z.boolean() })),
})

export type MyPeriod = z.output<typeof myPeriodAnswer>
export type Classmate = MyPeriod['targets'][number]
