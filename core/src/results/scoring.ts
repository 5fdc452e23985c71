import type { RubricView } from '../contract/rubrics'
import { MIN_EVALUATORS } from '../limits'
import { divideHundredths, hundredths, sum, twoPlaces } from './decimal'

export const isWithheld = (classmateRatings: number): boolean => classmateRatings < MIN_EVALUATORS

/** One mean per criterion. Each submission lists its scores in the order of the criteria. */
export const criterionMeans = (submissions: number[][]): number[] =>
  (submissions[0] ?? []).map((_, index) =>
    divideHundredths(100 * sum(submissions.map((scores) => scores[index]!)), submissions.length),
  )

/** From the rounded means, so that a calculator agrees with the screen. */
export function weightedTotal(means: number[], weights: number[]): number {
  const parts = weights.map(hundredths)
  return divideHundredths(sum(means.map((mean, i) => hundredths(mean) * parts[i]!)), sum(parts))
}

/** The total written out, such as "(4.00 × 1 + 2.00 × 3) ÷ 4 = 2.50". */
export function workedTotal(means: number[], weights: number[]): string {
  const terms = means.map((mean, index) => `${twoPlaces(mean)}\u00a0×\u00a0${weights[index]}`)
  const divisor = sum(weights.map(hundredths)) / 100
  return `(${terms.join(' + ')}) ÷ ${divisor} = ${twoPlaces(weightedTotal(means, weights))}`
}

/** Why a set of scores cannot be accepted for a rubric, if it cannot. */
export function scoresProblem(
  rubric: Pick<RubricView, 'scaleMin' | 'scaleMax'> & { criteria: { id: string; title: string }[] },
  scores: Record<string, number>,
): string | undefined {
  const { scaleMin, scaleMax, criteria } = rubric
  const unscored = criteria.find(({ id }) => {
    const score = scores[id] ?? NaN
    return !Number.isInteger(score) || score < scaleMin || score > scaleMax
  })
  if (unscored) return `Give "${unscored.title}" a whole score from ${scaleMin} to ${scaleMax}.`
  if (Object.keys(scores).length > criteria.length) return 'A score is for an unknown criterion.'
  return undefined
}
