import { expect, it } from 'vitest'
import { extremesOf, nextLevel, trendOf } from './wording'

const period = (weightedTotal, scaleMin, scaleMax) => ({ weightedTotal, scaleMin, scaleMax })
const points = (...history) => trendOf(history).points.map(({ text, share }) => [text, share])

it('compares totals on one scale and percentages across scales, and says which', () => {
  expect(trendOf([period(3, 1, 5)])).toBeNull()
  expect(trendOf([period(3, 1, 5), period(4.5, 1, 5)])).toMatchObject({
    basis: expect.stringContaining('1–5'),
    points: [
      { text: '3.00', share: 0.5 },
      { text: '4.50', share: 0.875 },
    ],
  })
  expect(trendOf([period(3.01, 1, 5), period(3, 1, 4)])).toMatchObject({
    basis: expect.stringContaining('percentage'),
    points: [{ text: '50.25%' }, { text: '66.67%' }],
  })
})

it.each([
  [1, 0, '0.00%', 0],
  [3, 5, '50.00%', 0.5],
  [5, 10, '100.00%', 1],
])('shows %d on 1–5 level with %d on 0–10', (first, second, ...point) => {
  expect(points(period(first, 1, 5), period(second, 0, 10))).toEqual([point, point])
})

it('shows a withheld period as a gap, whose scale changes nothing', () => {
  const gap = ['Withheld', null]
  expect(points(period(3, 1, 5), period(null, 0, 10), period(5, 1, 5))).toEqual([
    ['3.00', 0.5],
    gap,
    ['5.00', 1],
  ])
  expect(points(period(3, 1, 5), period(null, 1, 5))).toEqual([['3.00', 0.5], gap])
  expect(trendOf([period(null, 1, 5), period(null, 1, 5)]).basis).toMatch(/^Too few/)
})

it('names every criterion of a tie, and none when all are level', () => {
  expect(extremesOf(['A', 'B', 'C'], [4, 2.5, 4])).toEqual({ strongest: 'A, C', weakest: 'B' })
  expect(extremesOf(['A', 'B'], [3, 3])).toBeNull()
  expect(extremesOf(['A'], [3])).toBeNull()
})

it.each([
  [['Low', 'Fair', '', 'Top'], 0.49, 'Next level (1): Fair'],
  [['Low', 'Fair', '', 'Top'], 0.5, 'Next level (3): Top'],
  [['Low', 'Fair', '', 'Top'], 2.5, ''],
  [null, 1, 'Next level (2): Often'],
])('finds the next worded level (%#)', (levels, mean, text) => {
  const rubric = { scaleMin: 0, scaleMax: 3, scaleLabels: ['Never', 'Rarely', 'Often', 'Always'] }
  expect(nextLevel(rubric, levels, mean)).toBe(text)
})
