import type { ReportRow } from '../contract/results'
import { byName } from '../names'

/** One row for each student: every member of a team that presented has the team's result. */
export const rowsByStudent = (rows: ReportRow[]): ReportRow[] =>
  rows
    .flatMap((row) => row.members?.map((member) => ({ ...row, ...member, members: null })) ?? row)
    .sort(byName)
