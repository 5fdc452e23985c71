export interface Scale {
  scaleMin: number
  scaleMax: number
  scaleLabels?: string[] | null
}

export const scalePoints = ({ scaleMin, scaleMax }: Scale): number[] =>
  Array.from({ length: scaleMax - scaleMin + 1 }, (_, index) => scaleMin + index)

export const scaleRange = ({ scaleMin, scaleMax }: Scale): string => `${scaleMin}–${scaleMax}`

/** The entry of a per-point list (labels, level descriptions) nearest to a score or a mean. */
export const textAt = (scale: Scale, list: string[] | null | undefined, score: number): string =>
  list?.[Math.round(score) - scale.scaleMin] ?? ''

/** A per-point list with nothing in it is stored as null. */
export const nullIfBlank = (list: string[] | null | undefined): string[] | null =>
  list?.some(Boolean) ? list : null

/**
 * Where the point at `index` of a scale with `from` points falls on one with `to`. Halves round
 * away from the middle, which keeps the two sides symmetrical.
 */
function nearestIndex(index: number, from: number, to: number): number {
  const exact = (index * (to - 1)) / (from - 1)
  return 2 * index < from - 1 ? Math.abs(Math.ceil(exact - 0.5)) : Math.round(exact)
}

/**
 * For each point of a scale with `to` points, which of the `from` old points it stands for, if any.
 * The ends stay the ends and the rest spread evenly. Where several old points fall on one new
 * point, the nearest that is `worded` takes it.
 */
export function matchPoints(
  from: number,
  to: number,
  worded: (index: number) => boolean,
): (number | undefined)[] {
  const old = Array.from({ length: from }, (_, index) => index)
  return Array.from({ length: to }, (_, point) => {
    if (point === 0) return 0
    if (point === to - 1) return from - 1
    const ideal = nearestIndex(point, to, from)
    const nearestFirst = old
      .filter((index) => nearestIndex(index, from, to) === point)
      .sort((a, b) => Math.abs(a - ideal) - Math.abs(b - ideal))
    return nearestFirst.find(worded) ?? nearestFirst[0]
  })
}
