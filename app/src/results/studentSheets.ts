import { rowsByStudent, shownName, type Report, type StudentSheet } from '@classround/core'
import { lacksComments } from '../comments/wording'
import { printHandouts, type PageOptions } from '../printing/pages'
import { outcomeBlocks } from './outcomeBlocks'

const NOT_REVIEWED = 'This sheet has no comments: it was printed before they were reviewed.'

/** Each student's sheet starts a new leaf and has no other student's name or figures on it. */
export function studentSheets(
  report: Report,
  sheets: StudentSheet[],
  options?: PageOptions,
): string {
  const { className, period, rows } = report
  const setting = {
    rubric: report.rubric,
    allowSelf: period.allowSelf,
    noComments: lacksComments(period) ? NOT_REVIEWED : '',
  }
  const handouts = [...rowsByStudent(rows), ...rows.filter((row) => row.members)].flatMap((row) => {
    const talk = rows.find(({ members }) => members?.some((one) => one.studentId === row.studentId))
    const caption = [className, period.title, talk?.displayName].filter(Boolean).join(' · ')
    const sheet = sheets.find(({ studentId }) => studentId === row.studentId)
    return sheet
      ? { name: shownName(row), caption, blocks: outcomeBlocks(setting, row, sheet) }
      : []
  })
  return printHandouts(`${className} ${period.title}`, handouts, options)
}
