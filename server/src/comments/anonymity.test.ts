import { createHash } from 'node:crypto'
import { LIMITS } from '@classround/core'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { outcome, testRoom } from '../testing/harness'
import { reviewsAhead } from './preparation'

const SIZE = 13
const WITHHELD = SIZE - 1
const SEATS = [...Array(SIZE).keys()]
const WORDINGS = ['Clear', 'Useless', 'Helpful', 'Thanks from Noor', 'Calm']
const shuffled = (list, seed) =>
  fc.sample(fc.shuffledSubarray(list, { minLength: list.length }), { seed, numRuns: 1 })[0]
const idFor = (text) =>
  createHash('md5')
    .update(text)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')

/**
 * Always the same 144 comments, with the seed choosing who wrote each and when. Each text is then
 * given the same id in every class, so that anything else that differs would show.
 */
async function reviewed(seed, aboutWithheld = ['Secret one', 'Secret two']) {
  const room = await testRoom({ size: SIZE })
  const forms = SEATS.flatMap((target) => {
    const others = SEATS.filter((seat) => seat !== target)
    const givers = shuffled(others, seed + target)
    const texts =
      target === WITHHELD
        ? aboutWithheld
        : others.map((_, n) => `${WORDINGS[n % 5]} ${target}.${n}`)
    return texts.map((text, n) => ({ giver: givers[n], target, text }))
  })
  for (const { giver, target, text } of shuffled(forms, seed))
    await room.rate(giver, target, [1 + (giver % 5)], text)
  await room.teacher.closePeriod(room.periodId)
  for (const { text } of forms.filter((form) => form.text))
    await room.api.context.store.sql
      .updateTable('submissions')
      .set({ id: idFor(text) })
      .where('comment', '=', text)
      .execute()
  await room.teacher.beginReview(room.periodId)
  return room
}

async function pagesOf({ teacher, periodId }, search = {}, between = async () => {}) {
  const pages = [await teacher.searchComments(periodId, search)]
  while (pages.at(-1).next) {
    await between(pages.at(-1))
    pages.push(await teacher.searchComments(periodId, { ...search, from: pages.at(-1).next }))
  }
  return pages
}
const commentsOf = (pages) => pages.flatMap(({ comments }) => comments)
const hide = ({ teacher }, { id }) => teacher.moderateComment(id, { status: 'hidden' })

/** All that the review tells the teacher, with seats in place of students' ids. */
async function everythingSeen(room) {
  const { teacher, periodId, seats } = room
  for (const text of ['Useless 2.1', 'Clear 5.0']) await hide(room, { id: idFor(text) })
  const searches = [{}, { show: 'flagged' }, { show: 'hidden' }, { text: 'secret' }, { text: 'c' }]
  const { flaggedComments, hiddenComments } = await teacher.getProgress(periodId)
  const seen = [flaggedComments, hiddenComments, await teacher.countComments(periodId)]
  for (const search of [...searches, { about: seats[0].id }, { about: seats[WITHHELD].id }])
    seen.push(await pagesOf(room, search))
  const from = { flagged: true, targetStudentId: seats[WITHHELD].id, id: idFor('any') }
  seen.push(await pagesOf(room, { from }))
  return seats.reduce((text, { id }, n) => text.replaceAll(id, `seat ${n}`), JSON.stringify(seen))
}

it('shows the same flags, pages, cursors and counts, whoever wrote what and whenever', async () => {
  const first = await everythingSeen(await reviewed(1))
  expect(first).toContain('"next":{')
  expect(await everythingSeen(await reviewed(200))).toBe(first)
}, 60_000)

it('shows the same whatever was written about a withheld student', async () => {
  const room = await reviewed(1, ['Secret, stupid', 'Secret from Noor'])
  const seen = await everythingSeen(room)
  expect(seen).not.toMatch(new RegExp(`Secret|seat ${WITHHELD}`))
  expect(await everythingSeen(await reviewed(1, [undefined]))).toBe(seen)
}, 60_000)

it('has each comment once across pages, flagged first, also while some are being hidden', async () => {
  const room = await reviewed(3)
  const pages = await pagesOf(room)
  const all = commentsOf(pages)
  const flagged = all.filter(({ text }) => /Useless|Noor(?! 4\.)/.test(text))
  expect(pages.map(({ comments }) => comments.length)).toEqual([LIMITS.commentsPerPage, 44])
  expect(new Set(all.map(({ text }) => text)).size).toBe(144)
  expect(all.filter(({ flags }) => flags.length)).toEqual(flagged)
  expect(all.slice(0, flagged.length)).toEqual(flagged)
  expect(await room.teacher.countComments(room.periodId)).toMatchObject({
    total: 144,
    flagged: flagged.length,
  })

  const meanwhile = await pagesOf(room, {}, async ({ next }) => {
    for (const comment of [all[0], all[99], next, all[120]]) await hide(room, comment)
  })
  expect(commentsOf(meanwhile).map(({ id }) => id)).toEqual(all.map(({ id }) => id))

  for (const comment of all) await hide(room, comment)
  const hidden = await pagesOf(room, { show: 'hidden' }, ({ next }) =>
    room.teacher.approveAll(room.periodId, { ids: [all[0].id, next.id] }),
  )
  expect(commentsOf(hidden).map(({ id }) => id)).toEqual(all.toSpliced(100, 1).map(({ id }) => id))
}, 60_000)

it('gives nothing before a review or after a reopen, and nothing of a late third rating', async () => {
  const room = await testRoom({ size: 5 })
  const { teacher, periodId } = room
  for (const giver of [1, 2, 3]) await room.rate(giver, 0, [3], 'Useless')
  for (const giver of [0, 2]) await room.rate(giver, 1, [3], 'Stupid')
  async function expectNothing() {
    expect(await outcome(teacher.searchComments(periodId, {}))).toMatch(/^409/)
    expect(await outcome(teacher.countComments(periodId))).toMatch(/^409/)
    expect((await teacher.getProgress(periodId)).flaggedComments).toBe(0)
  }
  for (const step of ['closePeriod', 'beginReview']) {
    await expectNothing()
    await teacher[step](periodId)
  }
  await teacher.reopenPeriod(periodId)
  for (const target of [0, 1]) await room.rate(4, target)
  for (const step of ['closePeriod', 'beginReview']) {
    await expectNothing()
    await teacher[step](periodId)
  }
  expect(commentsOf(await pagesOf(room))).toMatchObject(
    Array(3).fill({ text: 'Useless', flags: ['insult'] }),
  )
  expect((await teacher.getProgress(periodId)).flaggedComments).toBe(3)
})

it('flags ahead of a review without showing anything, and misses nothing sent after a reopen', async () => {
  const room = await testRoom({ size: 5 })
  const { teacher, periodId, api } = room
  const chore = reviewsAhead(api.context)
  const flaggedRows = async () =>
    (
      await api.context.store.sql
        .selectFrom('submissions')
        .select('id')
        .where('flags', '>', 0)
        .execute()
    ).length
  for (const giver of [1, 2, 3]) await room.rate(giver, 0, [3], 'Useless')
  await chore()
  expect(await flaggedRows()).toBe(0)

  await teacher.closePeriod(periodId)
  const before = await teacher.getProgress(periodId)
  await chore()
  expect(await flaggedRows()).toBe(3)
  expect(await teacher.getProgress(periodId)).toEqual(before)
  expect(await outcome(teacher.searchComments(periodId, {}))).toMatch(/^409/)

  await teacher.reopenPeriod(periodId)
  await room.rate(4, 0, [3], 'Stupid')
  await teacher.closePeriod(periodId)
  await teacher.beginReview(periodId)
  expect(await teacher.countComments(periodId)).toMatchObject({ total: 4, flagged: 4 })
})
