import type { RandomInt } from '../codes'
import type { PeriodMode } from '../contract/periods'
import { MIN_EVALUATORS } from '../limits'
import { balancer } from './balance'
import { drawLists, shuffled } from './draw'
import {
  assign,
  cancel,
  FORM,
  hasGone,
  isEnrolled,
  type Form,
  type Participant,
} from './participants'
import { assignTalk } from './talks'
import { assignWithinTeams } from './teamWork'

export interface AssignmentRules {
  mode: PeriodMode
  peersEach: number | null
  allowSelf: boolean
  /** The id of the presenter who is up. */
  onStage?: string
}

export const formsEach = (students: number, peersEach: number | null, allowSelf: boolean): number =>
  Math.max(0, Math.min(peersEach ?? Infinity, students - 1)) + (allowSelf ? 1 : 0)

/** Cancels unsent work to and from everyone who has gone. */
export function cancelLeaversWork(everyone: Participant[]): void {
  for (const leaver of everyone.filter(hasGone)) {
    for (const other of everyone) {
      cancel(leaver, other)
      cancel(other, leaver)
    }
  }
}

function turnForms(people: Participant[], from: Form, to: Form): void {
  for (const one of people) one.forms = one.forms.map((form) => (form === from ? to : form))
}

function assignAcrossClass(
  everyone: Participant[],
  enrolled: Participant[],
  joining: Participant[],
  { peersEach, allowSelf }: AssignmentRules,
  random: RandomInt,
): void {
  if (peersEach === null || joining.length === everyone.length) {
    drawLists(enrolled.length, formsEach(enrolled.length, peersEach, false), random).forEach(
      (list, giver) => list.forEach((target) => assign(enrolled[giver]!, enrolled[target]!)),
    )
  } else {
    const { findTargets, findRaters } = balancer(everyone, enrolled)
    const present = enrolled.filter(({ status }) => status === 'active')
    for (const one of joining) findTargets(one, peersEach)
    for (const one of joining) findRaters(one, peersEach, present)
  }
  if (allowSelf) for (const one of enrolled) assign(one, one)
}

/**
 * Brings the pending work up to date after any change of who takes part. Work between students who
 * both remain never moves. An absent student's forms are held, so that coming back restores them.
 */
export function assignWork(
  everyone: Participant[],
  joining: Participant[],
  rules: AssignmentRules,
  random: RandomInt,
): void {
  cancelLeaversWork(everyone)
  const enrolled = shuffled(everyone.filter(isEnrolled), random)
  turnForms(enrolled, FORM.held, FORM.pending)
  if (rules.mode === 'class') assignAcrossClass(everyone, enrolled, joining, rules, random)
  if (rules.mode === 'teams') assignWithinTeams(everyone, rules.allowSelf)
  if (rules.mode === 'presentations') assignTalk(everyone, rules.onStage)
  turnForms(
    enrolled.filter(({ status }) => status === 'absent'),
    FORM.pending,
    FORM.held,
  )

  if (rules.peersEach === null) return
  const { findRaters } = balancer(everyone, enrolled)
  const present = enrolled.filter(({ status }) => status === 'active')
  for (const one of enrolled) findRaters(one, MIN_EVALUATORS, present)
}
