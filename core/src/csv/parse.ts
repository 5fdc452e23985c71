export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  line: number
  cells: string[]
}

export interface ParsedCsv {
  records: CsvRecord[]
  /** The line of an opening quote that never closes. Nothing after it is read. */
  unclosedQuote?: number
}

const LINE_END = /\r\n?|\n/g

/** The index of the quote that closes the one at `open`, or -1. A doubled quote is content. */
function closingQuote(text: string, open: number): number {
  let at = text.indexOf('"', open + 1)
  while (at >= 0 && text[at + 1] === '"') at = text.indexOf('"', at + 2)
  return at
}

/**
 * RFC 4180, and what people type besides: any line ending, spaces around a quoted cell, and
 * quotes inside an unquoted one. One final line ending is not a record.
 */
export function parseCsv(text: string, separator = ',', maxRecords = Infinity): ParsedCsv {
  const records: CsvRecord[] = []
  const cellEnd = (from: number): number => {
    let end = from
    for (; end < text.length; end++) {
      const char = text[end]
      if (char === separator || char === '\n' || char === '\r') break
    }
    return end
  }
  let at = 0
  let line = 1
  while (at < text.length && records.length < maxRecords) {
    const record: CsvRecord = { line, cells: [] }
    do {
      let open = at
      while (text[open] === ' ') open++
      const quoted = text[open] === '"'
      const close = quoted ? closingQuote(text, open) : at - 1
      if (quoted && close < 0) return { records, unclosedQuote: line }
      const end = cellEnd(close + 1)
      const whole = text.slice(at, end)
      const lineEnds = quoted ? (whole.match(LINE_END)?.length ?? 0) : 0
      const enclosed = quoted && text.slice(close + 1, end).trim() === ''
      // A stray quote has run on to the opening quote of a later row.
      if (lineEnds > 0 && !enclosed) return { records, unclosedQuote: line }
      record.cells.push(enclosed ? text.slice(open + 1, close).replace(/""/g, '"') : whole)
      line += lineEnds
      at = end + 1
    } while (text[at - 1] === separator)
    if (text[at - 1] === '\r' && text[at] === '\n') at++
    line++
    records.push(record)
  }
  return { records }
}
