import { formsEach, plural, type Student } from '@classround/core'
import { isTooSmall, namedTeams, sizeOf } from '../teams/grouping'

/** Above this size, rating everyone is more than students do with care. */
const LARGEST_FOR_EVERYONE = 12
export const SUGGESTED_PEERS = 5

export const suggestsFewer = (students: number): boolean => students > LARGEST_FOR_EVERYONE

export const workloadText = (
  students: number,
  peersEach: number | null | undefined,
  allowSelf: boolean | undefined,
): string => `${plural(formsEach(students, peersEach || null, !!allowSelf), 'form')} each`

/** For those in a team that is large enough to get forms, if there is one. */
export function teamWorkloadText(roster: Student[], allowSelf: boolean | undefined): string | null {
  const forms = namedTeams(roster)
    .filter((team) => !isTooSmall(team))
    .map((team) => formsEach(sizeOf(team), null, !!allowSelf))
  if (forms.length === 0) return null
  const [least, most] = [Math.min(...forms), Math.max(...forms)]
  return `${least < most ? `${least} to ` : ''}${plural(most, 'form')} each`
}
