import { randomUUID } from 'node:crypto'
import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { LIMITS, readCardLink } from '@classround/core'
import { expect, it, onTestFinished } from 'vitest'
import { PASSWORD } from '../testing/classroom'
import { dumpTables, freshPostgresUrl, POSTGRES_URL } from '../testing/databases'
import { outcome, testFolder } from '../testing/harness'
import { createMemoryApi } from '../testing/memoryApi'
import { migrate, MIGRATIONS } from './migrate'
import { openPostgres } from './postgres'
import { openSqlite } from './sqlite'

const fixture = (name) => new URL(`fixtures/${name}`, import.meta.url)
const { savedAt, email, studentToken, calls } = JSON.parse(
  readFileSync(fixture('format-1.json'), 'utf8'),
)
const OWNERS_FIRST = ['teachers', 'classes', 'students', 'rubrics', 'periods', 'participants']

/** The file that the first release wrote, or its rows in the tables that it made on PostgreSQL. */
async function firstFormat() {
  const file = join(testFolder(), 'app.sqlite')
  copyFileSync(fixture('format-1.sqlite'), file)
  const sqlite = openSqlite(file)
  if (!POSTGRES_URL) return sqlite
  const dump = await dumpTables(sqlite)
  await sqlite.close()
  const postgres = openPostgres(await freshPostgresUrl())
  await migrate(postgres, Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 1)))
  for (const table of new Set([...OWNERS_FIRST, ...Object.keys(dump)]))
    if (dump[table].length > 0) await postgres.sql.insertInto(table).values(dump[table]).execute()
  return postgres
}

async function upgraded(before) {
  const store = await firstFormat()
  await before?.(store.sql)
  const api = await createMemoryApi(store)
  onTestFinished(api.close)
  api.clockOffset = savedAt - Date.now()
  const teacher = api.client((await api.client().signIn({ email, password: PASSWORD })).token)
  return { api, teacher, student: api.client(studentToken) }
}
const openPeriod = calls.find(({ name }) => name === 'listClasses').answer[0].openPeriod.id

it('gives every answer that it gave before', async () => {
  const callers = await upgraded()
  expect(calls.length).toBeGreaterThan(10)
  for (const { role, name, args, answer } of calls)
    expect(await callers[role][name](...args), name).toMatchObject(answer)
})

it('carries its open period through to release, with the codes already printed', async () => {
  const { api, teacher } = await upgraded()
  const { classId } = await teacher.getPeriod(openPeriod)
  for (const { accessCode, codeActive } of await teacher.listStudents(classId)) {
    if (!codeActive) continue
    const student = api.client((await api.client().enterCode({ code: accessCode })).token)
    const { targets, rubric } = await student.myPeriod(openPeriod)
    const scores = Object.fromEntries(rubric.criteria.map(({ id }) => [id, 3]))
    for (const { id, done } of targets) {
      const result = await outcome(
        student.submit(openPeriod, { targetStudentId: id, scores, comment: 'C' }),
      )
      expect(result).toMatch(done ? /already_submitted/ : /^ok/)
    }
  }
  await teacher.closePeriod(openPeriod)
  const [comment] = await teacher.openReview(openPeriod)
  await teacher.moderateComment(comment.id, { status: 'hidden' })
  await teacher.releaseResults(openPeriod)
  const { received, expected, rows } = await teacher.getReport(openPeriod)
  expect([received, expected, rows.map((row) => row.withheld)]).toEqual([
    16,
    16,
    Array(4).fill(false),
  ])
})

it('gives each of its students a link with a key of their own', async () => {
  const { api, teacher } = await upgraded()
  const students = await teacher.listStudents((await teacher.getPeriod(openPeriod)).classId)
  const links = students.map(({ joinLink }) => readCardLink(joinLink))
  expect(new Set(links.map(({ key }) => key)).size).toBe(students.length)
  expect(links.every(({ key }) => key.length === 32)).toBe(true)
  expect((await api.client().enterCode(links[0])).studentId).toBe(students[0].id)
})

it('keeps students who share an ID, and an account that is over its limits', async () => {
  const { teacher } = await upgraded(async (sql) => {
    await sql.updateTable('students').set({ externalId: '7' }).execute()
    const row = await sql.selectFrom('classes').selectAll().executeTakeFirst()
    await sql
      .insertInto('classes')
      .values(Array.from({ length: LIMITS.classes }, () => ({ ...row, id: randomUUID() })))
      .execute()
  })
  expect(await teacher.listClasses()).toHaveLength(LIMITS.classes + 1)
  expect(await outcome(teacher.createClass({ name: 'N' }))).toMatch(/^409 limit_reached/)
  const students = await teacher.listStudents((await teacher.getPeriod(openPeriod)).classId)
  expect(students.map(({ externalId }) => externalId)).toEqual(Array(4).fill('7'))
  expect(
    await outcome(teacher.updateStudent(students[0].id, { displayName: 'N', externalId: '7' })),
  ).toBe('ok')
})

it('stops counting a rater who was deleted before scores were shown', async () => {
  const { teacher } = await upgraded(async (sql) => {
    const { targetStudentId } = await sql
      .selectFrom('giver_ledger')
      .selectAll()
      .where('periodId', '=', openPeriod)
      .executeTakeFirst()
    await sql
      .insertInto('giver_ledger')
      .values({ periodId: openPeriod, giverStudentId: randomUUID(), targetStudentId })
      .execute()
  })
  const before = calls.find(({ name }) => name === 'getProgress').answer
  expect(await teacher.getProgress(openPeriod)).toMatchObject({
    received: before.received + 1,
    students: before.students,
  })
})

it('flags the comments that had been reviewed', async () => {
  const { args, answer } = calls.find(({ name }) => name === 'openReview')
  const { id } = answer.at(-1)
  const { teacher } = await upgraded((sql) =>
    sql.updateTable('submissions').set({ comment: 'Useless' }).where('id', '=', id).execute(),
  )
  const { comments } = await teacher.searchComments(args[0], {})
  expect(comments.map(({ flags }) => flags)).toEqual([['insult'], ...answer.slice(1).map(() => [])])
  expect(comments[0].id).toBe(id)
})
