import { plural, scaleRange, type Rubric, type Scale } from '@classround/core'

export const rubricShape = (rubric: Scale & { criteria: unknown[] }): string =>
  `${scaleRange(rubric)} · ${plural(rubric.criteria.length, 'criterion', 'criteria')}`

export const rubricUses = ({ usedBy }: Rubric): string =>
  usedBy.map(({ title, className }) => `${title} (${className})`).join(', ')
