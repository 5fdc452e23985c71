import { nameKey, type PresenterProgress, type Progress } from '@classround/core'

/** Why a presenter cannot go up now. */
export type Hindrance = 'absent' | 'unavailable'

export function hindranceOf(
  { id, isTeam, displayName, available }: PresenterProgress,
  { students, absentees }: Pick<Progress, 'students' | 'absentees'>,
): Hindrance | undefined {
  if (!available) return 'unavailable'
  if (!isTeam) return absentees.includes(id) ? 'absent' : undefined
  const key = nameKey(displayName)
  const members = students.filter(({ active, team }) => active && team && nameKey(team) === key)
  return members.length > 0 && members.every(({ absent }) => absent) ? 'absent' : undefined
}

export interface Lineup {
  up: PresenterProgress | undefined
  /** The first still to come who can present. Those passed over keep their place. */
  next: PresenterProgress | undefined
  toCome: PresenterProgress[]
  over: PresenterProgress[]
}

export function lineupOf(progress: Progress): Lineup {
  const at = (stage: PresenterProgress['talk']): PresenterProgress[] =>
    progress.presenters.filter(({ talk }) => talk === stage)
  const toCome = at('to_come')
  return {
    up: at('up')[0],
    next: toCome.find((one) => !hindranceOf(one, progress)),
    toCome,
    over: at('over'),
  }
}

export const countText = ({ received, expected }: PresenterProgress): string =>
  `${received} of ${expected} in`

export const talkNumberText = ({ up, over, toCome }: Lineup): string => {
  const begun = over.length + (up ? 1 : 0)
  const all = begun + toCome.length
  return up ? `Talk ${begun} of ${all}` : `${begun} of ${all} talks given`
}
