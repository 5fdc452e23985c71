import { MIN_EVALUATORS, plural, shownName } from '@classround/core'
import type { Progress, StudentProgress } from '@classround/core'
import { isOutOfReach, isShort } from './attention'

/** Someone who gets a result: a student, or a presenter who has been up. */
export interface Subject {
  name: string
  received: number
  awaited: number
  /** Why they take no part, if they take none. */
  excuse?: 'code disabled' | 'no forms'
}

/** The answer to "Can I close?". */
export interface Closing {
  safe: boolean
  verdict: string
  /** Below 3, with enough forms still out to get there. */
  waiting: Subject[]
  outOfReach: Subject[]
  /** Below 3 and taking no part. Nothing in this period can help them, so they hold nothing up. */
  leftOut: Subject[]
  /** How many results closing now would withhold, as "2 students are". */
  withheld: string
  toCome: number
}

function excuseOf(student: StudentProgress): Subject['excuse'] {
  const { active, absent, assigned, received, awaited } = student
  if (!active) return 'code disabled'
  // An absent student has no forms either, but is still rated.
  return assigned === 0 && (!absent || received + awaited === 0) ? 'no forms' : undefined
}

const subjectsOf = ({ period, students, presenters }: Progress): Subject[] =>
  period.mode === 'presentations'
    ? presenters
        .filter(({ talk }) => talk !== 'to_come')
        .map((one) => ({
          name: shownName(one),
          received: one.received,
          awaited: one.expected - one.received,
          excuse: one.available ? undefined : 'code disabled',
        }))
    : students.map((one) => ({
        name: shownName(one),
        received: one.received,
        awaited: one.awaited,
        excuse: excuseOf(one),
      }))

export function closingOf(progress: Progress): Closing {
  const talks = progress.period.mode === 'presentations'
  const open = progress.period.state === 'open'
  const noun = talks ? 'presenter' : 'student'
  const subjects = subjectsOf(progress)
  const short = subjects.filter(isShort)
  const waiting = short.filter((one) => !isOutOfReach(one))
  const outOfReach = short.filter((one) => isOutOfReach(one) && !one.excuse)
  const leftOut = short.filter((one) => isOutOfReach(one) && one.excuse)
  const toCome = progress.presenters.filter((one) => one.talk === 'to_come' && one.available).length
  const blocking = waiting.length + outOfReach.length
  const safe = blocking === 0 && toCome === 0 && subjects.length > short.length

  const have = (count: number): string =>
    `${plural(count, `${noun} has`, `${noun}s have`)} fewer than ${MIN_EVALUATORS}`
  function verdict(): string {
    if (subjects.length === 0) return talks ? 'Nobody has presented yet.' : 'Nobody is being rated.'
    if (short.length === 0)
      return `${talks ? 'Everyone who has presented' : 'Everyone'} has at least ${MIN_EVALUATORS} evaluations.`
    if (!open) return `${have(short.length)} evaluations.`
    if (blocking === 0) {
      const excuses = [...new Set(leftOut.map(({ excuse }) => excuse))].join(' or ')
      return `${plural(leftOut.length, `${noun} is`, `${noun}s are`)} left out: ${excuses}.`
    }
    return outOfReach.length > 0
      ? `${have(blocking)}, and ${outOfReach.length} can no longer reach it.`
      : `${have(blocking)} evaluations.`
  }
  return {
    ...{ safe, waiting, outOfReach, leftOut, toCome },
    verdict: open && safe ? `Safe to close. ${verdict()}` : verdict(),
    withheld: plural(short.length, `${noun} is`, `${noun}s are`),
  }
}
