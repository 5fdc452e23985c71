import { join } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { sql as raw } from 'kysely'
import { expect, it, onTestFinished } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { POSTGRES_URL } from '../testing/databases'
import { outcome, testFolder, testRoom, testServer, testSettings } from '../testing/harness'
import { wholeRoom } from '../testing/wholeRoom'
import { openPostgres } from './postgres'
import { openSqlite } from './sqlite'

const KILLS = [
  [20, 'class'],
  [5, 'teams'],
  [5, 'presentations'],
]

it.each(KILLS)(
  'loses no acknowledged submission to %i kills under load in a %s period',
  { timeout: 300_000 },
  async (kills, mode) => {
    const settings = await testSettings()
    let server = await testServer(settings)
    const room = await wholeRoom((options) => setUpClassroom(server.client, options), 80, mode)
    const seats = [...room.seats.keys()]
    const todo = seats.flatMap((giver) =>
      seats.filter((seat) => seat !== giver).map((target) => [giver, target]),
    )
    const acknowledged = []

    for (let round = 0; round < kills; round++) {
      for (const seat of room.seats) seat.api = server.client(seat.token)
      const killAt = acknowledged.length + 20 + round * 3
      const submitter = async () => {
        for (let pair; (pair = todo.pop());) {
          const mark = pair.map((seat) => room.seats[seat].id).join()
          if ((await outcome(room.rate(...pair, [3], mark))) !== 'ok') return
          if (acknowledged.push(mark) === killAt) server.child.kill('SIGKILL')
        }
      }
      await Promise.all(Array.from({ length: 20 }, submitter))
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAt)
      await server.exited
      server = await testServer(settings)

      const { sql, close } = POSTGRES_URL
        ? openPostgres(settings.DATABASE_URL)
        : openSqlite(join(settings.DATA_DIR, 'app.sqlite'))
      const ledger = await sql.selectFrom('giver_ledger').selectAll().execute()
      const stored = (await sql.selectFrom('submissions').select('comment').execute())
        .map((row) => row.comment)
        .sort()
      await close()
      expect(stored).toEqual(
        ledger.map((row) => `${row.giverStudentId},${row.targetStudentId}`).sort(),
      )
      expect(acknowledged.filter((mark) => !stored.includes(mark))).toEqual([])
      expect((await server.client(room.token).getProgress(room.periodId)).received).toBe(
        stored.length,
      )
    }
  },
)

it.skipIf(POSTGRES_URL)('flushes every commit to disk', async () => {
  const { sql, close } = openSqlite(join(testFolder(), 'app.sqlite'))
  onTestFinished(close)
  expect((await raw`select * from pragma_synchronous`.execute(sql)).rows).toEqual([
    { synchronous: 2 },
  ])
})

it.skipIf(POSTGRES_URL)(
  'says so when the disk is full, keeps what it acknowledged, and recovers',
  async () => {
    const room = await testRoom({ size: 20 })
    const { sql } = room.api.context.store
    const everyone = () =>
      Promise.all(
        room.seats.slice(1).map((_, i) => outcome(room.rate(i + 1, 0, [3], 'Secret '.repeat(70)))),
      )
    // SQLite takes this to mean "no larger than now".
    await raw`pragma max_page_count = 1`.execute(sql)
    const results = await everyone()
    const saved = results.filter((result) => result === 'ok').length
    expect(results.filter((result) => /^503 .*disk may be full/.test(result))).toHaveLength(
      19 - saved,
    )
    expect(saved).toBeLessThan(19)
    expect((await room.teacher.getProgress(room.periodId)).received).toBe(saved)
    expect(room.api.logs[0]).toMatch(
      /^POST \/me\/periods\/:id\/submissions: SqliteError SQLITE_FULL/,
    )

    await raw`pragma max_page_count = 100000`.execute(sql)
    await everyone()
    expect((await room.teacher.getProgress(room.periodId)).received).toBe(19)
  },
)

it('keeps row values out of the log when the database refuses a write', async () => {
  const room = await testRoom()
  await raw`create unique index one_remark on submissions (comment)`.execute(
    room.api.context.store.sql,
  )
  await room.rate(0, 1, [3], 'Secret')
  expect(await outcome(room.rate(0, 2, [3], 'Secret'))).toMatch(/^500 internal/)
  expect(room.api.logs).toHaveLength(1)
  expect(room.api.logs[0]).not.toMatch(/Secret|[0-9a-f]{8}-[0-9a-f]{4}-/)
})

it.runIf(POSTGRES_URL)(
  'answers 503 when its connection drops mid-request, and recovers',
  async () => {
    const settings = await testSettings()
    const room = await setUpClassroom((await testServer(settings)).client)
    const admin = openPostgres(settings.DATABASE_URL)
    onTestFinished(admin.close)
    const interrupted = await admin.write(async (tx) => {
      await raw`lock table submissions`.execute(tx)
      const call = outcome(room.rate(0, 1))
      while (
        (
          await raw`select 1 from pg_locks where not granted and relation = 'submissions'::regclass`.execute(
            tx,
          )
        ).rows.length === 0
      )
        await pause(20)
      await raw`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(tx)
      return call
    })
    expect(interrupted).toMatch(/^503 .*cannot reach its database/)
    expect(await outcome(room.rate(0, 1))).toBe('ok')
  },
)
