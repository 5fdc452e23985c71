import { expect, it } from 'vitest'
import { studentInput } from '../contract/classes'
import { nextNamesake } from '../names'
import { NO_DECISIONS, planImport } from './planImport'

const known = (displayName, externalId = null, team = null) => ({
  id: displayName + (team ?? ''),
  displayName,
  namesake: 1,
  externalId,
  team,
  codeActive: true,
})
const rows = (...list) =>
  list.map(([displayName, externalId, team], index) => ({
    line: index + 1,
    displayName,
    externalId,
    team,
  }))
const fates = (plan) =>
  plan.rows.map(({ fate, changes, duplicate }) =>
    [fate, ...changes, duplicate ?? []].flat().join(' '),
  )

it('matches by ID, else by name, and says what changed and who is not listed', () => {
  const existing = [
    known('Ann Lee', '1'),
    known('Bo Kim'),
    known('Cy Dale', null, 'Otters'),
    known('Di Fox'),
    known('Gone'),
  ]
  const plan = planImport(
    rows(
      ['Ann Park', '1'],
      ['Kim, Bo', '2'],
      ['Cy Dale', undefined, 'otters'],
      ['Di Fox', undefined, 'Herons'],
      ['Late'],
    ),
    existing,
  )
  expect(fates(plan)).toEqual([
    'changed displayName',
    'changed displayName externalId',
    'unchanged',
    'changed team',
    'new',
  ])
  expect(plan.unlisted.map(({ id }) => id)).toEqual(['Gone'])
  expect(plan.request).toMatchObject({ students: [{ displayName: 'Late' }], disable: [] })
})

it('takes no ID or team away when the file has none', () => {
  expect(fates(planImport(rows(['Ann']), [known('Ann', '1', 'Otters')]))).toEqual(['unchanged'])
})

it('adds namesakes: a second in the file, one with another ID, or one said to be someone else', () => {
  expect(fates(planImport(rows(['Sam'], ['Sam']), []))).toEqual(['new', 'new file'])
  expect(fates(planImport(rows(['Sam'], ['Sam']), [known('Sam')]))).toEqual([
    'unchanged',
    'new class',
  ])
  expect(fates(planImport(rows(['Sam', '2']), [known('Sam', '1')]))).toEqual(['new class'])
  expect(
    fates(planImport(rows(['Sam']), [known('Sam')], { ...NO_DECISIONS, others: [1] })),
  ).toEqual(['new class'])
})

it('tells namesakes apart by their teams', () => {
  const plan = planImport(rows(['Sam', undefined, 'B'], ['Sam', undefined, 'A']), [
    known('Sam', null, 'A'),
    known('Sam', null, 'B'),
  ])
  expect(fates(plan)).toEqual(['unchanged', 'unchanged'])
})

it('skips a repeated ID and rows past 200, and an unticked row makes room', () => {
  expect(fates(planImport(rows(['Ann', '1'], ['Bo', '1']), []))).toEqual(['new', 'skipped'])
  const full = Array.from({ length: 199 }, (_, index) => known(`S${index}`))
  expect(fates(planImport(rows(['Ann'], ['Bo']), full))).toEqual(['new', 'skipped'])
  const plan = planImport(rows(['Ann'], ['Bo']), full, { ...NO_DECISIONS, ticks: { 1: false } })
  expect(plan.request.students).toMatchObject([{ displayName: 'Bo' }])
})

it('adds a row that is not a student only once it is ticked', () => {
  const staff = [{ line: 1, displayName: 'Ms Lund', skipCode: 'not_student', skipped: 'Staff' }]
  expect(planImport(staff, []).request.students).toEqual([])
  expect(
    planImport(staff, [], { ...NO_DECISIONS, ticks: { 1: true } }).request.students,
  ).toHaveLength(1)
})

it.each(['\u200b', '\u3164 \u2060', '\u2800', '\u0301'])(
  'refuses the invisible name %j',
  (displayName) => {
    expect(studentInput.safeParse({ displayName }).success).toBe(false)
  },
)

it.each(['Sam  Lee', 'sam\u00a0lee', 'Sam \u200bLee'])('knows %j as a namesake', (name) => {
  expect(nextNamesake(name, [known('Sam Lee')])).toBe(2)
})
