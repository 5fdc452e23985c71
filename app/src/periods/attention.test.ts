import { expect, it } from 'vitest'
import { attentionOrder, headcount } from './attention'

const student = (id, more) => ({
  id,
  active: true,
  signedIn: true,
  given: 0,
  assigned: 3,
  received: 3,
  awaited: 0,
  ...more,
})
const students = [
  student('done', { given: 3 }),
  student('left', { active: false, assigned: 0, received: 1 }),
  student('nearly', { given: 2 }),
  student('slow', { given: 1, received: 2, awaited: 1 }),
  student('idle'),
  student('unopened', { signedIn: false }),
  student('absent', { absent: true, signedIn: false, assigned: 0 }),
]

it('puts those who need help first', () => {
  expect(attentionOrder(students, 'all')).toEqual([
    'unopened',
    'idle',
    'slow',
    'nearly',
    'done',
    'absent',
    'left',
  ])
  expect(headcount(students).map(({ value }) => value)).toEqual([1, 2, 2, 1])
})
