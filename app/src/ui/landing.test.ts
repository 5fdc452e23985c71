import { expect, it } from 'vitest'
import { edgeScrollStep, landingIndex } from './landing'

it('passes a neighbour at half its height, whatever the heights', () => {
  const heights = [60, 400, 60, 60]
  expect(
    [199, 201, 431, 9999, -9999].map((distance) => landingIndex(heights, 0, distance)),
  ).toEqual([0, 1, 2, 3, 0])
  expect(landingIndex(heights, 3, -31)).toBe(2)
})

it('scrolls only near an edge, and faster the nearer', () => {
  expect([0, 132, 400, 668, 900].map((y) => edgeScrollStep(y, 100, 700))).toEqual([
    -14, -7, 0, 7, 14,
  ])
})
