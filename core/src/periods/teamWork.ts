import { isWithheld } from '../results/scoring'
import {
  assign,
  cancel,
  coverageOf,
  FORM,
  formOf,
  isEnrolled,
  type Participant,
} from './participants'

/** Teammates rate each other, and nobody is asked to rate someone who can never reach 3. */
export function assignWithinTeams(everyone: Participant[], allowSelf: boolean): void {
  const enrolled = everyone.filter(isEnrolled)
  for (const target of enrolled) {
    const mates = enrolled.filter((one) => one !== target && one.team && one.team === target.team)
    const toCome = mates.filter((mate) => formOf(mate, target) !== FORM.done).length
    const reachable = !isWithheld(coverageOf(target, everyone).received + toCome)
    const raters = reachable && target.team ? [...mates, ...(allowSelf ? [target] : [])] : []
    for (const giver of enrolled) (raters.includes(giver) ? assign : cancel)(giver, target)
  }
}

/** Those who are short of 3, and whom this teammate has yet to rate. */
export const heldUpBy = <Target extends Participant & { received: number }>(
  giver: Participant,
  targets: Target[],
): Target[] =>
  targets.filter(
    (target) =>
      target.id !== giver.id &&
      isWithheld(target.received) &&
      formOf(giver, target) === FORM.pending,
  )
