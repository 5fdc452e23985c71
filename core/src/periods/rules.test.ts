import { expect, it } from 'vitest'
import { afterAction, obstacles } from './rules'

const ACTIONS = [
  'edit',
  'adjust',
  'start',
  'close',
  'reopen',
  'review',
  'moderate',
  'reveal',
  'release',
]
const DRAFT = { state: 'draft', closesAt: null, reviewed: false, revealed: false }
const after = (...actions) =>
  actions.reduce((period, action) => afterAction(action, period, 0), DRAFT)
const codes = (action, period, facts) =>
  obstacles(action, { period, activeStudents: 4, otherOpen: null, ...facts }, 0).map(
    ({ code }) => code,
  )

it.each([
  ['', 'edit adjust start'],
  ['start', 'adjust close'],
  ['start close', 'reopen review moderate reveal'],
  ['start close review', 'reopen review moderate reveal release'],
  ['start close review reopen close', 'reopen review moderate reveal'],
  ['start close reveal', 'review moderate reveal'],
  ['start close review release', 'review moderate reveal'],
])('after "%s" allows %s', (done, allowed) => {
  const period = after(...done.split(' ').filter(Boolean))
  expect(ACTIONS.filter((action) => codes(action, period).length === 0).join(' ')).toBe(allowed)
})

it('names everything that stands in the way of a start', () => {
  const period = { ...DRAFT, closesAt: '1970-01-01T00:00:00.000Z' }
  expect(codes('start', period, { activeStudents: 3, otherOpen: 'One' })).toEqual([
    'too_few_students',
    'another_open',
    'close_time_passed',
  ])
})
