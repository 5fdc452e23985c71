// Apostrophes already in front are covered too, so that removing one always restores the text.
const FORMULA_START = /^'*[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/

/** Keeps a spreadsheet from running users' text as a formula. */
const asText = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text)

export const fromSpreadsheetText = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell

/** UTF-8 CSV with a byte order mark and CRLF, which spreadsheets open without a dialog. */
export function writeCsv(rows: string[][], separator: ',' | ';' = ','): string {
  const quote = (cell: string): string =>
    // Text is quoted for every separator a spreadsheet might split on, so that no split can
    // expose a formula. A decimal comma stays bare, to be read as a number.
    /[",;\t\r\n]/.test(cell) && !(separator === ';' && /^\d+,\d+$/.test(cell))
      ? `"${cell.replace(/"/g, '""')}"`
      : cell
  const lines = rows.map((row) => row.map((cell) => quote(asText(cell))).join(separator))
  return `\ufeff${lines.join('\r\n')}\r\n`
}
