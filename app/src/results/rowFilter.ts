import { figureOf, inBin, participationOf } from '@classround/core'
import type { Bin, Measure, Participation, Report, ReportRow } from '@classround/core'
import type { TeamSummary } from './teamModel'

/** Who the table lists. `troubled` is the teams that need a conversation. */
export type RowFilter =
  | { kind: 'all' | 'withheld' | 'participation' | 'unfinished' | 'troubled' }
  | { kind: 'team'; name: string | null }
  | { kind: 'bar'; measure: Measure; bin: Bin }

export const EVERYONE: RowFilter = { kind: 'all' }

/** These list every student, presenter or not, by what they gave. */
export const isAboutGiving = ({ kind }: RowFilter): boolean =>
  kind === 'participation' || kind === 'unfinished'

const withNoResult = (student: Participation): ReportRow => ({
  ...{ evaluatorCount: 0, withheld: false, criterionMeans: null, weightedTotal: null },
  ...{ members: null, team: null, teamMean: null, factor: null, mark: null },
  ...student,
})

export function filterRows(report: Report, teams: TeamSummary[], filter: RowFilter): ReportRow[] {
  const { rows } = report
  switch (filter.kind) {
    case 'all':
      return rows
    case 'withheld':
      return rows.filter((row) => row.withheld)
    case 'participation':
      return participationOf(report).map(withNoResult)
    case 'unfinished':
      return participationOf(report)
        .filter(({ given, assigned }) => given < assigned)
        .map(withNoResult)
    case 'troubled':
      return rows.filter((row) => teams.some(({ name, concern }) => concern && name === row.team))
    case 'team':
      return rows.filter((row) => row.team === filter.name)
    case 'bar':
      return rows.filter((row) => inBin(filter.bin, figureOf(row, filter.measure)))
  }
}
