import type { Scale } from '@classround/core'
import { useWatch, type Control } from 'react-hook-form'
import type { RubricValues } from './rubricForm'
import { layoutOf, typedScale } from './scaleLayout'

export const useTypedScale = (control: Control<RubricValues>): Scale | undefined =>
  typedScale(...useWatch({ control, name: ['scaleMin', 'scaleMax'] }))

/** Each point of the scale, with the slot that holds its label and level descriptions. */
export const useShownPoints = (control: Control<RubricValues>): { point: number; slot: number }[] =>
  useWatch({
    control,
    compute(values: RubricValues) {
      const { scaleMin, slots } = layoutOf(values).shown
      return slots.map((slot, index) => ({ point: scaleMin + index, slot }))
    },
  })
