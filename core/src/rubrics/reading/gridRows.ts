import type { CsvRecord } from '../../csv/parse'
import { filledCount } from '../../csv/readTable'
import { headerLikeness, type Grid } from './gridHeader'
import { isFigure, keyOf } from './headings'
import { sampleOf, type Inquiry } from './outline'

const TOTAL =
  /^(sub|grand|overall|final|max|maximum)?(totals?|totaal|totale|gesamt|summe|sum|score|grade|points)(points?|pts|score|marks?|possible|weight|outof|punkte|punktzahl|[\d/%=])*$/
const FOOTNOTE =
  /^([*†‡©]|(notes?|nb|source|key|comments?|name|date|teacher) ?:|comments?$|(adapted|based) (from|on) |page \d|https?:)/i

const isWorded = (cell: string): boolean => /\p{L}/u.test(cell) && !isFigure(cell)
const isSentence = (text: string): boolean => /[.!]$/.test(text) && text.split(' ').length > 3

function confirmed(row: CsvRecord, inquiry: Inquiry): boolean {
  const answer = inquiry.ask({
    id: `line ${row.line}`,
    text: `Is line ${row.line} a criterion? It has: ${sampleOf(row.cells)}`,
    options: [
      { value: 'keep', label: 'It is a criterion' },
      { value: 'omit', label: 'Leave it out' },
    ],
  })
  return answer === 'keep'
}

/** The rows that are criteria: not totals, footnotes, section titles or a repeated header. */
export function criterionRows(
  { header, body }: Grid,
  exported: boolean,
  inquiry: Inquiry,
): CsvRecord[] {
  const lone = body.filter((row) => filledCount(row) === 1).length
  // Where most criteria are only a title, one more is nothing unusual.
  const mostlyBare = lone > 2 * (body.length - lone) || lone === body.length
  const headings = header.cells.map(keyOf).join()
  const lastFull = body.filter((row) => filledCount(row) > 1).at(-1)?.line ?? Infinity

  function verdict(row: CsvRecord): 'criterion' | 'other' | 'unsure' {
    const [first = '', ...rest] = row.cells.filter(Boolean)
    const total = TOTAL.test(keyOf(first))
    // An export gives every criterion a weight, so only a "Total" can have been added by hand.
    if (exported && isFigure(row.cells[2]!) && !total) return 'criterion'
    if (total && exported && /^[\d.]+$/.test(row.cells[2]!)) return 'unsure'
    if (total) return rest.some(isWorded) ? 'unsure' : 'other'
    if (row.cells.map(keyOf).join() === headings) return 'other'
    if (!row.cells.some(isWorded) && !row.cells[0]) return 'other'
    if (rest.length === 0) {
      if (FOOTNOTE.test(first) || (row.line > lastFull && isSentence(first))) return 'other'
      return mostlyBare ? 'criterion' : 'unsure'
    }
    const note = FOOTNOTE.test(first) && row.line >= lastFull
    return note || headerLikeness(row) > 1 ? 'unsure' : 'criterion'
  }

  return body.filter((row) => {
    const kind = verdict(row)
    if (kind === 'other') inquiry.leaveOut(row)
    return kind === 'criterion' || (kind === 'unsure' && confirmed(row, inquiry))
  })
}
