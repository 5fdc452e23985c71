import { figureOf, isUnusual, shownName, teamsOf, TOTAL, WITHHELD_MARK } from '@classround/core'
import type { Report, ReportRow } from '@classround/core'
import { byTeams, workedMark, type TeamSummary } from './teamModel'
import { SOURCE_LABELS } from './teamWording'
import { figureText } from './wording'

export const BY_NAME = 'name'
export const RATERS = 'raters'
export const FACTOR = 'factor'
export const MARK = 'mark'
export const GIVEN = 'given'

export interface Sort {
  column: string
  descending: boolean
}

/** A word or two under a figure. */
export interface Remark {
  text: string
  spoken?: string | null
  warns?: boolean
}

export interface FigureColumn {
  key: string
  title: string
  /** What its cells need. A criterion has none, and is as wide as its title needs. */
  width?: number
  remark?: (row: ReportRow) => Remark | null
}

function factorRemark({ factor }: ReportRow): Remark | null {
  if (factor === null) return { text: 'no factor' }
  return isUnusual(factor) ? { text: factor < 1 ? 'low' : 'high', warns: true } : null
}

function markRemark(report: Report, row: ReportRow): Remark | null {
  const source = workedMark(report, row)?.source ?? 'adjusted'
  return source === 'adjusted' ? null : { text: `${source} mark`, spoken: SOURCE_LABELS[source] }
}

const NARROW = 62

export const GIVING_COLUMNS: FigureColumn[] = [
  {
    key: GIVEN,
    title: 'Given',
    width: 84,
    remark: ({ absent }) => (absent ? { text: 'absent' } : null),
  },
]

/** The columns after the name. Before scores are shown there are only counts. */
export function figureColumns(report: Report): FigureColumn[] {
  const raters = { key: RATERS, title: 'Raters', width: NARROW }
  if (!report.period.revealed) return [raters, ...GIVING_COLUMNS]
  const teamColumns: FigureColumn[] = [
    { key: FACTOR, title: 'Factor', width: NARROW, remark: factorRemark },
    { key: MARK, title: 'Mark', width: NARROW, remark: (row) => markRemark(report, row) },
  ]
  return [
    { key: TOTAL, title: 'Total', width: NARROW },
    ...(byTeams(report) ? teamColumns : []),
    raters,
    ...report.rubric.criteria.map(({ id, title }) => ({ key: id, title })),
    ...GIVING_COLUMNS,
  ]
}

function valueIn(row: ReportRow, column: string): number | null {
  if (column === FACTOR || column === MARK) return row[column]
  // Someone who was assigned nothing has nothing left to give.
  if (column === GIVEN) return row.assigned > 0 ? row.given / row.assigned : 1
  return column === RATERS ? row.evaluatorCount : figureOf(row, column)
}

export function cellText(row: ReportRow, column: string): string {
  if (column === GIVEN) return `${row.given} of ${row.assigned}`
  return column === RATERS ? String(row.evaluatorCount) : figureText(valueIn(row, column))
}

/** Rows arrive in name order, which also breaks ties. Those with no figure always come last. */
export function sortRows(rows: ReportRow[], { column, descending }: Sort): ReportRow[] {
  if (column === BY_NAME) return descending ? [...rows].reverse() : rows
  const key = (row: ReportRow): number => {
    const value = valueIn(row, column)
    return value === null ? Number.MAX_SAFE_INTEGER : descending ? -value : value
  }
  return [...rows].sort((a, b) => key(a) - key(b))
}

/** A student, or the heading of a team. */
export type TableLine = ReportRow | TeamSummary

export const isStudent = (line: TableLine): line is ReportRow => 'studentId' in line

/** Each team's heading, then its members in the order given. */
export const underTeams = (rows: ReportRow[], teams: TeamSummary[]): TableLine[] =>
  teamsOf(rows).flatMap(({ name, members }) => [
    ...teams.filter((team) => team.name === name),
    ...members,
  ])

/** What is written under a student's name. */
export const noteOf = (row: ReportRow, grouped: boolean): string | null =>
  row.withheld
    ? WITHHELD_MARK
    : row.members
      ? `Team of ${row.members.length}`
      : (!grouped && row.team) || row.externalId

/** A whole row in words, for screen readers. It starts as the cell reads, for voice control. */
export const spokenRow = (row: ReportRow, columns: FigureColumn[], note: string | null): string =>
  [
    shownName(row),
    ...new Set([note, row.externalId, !row.members && row.team]),
    ...columns.flatMap(({ key, title, remark }) => {
      if (valueIn(row, key) === null) return []
      const said = remark?.(row)
      return [`${title} ${cellText(row, key)}`, said?.spoken ?? said?.text]
    }),
  ]
    .filter(Boolean)
    .join(', ')
