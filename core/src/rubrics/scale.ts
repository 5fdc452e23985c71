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
