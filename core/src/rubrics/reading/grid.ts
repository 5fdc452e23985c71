import type { CsvRecord } from '../../csv/parse'
import { filledCount } from '../../csv/readTable'
import { describe } from './extraColumn'
import { columnRoles } from './gridColumns'
import { findGrid } from './gridHeader'
import { criterionRows } from './gridRows'
import { keyOf, readLevelHeading } from './headings'
import type { Inquiry, Outline, Setting } from './outline'

const NAME_HEADINGS = ['rubric', 'rubricname', 'name']
const WEIGHT_IN_TITLE = /\((\d{1,3}(?:[.,]\d{1,2})? ?%)\)$/

/** The text beside one of these headings, in the rows above the header. */
function settingIn(above: CsvRecord[], headings: string[]): Setting | undefined {
  for (const { line, cells } of above) {
    const at = cells.findIndex(
      (cell, column) => headings.includes(keyOf(cell)) && cells[column + 1],
    )
    if (at >= 0) return { line, text: cells[at + 1]! }
  }
  return undefined
}

/** An ordinary grid, of which this app's export is one: a row per criterion, a column per level. */
export function readGrid(sheet: CsvRecord[], inquiry: Inquiry): Outline | undefined {
  const grid = findGrid(sheet, inquiry)
  if (!grid) return undefined
  const { above, header } = grid
  const exported =
    !!settingIn(above, ['rubricname']) &&
    header.cells.slice(0, 3).map(keyOf).join() === 'criterion,description,weight'
  above.filter((row) => filledCount(row) > 2).forEach(inquiry.leaveOut)
  const rows = criterionRows(grid, exported, inquiry)
  const { title, description, weight, levels, added } = columnRoles(header, rows, exported, inquiry)
  const headings = levels.map(({ heading }) => readLevelHeading(heading))
  return {
    line: header.line,
    name: settingIn(above, NAME_HEADINGS),
    prompt: settingIn(above, ['commentprompt']),
    percentages: /%|percent/i.test(weight?.heading ?? ''),
    exported,
    entries: rows.map(({ line }, row) => {
      const named = title?.cells[row] ?? ''
      const share = weight ? null : WEIGHT_IN_TITLE.exec(named)
      return {
        line,
        title: named.slice(0, share?.index).trim(),
        description: describe(description?.cells[row] ?? '', added, row),
        weight: weight?.cells[row] ?? share?.[1] ?? '',
        levels: levels.map(({ cells }, index) => ({ ...headings[index]!, text: cells[row]! })),
      }
    }),
  }
}
