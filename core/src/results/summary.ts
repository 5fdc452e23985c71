import type { Outcome, Report } from '../contract/results'
import type { Scale } from '../rubrics/scale'
import { meanOf } from './decimal'

/** A criterion's id, or the weighted total. */
export type Measure = string
export const TOTAL: Measure = 'total'

export const figureOf = (outcome: Outcome, measure: Measure): number | null =>
  measure === TOTAL ? outcome.weightedTotal : (outcome.criterionMeans?.[measure] ?? null)

/** Withheld students have no figures, so they contribute nothing. */
export const figuresOf = (rows: Outcome[], measure: Measure): number[] =>
  rows.flatMap((row) => figureOf(row, measure) ?? [])

export interface ClassSummary {
  mean: number
  median: number
  lowest: number
  highest: number
  criteria: { id: string; title: string; mean: number }[]
  /** Titles; both are empty when all criteria have the same class mean. */
  strongest: string[]
  weakest: string[]
}

/** Null when no student has scores to show. */
export function summariseClass({ rows, rubric }: Report): ClassSummary | null {
  const totals = figuresOf(rows, TOTAL).sort((a, b) => a - b)
  if (totals.length === 0) return null
  const middle = (totals.length - 1) / 2
  const criteria = rubric.criteria.map(({ id, title }) => ({
    id,
    title,
    mean: meanOf(figuresOf(rows, id)),
  }))
  const means = criteria.map(({ mean }) => mean)
  const [low, high] = [Math.min(...means), Math.max(...means)]
  const titlesAt = (mean: number): string[] =>
    low === high ? [] : criteria.filter((c) => c.mean === mean).map((c) => c.title)
  return {
    mean: meanOf(totals),
    median: meanOf(totals.slice(Math.floor(middle), Math.ceil(middle) + 1)),
    lowest: Math.min(...totals),
    highest: Math.max(...totals),
    criteria,
    strongest: titlesAt(high),
    weakest: titlesAt(low),
  }
}

/** Both ends are included. */
export interface Bin {
  from: number
  to: number
  count: number
}

export const inBin = ({ from, to }: Omit<Bin, 'count'>, value: number | null): boolean =>
  value !== null && value >= from && value <= to

/** Between 4 and 10 bins whose edges fall on quarters, halves or whole points. */
export function distribution({ scaleMin, scaleMax }: Scale, values: number[]): Bin[] {
  const span = scaleMax - scaleMin
  const width = span <= 2 ? 25 : span <= 5 ? 50 : 100
  const length = (span * 100) / width
  return Array.from({ length }, (_, index) => {
    const start = scaleMin * 100 + index * width
    const range = { from: start / 100, to: (start + width - (index < length - 1 ? 1 : 0)) / 100 }
    return { ...range, count: values.filter((value) => inBin(range, value)).length }
  })
}
