import { LIMITS, matchPoints, readDecimal, scalePoints, type Scale } from '@classround/core'
import type { RubricValues } from './rubricForm'

/** A scale, and the slot of the form's wording that each of its points shows, lowest first. */
export interface Placement extends Scale {
  slots: number[]
}

export interface Layout {
  /**
   * The scale that the wording was written for. Every change is worked out from it, so the scales
   * passed on the way (0–1, while typing 0–10) leave no mark.
   */
  written: Placement
  /** The last usable scale that was typed. */
  shown: Placement
}

export interface LeftOut {
  point: number
  label: string
  levels: { title: string; text: string }[]
}

const SLOTS = scalePoints({ scaleMin: 0, scaleMax: LIMITS.scalePoint })

/** The typed range, when it is a usable one. */
export function typedScale(min: string, max: string): Scale | undefined {
  const [scaleMin, scaleMax] = [readDecimal(min), readDecimal(max)]
  const usable = SLOTS.includes(scaleMin) && SLOTS.includes(scaleMax) && scaleMin < scaleMax
  return usable ? { scaleMin, scaleMax } : undefined
}

export const wordedSlots = ({ scaleLabels, criteria }: RubricValues): number[] =>
  SLOTS.filter((slot) => scaleLabels[slot] || criteria.some(({ levels }) => levels[slot]))

const ownSlots = (scale: Scale): Placement => ({ ...scale, slots: scalePoints(scale) })

/** A draft from version 0.1 can have wording beyond its range, or a half-typed range. */
function firstLayout(values: RubricValues): Layout {
  const ends = [values.scaleMin, values.scaleMax].map(readDecimal)
  const used = [...wordedSlots(values), ...ends.filter((end) => SLOTS.includes(end))]
  const scaleMax = Math.max(1, ...used)
  const written = ownSlots({ scaleMin: Math.min(scaleMax - 1, ...used), scaleMax })
  const typed = typedScale(values.scaleMin, values.scaleMax)
  return { written, shown: typed ? ownSlots(typed) : written }
}

/** Where the wording stands on the typed scale. While that is unusable, it stays where it was. */
export function layoutOf(values: RubricValues): Layout {
  const layout = values.layout ?? firstLayout(values)
  const { shown } = layout
  const scale = typedScale(values.scaleMin, values.scaleMax)
  if (!scale || (scale.scaleMin === shown.scaleMin && scale.scaleMax === shown.scaleMax))
    return layout

  const worded = wordedSlots(values)
  if (worded.length === 0) return { written: ownSlots(scale), shown: ownSlots(scale) }
  // Once a point that a longer scale added has wording, the wording belongs to that scale.
  const grown = worded.some((slot) => !layout.written.slots.includes(slot))
  const written = grown ? shown : layout.written
  const spare = SLOTS.filter((slot) => !written.slots.includes(slot))
  const slots = matchPoints(written.slots.length, scalePoints(scale).length, (index) =>
    worded.includes(written.slots[index]!),
  ).map((index) => (index === undefined ? spare.shift()! : written.slots[index]!))
  return { written, shown: { ...scale, slots } }
}

/** The layout to store with a change to either end of the scale. */
export const layoutAfter = (
  values: RubricValues,
  typed: Partial<Pick<RubricValues, 'scaleMin' | 'scaleMax'>>,
): Layout => layoutOf({ ...values, layout: layoutOf(values), ...typed })

/** The wording that Save would drop, by its point on the scale that it was written for. */
export function leftOut(values: RubricValues): LeftOut[] {
  const { written, shown } = layoutOf(values)
  const worded = wordedSlots(values)
  return written.slots
    .filter((slot) => worded.includes(slot) && !shown.slots.includes(slot))
    .map((slot) => ({
      point: written.scaleMin + written.slots.indexOf(slot),
      label: values.scaleLabels[slot] ?? '',
      levels: values.criteria.flatMap(({ title, levels }) =>
        levels[slot] ? { title, text: levels[slot] } : [],
      ),
    }))
}
