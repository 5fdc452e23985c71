import {
  figureOf,
  plural,
  rowsByStudent,
  shownName,
  twoPlaces,
  workedTotal,
} from '@classround/core'
import type { Report, ReportRow, StudentSheet } from '@classround/core'
import { lacksComments } from '../comments/wording'
import { figureRow, listItem, paragraph, printHandouts, titled, together } from '../printing/pages'
import type { Block, PageOptions } from '../printing/pages'
import { methodText, nearestLevel, selfRatingText, trendOf, withheldText } from './wording'

function overTime(history: StudentSheet['history']): Block[] {
  const trend = trendOf(history)
  if (!trend) return []
  return titled('Over time', [
    ...trend.points.flatMap(({ title, text, share }) => figureRow(title, text, share)),
    ...paragraph('note', trend.basis),
  ])
}

/** It is given no other student's row: with a class mean, a classmate's scores could be worked out. */
function results(
  { rubric, period }: Pick<Report, 'rubric' | 'period'>,
  row: ReportRow,
  { history, comments }: StudentSheet,
): Block[] {
  if (row.weightedTotal === null) {
    return [
      ...titled('Not enough evaluations yet', paragraph('body', withheldText(row.evaluatorCount))),
      ...overTime(history),
    ]
  }
  const means = rubric.criteria.map(({ id }) => figureOf(row, id) ?? 0)
  const weights = rubric.criteria.map(({ weight }) => weight)
  return [
    ...titled(
      `Weighted total ${twoPlaces(row.weightedTotal)} of ${rubric.scaleMax}`,
      paragraph(
        'body',
        `Rated by ${plural(row.evaluatorCount, 'classmate')}. The mean for each criterion:`,
      ),
    ),
    ...rubric.criteria.flatMap(({ title, levels }, index) =>
      figureRow(title, twoPlaces(means[index]!), null, nearestLevel(rubric, levels, means[index]!)),
    ),
    ...overTime(history),
    ...titled(
      'Comments',
      comments.length === 0 && lacksComments(period)
        ? paragraph('body', 'This sheet has no comments: it was printed before they were reviewed.')
        : comments.flatMap(listItem),
    ),
    ...titled('How this is calculated', [
      together(
        ...paragraph('note', `${methodText(rubric)} ${selfRatingText(period.allowSelf)}`),
        ...paragraph('body', workedTotal(means, weights)),
      ),
    ]),
  ]
}

/** Each student's sheet starts a new leaf and has no other student's name or figures on it. */
export function studentSheets(
  report: Report,
  sheets: StudentSheet[],
  options?: PageOptions,
): string {
  const { className, period, rows } = report
  const handouts = [...rowsByStudent(rows), ...rows.filter((row) => row.members)].flatMap((row) => {
    const talk = rows.find(({ members }) => members?.some((one) => one.studentId === row.studentId))
    const caption = [className, period.title, talk?.displayName].filter(Boolean).join(' · ')
    const sheet = sheets.find(({ studentId }) => studentId === row.studentId)
    return sheet ? { name: shownName(row), caption, blocks: results(report, row, sheet) } : []
  })
  return printHandouts(`${className} ${period.title}`, handouts, options)
}
