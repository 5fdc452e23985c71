import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { outcome, testRoom } from '../testing/harness'

it('takes one submission for each classmate', async () => {
  const room = await testRoom()
  const results = await Promise.all([outcome(room.rate(0, 1)), outcome(room.rate(0, 1))])
  expect(results.sort()).toEqual(['409 already_submitted: Already submitted', 'ok'])
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
  expect((await room.seats[0].api.myPeriod(room.periodId)).targets.map((t) => t.done)).toEqual([
    true,
    false,
    false,
  ])
})

it('refuses bad scores and leaves the form still to do', async () => {
  const room = await testRoom()
  const [a, b] = room.rubric.criteria.map(({ id }) => id)
  const send = (scores, comment) =>
    outcome(
      room.seats[0].api.submit(room.periodId, {
        targetStudentId: room.seats[1].id,
        scores,
        comment,
      }),
    )
  for (const scores of [
    { [a]: 3 },
    { [a]: 3, [b]: 0 },
    { [a]: 6, [b]: 3 },
    { [a]: 2.5, [b]: 3 },
    { [a]: '3', [b]: 3 },
    { [a]: 3, [b]: 3, [randomUUID()]: 3 },
  ]) {
    expect(await send(scores)).toMatch(/^400/)
  }
  expect(await send({ [a]: 3, [b]: 3 }, 'x'.repeat(501))).toMatch(/^400 .*500/)
  expect(await send({ [a]: 3, [b]: 3 }, '😀'.repeat(500))).toBe('ok')
})

it('refuses a self-rating by default, and a classmate who was not assigned', async () => {
  const room = await testRoom({ size: 6, period: { peersEach: 3 } })
  expect(await outcome(room.rate(0, 0))).toMatch(/^400 .*yourself/)
  const results = await Promise.all([1, 2, 3, 4, 5].map((target) => outcome(room.rate(0, target))))
  expect(results.map((result) => result.slice(0, 3)).sort()).toEqual([
    '404',
    '404',
    'ok',
    'ok',
    'ok',
  ])
})

it.each([
  ['required', /^400.*needs a comment/, /^ok/],
  ['off', /^ok/, /^400.*scores only/],
])('holds students to comments being %s', async (comments, without, withOne) => {
  const room = await testRoom({ period: { comments } })
  expect(await outcome(room.rate(0, 1, [3], '  '))).toMatch(without)
  expect(await outcome(room.rate(0, 2, [3], 'Good'))).toMatch(withOne)
  expect(await outcome(room.teacher.updatePeriod(room.periodId, { comments: 'optional' }))).toMatch(
    /^409/,
  )
  for (const step of ['closePeriod', 'beginReview', 'reopenPeriod'])
    await room.teacher[step](room.periodId)
  expect(await outcome(room.rate(0, 3))).toBe('ok')
})
