import type { RandomInt } from '../codes'
import { MIN_EVALUATORS } from '../limits'

/** For each giver, a set of targets. */
export type Pairs = Map<string, Set<string>>

export interface AssignmentState {
  /** The students who take part now, and which of them are joining with this change. */
  active: string[]
  joining: string[]
  done: Pairs
  pending: Pairs
  peersEach: number | null
  allowSelf: boolean
}

export const formsEach = (students: number, peersEach: number | null, allowSelf: boolean): number =>
  Math.max(0, Math.min(peersEach ?? Infinity, students - 1)) + (allowSelf ? 1 : 0)

function shuffled(ids: string[], random: RandomInt): string[] {
  const result: string[] = []
  for (const id of ids) result.splice(random(result.length + 1), 0, id)
  return result
}

/**
 * The pending work after a start, a join or a leave. Work between students who both remain never
 * moves; work to or from a leaver is cancelled.
 */
export function planPending(state: AssignmentState, random: RandomInt): Pairs {
  const { done, peersEach, joining } = state
  const active = shuffled(state.active, random)
  const remains = new Set(active)
  const pending: Pairs = new Map(
    active.map((id) => [
      id,
      new Set([...(state.pending.get(id) ?? [])].filter((t) => remains.has(t))),
    ]),
  )

  const gives = new Map<string, number>()
  const gets = new Map<string, number>()
  const count = (giver: string, target: string): void => {
    if (giver === target) return
    gives.set(giver, (gives.get(giver) ?? 0) + 1)
    gets.set(target, (gets.get(target) ?? 0) + 1)
  }
  for (const [giver, targets] of [...done, ...pending]) targets.forEach((t) => count(giver, t))

  const isFree = (giver: string, target: string): boolean =>
    !done.get(giver)?.has(target) && !pending.get(giver)?.has(target)
  const assign = (giver: string, target: string): void => {
    if (!isFree(giver, target)) return
    pending.get(giver)?.add(target)
    count(giver, target)
  }
  const lightest = (
    load: Map<string, number>,
    wanted: number,
    fits: (id: string) => boolean,
  ): string[] =>
    wanted <= 0
      ? []
      : active
          .filter(fits)
          .sort((a, b) => (load.get(a) ?? 0) - (load.get(b) ?? 0))
          .slice(0, wanted)
  const findRaters = (target: string, total: number): void =>
    lightest(
      gives,
      total - (gets.get(target) ?? 0),
      (id) => id !== target && isFree(id, target),
    ).forEach((giver) => assign(giver, target))
  const findTargets = (giver: string, total: number): void =>
    lightest(
      gets,
      total - (gives.get(giver) ?? 0),
      (id) => id !== giver && isFree(giver, id),
    ).forEach((target) => assign(giver, target))

  if (peersEach === null || gives.size === 0) {
    // Around a shuffled circle, everyone gives and receives the same number.
    const each = formsEach(active.length, peersEach, false)
    active.forEach((giver, seat) => {
      for (let step = 1; step <= each; step++) assign(giver, active[(seat + step) % active.length]!)
    })
  } else {
    for (const id of joining) findTargets(id, peersEach)
    for (const id of joining) findRaters(id, peersEach)
    for (const id of active) findRaters(id, MIN_EVALUATORS)
  }
  if (state.allowSelf) for (const id of active) assign(id, id)
  return pending
}
