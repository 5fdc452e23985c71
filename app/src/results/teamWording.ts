import { shownName, USUAL_FACTORS, type ReportRow, type WorkedMark } from '@classround/core'

export const NO_TEAM = 'No team'

export const SOURCE_LABELS: Record<WorkedMark['source'], string | null> = {
  own: 'Own mark',
  team: 'Team mark, no factor',
  adjusted: null,
}

export const FACTOR_RULE = "A factor is a student's total divided by their team's mean."
export const MARK_RULE = 'Mark = team mark × (1 − weighting + weighting × factor).'
export const MARKS_FOLLOW = "Students' marks follow once the scores are shown."
export const UNUSUAL = `under ${USUAL_FACTORS.least} or over ${USUAL_FACTORS.most}`

const NAMED = 4

/** "Ann, Tom and Zoe". A long list ends with how many more there are. */
export function namesText(rows: ReportRow[]): string {
  const names = rows.map(shownName)
  const parts =
    names.length > NAMED + 1 ? [...names.slice(0, NAMED), `${names.length - NAMED} more`] : names
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')
}
