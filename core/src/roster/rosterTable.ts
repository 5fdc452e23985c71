import type { CsvRecord } from '../csv/parse'
import { filledCount, readTable, type Problem, type Table } from '../csv/readTable'
import { hasEmail, looksLikeName, most, mostlyDistinct, tidy, withoutListMark } from './cells'
import { headingOf, headsNames, rosterHeaderScore } from './headings'
import { isNote, loneCell } from './notStudents'

export interface RosterTable {
  above: CsvRecord[]
  header?: CsvRecord
  body: CsvRecord[]
  /** One for each column; empty without a header. */
  headings: string[]
  /** The first rows that may be students, tidied and as wide as `headings`. */
  sample: string[][]
}

const SAMPLE_ROWS = 200
const MOST_COLUMNS = 2000

const usedWidth = ({ cells }: CsvRecord): number => {
  let width = cells.length
  while (width > 0 && !cells[width - 1]!.trim()) width--
  return width
}

function firstFilled(records: CsvRecord[]): CsvRecord[] {
  const filled: CsvRecord[] = []
  for (const record of records) {
    if (filledCount(record) && filled.push(record) === SAMPLE_ROWS) break
  }
  return filled
}

/** Without titles, totals, and whatever stands under a second header. */
function likelyStudents(records: CsvRecord[]): CsvRecord[] {
  const filled = firstFilled(records)
  const end = filled.findIndex(
    ({ cells }, index) => index > 0 && headsNames(cells[0]!) && !!headingOf(cells[1] ?? ''),
  )
  const rows = end < 0 ? filled : filled.slice(0, end)
  const likely = rows.filter(({ cells }) => !isNote(tidy(cells.find((cell) => cell.trim()))))
  return likely.length ? likely : rows
}

/** Names hold commas. With no header to tell by, another separator on most lines is the real one. */
function readCells(bytes: Uint8Array, encoding?: string): Table | Problem {
  const table = readTable(bytes, rosterHeaderScore, encoding)
  if ('problem' in table || table.header || table.separator !== ',') return table
  const rows = firstFilled(table.body)
  const separator = ['\t', ';', '|'].find((sign) =>
    most(rows, ({ cells }) => cells.some((cell) => cell.includes(sign))),
  )
  return separator ? readTable(bytes, rosterHeaderScore, encoding, [separator]) : table
}

const joinCells = ({ line, cells }: CsvRecord, at: number, count: number): CsvRecord => ({
  line,
  cells: [
    ...cells.slice(0, at),
    cells
      .slice(at, at + count)
      .filter((cell) => cell.trim())
      .join(','),
    ...cells.slice(at + count),
  ],
})

/** Lines of "Vale, Ines", as against two columns such as "Ines Vale, Otters". */
function isLastFirstList(body: CsvRecord[]): boolean {
  const split = likelyStudents(body).filter((record) => usedWidth(record) > 1)
  const isName = (record: CsvRecord): boolean =>
    record.cells[1]!.startsWith(' ') &&
    (usedWidth(record) === 2 || record.cells.some((cell) => /^ (jr|sr|i+)\.?$/i.test(cell))) &&
    looksLikeName(withoutListMark(tidy(record.cells.join(','))))
  return (
    split.length > 0 &&
    split.every(isName) &&
    mostlyDistinct(split.map(({ cells }) => cells[1]!)) &&
    !most(split, ({ cells }) => /^\p{Lu}\S+ \p{Lu}/u.test(withoutListMark(tidy(cells[0]))))
  )
}

/** Puts together names that were split at a comma of their own, for want of quotation marks. */
function mendCommas(table: Table): Table {
  const { header, body, separator } = table
  if (separator !== ',') return table
  if (!header) {
    if (!isLastFirstList(body)) return table
    return { ...table, body: body.map((row) => joinCells(row, 0, row.cells.length)) }
  }
  const open = header.cells.findIndex((cell) => cell.includes('(') && !cell.includes(')'))
  const torn = open >= 0 && /^[^(]*\)/.test(header.cells[open + 1] ?? '')
  const mended = torn ? joinCells(header, open, 2) : header
  const at = torn ? open : header.cells.findIndex((cell) => cell.trim())
  const alone = filledCount(mended) === 1
  if (!(torn || alone) || !headsNames(mended.cells[at]!)) return table
  const mend = (row: CsvRecord): CsvRecord => {
    if (row.cells.length <= mended.cells.length) return row
    // Under a lone heading, an email beside the name is dropped and shifts nothing.
    const cells = row.cells.filter((cell, index) => !alone || index <= at || !hasEmail(tidy(cell)))
    const count = Math.max(1, cells.length - mended.cells.length + 1)
    const joins = !cells.slice(at + 1, at + count).some((cell) => cell && /\d/.test(cell))
    return joins ? joinCells({ line: row.line, cells }, at, count) : row
  }
  return { ...table, header: mended, body: body.map(mend) }
}

/** The first row that is more than a title. */
function firstTableRow(body: CsvRecord[]): CsvRecord {
  const rows = firstFilled(body)
  const wide = most(rows, (row) => loneCell(row) === undefined)
  return rows.find((row) => !wide || loneCell(row) === undefined)!
}

/** Headings that we do not know still show: as words above a column of numbers or emails. */
function seemsHeaded(body: CsvRecord[]): boolean {
  const first = firstTableRow(body)
  const below = likelyStudents(body).filter(({ line }) => line > first.line)
  const isData = (cell = ''): boolean => /[\d@]/.test(cell)
  return (
    filledCount(first) > 1 &&
    !first.cells.some(isData) &&
    first.cells
      .slice(0, MOST_COLUMNS)
      .some((cell, index) => cell.trim() && most(below, ({ cells }) => isData(cells[index])))
  )
}

/** "Student" in a column of roles heads nothing: it stands in the rows below as well. */
function isRoleValue(header: CsvRecord, body: CsvRecord[]): boolean {
  const cells = header.cells.slice(0, MOST_COLUMNS)
  const naming = cells.flatMap((cell, index) => (headsNames(cell) ? index : []))
  const rows = firstFilled(body)
  return (
    naming.length > 0 &&
    naming.every((index) => most(rows, (row) => row.cells[index] === cells[index]))
  )
}

function withHeader(table: Table, headed?: boolean): Table {
  const { above, header, body, separator } = table
  if (header && headed !== false && !isRoleValue(header, body)) return table
  const all = header ? [...above, header, ...body] : body
  const at = (headed ?? seemsHeaded(all)) ? all.indexOf(firstTableRow(all)) : -1
  return at < 0
    ? { separator, above: [], body: all.slice(all.findIndex(filledCount)) }
    : { separator, above: all.slice(0, at), header: all[at], body: all.slice(at + 1) }
}

/** A roster file as headings and rows. `headed` overrules what the file looks like. */
export function readRosterTable(
  bytes: Uint8Array,
  encoding?: string,
  headed?: boolean,
): RosterTable | Problem {
  const table = readCells(bytes, encoding)
  if ('problem' in table) return table
  const { above, header, body } = withHeader(mendCommas(table), headed)
  const rows = likelyStudents(body)
  const width = Math.max(header ? usedWidth(header) : 0, ...rows.map(usedWidth))
  if (width > MOST_COLUMNS) {
    return { problem: `This file has more than ${MOST_COLUMNS} columns. Keep only those you need.` }
  }
  const tidied = (record?: CsvRecord): string[] =>
    Array.from({ length: width }, (_, index) => tidy(record?.cells[index]))
  return { above, header, body, headings: tidied(header), sample: rows.map(tidied) }
}
