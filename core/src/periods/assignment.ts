import type { RandomInt } from '../codes'
import type { PeriodMode } from '../contract/periods'
import { MIN_EVALUATORS } from '../limits'
import { drawLists, shuffled } from './draw'
import {
  assign,
  cancel,
  coverageOf,
  FORM,
  formOf,
  workloadOf,
  type Participant,
} from './participants'
import { assignWithinTeams } from './teamWork'

export interface AssignmentRules {
  mode: PeriodMode
  peersEach: number | null
  allowSelf: boolean
}

export const formsEach = (students: number, peersEach: number | null, allowSelf: boolean): number =>
  Math.max(0, Math.min(peersEach ?? Infinity, students - 1)) + (allowSelf ? 1 : 0)

const isFree = (giver: Participant, target: Participant): boolean =>
  formOf(giver, target) === FORM.none

/** Cancels pending work to and from everyone who is not active. */
export function cancelLeaversWork(everyone: Participant[]): void {
  for (const leaver of everyone.filter(({ status }) => status !== 'active')) {
    for (const other of everyone) {
      cancel(leaver, other)
      cancel(other, leaver)
    }
  }
}

/** Gives out single forms, each to or about whoever has the fewest so far. */
function balancer(
  everyone: Participant[],
  active: Participant[],
): Record<'findTargets' | 'findRaters', (person: Participant, total: number) => void> {
  const gives = new Map(
    active.map((one) => [one, workloadOf(one).assigned - (isFree(one, one) ? 0 : 1)]),
  )
  const gets = new Map(
    active.map((one) => {
      const { received, awaited } = coverageOf(one, everyone)
      return [one, received + awaited]
    }),
  )
  const add = (giver: Participant, target: Participant): void => {
    assign(giver, target)
    gives.set(giver, gives.get(giver)! + 1)
    gets.set(target, gets.get(target)! + 1)
  }
  const lightest = (
    load: typeof gives,
    wanted: number,
    fits: (one: Participant) => boolean,
  ): Participant[] =>
    wanted > 0
      ? active
          .filter(fits)
          .sort((a, b) => load.get(a)! - load.get(b)!)
          .slice(0, wanted)
      : []
  return {
    findTargets: (giver, total) =>
      lightest(
        gets,
        total - gives.get(giver)!,
        (one) => one !== giver && isFree(giver, one),
      ).forEach((target) => add(giver, target)),
    findRaters: (target, total) =>
      lightest(
        gives,
        total - gets.get(target)!,
        (one) => one !== target && isFree(one, target),
      ).forEach((giver) => add(giver, target)),
  }
}

/**
 * Brings the pending work up to date after a start, a join or a leave. Work between students who
 * both remain never moves.
 */
export function assignWork(
  everyone: Participant[],
  joining: Participant[],
  { mode, peersEach, allowSelf }: AssignmentRules,
  random: RandomInt,
): void {
  cancelLeaversWork(everyone)
  if (mode === 'teams') return assignWithinTeams(everyone, allowSelf)
  const active = shuffled(
    everyone.filter(({ status }) => status === 'active'),
    random,
  )
  if (peersEach === null || joining.length === everyone.length) {
    drawLists(active.length, formsEach(active.length, peersEach, false), random).forEach(
      (list, giver) => list.forEach((target) => assign(active[giver]!, active[target]!)),
    )
  } else {
    const { findTargets, findRaters } = balancer(everyone, active)
    for (const one of joining) findTargets(one, peersEach)
    for (const one of joining) findRaters(one, peersEach)
    for (const one of active) findRaters(one, MIN_EVALUATORS)
  }
  if (allowSelf) for (const one of active) assign(one, one)
}
