import type { Period, PeriodState } from '../contract/periods'
import { MIN_CLASS_SIZE } from '../limits'
import { MIN_TEAM_SIZE } from '../teams/teams'

export interface PeriodFacts {
  period: Period
  activeStudents: number
  largestTeam: number
  availablePresenters: number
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

/** Each says what is wrong, or is false. */
const GUARDS = {
  too_few_students: ({ activeStudents }) =>
    activeStudents < MIN_CLASS_SIZE &&
    `A period needs at least ${MIN_CLASS_SIZE} students with an active code. This class has ${activeStudents}.`,
  no_full_team: ({ period, largestTeam }) =>
    period.mode === 'teams' &&
    largestTeam < MIN_TEAM_SIZE &&
    `A team period needs at least one team of ${MIN_TEAM_SIZE}.`,
  no_presenter: ({ period, availablePresenters }) =>
    period.mode === 'presentations' &&
    availablePresenters === 0 &&
    'Choose at least one presenter.',
  no_talks: ({ period }) => period.mode !== 'presentations' && 'This is not a presentation period.',
  no_set_number: ({ period }) =>
    period.peersEach === null && 'Raters are found only where each student rates a set number.',
  whole_class: ({ period }) => period.mode === 'class' && 'This period has no teams.',
  no_teams: ({ period }) => period.mode !== 'teams' && 'This is not a team period.',
  another_open: ({ otherOpen }) =>
    otherOpen !== null &&
    `"${otherOpen}" is still open, and a class can have only one open period.`,
  close_time_passed: ({ period }, now) => isPast(period.closesAt, now) && PAST_CLOSE_TIME,
  not_reviewed: ({ period }) => !period.reviewed && 'Review the comments first.',
  scores_shown: ({ period }) =>
    period.revealed && 'Scores have been shown, so this period cannot be reopened.',
} satisfies Record<string, (facts: PeriodFacts, now: number) => string | false>

interface Transition {
  from: PeriodState[]
  guards?: (keyof typeof GUARDS)[]
  /** Said in any other state, where that state's usual words would not fit. */
  refusals?: Partial<Record<PeriodState, string>>
  effect?: (period: Period, at: string) => Partial<Period>
}

const USUAL_REFUSALS: Record<PeriodState, string> = {
  draft: 'This period has not started.',
  open: 'Close the period first.',
  closed: 'This period is already closed.',
  released: 'The results have been released.',
}
const STARTED = 'This period has already started.'
const ONLY_A_DRAFT = { open: STARTED, closed: STARTED, released: STARTED }
const ONLY_WHILE_OPEN = { closed: 'Reopen the period first.' }

/** Everything that can be done to a period: in which states, unless what, and to what effect. */
const TRANSITIONS = {
  edit: { from: ['draft'], refusals: ONLY_A_DRAFT },
  /** The title, the instructions, the close time, the presenters still to come and who is absent. */
  adjust: { from: ['draft', 'open'] },
  start: {
    from: ['draft'],
    refusals: ONLY_A_DRAFT,
    guards: [
      'too_few_students',
      'no_full_team',
      'no_presenter',
      'another_open',
      'close_time_passed',
    ],
    effect: (_, at) => ({ state: 'open', startedAt: at }),
  },
  correctTeam: {
    from: ['open'],
    guards: ['whole_class'],
    refusals: ONLY_WHILE_OPEN,
  },
  findRaters: { from: ['open'], guards: ['no_set_number'], refusals: ONLY_WHILE_OPEN },
  present: { from: ['open'], guards: ['no_talks'], refusals: ONLY_WHILE_OPEN },
  mark: { from: ['open', 'closed', 'released'], guards: ['no_teams'] },
  close: { from: ['open'], effect: (_, at) => ({ state: 'closed', closedAt: at }) },
  reopen: {
    from: ['closed'],
    refusals: { open: 'This period is already open.' },
    guards: ['scores_shown', 'another_open'],
    effect: ({ closesAt }, at) => ({
      state: 'open',
      closedAt: null,
      closesAt: isPast(closesAt, Date.parse(at)) ? null : closesAt,
      reviewed: false,
    }),
  },
  review: {
    from: ['closed', 'released'],
    effect: () => ({ reviewed: true, commentsClosed: true }),
  },
  moderate: { from: ['closed', 'released'] },
  reveal: { from: ['closed', 'released'], effect: () => ({ revealed: true }) },
  release: {
    from: ['closed'],
    guards: ['not_reviewed'],
    effect: (_, at) => ({ state: 'released', revealed: true, releasedAt: at }),
  },
} satisfies Record<string, Transition>

export type PeriodAction = keyof typeof TRANSITIONS

export interface Obstacle {
  /** The state that rules the action out, or the guard that does. */
  code: PeriodState | keyof typeof GUARDS
  message: string
}

/** Why an action is not for a period in this state, if it is not. */
export function stateObstacle(action: PeriodAction, state: PeriodState): Obstacle | undefined {
  const { from, refusals }: Transition = TRANSITIONS[action]
  return from.includes(state)
    ? undefined
    : { code: state, message: refusals?.[state] ?? USUAL_REFUSALS[state] }
}

/** Why an action is unavailable; empty when it is allowed. Buttons and refusals both use this. */
export function obstacles(action: PeriodAction, facts: PeriodFacts, now: number): Obstacle[] {
  const wrongState = stateObstacle(action, facts.period.state)
  if (wrongState) return [wrongState]
  const { guards = [] }: Transition = TRANSITIONS[action]
  return guards.flatMap((code) => {
    const message = GUARDS[code](facts, now)
    return message ? { code, message } : []
  })
}

/** The period after an action that nothing stands in the way of. */
export function afterAction(action: PeriodAction, period: Period, now: number): Period {
  const { effect }: Transition = TRANSITIONS[action]
  return { ...period, ...effect?.(period, new Date(now).toISOString()) }
}
