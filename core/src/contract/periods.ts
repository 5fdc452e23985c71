import * as z from 'zod'
import { LIMITS, MIN_EVALUATORS } from '../limits'
import { paragraphText, requiredLine } from './fields'
import { named } from './classes'
import { presenterChoice, presenterList, presenterProgress } from './presenters'

const PEERS_RULE = `Use a whole number from ${MIN_EVALUATORS} to ${LIMITS.classSize - 1}.`

export const periodState = z.enum(['draft', 'open', 'closed', 'released'])

export const periodMode = z.enum(['class', 'teams', 'presentations'], 'Choose who rates whom.')

export const commentRule = z.enum(
  ['optional', 'required', 'off'],
  'Comments are optional, required or off.',
)

export const periodInput = z.object({
  rubricId: z.guid('Choose a rubric.'),
  title: requiredLine('Title', LIMITS.periodTitle),
  mode: periodMode.optional(),
  /** In a period that has started, those who have been up stay, and these follow them. */
  presenters: presenterList.optional(),
  instructions: paragraphText('Instructions', LIMITS.instructions).nullish(),
  comments: commentRule.optional(),
  allowSelf: z.boolean().optional(),
  closesAt: z.iso
    .datetime({ offset: true, error: 'Give the close time as a full date and time.' })
    .refine((instant) => /^2\d{3}-/.test(instant), 'Check the year of the close time.')
    .nullish(),
  /** In a class period, how many classmates each student rates. Left out, everyone rates everyone. */
  peersEach: z
    .int(PEERS_RULE)
    .min(MIN_EVALUATORS, PEERS_RULE)
    .max(LIMITS.classSize - 1, PEERS_RULE)
    .nullish(),
})
export const periodChange = periodInput.partial()

export const periodAnswer = z.object({
  id: z.string(),
  classId: z.string(),
  rubricId: z.string(),
  title: z.string(),
  mode: periodMode,
  instructions: z.string().nullable(),
  comments: commentRule,
  allowSelf: z.boolean(),
  peersEach: z.number().nullable(),
  state: periodState,
  closesAt: z.string().nullable(),
  createdAt: z.string(),
  startedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  releasedAt: z.string().nullable(),
  /** Comment review has been opened since the period last closed. */
  reviewed: z.boolean(),
  /** Scores have been shown, so the period can no longer be reopened. */
  revealed: z.boolean(),
  /** Comment review has been opened at some time, so new submissions carry scores only. */
  commentsClosed: z.boolean(),
  /** The number of the talk that is on, or 0 before the first. */
  turn: z.number(),
})
export const periodsAnswer = z.array(periodAnswer)

export const periodSetupAnswer = periodAnswer.extend({ presenters: z.array(presenterChoice) })

export const attendanceInput = z.object({ studentId: z.guid(), absent: z.boolean() })
export const foundRatersAnswer = z.object({
  /** Extra forms given out, and students for whom there were not enough raters. */
  forms: z.number(),
  stillShort: z.number(),
})

const totals = { received: z.number(), expected: z.number() }

export const periodListAnswer = z.array(periodAnswer.extend(totals))

export const progressAnswer = z.object({
  state: periodState,
  ...totals,
  period: periodAnswer,
  className: z.string(),
  activeStudents: z.number(),
  /** Counting active students, in the class as it is grouped now. */
  largestTeam: z.number(),
  availablePresenters: z.number(),
  /** The title of another open period in the class. */
  otherOpen: z.string().nullable(),
  hiddenComments: z.number(),
  /** Flagged and still approved, so a release would send them out. */
  flaggedComments: z.number(),
  /** Ids. A draft has these too, though it has no `students` yet. */
  absentees: z.array(z.string()),
  presenters: z.array(presenterProgress),
  students: z.array(
    z.object({
      id: z.string(),
      ...named,
      team: z.string().nullable(),
      active: z.boolean(),
      absent: z.boolean(),
      /** Has opened this period. */
      signedIn: z.boolean(),
      /** False in a presentation period, except for someone who has been up alone. */
      rated: z.boolean(),
      given: z.number(),
      assigned: z.number(),
      /** Ratings from classmates so far, and those still to come. A self-rating is in neither. */
      received: z.number(),
      awaited: z.number(),
      /** In a team period: the places in this list of those who are short of 3 and wait for them. */
      holdingUp: z.array(z.number()),
    }),
  ),
})

export type PeriodState = z.output<typeof periodState>
export type PeriodMode = z.output<typeof periodMode>
export type Period = z.output<typeof periodAnswer>
export type PeriodSetup = z.output<typeof periodSetupAnswer>
export type Progress = z.output<typeof progressAnswer>
export type StudentProgress = Progress['students'][number]
