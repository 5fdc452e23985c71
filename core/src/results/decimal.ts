/** Figures have two decimals and are worked in whole hundredths, so rounding is exact. */
export const hundredths = (value: number): number => Math.round(value * 100)

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** A whole number of hundredths divided by a whole number, rounded half up to two places. */
export const divideHundredths = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor)) / 100

export const meanOf = (values: number[]): number =>
  divideHundredths(sum(values.map(hundredths)), values.length)

export const percentOf = (value: number, max: number): number =>
  divideHundredths(hundredths(value) * 100, max)

export const twoPlaces = (value: number): string => value.toFixed(2)
