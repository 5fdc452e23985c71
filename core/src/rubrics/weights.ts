import { hundredths, sum } from '../results/decimal'

/** Reads "1.5" and "1,5" alike. Anything else, a thousands separator included, is NaN. */
export const readDecimal = (typed: string): number =>
  /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : NaN

/** Whole percentages that add up to exactly 100, by the largest remainder. */
export function weightShares(weights: number[]): number[] {
  const parts = weights.map((weight) => (weight > 0 ? hundredths(weight) : 0))
  const total = sum(parts)
  if (total === 0) return parts
  const shares = parts.map((part) => Math.floor((part * 100) / total))
  const roundedUp = parts
    .map((part, index) => ({ index, remainder: (part * 100) % total }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, 100 - sum(shares))
    .map(({ index }) => index)
  return shares.map((share, index) => share + (roundedUp.includes(index) ? 1 : 0))
}
