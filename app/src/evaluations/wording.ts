import type { MyPeriod } from '@classround/core'
import type { Outcome } from './EvaluationFields'

export const ABSENT =
  'You are marked absent, so you have nothing to rate. Tell your teacher if you are here.'

/** Why a student has nobody to rate. */
export function noFormsText({ mode, team }: Pick<MyPeriod, 'mode' | 'team'>): string {
  if (mode !== 'teams') return 'There is nobody for you to rate.'
  return team
    ? 'Your team is too small for ratings to stay anonymous, so you have no forms. Tell your teacher if that is a mistake.'
    : 'You are not in a team, so you have no forms. Tell your teacher if that is a mistake.'
}

export const OUTCOME_TEXT: Record<Outcome, (name: string) => string> = {
  submitted: (name) => `Submitted for ${name}.`,
  already_submitted: (name) => `Already submitted for ${name}.`,
  not_assigned: (name) => `${name} is no longer on your list.`,
}
