import type { CsvRecord } from '../../csv/parse'
import { askAboutColumn, type Column } from './extraColumn'
import {
  headsAside,
  headsCriteria,
  headsDescriptions,
  headsTitles,
  headsWeights,
  isFigure,
  isNumbered,
} from './headings'
import { excerpt, type Inquiry } from './outline'

export interface Roles {
  title?: Column
  description?: Column
  weight?: Column
  levels: Column[]
  /** Extra columns that go into the descriptions. */
  added: Column[]
}

const hasText = ({ cells }: Column): boolean => cells.some(Boolean)
const holdsFigures = (column: Column): boolean =>
  hasText(column) && column.cells.filter(Boolean).every(isFigure)
const countsRows = ({ heading, cells }: Column): boolean =>
  /^(#|n[or]\.?)?$/i.test(heading) &&
  cells.every((cell, row) => cell.replace(/\.$/, '') === String(row + 1))

function keepsEmptyLevel({ column, heading }: Column, inquiry: Inquiry): boolean {
  const answer = inquiry.ask({
    id: `column ${column}`,
    text: `The column "${excerpt(heading)}" is empty. Is it a level that students can choose?`,
    options: [
      { value: 'level', label: 'It is a level of the scale' },
      { value: 'omit', label: 'Leave it out' },
    ],
  })
  return answer !== 'omit'
}

/** What each column of a grid holds. Any that has no clear part is a question. */
export function columnRoles(
  header: CsvRecord,
  rows: CsvRecord[],
  exported: boolean,
  inquiry: Inquiry,
): Roles {
  let free = header.cells
    .map((heading, column) => ({ column, heading, cells: rows.map((row) => row.cells[column]!) }))
    .filter((column) => column.heading || hasText(column))
    .filter((column) => column.column > 0 || !countsRows(column))
  function take(heads: (heading: string) => boolean): Column | undefined {
    const found = free.find(({ heading }) => heads(heading))
    free = free.filter((column) => column !== found)
    return found
  }
  const weight = take(headsWeights)
  const title = take(headsCriteria) ?? take(headsTitles) ?? take(() => true)
  const roles: Roles = {
    title,
    weight,
    description: take(headsDescriptions),
    levels: [],
    added: [],
  }

  const numbered = free.filter(({ heading }) => isNumbered(heading)).length > 1
  const headed = free.some(({ heading }) => heading)
  function isLevel(column: Column): boolean {
    const { heading } = column
    if (numbered) return isNumbered(heading) && !/\//.test(heading.slice(-4))
    const beforeTitle = column.column < (title?.column ?? 0)
    return !!heading === headed && !headsAside(heading) && !holdsFigures(column) && !beforeTitle
  }
  const described = free.some((column) => isLevel(column) && hasText(column))

  for (const column of free) {
    if (isLevel(column)) {
      const plain = exported || !described || hasText(column)
      if (plain || keepsEmptyLevel(column, inquiry)) roles.levels.push(column)
    } else if (!hasText(column) && headsAside(column.heading)) {
      inquiry.notes.push(`The empty column "${excerpt(column.heading)}" is left out.`)
    } else {
      const weighs = !roles.weight && holdsFigures(column)
      const use = askAboutColumn(column, [weighs ? 'weight' : 'level'], inquiry)
      if (use === 'weight') roles.weight = column
      if (use === 'level') roles.levels.push(column)
      if (use === 'description') roles.added.push(column)
    }
  }
  return roles
}
