import type { RandomInt } from '../codes'
import { shuffled } from '../periods/draw'
import { MIN_TEAM_SIZE } from './teams'

/** The number of even teams nearest to this size that leaves none too small, if that can be done. */
export function teamCount(students: number, size: number): number {
  const most = Math.max(1, Math.floor(students / MIN_TEAM_SIZE))
  const fewer = Math.max(1, Math.floor(students / size))
  const miss = (count: number): number => Math.abs(students / count - size)
  return Math.min(most, miss(fewer + 1) < miss(fewer) ? fewer + 1 : fewer)
}

/** Random teams whose sizes differ by one at most. */
export function splitIntoTeams<T>(students: T[], size: number, random: RandomInt): T[][] {
  const count = teamCount(students.length, size)
  const order = shuffled(students, random)
  return Array.from({ length: count }, (_, team) =>
    order.filter((_, place) => place % count === team),
  )
}
