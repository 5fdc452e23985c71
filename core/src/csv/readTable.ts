import { LIMITS } from '../limits'
import { foldText } from '../text'
import { decodeText } from './encodings'
import { parseCsv, type CsvRecord } from './parse'

export interface Problem {
  problem: string
  /** What the teacher can answer, to have the file read after all. */
  ask?: string
}

export interface Table {
  separator: string
  above: CsvRecord[]
  /** Absent when no row looks like a header; every record is then in `body`. */
  header?: CsvRecord
  body: CsvRecord[]
}

export const FILE_TOO_LARGE = 'This file is larger than 2 MB. Keep only the rows you need.'
const NOT_TEXT =
  'This is not a CSV file. Open it in your spreadsheet, copy the cells and use Paste, or save it as CSV.'
const SEPARATORS = [',', ';', '\t', '|']
const HEADER_SEARCH_ROWS = 30
const HEADER_SEARCH_CHARS = 32_000

export const filledCount = ({ cells }: CsvRecord): number =>
  cells.reduce((count, cell) => count + (cell.trim() ? 1 : 0), 0)

/** A heading without its case, accents, spacing and punctuation. */
export const headingKey = (cell: string): string =>
  foldText(cell).replace(/[\s_\-.:*#()'"\ufeff\u200b]/g, '')

/** How much a row looks like the header, from its cells' keys. 0 means not at all. */
export type HeaderScore = (keys: string[]) => number

/**
 * Reads a spreadsheet export. Titles and data can hold a heading's words too, so the header is the
 * first row with the best score, under the separator that gives the best one.
 */
export function readTable(
  bytes: Uint8Array,
  headerScore: HeaderScore,
  encoding?: string,
  separators = SEPARATORS,
): Table | Problem {
  if (bytes.length > LIMITS.fileBytes) return { problem: FILE_TOO_LARGE }
  // Excel's separator hint is blanked, not removed, to keep the line numbers.
  const text = decodeText(bytes, encoding).replace(/^"?sep=.[",;]*(?=[\r\n])/i, '')
  if (/[\0-\x08]|^%PDF|^\{\\rtf/.test(text)) return { problem: NOT_TEXT }

  const trials = separators.map((separator) => {
    const { records } = parseCsv(text.slice(0, HEADER_SEARCH_CHARS), separator, HEADER_SEARCH_ROWS)
    const scores = records.map(({ cells }) => headerScore(cells.map(headingKey)))
    const score = Math.max(0, ...scores)
    const index = score > 0 ? scores.indexOf(score) : -1
    const cells = records[index]?.cells.length ?? records.flatMap((record) => record.cells).length
    return { separator, index, score, cells }
  })
  const best = trials.reduce((a, b) => ((b.score - a.score || b.cells - a.cells) > 0 ? b : a))

  const { records, unclosedQuote } = parseCsv(text, best.separator, LIMITS.fileRows + 1)
  if (records.length > LIMITS.fileRows) {
    return { problem: 'This file has more than 300,000 rows. Keep only the rows you need.' }
  }
  if (unclosedQuote) {
    return { problem: `Line ${unclosedQuote} opens a quotation mark (") that is never closed.` }
  }
  if (!records.some(filledCount)) return { problem: 'This file is empty.' }
  return {
    separator: best.separator,
    above: records.slice(0, Math.max(0, best.index)),
    header: records[best.index],
    body: records.slice(best.index + 1),
  }
}
