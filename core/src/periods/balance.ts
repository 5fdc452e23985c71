import type { RandomInt } from '../codes'
import { MIN_EVALUATORS } from '../limits'
import { shuffled } from './draw'
import {
  assign,
  coverageOf,
  FORM,
  formOf,
  isEnrolled,
  workloadOf,
  type Participant,
} from './participants'

const isFree = (giver: Participant, target: Participant): boolean =>
  formOf(giver, target) === FORM.none

export interface Balancer {
  /** Each brings a person's forms, given and pending, up to a total, and says how many it added. */
  findTargets(giver: Participant, total: number): number
  findRaters(target: Participant, total: number, among: Participant[]): number
}

/** Gives out single forms, each to or about whoever has the fewest so far. Ties keep their order. */
export function balancer(everyone: Participant[], enrolled: Participant[]): Balancer {
  const gives = new Map(
    enrolled.map((one) => [one, workloadOf(one).assigned - (isFree(one, one) ? 0 : 1)]),
  )
  const gets = new Map(
    enrolled.map((one) => {
      const { received, awaited } = coverageOf(one, everyone)
      return [one, received + awaited]
    }),
  )
  const add = (giver: Participant, target: Participant): void => {
    assign(giver, target)
    gives.set(giver, gives.get(giver)! + 1)
    gets.set(target, gets.get(target)! + 1)
  }
  const lightest = (load: typeof gives, wanted: number, candidates: Participant[]): Participant[] =>
    candidates.sort((a, b) => load.get(a)! - load.get(b)!).slice(0, Math.max(0, wanted))
  return {
    findTargets(giver, total) {
      const candidates = enrolled.filter((one) => one !== giver && isFree(giver, one))
      return lightest(gets, total - gives.get(giver)!, candidates).map((target) =>
        add(giver, target),
      ).length
    },
    findRaters(target, total, among) {
      if (gets.get(target)! >= total) return 0
      const candidates = among.filter((one) => one !== target && isFree(one, target))
      return lightest(gives, total - gets.get(target)!, candidates).map((giver) =>
        add(giver, target),
      ).length
    },
  }
}

/**
 * Gives each student who is short of 3 enough extra raters, from those who are present and have
 * finished. A form held by someone who is already doing extra is counted on, and any other is not.
 */
export function findExtraRaters(
  everyone: Participant[],
  peersEach: number,
  random: RandomInt,
): { forms: number; stillShort: number } {
  const enrolled = shuffled(everyone.filter(isEnrolled), random)
  const present = enrolled.filter(({ status }) => status === 'active')
  const finished = present.filter((one) => !one.forms.includes(FORM.pending))
  const reliable = present.filter(
    (one) => workloadOf(one).given >= peersEach + (isFree(one, one) ? 0 : 1),
  )
  const { findRaters } = balancer(everyone, enrolled)
  let [forms, stillShort] = [0, 0]
  for (const target of enrolled) {
    const { received, awaited } = coverageOf(target, everyone)
    const wanted = MIN_EVALUATORS - received - coverageOf(target, reliable).awaited
    const found = findRaters(target, received + awaited + wanted, finished)
    forms += found
    if (found < wanted) stillShort++
  }
  return { forms, stillShort }
}
