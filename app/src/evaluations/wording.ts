import type { MyPeriod } from '@classround/core'

/** Why a student has nobody to rate. */
export function noFormsText({ mode, team }: Pick<MyPeriod, 'mode' | 'team'>): string {
  if (mode === 'class') return 'There is nobody for you to rate.'
  return team
    ? 'Your team is too small for ratings to stay anonymous, so you have no forms. Tell your teacher if that is a mistake.'
    : 'You are not in a team, so you have no forms. Tell your teacher if that is a mistake.'
}
