import fc from 'fast-check'
import { expect, it } from 'vitest'
import { planPending } from './assignment'

const seeded = (seed) => (below) => (seed = (seed * 48271) % 2147483647) % below
const flat = (pairs) =>
  [...pairs].flatMap(([giver, targets]) => [...targets].map((target) => [giver, target]))
const start = (size, peersEach, random) => {
  const active = Array.from({ length: size }, (_, i) => `s${i}`)
  const state = {
    active,
    joining: active,
    done: new Map(),
    pending: new Map(),
    peersEach,
    allowSelf: false,
  }
  return { ...state, pending: planPending(state, random) }
}
const setups = [
  fc.integer({ min: 4, max: 30 }),
  fc.option(fc.integer({ min: 3, max: 8 })),
  fc.integer({ min: 1, max: 1e6 }),
]

it('draws so that everyone gives k and receives k', () => {
  fc.assert(
    fc.property(...setups, (size, k, seed) => {
      const { active, pending } = start(size, k, seeded(seed))
      const each = Math.min(k ?? size, size - 1)
      for (const id of active) {
        expect(pending.get(id).has(id)).toBe(false)
        expect(pending.get(id).size).toBe(each)
        expect(flat(pending).filter(([, target]) => target === id)).toHaveLength(each)
      }
    }),
  )
})

it('moves nothing when students join and leave, and keeps everyone within reach of 3', () => {
  fc.assert(
    fc.property(...setups, fc.nat(20), (size, k, seed, leaving) => {
      const before = start(size, k, seeded(seed))
      const active = [...before.active.slice(Math.min(leaving, size - 3)), 'new']
      const after = flat(planPending({ ...before, active, joining: ['new'] }, seeded(seed + 1)))
      const kept = flat(before.pending).filter((pair) => pair.every((id) => active.includes(id)))
      expect(after.map(String)).toEqual(expect.arrayContaining(kept.map(String)))
      expect(after.flat().filter((id) => !active.includes(id))).toEqual([])
      expect(after.filter(([giver]) => giver === 'new').length).toBeGreaterThanOrEqual(
        Math.min(k ?? size, active.length - 1),
      )
      for (const id of active)
        expect(after.filter(([, target]) => target === id).length).toBeGreaterThanOrEqual(3)
    }),
    { numRuns: 60 },
  )
})
