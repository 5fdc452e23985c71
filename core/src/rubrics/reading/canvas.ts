import type { CsvRecord } from '../../csv/parse'
import { askAboutColumn, describe } from './extraColumn'
import { keyOf, readLevelHeading } from './headings'
import { excerpt, sampleOf, type Inquiry, type Outline } from './outline'

const isHeader = ({ cells }: CsvRecord): boolean =>
  cells.some((cell) => keyOf(cell) === 'criterianame') &&
  cells.some((cell) => keyOf(cell).startsWith('ratingname'))

function chooseRubric(names: string[], titles: string[], inquiry: Inquiry): string {
  const distinct = [...new Set(names)]
  if (distinct.length < 2) return names[0] ?? ''
  const answer = inquiry.ask({
    id: 'rubric',
    text: `This file holds ${distinct.length} rubrics. Which one do you want?`,
    options: distinct.map((name, index) => ({
      value: String(index),
      label: excerpt(name) || 'Unnamed',
      sample: sampleOf(titles.filter((_, row) => names[row] === name)),
    })),
  })
  return distinct[Number(answer ?? 0)]!
}

/** Canvas's template: a row for each criterion, with a name, description and points per rating. */
export function readCanvas(sheet: CsvRecord[], inquiry: Inquiry): Outline | undefined {
  const at = sheet.slice(0, 30).findIndex(isHeader)
  const header = sheet[at]
  if (!header) return undefined
  const keys = header.cells.map((cell) => keyOf(cell).replace(/\d+$/, ''))
  // A row may hold more ratings than the header names.
  const stride = new Set(keys.filter((key) => key.startsWith('rating'))).size
  keys.forEach((key, column) => {
    if (!key && keys[column - stride]?.startsWith('rating')) keys[column] = keys[column - stride]!
  })
  const under = ({ cells }: CsvRecord, key: string): string[] =>
    cells.filter((_, column) => keys[column] === key)
  const one = (row: CsvRecord, key: string): string => under(row, key)[0] ?? ''
  const ratings = (row: CsvRecord): Outline['entries'][number]['levels'] => {
    const [texts, points] = [under(row, 'ratingdescription'), under(row, 'ratingpoints')]
    return under(row, 'ratingname')
      .map((label, index) => ({
        label,
        text: texts[index] ?? '',
        points: readLevelHeading(points[index]).points,
      }))
      .filter(({ label, text, points }) => label || text || points !== undefined)
  }

  const body = sheet.slice(at + 1).filter((row) => !isHeader(row))
  const rated = body.filter((row) => under(row, 'ratingname').some(Boolean))
  let last = ''
  const names = rated.map((row) => (last = one(row, 'rubricname') || last))
  const titles = rated.map((row) => one(row, 'criterianame'))
  const name = chooseRubric(names, titles, inquiry)
  const rows = rated.filter((_, index) => names[index] === name)
  body.filter((row) => !rated.includes(row)).forEach(inquiry.leaveOut)

  const added = keys.flatMap((key, column) => {
    const cells = rows.map((row) => row.cells[column]!)
    if (/^(rubricname|criteria|rating)/.test(key) || !cells.some(Boolean)) return []
    const extra = { column, heading: header.cells[column]!, cells }
    return askAboutColumn(extra, [], inquiry) === 'description' ? extra : []
  })
  return {
    line: header.line,
    name: name ? { line: rows[0]!.line, text: name } : undefined,
    entries: rows.map((row, index) => ({
      line: row.line,
      title: one(row, 'criterianame'),
      description: describe(one(row, 'criteriadescription'), added, index),
      weight: '',
      levels: ratings(row),
    })),
  }
}
