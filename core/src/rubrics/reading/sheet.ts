import { decodeText, UNDECODED } from '../../csv/encodings'
import { parseCsv, type CsvRecord } from '../../csv/parse'
import { filledCount, readTable, type Problem, type Table } from '../../csv/readTable'
import { fromSpreadsheetText } from '../../csv/write'
import { headsTitles } from './headings'
import { markdownRows } from './markdown'

const MOST_ROWS = 2000
const MOST_COLUMNS = 60
const TOO_MUCH = `This has more than ${MOST_ROWS} rows or ${MOST_COLUMNS} columns. Keep only the rubric.`

const headerScore = (keys: string[]): number =>
  keys.length > 2 && keys.slice(0, MOST_COLUMNS).some(headsTitles) ? 1 : 0

/** How many rows share the commonest width, among those wide enough for a rubric. */
function evenness(records: CsvRecord[]): number {
  const widths = records.filter(filledCount).map(({ cells }) => cells.length)
  return Math.max(0, ...widths.map((w) => (w > 2 ? widths.filter((v) => v === w).length : 0)))
}

/** Descriptions can hold more commas than a row has cells, so the evenest table wins. */
function evenestSeparator(text: string, separator: string): string {
  // Pasted cells: nobody types a tab on every line.
  if (
    text
      .trim()
      .split(/[\r\n]+/, 30)
      .every((line) => line.includes('\t'))
  )
    return '\t'
  const scored = ['\t', ';', separator].map((candidate) => ({
    candidate,
    even: evenness(parseCsv(text.slice(0, 32_000), candidate, 30).records),
  }))
  const best = scored.reduce((a, b) => (b.even > a.even ? b : a))
  return best.even > 1 ? best.candidate : separator
}

function recordsOf(text: string, { header, above, body, separator }: Table): CsvRecord[] {
  const records = [...above, ...(header ? [header] : []), ...body]
  if (header && separator !== '|') return records
  const markdown = markdownRows(text, MOST_ROWS)
  if (markdown || header) return markdown ?? records
  const evenest = evenestSeparator(text, separator)
  if (evenest === separator) return records
  const again = parseCsv(text, evenest)
  return again.unclosedQuote ? records : again.records
}

const isFence = (row: CsvRecord): boolean =>
  filledCount(row) === 1 && /^\s*(```|~~~|sep=)/.test(row.cells[0]!)

/** A file's or a paste's cells, trimmed, without empty rows, empty columns and code fences. */
export function readSheet(bytes: Uint8Array, encoding?: string): CsvRecord[] | Problem {
  const table = readTable(bytes, headerScore, encoding)
  if ('problem' in table) return table
  const text = decodeText(bytes, encoding)
  if (text.includes(UNDECODED)) {
    return { problem: 'Some letters in this file could not be read.', ask: 'encoding' }
  }
  const rows = recordsOf(text, table).filter((row) => filledCount(row) && !isFence(row))
  if (rows.length > MOST_ROWS) return { problem: TOO_MUCH }
  const used = new Set<number>()
  for (const { cells } of rows) {
    cells.forEach((cell, column) => used.size <= MOST_COLUMNS && cell.trim() && used.add(column))
  }
  if (used.size > MOST_COLUMNS) return { problem: TOO_MUCH }
  const columns = [...used].sort((a, b) => a - b)
  return rows.map(({ line, cells }) => ({
    line,
    cells: columns.map((column) => fromSpreadsheetText(cells[column]?.trim() ?? '')),
  }))
}
