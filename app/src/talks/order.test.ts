import { expect, test } from 'vitest'
import { addable, candidatesOf, lookUp } from './candidates'
import { adding, dropping, moving, shuffling } from './order'

const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((studentId) => ({ studentId }))

test.each([
  ['adding', adding([b, d]), [a, b, c, d]],
  ['dropping', dropping([b, d]), [a, c]],
  ['moving up', moving(c, 0), [c, a, b]],
  ['moving to the end', moving(a, Infinity), [b, c, a]],
  ['moving someone who has gone', moving(d, 0), [a, b, c]],
  ['shuffling before another was added', shuffling([b, c], () => 0), [c, b, a]],
])('%s twice does what once does', (_, edit, expected) => {
  expect(edit([a, b, c])).toEqual(expected)
  expect(edit(expected)).toEqual(expected)
})

const candidates = candidatesOf(
  [
    ['a', 'Otters', true, false],
    ['b', 'Otters', true, true],
    ['c', 'Herons', true, true],
    ['d', 'Wrens', false, false],
  ].map(([id, team, active, absent]) => ({
    id,
    displayName: id,
    namesake: 1,
    team,
    active,
    absent,
  })),
)

test('nobody can be listed both alone and with their team, or while disabled', () => {
  const names = (kind, listed) => addable(candidates, kind, listed).map(({ name }) => name)
  expect(names('students', [{ team: 'OTTERS' }])).toEqual(['c'])
  expect(names('teams', [a])).toEqual(['Herons'])
})

test('a presenter who cannot present has a reason', () => {
  const teams = ['Otters', 'Herons', 'Wrens', 'Renamed'].map((team) => ({ team }))
  expect(lookUp([...teams, b, d], candidates).map(({ warning }) => warning)).toEqual([
    undefined,
    'Absent',
    'No active member',
    'No longer in the class',
    'Absent',
    'Code disabled',
  ])
})
