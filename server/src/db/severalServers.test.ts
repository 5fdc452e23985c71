import { randomUUID } from 'node:crypto'
import { setTimeout as pause } from 'node:timers/promises'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { freshPostgresUrl, POSTGRES_URL } from '../testing/databases'
import { outcome } from '../testing/harness'
import { launchServer } from '../testing/process'
import { openPostgres } from './postgres'

const ROUNDS = 100

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let servers, store
  beforeAll(async () => {
    const DATABASE_URL = await freshPostgresUrl()
    // Started together, so that both try to migrate.
    servers = await Promise.all([launchServer({ DATABASE_URL }), launchServer({ DATABASE_URL })])
    store = openPostgres(DATABASE_URL)
  })
  afterAll(() => Promise.all([store.close(), ...servers.map((server) => server.stop())]))

  /** Runs a race in a new class each round. `here` and `there` are that class through each server. */
  const race = (name, options, run) =>
    it(name, { timeout: 300_000 }, async () => {
      for (let round = 0; round < ROUNDS; round++) {
        const here = await setUpClassroom(servers[0].client, options)
        const scores = Object.fromEntries(here.rubric.criteria.map(({ id }) => [id, 3]))
        const there = {
          teacher: servers[1].client(here.token),
          rate: (giver, target) =>
            servers[1]
              .client(here.seats[giver].token)
              .submit(here.periodId, { targetStudentId: here.seats[target].id, scores }),
        }
        // Shifts the second call a little each round, so that both orders and overlaps happen.
        const both = (first, second) =>
          Promise.all([outcome(pause(2).then(first)), outcome(pause(round % 5).then(second))])
        await run(here, there, both)
      }
    })
  const statuses = (results) => results.map((result) => result.slice(0, 3)).sort()
  const stored = ({ periodId }) =>
    store.sql
      .selectFrom('submissions')
      .select(({ eb }) => eb.cast(eb.ref('xmin'), 'text').as('xmin'))
      .where('periodId', '=', periodId)
      .execute()

  race('a duplicate submit is stored once', {}, async (here, there, both) => {
    expect(
      statuses(
        await both(
          () => here.rate(0, 1),
          () => there.rate(0, 1),
        ),
      ),
    ).toEqual(['409', 'ok'])
    expect(await stored(here)).toHaveLength(1)
  })

  race(
    'two submits for one target are both stored, by one transaction',
    {},
    async (here, there, both) => {
      expect(
        await both(
          () => here.rate(0, 1),
          () => there.rate(2, 1),
        ),
      ).toEqual(['ok', 'ok'])
      const [first, second, ...rest] = await stored(here)
      expect([second, rest]).toEqual([first, []])
      expect(
        await both(
          () => here.rate(2, 3),
          () => there.rate(3, 2),
        ),
      ).toEqual(['ok', 'ok'])
    },
  )

  race('nothing lands after a close', {}, async (here, there, both) => {
    let atClose
    const close = async () => {
      await here.teacher.closePeriod(here.periodId)
      atClose = (await stored(here)).length
    }
    const [, submit] = await both(close, () => there.rate(0, 1))
    expect([atClose, (await stored(here)).length]).toEqual(submit === 'ok' ? [1, 1] : [0, 0])
  })

  race(
    'a submit against a move to another team either counts or is refused',
    { teams: Array(5).fill('Otters'), period: { mode: 'teams' } },
    async (here, there, both) => {
      const move = () => here.teacher.updateStudent(here.seats[0].id, { team: 'Herons' })
      const [moved, submit] = await both(move, () => there.rate(0, 1))
      const count = submit === 'ok' ? 1 : 0
      expect([moved, submit]).toEqual(['ok', expect.stringMatching(/^ok|not_assigned/)])
      expect(await stored(here)).toHaveLength(count)
      expect(await here.teacher.getProgress(here.periodId)).toMatchObject({
        received: count,
        expected: 12 + count,
      })
    },
  )

  race(
    'a submit against "Next presenter" counts',
    { presenters: [1, 2] },
    async (here, there, both) => {
      await here.putUp(1)
      expect(
        await both(
          () => here.putUp(2),
          () => there.rate(0, 1),
        ),
      ).toEqual(['ok', 'ok'])
      expect(await here.seats[0].api.myPeriod(here.periodId)).toMatchObject({ done: 1, total: 2 })
      const takeBack = () => here.teacher.takeBack(here.periodId, { presenterId: here.seats[2].id })
      const [, submit] = await both(takeBack, () => there.rate(0, 2))
      const { turn } = await here.teacher.getPeriod(here.periodId)
      expect([turn, (await stored(here)).length]).toEqual(submit === 'ok' ? [2, 2] : [1, 1])
    },
  )

  race('a submit against an absence either counts or is refused', {}, async (here, there, both) => {
    const absent = () =>
      here.teacher.setAttendance(here.periodId, { studentId: here.seats[0].id, absent: true })
    const [marked, submit] = await both(absent, () => there.rate(0, 1))
    const count = submit === 'ok' ? 1 : 0
    expect([marked, submit]).toEqual(['ok', expect.stringMatching(/^ok|not_assigned/)])
    expect(await stored(here)).toHaveLength(count)
    expect(await here.teacher.getProgress(here.periodId)).toMatchObject({
      received: count,
      expected: 9 + count,
    })
  })

  race('only one of two periods starts', { draft: true }, async (here, there, both) => {
    const first = here.periodId
    await here.nextPeriod('Two')
    expect(
      statuses(
        await both(
          () => here.teacher.startPeriod(first),
          () => there.teacher.startPeriod(here.periodId),
        ),
      ),
    ).toEqual(['409', 'ok'])
  })

  race('a class stops at 200', { size: 0, draft: true }, async (here, there, both) => {
    const add =
      ({ teacher }) =>
      () =>
        teacher.addStudents(here.classId, { students: Array(101).fill({ displayName: 'Sam' }) })
    expect(await both(add(here), add(there))).toEqual(['ok', 'ok'])
    expect((await here.teacher.getClass(here.classId)).studentCount).toBe(200)
  })

  race('a rubric never changes after a start', { draft: true }, async (here, there, both) => {
    const criteria = [{ id: randomUUID(), title: 'Changed' }]
    let atStart
    const start = async () => {
      await here.teacher.startPeriod(here.periodId)
      atStart = await here.teacher.getRubric(here.rubric.id)
    }
    const [, edit] = await both(start, () =>
      there.teacher.updateRubric(here.rubric.id, { ...here.rubric, criteria }),
    )
    expect(await there.teacher.getRubric(here.rubric.id)).toEqual(atStart)
    expect(atStart.criteria).toHaveLength(edit === 'ok' ? 1 : 2)
  })

  race('release and reopen never both succeed', {}, async (here, there, both) => {
    await here.teacher.closePeriod(here.periodId)
    await here.teacher.openReview(here.periodId)
    const results = await both(
      () => here.teacher.releaseResults(here.periodId),
      () => there.teacher.reopenPeriod(here.periodId),
    )
    expect(statuses(results)).toEqual(['409', 'ok'])
    const released = results[0] === 'ok'
    expect(await here.teacher.getPeriod(here.periodId)).toMatchObject({
      state: released ? 'released' : 'open',
      revealed: released,
    })
  })

  it('shares its throttles', async () => {
    const guess = (_, i) =>
      outcome(servers[i % 2].client().signIn({ email: 'a@b.c', password: 'guess' }))
    expect(statuses(await Promise.all(Array.from({ length: 24 }, guess)))).toEqual([
      ...Array(20).fill('401'),
      ...Array(4).fill('429'),
    ])
  })
})
