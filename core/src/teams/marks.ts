import type { Marks } from '../contract/marks'
import type { ReportRow } from '../contract/results'
import { divideHundredths, hundredths, meanOf, twoPlaces } from '../results/decimal'

export const NO_MARKS: Marks = { outOf: 100, peerWeight: 50, teams: [], overrides: [] }

/** A factor outside these is worth a conversation. */
export const USUAL_FACTORS = { least: 0.85, most: 1.15 }

export const isUnusual = (factor: number | null): boolean =>
  factor !== null && (factor < USUAL_FACTORS.least || factor > USUAL_FACTORS.most)

/** None if any member is withheld: the others' totals would give theirs away. */
export const teamMeanOf = (totals: (number | null)[]): number | null =>
  totals.includes(null) ? null : meanOf(totals as number[])

export function factorOf(total: number | null, teamMean: number | null): number | null {
  if (total === null || teamMean === null) return null
  return teamMean === 0 ? 1 : divideHundredths(100 * hundredths(total), hundredths(teamMean))
}

export interface WorkedMark {
  mark: number
  /** The teacher's own, the team's for want of a factor, or the team's adjusted by one. */
  source: 'own' | 'team' | 'adjusted'
  /** How it came about, such as "70.00 × (0.5 + 0.5 × 1.29) = 80.15". */
  working: string
}

const WHOLE = hundredths(100)

export function markOf(
  { studentId, team, factor }: Pick<ReportRow, 'studentId' | 'team' | 'factor'>,
  { outOf, peerWeight, teams, overrides }: Marks,
): WorkedMark | null {
  const own = overrides.find((entry) => entry.studentId === studentId)?.mark
  if (own !== undefined) return { mark: own, source: 'own', working: 'Set by the teacher' }
  const teamMark = teams.find((entry) => entry.team === team)?.mark
  if (teamMark === undefined) return null
  if (factor === null)
    return { mark: teamMark, source: 'team', working: 'The team mark, because there is no factor' }

  const weight = hundredths(peerWeight)
  const multiplier = 100 * (WHOLE - weight) + weight * hundredths(factor)
  const raw = divideHundredths(hundredths(teamMark) * multiplier, 100 * WHOLE)
  const sum = `${twoPlaces(teamMark)} × (${(WHOLE - weight) / WHOLE} + ${weight / WHOLE} × ${twoPlaces(factor)})`
  return {
    mark: Math.min(raw, outOf),
    source: 'adjusted',
    working: `${sum} = ${twoPlaces(raw)}${raw > outOf ? `, kept at ${outOf}` : ''}`,
  }
}
