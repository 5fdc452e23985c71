import type { Participation, Report, ReportRow } from '../contract/results'
import { byName } from '../names'

/** Every student's forms, including those of an audience who did not present. */
export const participationOf = ({ audience, rows }: Report): Participation[] =>
  [...(audience ?? rows)].sort(byName)

/** One row for each student: every member of a team that presented has the team's result. */
export const rowsByStudent = (rows: ReportRow[]): ReportRow[] =>
  rows
    .flatMap((row) => row.members?.map((member) => ({ ...row, ...member, members: null })) ?? row)
    .sort(byName)
