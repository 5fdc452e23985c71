import { readDecimal } from '@classround/core'
import { useWatch, type Control } from 'react-hook-form'
import type { RubricValues } from './rubricForm'

/** Every criterion's weight, NaN where it cannot be read. Only a change of weight renders. */
export const useWeights = (control: Control<RubricValues>): number[] =>
  useWatch({
    control,
    name: 'criteria',
    compute: (criteria) => criteria.map(({ weight }) => weight),
  }).map(readDecimal)
