import { randomUUID } from 'node:crypto'
import { createApi, DEVICE_HEADER, readCardLink } from '@classround/core'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { instant, MINUTE } from '../context'
import { injectTransport } from '../http/injectTransport'
import { PASSWORD } from '../testing/classroom'
import { dumpTables } from '../testing/databases'
import { outcome, testApi, testRoom } from '../testing/harness'
import { newAccounts } from './allowances'
import { KNOWN_DEVICES } from './devices'
import { saveThrottles } from './queries'

// The clock stands still, so that allowances refill only when a test moves it.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }))
afterEach(() => void vi.useRealTimers())

const SCHOOL = '192.0.2.1'
const WRONG = { code: '22222222' }

function caller({ server }, deviceId, address = SCHOOL) {
  const send = injectTransport(server, address)
  const extra = deviceId && { [DEVICE_HEADER]: deviceId }
  return createApi((request) => send({ ...request, headers: { ...request.headers, ...extra } }))
}
const device = (api) => caller(api, randomUUID())
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, i) => outcome(call(i))))
const allowed = async (count, call) =>
  (await times(count, call)).filter((result) => /^(ok|40)/.test(result)).length

/** For each kind of guess: a wrong try, a right one, and how many an address gets. */
const KINDS = {
  codes: {
    wrong: (who) => who.enterCode(WRONG),
    right: (who, { seats }) => who.enterCode({ code: seats[0].accessCode }),
    atOnce: 1000,
    inHalfAMinute: 33,
  },
  passwords: {
    wrong: (who, { email }) => who.signIn({ email, password: 'guess' }),
    right: (who, { email }) => who.signIn({ email, password: PASSWORD }),
    atOnce: 20,
    inHalfAMinute: 1,
  },
  'unknown emails': {
    wrong: (who) => who.signIn({ email: `${randomUUID()}@x.y`, password: 'guess' }),
    right: (who, { email }) => who.signIn({ email, password: PASSWORD }),
    atOnce: 300,
    inHalfAMinute: 10,
  },
  'reset requests': {
    wrong: (who, { email }) => who.requestReset({ email }),
    right: (who, { email }) => who.requestReset({ email }),
    atOnce: 8,
    inHalfAMinute: 1,
  },
  'taken emails': {
    wrong: (who, { email }) => who.signUp({ email, password: PASSWORD, displayName: 'X' }),
    right: (who) => who.signUp({ email: 'new@x.y', password: PASSWORD, displayName: 'X' }),
    atOnce: 200,
    inHalfAMinute: 6,
  },
}

describe.each(Object.entries(KINDS))('%s', (_, { wrong, right, atOnce, inHalfAMinute }) => {
  it('from two devices that keep at it for a lesson block nobody else', async () => {
    const room = await testRoom()
    const pupils = [device(room.api), device(room.api)]
    const round = (count) => times(count, (i) => wrong(pupils[i % 2], room))
    expect((await round(60)).join()).toMatch(/429 throttled: .* Wait 30 seconds/)
    for (let i = 0; i < 20; i++) {
      room.api.clockOffset += 30_000
      await round(4)
    }
    expect(await outcome(right(device(room.api), room))).toBe('ok')
  })

  it.each([
    ['no device id', () => undefined],
    ['made-up device ids', randomUUID],
  ])('in a flood with %s are held to a rate, and work again in 30 s', async (_, id) => {
    const room = await testRoom()
    const flood = (count) => allowed(count + 5, () => wrong(caller(room.api, id()), room))
    expect(await flood(atOnce)).toBe(atOnce)
    expect(await outcome(right(caller(room.api, id()), room))).toMatch(/^429/)
    room.api.clockOffset += 30_000
    expect(await flood(inHalfAMinute)).toBe(inHalfAMinute)
    room.api.clockOffset += 30_000
    expect(await outcome(right(caller(room.api, id()), room))).toBe('ok')
  })
})

describe('a lecture hall', () => {
  it('lets in 200 students behind one address who each mistype four times', async () => {
    const { api, seats } = await testRoom({ size: 200, draft: true })
    const results = await times(200, async (i) => {
      const phone = device(api)
      for (let typo = 0; typo < 4; typo++) await outcome(phone.enterCode(WRONG))
      await phone.enterCode({ code: seats[i].accessCode })
    })
    expect(new Set(results)).toEqual(new Set(['ok']))
  })

  it('takes 200 right codes at once a second after a flood from its network', async () => {
    const { api, seats } = await testRoom({ size: 200, draft: true })
    const { token } = await api.client().enterCode({ code: seats[0].accessCode })
    const inHall = (i) => caller(api, undefined, `2001:db8::${i + 1}`)
    expect(await allowed(1010, (i) => inHall(i).enterCode(WRONG))).toBe(1000)
    const elsewhere = caller(api, undefined, '2001:db8:1::1')
    expect(await outcome(elsewhere.enterCode({ code: seats[0].accessCode }))).toBe('ok')
    const signedIn = createApi(injectTransport(api.server, '2001:db8::1'), token)
    expect(await outcome(signedIn.studentSignOut())).toBe('ok')

    api.clockOffset = 1000
    const results = await times(200, (i) => inHall(i).enterCode({ code: seats[i].accessCode }))
    expect(new Set(results)).toEqual(new Set(['ok']))
  })
})

describe('a teacher', () => {
  const { wrong, right } = KINDS.passwords

  it('gets in on a device that she has used, which has only its own limit', async () => {
    const room = await testRoom()
    const { api, email } = room
    const [laptop, colleagues] = [device(api), device(api)]
    await right(laptop, room)
    await colleagues.signUp({ email: 'colleague@x.y', password: PASSWORD, displayName: 'X' })
    await times(25, () => wrong(caller(api), room))
    await times(300, () => KINDS['unknown emails'].wrong(caller(api)))
    await times(10, () => caller(api).requestReset({ email }))

    expect(await outcome(right(colleagues, room))).toMatch(/^429/)
    expect(await outcome(right(laptop, room))).toBe('ok')
    expect(await outcome(laptop.requestReset({ email }))).toBe('ok')
    expect(await allowed(10, () => wrong(laptop, room))).toBe(5)
  })

  it('is guessed at no more than 100 times from any number of addresses', async () => {
    const { api } = await testRoom()
    const guess = (i) => wrong(caller(api, undefined, `198.51.100.${i}`), { email: 'a@b.c' })
    expect(await allowed(110, guess)).toBe(100)
  })

  it('gets in again with a reset link, whatever was guessed', async () => {
    const room = await testRoom()
    const { api, email } = room
    const phone = device(api)
    await times(10, () => wrong(phone, room))
    await times(25, () => wrong(caller(api), room))
    expect(await allowed(15, () => phone.checkResetLink({ token: 'guess' }))).toBe(10)
    const guessLink = () => caller(api).setNewPassword({ token: 'guess', password: PASSWORD })
    expect(await allowed(55, guessLink)).toBe(40)

    await phone.requestReset({ email })
    const [, token] = /token=(\S+)/.exec(api.mail[0].text)
    await phone.checkResetLink({ token })
    await phone.setNewPassword({ token, password: PASSWORD })
    for (const who of [phone, caller(api)]) expect(await outcome(right(who, room))).toBe('ok')
  })

  it('has only her latest devices remembered, and no id stored readable', async () => {
    const room = await testRoom()
    const { api } = room
    const ids = Array.from({ length: KNOWN_DEVICES + 1 }, () => randomUUID())
    for (const id of ids) {
      api.clockOffset += MINUTE
      await right(caller(api, id), room)
    }
    await times(25, () => wrong(caller(api), room))
    expect(await outcome(right(caller(api, ids[0]), room))).toMatch(/^429/)
    expect(await outcome(right(caller(api, ids[1]), room))).toBe('ok')
    const dump = await dumpTables(api.context.store)
    expect(dump.known_devices).toHaveLength(KNOWN_DEVICES)
    expect(JSON.stringify(dump)).not.toContain(ids[1])
  })
})

it('stops an address at 2,000 new accounts, not counting taken emails', async () => {
  const api = await testApi()
  const [{ key, refillMs }] = newAccounts({ address: SCHOOL })
  const expiresAt = instant(Date.now() + 1998 * refillMs)
  await saveThrottles(api.context.store.sql, [{ key, attempts: 1998, expiresAt }])
  const signUp = async (email, address) =>
    outcome(
      caller(api, randomUUID(), address).signUp({ email, password: PASSWORD, displayName: 'X' }),
    )
  const results = []
  for (const email of ['a@x.y', 'a@x.y', 'b@x.y', 'c@x.y']) results.push(await signUp(email))
  expect(results.map((result) => result.slice(0, 3))).toEqual(['ok', '409', 'ok', '429'])
  expect(await signUp('c@x.y', '192.0.2.2')).toBe('ok')
  api.clockOffset = 30_000
  expect(await signUp('d@x.y')).toBe('ok')
})

it.each([
  ['ignores forwarded addresses with no proxy declared', undefined, 429],
  ['counts forwarded addresses behind a declared proxy', ['127.0.0.1'], 401],
])('%s', async (_, proxies, last) => {
  const { server } = await testApi({ proxies })
  const statuses = []
  for (let i = 1; i <= 21; i++) {
    const headers = { 'x-forwarded-for': `192.0.2.${i}`, 'x-forwarded-proto': 'https' }
    const payload = { email: 'a@b.c', password: 'guess' }
    statuses.push(
      (await server.inject({ method: 'POST', url: '/auth/login', headers, payload })).statusCode,
    )
  }
  expect(statuses).toEqual([...Array(20).fill(401), last])
})

it("lets a card's link in while typed codes are shut out", async () => {
  const { api, seats } = await testRoom()
  await times(1000, () => caller(api).enterCode(WRONG))
  const link = readCardLink(seats[0].joinLink)
  expect(await outcome(caller(api).enterCode({ code: link.code }))).toMatch(/^429/)
  expect(await outcome(caller(api).enterCode(link))).toBe('ok')
})
