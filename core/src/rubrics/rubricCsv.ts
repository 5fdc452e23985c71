import type { RubricContent } from '../contract/rubrics'
import { writeCsv } from '../csv/write'
import { scalePoints, textAt } from './scale'

export function rubricCsv(rubric: RubricContent): string {
  const points = scalePoints(rubric)
  const heading = (point: number): string =>
    [String(point), textAt(rubric, rubric.scaleLabels, point)].filter(Boolean).join(' = ')
  return writeCsv([
    ['Rubric name', rubric.name],
    ...(rubric.commentPrompt ? [['Comment prompt', rubric.commentPrompt]] : []),
    ['Criterion', 'Description', 'Weight', ...points.map(heading)],
    ...rubric.criteria.map(({ title, description, weight, levels }) => [
      title,
      description ?? '',
      String(weight),
      ...points.map((point) => textAt(rubric, levels, point)),
    ]),
  ])
}
