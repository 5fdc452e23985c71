import { LIMITS } from '../limits'
import { hundredths, sum } from '../results/decimal'

/** Reads "1.5" and "1,5" alike. Anything else, a thousands separator included, is NaN. */
export const readDecimal = (typed: string): number =>
  /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : NaN

/**
 * Percentages to one decimal place, each rounded alone so that equal weights show equal shares.
 * A share gets more places where it would otherwise read as none or all. An unusable weight has 0.
 */
export function weightShares(weights: number[]): number[] {
  const parts = weights.map((weight) =>
    weight > 0 && weight <= LIMITS.weight ? hundredths(weight) : 0,
  )
  const total = sum(parts)
  return parts.map((part) => {
    if (part === 0) return 0
    if (part === total) return 100
    for (let steps = 10; ; steps *= 10) {
      const share = Math.round((part * 100 * steps) / total) / steps
      if (share > 0 && share < 100) return share
    }
  })
}
