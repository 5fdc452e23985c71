import { LIMITS } from '@classround/core'
import { expect, it } from 'vitest'
import { outcome, testRoom } from './testing/harness'

/** Tries for a few more than are wanted, several at once. */
async function created(wanted, call) {
  for (let done = 0; done < wanted - 2; done++) await call()
  const last = await Promise.all(Array.from({ length: 5 }, () => outcome(call())))
  expect(last.filter((result) => result !== 'ok')).toEqual(
    Array(3).fill(expect.stringMatching(/^409 limit_reached: .*at most \d/)),
  )
}

it('stops classes, rubrics and the periods of a class at their limits', async () => {
  const { teacher, classId, rubric } = await testRoom({ size: 0, draft: true })
  await created(LIMITS.classes - 1, () => teacher.createClass({ name: 'N' }))
  await created(LIMITS.rubrics - 1, () => teacher.duplicateRubric(rubric.id))
  await created(LIMITS.classPeriods - 1, () =>
    teacher.createPeriod(classId, { rubricId: rubric.id, title: 'T' }),
  )
  await teacher.deleteClass(classId)
  expect(await outcome(teacher.createClass({ name: 'N' }))).toBe('ok')
})

it("stops an account's periods at their limit", async () => {
  const { api, teacher, rubric } = await testRoom({ size: 0, draft: true })
  const { sql } = api.context.store
  const draft = await sql.selectFrom('periods').selectAll().executeTakeFirst()
  for (let count = 1; count < LIMITS.periods - 2; count++)
    await sql
      .insertInto('periods')
      .values({ ...draft, id: crypto.randomUUID() })
      .execute()
  const { id } = await teacher.createClass({ name: 'N' })
  await created(2, () => teacher.createPeriod(id, { rubricId: rubric.id, title: 'T' }))
})
