import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList, requiredLine } from './fields'

function figure(label: string, least: number, most: number): z.ZodNumber {
  const rule = `${label} must be from ${least} to ${most}, with at most 2 decimals.`
  return z
    .number(rule)
    .min(least, rule)
    .max(most, rule)
    .refine((value) => Math.round(value * 100) / 100 === value, rule)
}

/** Null for none. */
const mark = figure('A mark', 0, LIMITS.outOf).nullable()
const TOO_MANY = `List at most ${LIMITS.classSize} marks.`

/** Replaces all of a period's marks. */
export const marksInput = z
  .object({
    outOf: figure('"Out of"', 1, LIMITS.outOf),
    peerWeight: figure('The peer weighting', 0, 100),
    teams: boundedList(
      z.object({ team: requiredLine('Team name', LIMITS.teamName), mark }),
      LIMITS.classSize,
      TOO_MANY,
    ),
    overrides: boundedList(
      z.object({ studentId: z.guid(), mark }),
      LIMITS.classSize,
      TOO_MANY,
    ).optional(),
  })
  .superRefine((input, context) => {
    for (const list of ['teams', 'overrides'] as const) {
      input[list]?.forEach(({ mark }, index) => {
        if (mark === null || mark <= input.outOf) return
        const message = `A mark can be at most ${input.outOf}.`
        context.addIssue({ code: 'custom', message, path: [list, index, 'mark'] })
      })
    }
  })

export const marksAnswer = z.object({
  outOf: z.number(),
  /** As a percentage. */
  peerWeight: z.number(),
  teams: z.array(z.object({ team: z.string(), mark: z.number() })),
  overrides: z.array(z.object({ studentId: z.string(), mark: z.number() })),
})

export type Marks = z.output<typeof marksAnswer>
