import fc from 'fast-check'
import { expect, it } from 'vitest'
import { assignWork } from './assignment'
import { coverageOf, FORM, formOf, workloadOf } from './participants'

const seeded = (seed) => (below) => (seed = (seed * 48271) % 2147483647) % below
const newcomer = (seat) => ({ id: `s${seat}`, seat, status: 'active', forms: [] })
const rates = (giver, target) => formOf(giver, target) === FORM.pending
const pairs = (everyone) =>
  everyone.flatMap((giver) =>
    everyone.filter((target) => rates(giver, target)).map((target) => `${giver.id} ${target.id}`),
  )
function start(size, peersEach, random) {
  const everyone = Array.from({ length: size }, (_, seat) => newcomer(seat))
  assignWork(everyone, everyone, { mode: 'class', peersEach, allowSelf: false }, random)
  return everyone
}
const setups = [
  fc.integer({ min: 4, max: 30 }),
  fc.option(fc.integer({ min: 3, max: 8 })),
  fc.integer({ min: 1, max: 1e6 }),
]

it('draws so that everyone gives k and receives k', () => {
  fc.assert(
    fc.property(...setups, (size, k, seed) => {
      const everyone = start(size, k, seeded(seed))
      const each = Math.min(k ?? size, size - 1)
      for (const one of everyone) {
        expect(rates(one, one)).toBe(false)
        expect([workloadOf(one).assigned, coverageOf(one, everyone).awaited]).toEqual([each, each])
      }
    }),
  )
})

it.each([
  [7, 3],
  [6, 4],
  [30, 5],
])(
  'in a class of %i with %i each, a list says next to nothing about who rates its owner',
  (size, k) => {
    const random = seeded(size)
    const draws = Array.from({ length: 200 }, () => start(size, k, random))
    const mutual = draws.flatMap((everyone) =>
      everyone.flatMap((a) => everyone.filter((b) => rates(a, b) && rates(b, a))),
    )
    // By chance, a classmate on the list rates its owner as often as any other classmate does.
    expect(Math.abs(mutual.length / (draws.length * size * k) - k / (size - 1))).toBeLessThan(0.03)
  },
)

it('moves nothing when students join and leave, and keeps everyone within reach of 3', () => {
  fc.assert(
    fc.property(...setups, fc.nat(20), (size, k, seed, leaving) => {
      const everyone = [...start(size, k, seeded(seed)), newcomer(size)]
      const active = everyone.slice(Math.min(leaving, size - 3))
      for (const one of everyone) if (!active.includes(one)) one.status = 'left'
      const kept = pairs(active)
      assignWork(
        everyone,
        everyone.slice(-1),
        { mode: 'class', peersEach: k, allowSelf: false },
        seeded(seed + 1),
      )
      expect(pairs(everyone)).toEqual(expect.arrayContaining(kept))
      expect(pairs(everyone)).toEqual(pairs(active))
      expect(workloadOf(everyone.at(-1)).assigned).toBeGreaterThanOrEqual(
        Math.min(k ?? size, active.length - 1),
      )
      for (const one of active) expect(coverageOf(one, everyone).awaited).toBeGreaterThanOrEqual(3)
    }),
    { numRuns: 60 },
  )
})
