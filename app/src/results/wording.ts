import { MIN_EVALUATORS, percentOf, plural, scaleRange, textAt, twoPlaces } from '@classround/core'
import type { Report, RubricView, StudentSheet } from '@classround/core'

export const figureText = (value: number | null | undefined): string =>
  typeof value === 'number' ? twoPlaces(value) : '–'

export const participationText = ({ received, expected }: Report): string =>
  expected ? `${Math.floor((100 * received) / expected)}%` : '–'

export const selfRatingText = (allowSelf: boolean): string =>
  allowSelf
    ? `Self-ratings are included in the means, but do not count toward the ${MIN_EVALUATORS} classmates needed.`
    : 'Self-ratings are not included.'

export const withheldText = (evaluatorCount: number): string =>
  `Rated by ${plural(evaluatorCount, 'classmate')}. Results need at least ${MIN_EVALUATORS}, so that nobody's rating can be singled out.`

export const methodText = (rubric: RubricView): string =>
  `Each criterion is scored ${scaleRange(rubric)}, and its mean is rounded half up to 2 places. The total is the weighted average of those rounded means.`

/** The label and description of the scale point nearest to a mean, if the rubric has them. */
export const nearestLevel = (rubric: RubricView, levels: string[] | null, mean: number): string =>
  [textAt(rubric, rubric.scaleLabels, mean), textAt(rubric, levels, mean)]
    .filter(Boolean)
    .join(': ')

export interface Trend {
  basis: string
  points: { periodId: string; title: string; text: string; share: number }[]
}

/** Totals side by side when every period has one scale; otherwise percentages. Null below two. */
export function trendOf(history: StudentSheet['history']): Trend | null {
  const [first, second] = history
  if (!first || !second) return null
  const oneScale = history.every((entry) => scaleRange(entry) === scaleRange(first))
  return {
    basis: oneScale
      ? `Weighted totals, all on the ${scaleRange(first)} scale.`
      : "The scales differ, so each total is a percentage of its scale's maximum.",
    points: history.map(({ periodId, title, weightedTotal, scaleMax }) => ({
      periodId,
      title,
      text: oneScale
        ? twoPlaces(weightedTotal)
        : `${twoPlaces(percentOf(weightedTotal, scaleMax))}%`,
      share: weightedTotal / scaleMax,
    })),
  }
}
