import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList, requiredLine } from './fields'
import { named } from './classes'

/** In the order of their talks. */
export const presenterList = boundedList(
  z.union(
    [
      z.object({ studentId: z.guid() }),
      z.object({ team: requiredLine('Team name', LIMITS.teamName) }),
    ],
    'A presenter is a student or a team.',
  ),
  LIMITS.classSize,
  `List at most ${LIMITS.classSize} presenters.`,
)

export const presenterChoice = z.union([
  z.object({ studentId: z.string() }),
  z.object({ team: z.string() }),
])

export const presenterInput = z.object({ presenterId: z.guid('Choose a presenter.') })

export const presenterProgress = z.object({
  /** A student's own id, or one made for the team. */
  id: z.string(),
  ...named,
  isTeam: z.boolean(),
  talk: z.enum(['to_come', 'up', 'over']),
  /** False for a disabled student, and for a team that has no active member. */
  available: z.boolean(),
  received: z.number(),
  expected: z.number(),
  /** While they are up: the places in `students` of those who have yet to send. */
  waitingFor: z.array(z.number()),
})

export type PresenterChoice = z.output<typeof presenterChoice>
export type PresenterProgress = z.output<typeof presenterProgress>
