import { expect, it } from 'vitest'
import { trendOf } from './wording'

const period = (weightedTotal, scaleMax) => ({ weightedTotal, scaleMin: 1, scaleMax })

it('compares totals on one scale and percentages across scales, and says which', () => {
  expect(trendOf([period(3, 5)])).toBeNull()
  expect(trendOf([period(3, 5), period(4.5, 5)])).toMatchObject({
    basis: expect.stringContaining('1–5'),
    points: [{ text: '3.00' }, { text: '4.50' }],
  })
  expect(trendOf([period(3, 5), period(3, 4)])).toMatchObject({
    basis: expect.stringContaining('percentage'),
    points: [{ text: '60.00%' }, { text: '75.00%' }],
  })
})
