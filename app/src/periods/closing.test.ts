import { expect, it } from 'vitest'
import { closingOf } from './closing'

const named = { displayName: 'Ann', namesake: 1 }
const student = (more) => ({
  ...named,
  active: true,
  assigned: 3,
  received: 3,
  awaited: 0,
  ...more,
})
const presenter = (more) => ({
  ...named,
  talk: 'over',
  available: true,
  received: 3,
  expected: 3,
  ...more,
})
const inClass = (students, state = 'open') =>
  closingOf({ period: { mode: 'class', state }, students, presenters: [] })
const inTalks = (presenters) =>
  closingOf({
    period: { mode: 'presentations', state: 'open' },
    students: [student({ received: 0 })],
    presenters,
  })

it('says who is short, and who can no longer reach 3', () => {
  expect(
    inClass([student(), student({ received: 2, awaited: 1 }), student({ received: 1 })]),
  ).toMatchObject({
    safe: false,
    verdict: '2 students have fewer than 3, and 1 can no longer reach it.',
  })
})

it('leaves out those who take no part, says so, and still counts them as withheld', () => {
  const students = [
    student(),
    student({ active: false, received: 1 }),
    student({ assigned: 0, received: 0 }),
  ]
  expect(inClass(students)).toMatchObject({
    safe: true,
    verdict: 'Safe to close. 2 students are left out: code disabled or no forms.',
    withheld: '2 students are',
  })
  expect(inClass(students, 'closed').verdict).toBe('2 students have fewer than 3 evaluations.')
  expect(inClass(students.slice(1)).safe).toBe(false)
})

it("waits for an absent student's ratings", () => {
  expect(inClass([student(), student({ absent: true, assigned: 0, received: 2 })]).safe).toBe(false)
})

it('goes by the presenters who have been up, and is not safe while one is to come', () => {
  const toCome = presenter({ talk: 'to_come', received: 0, expected: 0 })
  expect(inTalks([toCome])).toMatchObject({ safe: false, verdict: 'Nobody has presented yet.' })
  expect(inTalks([presenter(), toCome])).toMatchObject({
    safe: false,
    toCome: 1,
    withheld: '0 presenters are',
  })
  expect(inTalks([presenter({ received: 1 })]).verdict).toBe(
    '1 presenter has fewer than 3 evaluations.',
  )
  expect(inTalks([presenter(), { ...toCome, available: false }]).safe).toBe(true)
})
