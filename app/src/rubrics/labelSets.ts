import { matchPoints, type Scale } from '@classround/core'

export const SCALE_PRESETS: Scale[] = [
  { scaleMin: 1, scaleMax: 4 },
  { scaleMin: 1, scaleMax: 5 },
  { scaleMin: 0, scaleMax: 10 },
]

/** Five labels each. A scale with no middle point leaves out the third. */
export const LABEL_SETS = {
  Agreement: ['Strongly disagree', 'Disagree', 'Neutral', 'Agree', 'Strongly agree'],
  Frequency: ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'],
  Proficiency: ['Beginning', 'Developing', 'Competent', 'Proficient', 'Excellent'],
}

const KEPT: Record<number, number[]> = { 2: [0, 4], 3: [0, 2, 4], 4: [0, 1, 3, 4] }

/**
 * Spreads a set over a scale, given which of its points have a level description. On a long scale
 * each label goes to a described point if there is one near, and the rest stay unlabelled.
 */
export function spreadLabels(set: string[], described: boolean[]): string[] {
  const points = described.length
  const levels = described.filter(Boolean).length
  const hasMiddle = points % 2 === 1 || levels === 3 || levels === 5
  const kept = KEPT[Math.min(points, hasMiddle ? 5 : 4)]?.map((index) => set[index]!) ?? set
  const places = matchPoints(points, kept.length, (index) => described[index]!)
  return described.map((_, index) => kept[places.indexOf(index)] ?? '')
}
