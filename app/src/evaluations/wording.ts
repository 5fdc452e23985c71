import type { CommentFlag, MyPeriod } from '@classround/core'

export type Outcome = 'submitted' | 'already_submitted' | 'not_assigned'

export const RESULTS_FOLLOW = 'You will see your results when your teacher releases them.'

export const FLAG_WARNINGS: Record<CommentFlag, string> = {
  insult: 'Your comment may hurt. Could you go back and say it kindly?',
  name: 'Your comment seems to have your own name in it, which would show who wrote it.',
}

/** The first letters of a name's first two words. */
export const initialsOf = (name: string): string =>
  (name.match(/[\p{L}\p{N}]\S*/gu) ?? [name])
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('')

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
