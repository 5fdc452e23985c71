import type { Report, ReportRow } from '../contract/results'
import { writeCsv } from '../csv/write'
import { MIN_EVALUATORS } from '../limits'
import { shownName } from '../names'
import { percentOf, twoPlaces } from './decimal'
import { rowsByStudent } from './members'
import { figureOf } from './summary'

export const CSV_LAYOUTS = ['standard', 'semicolon', 'gradebook'] as const
export type CsvLayout = (typeof CSV_LAYOUTS)[number]

export const WITHHELD_MARK = `withheld (<${MIN_EVALUATORS})`

type Column = [heading: string, cell: (row: ReportRow) => string]

const MEMBERS: Column = ['Members', (row) => row.members?.map(shownName).join('; ') ?? '']

const statusOf = (row: ReportRow): string =>
  row.withheld ? WITHHELD_MARK : row.weightedTotal === null ? 'not shown yet' : 'scored'

/** Totals and marks are on different scales, so they never share the gradebook's column. */
export const hasMarks = (rows: ReportRow[]): boolean => rows.some((row) => row.mark !== null)

function columnsFor({ rubric, rows, period, className }: Report, layout: CsvLayout): Column[] {
  // A missing figure is an empty cell: a 0 would be a mark, and a word stops a grade import.
  const figure = (value: number | null): string =>
    value === null ? '' : twoPlaces(value).replace('.', layout === 'semicolon' ? ',' : '.')
  const id = (row: ReportRow): string => row.externalId ?? ''
  const name = (row: ReportRow): string => (row.externalId ? row.displayName : shownName(row))
  const total = (row: ReportRow): string => figure(row.weightedTotal)
  const mark = (row: ReportRow): string => figure(row.mark)
  const teamColumns: Column[] = [
    ['Team', (row) => row.team ?? ''],
    ['Factor', (row) => figure(row.factor)],
    ['Mark', mark],
  ]

  if (layout === 'gradebook') {
    return [
      ['Student', name],
      ['ID', id],
      ['Section', () => className],
      [period.title, hasMarks(rows) ? mark : total],
    ]
  }
  return [
    ['Name', name],
    ...(rows.some(id) ? [['Student ID', id] satisfies Column] : []),
    ['Evaluator count', (row) => String(row.evaluatorCount)],
    ['Status', statusOf],
    ...rubric.criteria.map((c): Column => [c.title, (row) => figure(figureOf(row, c.id))]),
    ['Weighted total', total],
    [
      'Percent of maximum',
      ({ weightedTotal }) =>
        figure(weightedTotal === null ? null : percentOf(weightedTotal, rubric.scaleMax)),
    ],
    ...(period.mode === 'teams' ? teamColumns : []),
    ...(rows.some((row) => row.members) ? [MEMBERS] : []),
  ]
}

export function reportCsv(report: Report, layout: CsvLayout = 'standard'): string {
  const columns = columnsFor(report, layout)
  const rows = layout === 'gradebook' ? rowsByStudent(report.rows) : report.rows
  return writeCsv(
    [
      columns.map(([heading]) => heading),
      ...rows.map((row) => columns.map(([, cell]) => cell(row))),
    ],
    layout === 'semicolon' ? ';' : ',',
  )
}
