import { OLD_ENCODING, studentInput, teamName, type SkipCode } from '../contract/classes'
import type { CsvRecord } from '../csv/parse'
import { filledCount, headingKey, readTable, type Problem, type Table } from '../csv/readTable'
import { LIMITS } from '../limits'
import { spelledAs } from '../teams/teams'
import { firstProblem } from '../text'
import { findColumns, nameIn, rosterHeaderScore, type RosterColumns } from './columns'

export interface RosterRow {
  line: number
  displayName: string
  externalId?: string
  team?: string
  /** Why the row will not be added. */
  skipped?: string
  skipCode?: SkipCode | 'blank'
}

type Skip = Required<Pick<RosterRow, 'skipped' | 'skipCode'>>

export const CLASS_FULL = `A class can have at most ${LIMITS.classSize} students.`
export const NO_ROOM: Skip = { skipCode: 'class_full', skipped: CLASS_FULL }
const BLANK_ROW: Skip = { skipCode: 'blank', skipped: 'Blank row: there is no name.' }
const NOT_A_NAME = /^(#\s|```|[-=_*]{3,}$|(grand )?totals?:?$)/i
/** Past this many faulty rows the file as a whole is wrong, and listing them helps nobody. */
const MOST_FAULTY_ROWS = 1000
const NO_NAME_COLUMN =
  'The column with the names cannot be told from the others. Add a first row with "name" above it.'
const TWO_NAME_COLUMNS =
  'Two columns have the same name heading. Rename the one that does not hold the students.'
const EXTRA_CELLS =
  'This row has more cells than the header. If the name has a comma, put it in quotation marks.'

/** Without a header, only a file with a single filled column is clear. */
function loneColumn(body: CsvRecord[]): RosterColumns | Problem {
  const used = new Set<number>()
  for (const { cells } of body) cells.forEach((cell, index) => cell.trim() && used.add(index))
  const [full = 0] = used
  const headedAsId =
    findColumns(body.slice(0, 30).map(({ cells }) => headingKey(cells[full] ?? ''))).id >= 0
  return used.size === 1 && !headedAsId
    ? { full, first: -1, last: -1, id: -1, team: -1 }
    : { problem: NO_NAME_COLUMN }
}

function headedColumns(keys: string[]): RosterColumns | Problem {
  const columns = findColumns(keys)
  const repeated = [columns.full, columns.first, columns.last].some(
    (index) => index >= 0 && keys.lastIndexOf(keys[index]!) !== index,
  )
  return repeated ? { problem: TWO_NAME_COLUMNS } : columns
}

/** Rows that Canvas and Google Classroom put among the students of a gradebook export. */
function isGradebookFiller(record: CsvRecord, name: string, keys: string[]): boolean {
  if (keys.includes('student') && keys.includes('section')) {
    const postingPolicy = name === '' && /posting|muted/i.test(record.cells.join())
    return postingPolicy || /^(points possible|student, test|test student)$/i.test(name)
  }
  return keys.includes('lastname') && /^(date|points|class average)$/i.test(name)
}

function rowReader(table: Table, columns: RosterColumns): (record: CsvRecord) => RosterRow {
  const width = table.header?.cells.length ?? Infinity
  const namesOnly = !!table.header && filledCount(table.header) === 1 && columns.full >= 0
  return ({ line, cells }) => {
    const extra = cells.length - width
    let displayName = nameIn(cells, columns)
    if (namesOnly && extra > 0 && table.separator === ',') {
      // Under a lone "name", an unquoted comma belongs to the name.
      const parts = cells.slice(columns.full, columns.full + extra + 1)
      const whole = parts.filter((part) => part.trim() && !part.includes('@')).join(',')
      displayName = nameIn([whole], { ...columns, full: 0 })
    } else if (!namesOnly && extra > 0 && cells.slice(width).some((cell) => cell.trim())) {
      return { line, displayName, skipCode: 'invalid', skipped: EXTRA_CELLS }
    }
    const id = cells[columns.id]?.trim()
    // A cell that cannot be a team's name, such as a long list of groups, costs no student their place.
    const cell = cells[columns.team]
    const team = cell && teamName.safeParse(cell).data
    return {
      line,
      displayName,
      ...(id && !id.includes('@') && { externalId: id }),
      ...(team && { team }),
    }
  }
}

function faultIn(row: RosterRow): string | undefined {
  if (NOT_A_NAME.test(row.displayName)) return 'This looks like a note or a total, not a name.'
  if (row.externalId?.includes('\ufffd')) return OLD_ENCODING
  if (/\S@[^\s@]+\.\S/.test(row.displayName.slice(0, 400)))
    return 'This has an email address, not a name.'
  return firstProblem(studentInput, row)
}

function reasonToSkip(row: RosterRow, room: boolean): Skip | undefined {
  if (row.displayName === '') return BLANK_ROW
  if (!room) return NO_ROOM
  const skipped = faultIn(row)
  return skipped ? { skipCode: 'invalid', skipped } : undefined
}

/** The students in a roster file. Nothing but names, IDs and teams is taken from it. */
export function readRoster(bytes: Uint8Array): { rows: RosterRow[] } | Problem {
  const table = readTable(bytes, rosterHeaderScore)
  if ('problem' in table) return table
  const keys = table.header?.cells.map(headingKey) ?? []
  const columns = table.header ? headedColumns(keys) : loneColumn(table.body)
  if ('problem' in columns) return columns

  const body = table.header ? table.body : table.body.slice(table.body.findIndex(filledCount))
  const readRow = rowReader(table, columns)
  const rows: RosterRow[] = []
  const teams: { team: string }[] = []
  let accepted = 0
  let faulty = 0
  for (const record of body) {
    if (filledCount(record) === 0) {
      rows.push({ line: record.line, displayName: '', ...BLANK_ROW })
      continue
    }
    const row = readRow(record)
    if (isGradebookFiller(record, row.displayName, keys)) continue
    if (!row.skipCode) Object.assign(row, reasonToSkip(row, accepted < LIMITS.classSize))
    if (!row.skipCode) {
      accepted++
      if (row.team) teams.push({ team: (row.team = spelledAs(row.team, teams)!) })
    }
    if (row.skipCode === 'invalid' && ++faulty > MOST_FAULTY_ROWS) {
      return {
        problem: `More than ${MOST_FAULTY_ROWS} rows cannot be read. Line ${row.line}: ${row.skipped}`,
      }
    }
    rows.push(row)
  }
  return rows.length ? { rows } : { problem: 'This file has a header but no students below it.' }
}
