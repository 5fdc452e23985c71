import { figureOf, plural, twoPlaces, workedTotal } from '@classround/core'
import type { Outcome, RubricView, StudentSheet } from '@classround/core'
import { figureRow, listItem, paragraph, titled, together, type Block } from '../printing/pages'
import { methodText, nearestLevel, selfRatingText, trendOf, withheldText } from './wording'

export function trendBlocks(history: StudentSheet['history']): Block[] {
  const trend = trendOf(history)
  if (!trend) return []
  return titled('Over time', [
    ...trend.points.flatMap(({ title, text, share }) => figureRow(title, text, share)),
    ...paragraph('note', trend.basis),
  ])
}

/** It is given no other student's row: with a class mean, a classmate's scores could be worked out. */
export function outcomeBlocks(
  {
    rubric,
    allowSelf,
    noComments = '',
  }: { rubric: RubricView; allowSelf: boolean; noComments?: string },
  row: Outcome,
  { comments, history = [] }: { comments: string[]; history?: StudentSheet['history'] },
): Block[] {
  if (row.weightedTotal === null) {
    return [
      ...titled('Not enough evaluations yet', paragraph('body', withheldText(row.evaluatorCount))),
      ...trendBlocks(history),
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
    ...trendBlocks(history),
    ...titled(
      'Comments',
      comments.length > 0 ? comments.flatMap(listItem) : paragraph('body', noComments),
    ),
    ...titled('How this is calculated', [
      together(
        ...paragraph('note', `${methodText(rubric)} ${selfRatingText(allowSelf)}`),
        ...paragraph('body', workedTotal(means, weights)),
      ),
    ]),
  ]
}
