import type { Participation, Report, ReportRow } from '../contract/results'
import { writeCsv } from '../csv/write'
import { MIN_EVALUATORS } from '../limits'
import { shownName } from '../names'
import { percentOf, twoPlaces } from './decimal'
import { canvasHeading, gradeField, moodleRows } from './gradebooks'
import { participationOf, rowsByStudent } from './members'
import { figureOf } from './summary'

export const CSV_LAYOUTS = [
  'standard',
  'semicolon',
  'gradebook',
  'moodle',
  'participation',
] as const
export type CsvLayout = (typeof CSV_LAYOUTS)[number]

export const WITHHELD_MARK = `withheld (<${MIN_EVALUATORS})`

type Column<Row = ReportRow> = [heading: string, cell: (row: Row) => string]

const id = (row: Participation): string => row.externalId ?? ''
const name = (row: Participation): string => (row.externalId ? row.displayName : shownName(row))

const identity = (rows: Participation[]): Column<Participation>[] => [
  ['Name', name],
  ...(rows.some(id) ? [['Student ID', id] satisfies Column<Participation>] : []),
]

const tableOf = <Row>(rows: Row[], columns: Column<Row>[]): string[][] => [
  columns.map(([heading]) => heading),
  ...rows.map((row) => columns.map(([, cell]) => cell(row))),
]

const MEMBERS: Column = ['Members', (row) => row.members?.map(shownName).join('; ') ?? '']

const statusOf = (row: ReportRow): string =>
  row.withheld ? WITHHELD_MARK : row.weightedTotal === null ? 'not shown yet' : 'scored'

function tableFor(report: Report, layout: CsvLayout): string[][] {
  const { rubric, rows, period, className } = report
  // A missing figure is an empty cell: a 0 would be a mark, and a word stops a grade import.
  const figure = (value: number | null): string =>
    value === null ? '' : twoPlaces(value).replace('.', layout === 'semicolon' ? ',' : '.')
  const gradeIn = gradeField(rows)
  const grade = (row: ReportRow): string => figure(row[gradeIn])
  const teamColumns: Column[] = [
    ['Team', (row) => row.team ?? ''],
    ['Factor', (row) => figure(row.factor)],
    ['Mark', (row) => figure(row.mark)],
  ]

  if (layout === 'gradebook') {
    return tableOf(rowsByStudent(rows), [
      ['Student', name],
      ['ID', id],
      ['Section', () => className],
      [canvasHeading(period.title), grade],
    ])
  }
  if (layout === 'moodle') {
    return tableOf(moodleRows(rows).included, [
      ['ID number', id],
      ['Name', name],
      [period.title, grade],
    ])
  }
  if (layout === 'participation') {
    const students = participationOf(report)
    return tableOf(students, [
      ...identity(students),
      ['Given', (row) => String(row.given)],
      ['Assigned', (row) => String(row.assigned)],
      ['Absent', (row) => (row.absent ? 'yes' : 'no')],
    ])
  }
  return tableOf<ReportRow>(rows, [
    ...identity(rows),
    ['Evaluator count', (row) => String(row.evaluatorCount)],
    ['Status', statusOf],
    ...rubric.criteria.map((c): Column => [c.title, (row) => figure(figureOf(row, c.id))]),
    ['Weighted total', (row) => figure(row.weightedTotal)],
    [
      'Percent of maximum',
      ({ weightedTotal }) =>
        figure(weightedTotal === null ? null : percentOf(weightedTotal, rubric.scaleMax)),
    ],
    ...(period.mode === 'teams' ? teamColumns : []),
    ...(rows.some((row) => row.members) ? [MEMBERS] : []),
  ])
}

export const reportCsv = (report: Report, layout: CsvLayout = 'standard'): string =>
  writeCsv(tableFor(report, layout), layout === 'semicolon' ? ';' : ',')
