import type { Period } from '../contract/periods'
import { MIN_CLASS_SIZE } from '../limits'

export type PeriodAction = 'edit' | 'start' | 'close' | 'review' | 'reveal' | 'release' | 'reopen'

export interface PeriodFacts {
  period: Period
  activeStudents: number
  /** The title of another open period in the class. */
  otherOpen: string | null
}

export const isPast = (instant: string | null, now: number): boolean =>
  instant !== null && Date.parse(instant) <= now

/** The period as the clock has it: past its close time it is closed, whether or not a job ran. */
export const asOf = (period: Period, now: number): Period =>
  period.state === 'open' && isPast(period.closesAt, now)
    ? { ...period, state: 'closed', closedAt: period.closesAt }
    : period

export const PAST_CLOSE_TIME = 'The close time has already passed. Choose a later one.'

const NOT_STARTED = 'This period has not started.'
const STILL_OPEN = 'Close the period first.'
const RELEASED = 'The results have been released.'

/** Why an action is unavailable; empty when it is allowed. Buttons and refusals both use this. */
export function obstacles(action: PeriodAction, facts: PeriodFacts, now: number): string[] {
  const { state, closesAt, reviewed, revealed } = facts.period
  const when = (condition: boolean, reason: string): string[] => (condition ? [reason] : [])
  const anotherOpen = when(
    facts.otherOpen !== null,
    `"${facts.otherOpen}" is still open, and a class can have only one open period.`,
  )
  if (action === 'edit') return when(state !== 'draft', 'This period has already started.')
  if (action === 'start') {
    if (state !== 'draft') return ['This period has already started.']
    return [
      ...when(
        facts.activeStudents < MIN_CLASS_SIZE,
        `A period needs at least ${MIN_CLASS_SIZE} students with an active code. This class has ${facts.activeStudents}.`,
      ),
      ...anotherOpen,
      ...when(isPast(closesAt, now), PAST_CLOSE_TIME),
    ]
  }
  if (state === 'draft') return [NOT_STARTED]
  if (action === 'close') return when(state !== 'open', 'This period is already closed.')
  if (state === 'open') return [action === 'reopen' ? 'This period is already open.' : STILL_OPEN]
  if (action === 'review' || action === 'reveal') return []
  if (state === 'released') return [RELEASED]
  if (action === 'release') return when(!reviewed, 'Review the comments first.')
  return revealed ? ['Scores have been shown, so this period cannot be reopened.'] : anotherOpen
}
