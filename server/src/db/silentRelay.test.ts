import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { sql as raw } from 'kysely'
import { describe, expect, it, onTestFinished } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { freshPostgresUrl, POSTGRES_URL } from '../testing/databases'
import { outcome } from '../testing/harness'
import { createMemoryApi } from '../testing/memoryApi'
import { openPostgres } from './postgres'
import { classLock } from './store'

/** Forwards to the database until it is frozen. A frozen connection stays open and silent for good. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = []
  let forwarding = true
  const server = createServer({ allowHalfOpen: true }, (near) => {
    const ends = forwarding ? [near, connect(Number(port || 5432), hostname)] : [near]
    for (const end of ends) sockets.push(end.on('error', () => {}))
    if (forwarding) near.pipe(ends[1]).pipe(near)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy()
    server.close()
  })
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    freeze() {
      forwarding = false
      for (const socket of sockets) socket.unpipe()
    },
    admitNew: () => (forwarding = true),
  }
}

async function apiOn(url) {
  const api = await createMemoryApi(openPostgres(url))
  onTestFinished(api.close)
  return api
}

const UNREACHABLE = /^503 unavailable: .*cannot reach its database/

describe.runIf(POSTGRES_URL)('PostgreSQL behind a relay that goes silent', () => {
  it('answers 503 meanwhile, and the first request afterwards works', async () => {
    const relay = await relayTo(await freshPostgresUrl())
    const api = await apiOn(relay.url)
    const room = await setUpClassroom(api.client, { size: 12 })
    relay.freeze()
    // One connection is found dead, and the rest of the pool is as dead but idle.
    expect(await outcome(room.rate(0, 1))).toMatch(UNREACHABLE)
    const crowd = await Promise.all(room.seats.map((seat) => outcome(seat.api.studentSignOut())))
    expect(crowd).toEqual(Array(12).fill(expect.stringMatching(UNREACHABLE)))
    expect(api.logs[0]).toMatch(/^POST \S+: DatabaseUnreachable NO_ANSWER/)

    relay.admitNew()
    expect(await outcome(room.rate(0, 1))).toBe('ok')
  })

  it('frees the locks of a transaction that was cut off, for the other servers', async () => {
    const url = await freshPostgresUrl()
    const room = await setUpClassroom((await apiOn(url)).client)
    const relay = await relayTo(url)
    const cutOff = openPostgres(relay.url)
    onTestFinished(cutOff.close)
    let waiting
    const lost = cutOff.write(async (tx) => {
      await cutOff.lock(tx, classLock(room.classId))
      await tx.updateTable('classes').set({ name: 'Never committed' }).execute()
      relay.freeze()
      waiting = outcome(room.rate(0, 1))
    })
    await expect(lost).rejects.toMatchObject({ name: 'DatabaseUnreachable' })
    expect(await waiting).toBe('ok')
    expect((await room.teacher.getClass(room.classId)).name).toBe('8B Science')
  })
})

it.runIf(POSTGRES_URL)('gives up on a slow statement, unless it is a migration', async () => {
  const url = await freshPostgresUrl()
  const stores = [openPostgres(url), openPostgres(url, { patient: true })]
  onTestFinished(() => Promise.all(stores.map((store) => store.close())))
  const results = await Promise.allSettled(
    stores.map((store) => store.write((tx) => raw`select pg_sleep(7.5)`.execute(tx))),
  )
  expect(results).toMatchObject([{ reason: { code: '57014' } }, { status: 'fulfilled' }])
})
