import { expect, it } from 'vitest'
import { matchPoints } from './scale'

const all = () => true
const sizes = Array.from({ length: 10 }, (_, index) => index + 2)
const pairs = sizes.flatMap((from) => sizes.map((to) => [from, to]))
const upTo = (length) => Array.from({ length }, (_, index) => index)

it('drops the middle of five points for four, and spreads four over eleven', () => {
  expect(matchPoints(5, 4, all)).toEqual([0, 1, 3, 4])
  expect(upTo(4).map((index) => matchPoints(4, 11, all).indexOf(index))).toEqual([0, 3, 7, 10])
})

it('keeps the ends and the order, and as many points as fit, between any two scales', () => {
  for (const [from, to] of pairs) {
    const matched = matchPoints(from, to, all)
    const kept = matched.filter((index) => index !== undefined)
    expect([matched.length, matched[0], matched.at(-1)]).toEqual([to, 0, from - 1])
    expect(kept).toEqual(upTo(from).filter((index) => kept.includes(index)))
    expect(kept).toHaveLength(Math.min(from, to))
  }
})

it('gathers wording that was spread over a longer scale, losing none', () => {
  for (const [short, long] of pairs.filter(([from, to]) => from <= to)) {
    const spread = matchPoints(short, long, all)
    const back = matchPoints(long, short, (index) => spread[index] !== undefined)
    expect(back.map((index) => spread[index])).toEqual(upTo(short))
  }
  expect(matchPoints(11, 5, (index) => index === 3 || index === 7)).toEqual([0, 3, 5, 7, 10])
})
