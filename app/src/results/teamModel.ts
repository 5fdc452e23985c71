import { isUnusual, markOf, MIN_TEAM_SIZE, plural, shownName, teamsOf } from '@classround/core'
import type { Report, ReportRow, WorkedMark } from '@classround/core'
import { namesText } from './teamWording'
import { figureText } from './wording'

export const byTeams = ({ period }: Report): boolean => period.mode === 'teams'

export const takesMarks = (report: Report): boolean =>
  byTeams(report) && report.period.state !== 'draft'

/** How a saved mark came about. */
export const workedMark = ({ marks }: Report, row: ReportRow): WorkedMark | null =>
  marks && row.mark !== null ? markOf(row, marks) : null

function whyNoFactors(members: ReportRow[]): string {
  const idle = members.filter(({ given, assigned }) => given < assigned)
  const withheld = members.filter((row) => row.withheld)
  if (members.length < MIN_TEAM_SIZE) return `the team has fewer than ${MIN_TEAM_SIZE} members`
  if (withheld.length === 0) return 'a former member was withheld'
  return idle.length > 0
    ? `${namesText(idle)} did not finish rating, and ${plural(withheld.length, 'result is', 'results are')} withheld`
    : `${namesText(withheld)} had too few raters`
}

/** Why this team needs a conversation, if it does. */
export function concernOf({ period }: Report, members: ReportRow[]): string | null {
  if (period.state === 'draft' || period.state === 'open') return null
  if (members.some((row) => (period.revealed ? row.factor === null : row.withheld)))
    return `No factors: ${whyNoFactors(members)}.`
  const unusual = members
    .filter(({ factor }) => isUnusual(factor))
    .sort((a, b) => a.factor! - b.factor!)
  return unusual.map((row) => `${shownName(row)} ${figureText(row.factor)}`).join(', ') || null
}

export interface TeamSummary {
  name: string | null
  /** Its size, mean and mark, as far as it has them. */
  facts: string
  concern: string | null
}

export function summariseTeams(report: Report): TeamSummary[] {
  if (!takesMarks(report)) return []
  return teamsOf(report.rows).map(({ name, members }) => {
    const { teamMean } = members[0]!
    const mark = report.marks?.teams.find(({ team }) => team === name)?.mark
    const concern = name === null ? null : concernOf(report, members)
    const facts = [
      teamMean === null ? plural(members.length, 'student') : `Mean ${figureText(teamMean)}`,
      mark !== undefined && `team mark ${figureText(mark)}`,
    ]
    return { name, concern, facts: facts.filter(Boolean).join(' · ') }
  })
}
