export const SCALE_PRESETS = [
  { label: '1–4', scaleMin: '1', scaleMax: '4' },
  { label: '1–5', scaleMin: '1', scaleMax: '5' },
  { label: '0–10', scaleMin: '0', scaleMax: '10' },
]

/** Five labels each. A scale with no middle point leaves out the third. */
export const LABEL_SETS = {
  Agreement: ['Strongly disagree', 'Disagree', 'Neutral', 'Agree', 'Strongly agree'],
  Frequency: ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'],
  Proficiency: ['Beginning', 'Developing', 'Competent', 'Proficient', 'Excellent'],
}

const KEPT: Record<number, number[]> = { 2: [0, 4], 3: [0, 2, 4] }

/** Spreads a set evenly over a scale. On a long one, the points in between stay unlabelled. */
export function spreadLabels(set: string[], points: number): string[] {
  const kept = KEPT[points] ?? (points % 2 === 0 ? [0, 1, 3, 4] : [0, 1, 2, 3, 4])
  const labels = Array<string>(points).fill('')
  kept.forEach((from, index) => {
    const exact = (index * (points - 1)) / (kept.length - 1)
    // Halves round away from the middle, which keeps the two sides symmetrical.
    labels[index < kept.length / 2 ? Math.ceil(exact - 0.5) : Math.round(exact)] = set[from]!
  })
  return labels
}
