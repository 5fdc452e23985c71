import { plural, scaleRange, textAt, type Rubric, type Scale } from '@classround/core'

export const rubricShape = (rubric: Scale & { criteria: unknown[] }): string =>
  `${scaleRange(rubric)} · ${plural(rubric.criteria.length, 'criterion', 'criteria')}`

/** "4 Often", or just "4". */
export const scoreText = (scale: Scale, score: number): string =>
  `${score} ${textAt(scale, scale.scaleLabels, score)}`.trim()

export const rubricUses = ({ usedBy }: Rubric): string =>
  usedBy.map(({ title, className }) => `${title} (${className})`).join(', ')
