import { randomUUID } from 'node:crypto'
import { createApi, ENDPOINT_NAMES, ENDPOINTS, IDEMPOTENCY_HEADER } from '@classround/core'
import { describe, expect, it } from 'vitest'
import { DAY } from '../context'
import { keepHouse } from '../housekeeping'
import { PASSWORD, setUpClassroom } from '../testing/classroom'
import { dumpTables } from '../testing/databases'
import { readyCall } from '../testing/everyCall'
import { outcome, testApi, testRoom } from '../testing/harness'
import { injectTransport } from './injectTransport'

const keyed = ({ server }, token, key = randomUUID()) =>
  createApi(
    (request) =>
      injectTransport(server)({
        ...request,
        headers: { ...request.headers, [IDEMPOTENCY_HEADER]: key },
      }),
    token,
  )

/** Everything stored or mailed. Signing in again may open another session. */
async function effects(api, opensSession) {
  const bookkeeping = opensSession ? /^throttles$|_sessions$|^known_devices$/ : /^throttles$/
  const tables = Object.entries(await dumpTables(api.context.store))
    .filter(([name]) => !bookkeeping.test(name))
    .map(([name, rows]) => [name, rows.map((row) => JSON.stringify(row)).sort()])
  return [tables, api.mail.length]
}

const WRITES = ENDPOINT_NAMES.filter(
  (name) => ENDPOINTS[name].kind === 'write' && name !== 'submit',
)

describe.each(WRITES)('%s', (name) => {
  const withoutToken = (answer) =>
    answer.token ? { ...answer, token: expect.any(String) } : answer

  it('is done once when its answer is lost and it is sent again', async () => {
    const api = await testApi()
    const { token, args } = await readyCall(api, name)
    const client = keyed(api, token)
    const lost = await client[name](...args)
    await keepHouse(api.context)
    const before = await effects(api, !!lost.token)
    api.clockOffset += 1000
    expect(await client[name](...args)).toEqual(withoutToken(lost))
    expect(await effects(api, !!lost.token)).toEqual(before)
  })

  it('has one answer when it is sent twice at once', async () => {
    const api = await testApi()
    const { token, args } = await readyCall(api, name)
    const client = keyed(api, token)
    const [first, second] = await Promise.all([client[name](...args), client[name](...args)])
    expect(second).toEqual(withoutToken(first))
  })
})

it('keeps nothing for a submit, whose retry hears "Already submitted"', async () => {
  const api = await testApi()
  const { token, args } = await readyCall(api, 'submit')
  const client = keyed(api, token)
  await client.submit(...args)
  expect(await outcome(client.submit(...args))).toMatch(/^409 already_submitted/)
  expect((await dumpTables(api.context.store)).receipts).toEqual([])
})

it('takes the same key with another body, or from another teacher, as a new write', async () => {
  const { api, token, teacher } = await testRoom()
  const other = await setUpClassroom(api.client)
  await keyed(api, token, 'k').createClass({ name: '9A' })
  await keyed(api, token, 'k').createClass({ name: '9B' })
  await keyed(api, other.token, 'k').createClass({ name: '9A' })
  expect(
    [await teacher.listClasses(), await other.teacher.listClasses()].map((all) => all.length),
  ).toEqual([3, 2])
})

it('stores no token or password, and gives no token for the key alone', async () => {
  const api = await testApi()
  const client = keyed(api)
  const account = { email: 'a@b.c', password: PASSWORD, displayName: 'N' }
  const { token } = await client.signUp(account)
  const dump = JSON.stringify(await dumpTables(api.context.store))
  for (const secret of [token, PASSWORD]) expect(dump).not.toContain(secret)
  expect(await outcome(client.signUp({ ...account, password: 'another one' }))).toMatch(/^401/)
})

it.each(['student', 'class'])('forgets a deleted %s, and does not bring it back', async (what) => {
  const { api, token, teacher, classId, rubric } = await testRoom()
  const client = keyed(api, token)
  const request = { students: [{ displayName: 'Wren Quill' }] }
  const [wren] = (await client.addStudents(classId, request)).added
  const { accessCode } = await client.regenerateCode(wren.id)
  const copy = await client.duplicateRubric(rubric.id)
  await teacher.createPeriod(classId, { rubricId: copy.id, title: 'Two' })
  await client.updateRubric(copy.id, copy)
  await (what === 'class' ? teacher.deleteClass(classId) : teacher.deleteStudent(wren.id))

  expect(await outcome(client.addStudents(classId, request))).toMatch(/^404/)
  const { receipts } = await dumpTables(api.context.store)
  expect(receipts).toHaveLength(4)
  for (const trace of [
    'Wren',
    wren.id,
    wren.accessCode,
    accessCode,
    ...(what === 'class' ? ['8B Science'] : []),
  ])
    expect(JSON.stringify(receipts)).not.toContain(trace)
})

it('keeps a receipt for a day', async () => {
  const { api, token } = await testRoom()
  await keyed(api, token).createClass({ name: '9A' })
  api.clockOffset = DAY
  await keepHouse(api.context)
  expect((await dumpTables(api.context.store)).receipts).toEqual([])
})
