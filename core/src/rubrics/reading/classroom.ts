import type { CsvRecord } from '../../csv/parse'
import { filledCount } from '../../csv/readTable'
import { LIMITS } from '../../limits'
import { isFigure, readLevelHeading } from './headings'
import type { Entry, Inquiry, Outline } from './outline'

interface Block {
  /** The title and the description, each alone in the first column. */
  heads: CsvRecord[]
  /** Points, level titles and level descriptions, any of which can be missing. */
  rows: string[][]
}

const isVersion = ({ cells }: CsvRecord): boolean => /^v\d+\.\d+-\w+$/i.test(cells[0]!)
const isHead = (row: CsvRecord): boolean => !!row.cells[0] && filledCount(row) === 1
const isShort = (cell: string): boolean =>
  cell.length <= LIMITS.scaleLabel && cell.split(' ').length <= 2

function entryOf({ heads: [title, ...description], rows }: Block): Entry {
  const scored = rows[0]!.filter(Boolean).every(isFigure)
  const worded = rows.slice(scored ? 1 : 0)
  const labelled = worded.length > 1 || !!worded[0]?.every(isShort)
  const texts = worded.slice(labelled ? 1 : 0)
  return {
    line: title!.line,
    title: title!.cells[0]!,
    description: description.map(({ cells }) => cells[0]).join('\n'),
    weight: '',
    levels: rows[0]!
      .map((cell, column) => ({
        points: scored ? readLevelHeading(cell).points : undefined,
        label: labelled ? worded[0]![column]! : '',
        text: texts.flatMap((cells) => cells[column] || []).join('\n'),
      }))
      .filter((_, column) => rows.some((cells) => cells[column])),
  }
}

/** Google Classroom's sheet: a block of rows for each criterion, its levels set in by a column. */
export function readClassroom(sheet: CsvRecord[], inquiry: Inquiry): Outline | undefined {
  const version = sheet.slice(0, 30).findIndex(isVersion)
  const rows = sheet.slice(version + 1)
  if (!rows[0] || !isHead(rows[0])) return undefined
  const indented = rows.filter(({ cells }) => !cells[0])
  const shaped = indented.length > 1 && rows.every((row) => isHead(row) || !row.cells[0])
  if (version < 0 && !shaped) return undefined

  const blocks: Block[] = []
  for (const row of rows) {
    const open = blocks.at(-1)
    if (!row.cells[0]) open!.rows.push(row.cells)
    else if (!isHead(row)) inquiry.leaveOut(row)
    else if (open?.rows.length === 0) open.heads.push(row)
    else blocks.push({ heads: [row], rows: [] })
  }
  const entries = blocks.flatMap(({ heads, rows }) => {
    const kept = rows.length > 0 ? heads.slice(-2) : []
    heads.slice(0, heads.length - kept.length).forEach(inquiry.leaveOut)
    return kept.length > 0 ? entryOf({ heads: kept, rows }) : []
  })
  return { line: rows[0].line, entries }
}
