import {
  MIN_EVALUATORS,
  percentOf,
  plural,
  scalePoints,
  scaleRange,
  textAt,
  twoPlaces,
} from '@classround/core'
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
  `Rated by ${plural(evaluatorCount, 'classmate')}. Results need at least ${MIN_EVALUATORS}, so that nobody's rating can be singled out. This is final: the period takes no more ratings. It says nothing about the quality of the work.`

export const methodText = (rubric: RubricView): string =>
  `Each criterion is scored ${scaleRange(rubric)}, and its mean is rounded half up to 2 places. The total is the weighted average of those rounded means.`

/** The label and description of the scale point nearest to a mean, if the rubric has them. */
export const nearestLevel = (rubric: RubricView, levels: string[] | null, mean: number): string =>
  [textAt(rubric, rubric.scaleLabels, mean), textAt(rubric, levels, mean)]
    .filter(Boolean)
    .join(': ')

/** The first described level above a mean's own, or failing any, the first labelled one. */
export function nextLevel(rubric: RubricView, levels: string[] | null, mean: number): string {
  const wording = levels ?? rubric.scaleLabels
  const next = scalePoints(rubric).find(
    (point) => point > Math.round(mean) && textAt(rubric, wording, point),
  )
  return next === undefined ? '' : `Next level (${next}): ${textAt(rubric, wording, next)}`
}

/** The titles with the highest and the lowest mean, ties included. Null when all are level. */
export function extremesOf(
  titles: string[],
  means: number[],
): { strongest: string; weakest: string } | null {
  const [highest, lowest] = [Math.max(...means), Math.min(...means)]
  const at = (mean: number): string => titles.filter((_, index) => means[index] === mean).join(', ')
  return highest === lowest ? null : { strongest: at(highest), weakest: at(lowest) }
}

export interface Trend {
  basis: string
  /** A share is the way up the period's own scale, from 0 to 1. A withheld period has none. */
  points: { periodId: string; title: string; text: string; share: number | null }[]
}

/** Totals side by side when every score has one scale; otherwise percentages. Null below two. */
export function trendOf(history: StudentSheet['history']): Trend | null {
  if (history.length < 2) return null
  const ranges = new Set(history.filter((entry) => entry.weightedTotal !== null).map(scaleRange))
  const [range] = ranges
  const mixed = ranges.size > 1
  return {
    basis: mixed
      ? 'The scales differ, so each total is a percentage of the way from its lowest score (0%) to its highest (100%).'
      : range
        ? `Weighted totals, all on the ${range} scale.`
        : 'Too few classmates gave a rating in each of these periods.',
    points: history.map(({ periodId, title, weightedTotal, scaleMin, scaleMax }) => {
      if (weightedTotal === null) return { periodId, title, text: 'Withheld', share: null }
      const [above, span] = [weightedTotal - scaleMin, scaleMax - scaleMin]
      const text = mixed ? `${twoPlaces(percentOf(above, span))}%` : twoPlaces(weightedTotal)
      return { periodId, title, text, share: above / span }
    }),
  }
}
