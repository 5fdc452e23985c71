import type { CsvRecord } from '../../csv/parse'
import { filledCount } from '../../csv/readTable'
import {
  headsPoints,
  headsTitles,
  isFigure,
  isNumbered,
  keyOf,
  readLevelHeading,
  soundsLikeLevel,
} from './headings'
import { sampleOf, type Inquiry } from './outline'

export interface Grid {
  above: CsvRecord[]
  /** Its cells are all blank where the table has no headings. */
  header: CsvRecord
  body: CsvRecord[]
}

/** Two levels' headings, pasted without the empty corner before them. */
const isBarePair = (row: CsvRecord): boolean =>
  filledCount(row) === 2 &&
  row.cells.slice(0, 2).every((cell) => isNumbered(cell) && !isFigure(cell))

const isWide = (row: CsvRecord): boolean =>
  filledCount(row) >= (row.cells[0] ? 3 : 2) || isBarePair(row)

/** 0 to 2: one for a heading over the criteria, one for headings of levels. */
export function headerLikeness(row: CsvRecord): number {
  if (!isWide(row)) return 0
  const rest = row.cells.slice(isBarePair(row) ? 0 : 1).filter(Boolean)
  const levels = rest.filter((cell) => isNumbered(cell) || soundsLikeLevel(cell)).length
  return Number(row.cells.some(headsTitles)) + Number(levels >= Math.max(2, rest.length / 2))
}

const allFigures = ({ cells }: CsvRecord): boolean => {
  const rest = cells.slice(1).filter(Boolean)
  return rest.filter(isFigure).length >= Math.max(2, rest.length - 2)
}

/** Labels and points can stand on two rows, in either order. */
function joined(upper?: CsvRecord, lower?: CsvRecord): CsvRecord | undefined {
  if (!upper || !lower || !isWide(upper) || !isWide(lower)) return undefined
  if (allFigures(upper) === allFigures(lower)) return undefined
  const corner = lower.cells[0]
  const beneath = !corner || headsPoints(corner) || (headsTitles(corner) && !upper.cells[0])
  if (!beneath) return undefined
  const [figures, words] = allFigures(upper) ? [upper, lower] : [lower, upper]
  if (words.cells.some((cell) => cell.length > 40)) return undefined
  const cells = words.cells.map((word, column) => {
    const figure = figures.cells[column]!
    if (!word || !figure) return word || figure
    return isFigure(figure) ? `${figure} (${word})` : upper.cells[column]!
  })
  return { line: upper.line, cells }
}

/** A paste loses the empty corner cell, and the levels then start over the criteria. */
function withCorner(header: CsvRecord, body: CsvRecord[]): CsvRecord {
  const [first = ''] = header.cells
  const short = !header.cells.at(-1) && body.some(({ cells }) => cells.at(-1))
  const level = soundsLikeLevel(first) || /^\d/.test(first)
  return short && level ? { ...header, cells: ['', ...header.cells.slice(0, -1)] } : header
}

/** Some grids run their levels down the side, and their criteria along the top. */
function turned(rows: CsvRecord[]): CsvRecord[] | undefined {
  const [top, ...rest] = rows
  if (!top || rest.length < 2 || top.cells.slice(1).some(isNumbered)) return undefined
  const points = rest.map(({ cells }) => readLevelHeading(cells[0]).points ?? NaN)
  const falling = points.every((point, index) => index === 0 || point < points[index - 1]!)
  if (points.some(Number.isNaN) || !(falling || headsPoints(top.cells[0]))) return undefined
  return top.cells.map((_, column) => ({
    line: top.line,
    cells: rows.map(({ cells }) => cells[column]!),
  }))
}

function hasHeadings(row: CsvRecord, inquiry: Inquiry): boolean {
  if (!keyOf(row.cells[0])) return true
  const answer = inquiry.ask({
    id: 'header',
    text: `What is line ${row.line}? It has: ${sampleOf(row.cells)}`,
    options: [
      { value: 'headings', label: 'The headings' },
      { value: 'criterion', label: 'The first criterion' },
    ],
  })
  return answer === 'headings'
}

/** Splits a sheet into its titles, its header and the rest. */
export function findGrid(sheet: CsvRecord[], inquiry: Inquiry): Grid | undefined {
  const widest = Math.max(...sheet.slice(0, 30).map(filledCount))
  const full = sheet.flatMap((row, index) =>
    isWide(row) && filledCount(row) >= widest - 1 ? index : [],
  )
  const first = full[0]
  if (first === undefined) return undefined
  const sideways = turned(sheet.slice(first))
  if (sideways)
    return { above: sheet.slice(0, first), header: sideways[0]!, body: sideways.slice(1) }

  // Past the second full row, a row that looks like a header is only a criterion with numbers.
  const scores = sheet.slice(0, (full[1] ?? first) + 1).map(headerLikeness)
  const best = Math.max(...scores)
  const at = best > 0 ? scores.indexOf(best) : first
  for (const start of [at - 1, at]) {
    const header = joined(sheet[start], sheet[start + 1])
    if (header) return { above: sheet.slice(0, start), header, body: sheet.slice(start + 2) }
  }
  const top = best > 0 && (at <= first || best > 1 || allFigures(sheet[at]!)) ? at : first
  const row = sheet[top]!
  const above = sheet.slice(0, top)
  if (scores[top] || hasHeadings(row, inquiry)) {
    const body = sheet.slice(top + 1)
    return { above, header: withCorner(row, body), body }
  }
  return { above, header: { ...row, cells: row.cells.map(() => '') }, body: sheet.slice(top) }
}
