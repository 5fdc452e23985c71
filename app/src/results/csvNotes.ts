import { gradeField, hasMarks, moodleRows, rowsByStudent } from '@classround/core'
import type { CsvLayout, Report, ReportRow } from '@classround/core'
import { byTeams } from './teamModel'

export const UPLOAD_AS_IS =
  'Upload it without re-saving: a spreadsheet drops the leading zeros of IDs.'

export const IMPORT_STEPS: Partial<Record<CsvLayout, string>> = {
  gradebook: `In Canvas, choose Grades, then Import. Canvas matches by its own user ID, then by name, and asks about anyone else. ${UPLOAD_AS_IS}`,
  moodle: `In Moodle, choose Grades, then Import, and map "ID number" to ID number. Add missing IDs on the class page. ${UPLOAD_AS_IS}`,
}

/** What a file in this layout lacks, a sentence for each thing. */
export function csvGaps(
  report: Report,
  layout: CsvLayout,
  names: (rows: ReportRow[]) => string,
): string[] {
  const { rows, period } = report
  if (!(layout in IMPORT_STEPS)) return []
  if (!period.revealed) {
    const lacking = layout === 'moodle' ? 'no students in it' : 'names but no grades'
    return [`Scores are not shown yet, so this file has ${lacking}.`]
  }
  const about = (who: ReportRow[], lack: string, outcome: string): string[] =>
    who.length > 0 ? [`${lack} for ${names(who)}: ${outcome}.`] : []
  const noGrade = hasMarks(rows) ? 'No mark' : 'No total'
  const totals =
    byTeams(report) && !hasMarks(rows)
      ? ['There are no marks yet, so this file has weighted totals.']
      : []
  if (layout === 'moodle') {
    const groups = moodleRows(rows)
    return [
      ...totals,
      ...about(groups.noId, 'No ID', 'left out'),
      ...about(groups.sharedId, 'A shared ID', 'left out'),
      ...about(groups.noGrade, noGrade, 'left out'),
    ]
  }
  const students = rowsByStudent(rows)
  const grade = gradeField(rows)
  return [
    ...totals,
    ...about(
      students.filter((row) => row[grade] === null),
      noGrade,
      'left empty',
    ),
    ...about(
      students.filter((row) => !row.externalId),
      'No ID',
      'Canvas will match by name',
    ),
  ]
}
