import {
  figureOf,
  shownName,
  TOTAL,
  WITHHELD_MARK,
  type Report,
  type ReportRow,
} from '@classround/core'
import { figureText } from './wording'

export const BY_NAME = 'name'
export const RATERS = 'raters'

export interface Sort {
  column: string
  descending: boolean
}

export interface FigureColumn {
  key: string
  title: string
}

/** The columns after the name. Before scores are shown there are only counts. */
export const figureColumns = ({ period, rubric }: Report): FigureColumn[] => {
  const raters = { key: RATERS, title: 'Raters' }
  return period.revealed
    ? [
        { key: TOTAL, title: 'Total' },
        raters,
        ...rubric.criteria.map(({ id, title }) => ({ key: id, title })),
      ]
    : [raters]
}

const valueIn = (row: ReportRow, column: string): number | null =>
  column === RATERS ? row.evaluatorCount : figureOf(row, column)

export const cellText = (row: ReportRow, column: string): string =>
  column === RATERS ? String(row.evaluatorCount) : figureText(figureOf(row, column))

/** Rows arrive in name order, which also breaks ties. Those with no figure always come last. */
export function sortRows(rows: ReportRow[], { column, descending }: Sort): ReportRow[] {
  if (column === BY_NAME) return descending ? [...rows].reverse() : rows
  const key = (row: ReportRow): number => {
    const value = valueIn(row, column)
    return value === null ? Number.MAX_SAFE_INTEGER : descending ? -value : value
  }
  return [...rows].sort((a, b) => key(a) - key(b))
}

/** A whole row in words, for screen readers. */
export const spokenRow = (row: ReportRow, columns: FigureColumn[]): string =>
  [
    shownName(row),
    row.externalId,
    row.withheld && WITHHELD_MARK,
    ...columns.map(
      ({ key, title }) => valueIn(row, key) !== null && `${title} ${cellText(row, key)}`,
    ),
  ]
    .filter(Boolean)
    .join(', ')
