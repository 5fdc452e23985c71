import fc from 'fast-check'
import { expect, it } from 'vitest'
import { factorOf, markOf, NO_MARKS, teamMeanOf } from './marks'
import { splitIntoTeams } from './split'
import { teamsOf } from './teams'

const marked = (factor, settings) =>
  markOf(
    { studentId: 's', team: 'A', factor },
    { ...NO_MARKS, teams: [{ team: 'A', mark: 70 }], ...settings },
  )

it('works the example through, each figure from the rounded one before', () => {
  const totals = [4.5, 4, 3.5, 2]
  const factors = totals.map((total) => factorOf(total, teamMeanOf(totals)))
  expect([teamMeanOf(totals), factors]).toEqual([3.5, [1.29, 1.14, 1, 0.57]])
  expect(factors.map((factor) => marked(factor).mark)).toEqual([80.15, 74.9, 70, 54.95])
  expect(marked(1.29).working).toBe('70.00 × (0.5 + 0.5 × 1.29) = 80.15')
})

it('has no mean with a withheld member, and a factor of 1 when everyone has 0', () => {
  expect([teamMeanOf([4, null, 3, 3]), factorOf(4, null), factorOf(0, 0)]).toEqual([null, null, 1])
})

it.each([
  ['keeps within "out of"', 1.29, { outOf: 75 }, 75, 'adjusted'],
  ['rounds half up', 1.01, { teams: [{ team: 'A', mark: 7 }] }, 7.04, 'adjusted'],
  ['ignores peers at 0%', 0.5, { peerWeight: 0 }, 70, 'adjusted'],
  ['is the team mark with no factor', null, {}, 70, 'team'],
  ["is the teacher's own, even 0", 1.2, { overrides: [{ studentId: 's', mark: 0 }] }, 0, 'own'],
])('a mark %s', (_, factor, settings, mark, source) => {
  expect(marked(factor, settings)).toMatchObject({ mark, source })
})

it('gives no mark without a team mark', () => expect(marked(1, { teams: [] })).toBeNull())

it('splits everyone into even teams, none under 4 when that can be avoided', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 2, max: 12 }),
      (count, size) => {
        const students = [...Array(count).keys()]
        const teams = splitIntoTeams(students, size, (below) => (count * 7) % below)
        const sizes = teams.map((team) => team.length)
        expect(teams.flat().sort((a, b) => a - b)).toEqual(students)
        expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1)
        expect(Math.min(...sizes)).toBeGreaterThanOrEqual(Math.min(4, count))
        if (size >= 4 && count % size === 0) expect(sizes[0]).toBe(size)
      },
    ),
  )
})

it('lists teams in natural order, and those with none last', () => {
  const members = [null, 'Team 10', 'Team 2'].map((team) => ({ team }))
  expect(teamsOf(members).map(({ name }) => name)).toEqual(['Team 2', 'Team 10', null])
})
