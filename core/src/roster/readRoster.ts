import { studentInput, type SkipCode } from '../contract/classes'
import { UNDECODED } from '../csv/encodings'
import type { CsvRecord } from '../csv/parse'
import { filledCount } from '../csv/readTable'
import { LIMITS } from '../limits'
import { spelledAs } from '../teams/teams'
import { firstProblem } from '../contract/fields'
import { hasEmail, idIn, most, teamIn, tidy, withoutEmails, withoutListMark } from './cells'
import { findColumns, type RosterColumns } from './columns'
import { hidesHeading } from './headings'
import { notStudentReader } from './notStudents'
import { readRosterTable, type RosterTable } from './rosterTable'

export type { RosterColumns }

export interface RosterChoices {
  encoding?: string
  columns?: RosterColumns
  /** Whether the table's first row is a header. */
  headed?: boolean
}

export interface RosterLayout {
  columns: RosterColumns
  headed: boolean
  /** One for each column of the file, with up to three of its values. */
  fields: { heading: string; samples: string[] }[]
}

export interface RosterRow {
  line: number
  displayName: string
  externalId?: string
  team?: string
  /** Why the row will not be added. */
  skipped?: string
  /** A `not_student` row is valid otherwise, so the teacher may tick it back in. */
  skipCode?: SkipCode | 'blank' | 'not_student'
}

export type RosterReading =
  | ({ rows: RosterRow[] } & RosterLayout)
  | ({ problem: string; ask: 'columns' } & RosterLayout)
  | { problem: string; ask?: 'encoding' }

type Skip = Required<Pick<RosterRow, 'skipped' | 'skipCode'>>

export const CLASS_FULL = `A class can have at most ${LIMITS.classSize} students.`
export const NO_ROOM: Skip = { skipCode: 'class_full', skipped: CLASS_FULL }
const BLANK_ROW: Skip = { skipCode: 'blank', skipped: 'Blank row: there is no name.' }
const EXTRA_CELLS =
  'This row has more cells than the header. If the name has a comma, put it in quotation marks.'
/** Past this many faulty rows the file as a whole is wrong, and listing them helps nobody. */
const MOST_FAULTY_ROWS = 1000
/** Only so many filled rows are looked at closely. No class has as many. */
const MOST_JUDGED_ROWS = 5000

const indexesOf = ({ name, id, team }: RosterColumns): number[] =>
  [...name, id, team].filter((index) => index !== null)

/** The first row in which letters that matter did not decode. */
function undecodedRow(
  { header, body }: RosterTable,
  columns: RosterColumns,
  unsure: boolean,
): CsvRecord | undefined {
  const used = indexesOf(columns)
  const inUsed = ({ cells }: CsvRecord): boolean =>
    used.some((index) => cells[index]?.includes(UNDECODED))
  const inAny = ({ cells }: CsvRecord): boolean => cells.some((cell) => cell.includes(UNDECODED))
  // While the columns are in doubt, any of them may turn out to be used.
  const matters = unsure ? inAny : inUsed
  return header && (matters(header) || header.cells.some(hidesHeading))
    ? header
    : body.find(matters)
}

function readRows(table: RosterTable, columns: RosterColumns): RosterRow[] | { problem: string } {
  const whyNotStudent = notStudentReader(table, columns.name)
  const headerWidth = table.header?.cells.length ?? Infinity
  const width = indexesOf(columns).some((index) => index >= headerWidth) ? Infinity : headerWidth
  const written = (cells: string[]): string =>
    tidy(columns.name.map((index) => cells[index] ?? '').join(' '))
  // "1 Ines Vale" has a row number only if the rows around it have one too.
  const numbered = most(table.sample, (cells) => /^\d{1,3} \D/.test(written(cells)))
  const rows: RosterRow[] = []
  const teams: { team: string }[] = []
  let [accepted, faulty, judged] = [0, 0, 0]

  for (const [index, record] of table.body.entries()) {
    const { line, cells } = record
    if (filledCount(record) === 0) {
      rows.push({ line, displayName: '', ...BLANK_ROW })
      continue
    }
    const name = written(cells)
    const unmarked = withoutListMark(name)
    const displayName = withoutEmails(numbered ? unmarked.replace(/^\d{1,3} /, '') : unmarked)
    const row: RosterRow = { line, displayName }
    rows.push(row)
    const externalId = idIn(cells[columns.id ?? -1])
    if (externalId) row.externalId = externalId
    const room = accepted < LIMITS.classSize
    if (++judged > MOST_JUDGED_ROWS) {
      if (room) return { problem: `Most of the first ${MOST_JUDGED_ROWS} rows are not students.` }
      Object.assign(row, displayName ? NO_ROOM : BLANK_ROW)
      continue
    }

    const team = teamIn(cells[columns.team ?? -1])
    if (team) row.team = spelledAs(team, teams)!
    const notStudent = whyNotStudent(index, displayName)
    const fault = (): string | undefined => {
      if (!displayName) return 'This has an email address, not a name.'
      if (!notStudent && cells.slice(width).some((cell) => cell.trim())) return EXTRA_CELLS
      return firstProblem(studentInput, row)
    }
    const skipped = room || notStudent ? fault() : undefined
    if (!displayName && !hasEmail(name)) Object.assign(row, BLANK_ROW)
    else if (skipped) Object.assign(row, { skipCode: 'invalid', skipped })
    else if (notStudent) Object.assign(row, { skipCode: 'not_student', skipped: notStudent })
    else if (!room) Object.assign(row, NO_ROOM)
    else {
      accepted++
      if (row.team && !teams.some((known) => known.team === row.team))
        teams.push({ team: row.team })
    }
    if (row.skipCode === 'invalid' && ++faulty > MOST_FAULTY_ROWS) {
      return {
        problem: `More than ${MOST_FAULTY_ROWS} rows cannot be read. Line ${line}: ${skipped}`,
      }
    }
  }
  return rows
}

/** The students in a roster file or a pasted list. Rows hold nothing but names, IDs and teams. */
export function readRoster(bytes: Uint8Array, choices: RosterChoices = {}): RosterReading {
  const table = readRosterTable(bytes, choices.encoding, choices.headed)
  if ('problem' in table) return { problem: table.problem }
  if (table.sample.length === 0 && choices.headed === undefined) {
    return { problem: 'This file has a header but no students below it.' }
  }
  const { columns, doubt } = choices.columns ? { columns: choices.columns } : findColumns(table)
  const undecoded = undecodedRow(table, columns, !!doubt)
  if (undecoded) {
    return {
      problem: `Some letters on line ${undecoded.line} could not be read. The file may be in an older encoding than UTF-8.`,
      ask: 'encoding',
    }
  }
  const layout: RosterLayout = {
    columns,
    headed: !!table.header,
    fields: table.headings.map((heading, index) => ({
      heading,
      samples: [...new Set(table.sample.map((row) => row[index]!))].filter(Boolean).slice(0, 3),
    })),
  }
  if (doubt) return { problem: doubt, ask: 'columns', ...layout }
  const rows = readRows(table, columns)
  return 'problem' in rows ? rows : { rows, ...layout }
}
