import type { ReportRow } from '../contract/results'
import { rowsByStudent } from './members'

/** Totals and marks are on different scales, so they never share a gradebook's column. */
export const hasMarks = (rows: ReportRow[]): boolean => rows.some((row) => row.mark !== null)

export const gradeField = (rows: ReportRow[]): 'mark' | 'weightedTotal' =>
  hasMarks(rows) ? 'mark' : 'weightedTotal'

const CANVAS_TOTALS = /(Current|Final|Override) (?=Score|Points|Grade|Status)/g
const CANVAS_ASSIGNMENT_ID = /(?<=\s)\((\d+)\)$/
const CANVAS_STUDENT_COLUMN = /^(Student|ID|Section)$/

/**
 * Canvas drops a column named like one of its own totals, reads a trailing "(2)" as an
 * assignment's id, and takes its grades from the first column with the same heading.
 */
export const canvasHeading = (title: string): string =>
  title
    .replace(CANVAS_TOTALS, '$1-')
    .replace(CANVAS_ASSIGNMENT_ID, '[$1]')
    .replace(CANVAS_STUDENT_COLUMN, '$1 evaluation')

export interface MoodleRows {
  included: ReportRow[]
  /** A blank ID stops an import or, in older versions, gives the grade to the row above. */
  noId: ReportRow[]
  sharedId: ReportRow[]
  /** An empty cell would erase a grade that Moodle already has. */
  noGrade: ReportRow[]
}

/** Every student, by whether Moodle's file can have them. */
export function moodleRows(rows: ReportRow[]): MoodleRows {
  const students = rowsByStudent(rows)
  const grade = gradeField(rows)
  const groups: MoodleRows = { included: [], noId: [], sharedId: [], noGrade: [] }
  function groupOf(row: ReportRow): keyof MoodleRows {
    // PHP takes "0" for blank.
    if (!row.externalId || row.externalId === '0') return 'noId'
    if (students.some((other) => other !== row && other.externalId === row.externalId))
      return 'sharedId'
    return row[grade] === null ? 'noGrade' : 'included'
  }
  for (const row of students) groups[groupOf(row)].push(row)
  return groups
}
