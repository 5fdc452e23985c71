import { randomUUID } from 'node:crypto'
import { ENDPOINT_NAMES, ENDPOINTS, routeOf } from '@classround/core'
import { describe, expect, it } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { dumpTables } from '../testing/databases'
import { readyCall } from '../testing/everyCall'
import { outcome, testApi } from '../testing/harness'

describe('access', () => {
  it('opens only the sign-in routes to everyone', () => {
    expect(ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].role === 'anyone')).toEqual([
      'health',
      'site',
      'signUp',
      'signIn',
      'requestReset',
      'checkResetLink',
      'setNewPassword',
      'enterCode',
    ])
  })

  it.each(ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].role !== 'anyone'))(
    "refuses %s to nobody, the other role and other people's accounts",
    async (name) => {
      const api = await testApi()
      const { room: own, token, args } = await readyCall(api, name)
      const other = await setUpClassroom(api.client)
      const before = await dumpTables(api.context.store)
      const { role, kind } = ENDPOINTS[name]
      const call = async (caller) => (await outcome(caller[name](...args))).slice(0, 3)
      const wrongRole =
        role === 'teacher' ? [own.seats[0].api, other.seats[0].api] : [own.teacher, other.teacher]
      for (const caller of [api.client(), api.client('made-up'), ...wrongRole])
        expect(await call(caller)).toBe('401')
      const stranger = role === 'teacher' ? other.teacher : other.seats[0].api
      if (routeOf(name).takesId) expect(await call(stranger)).toBe('404')
      else if (kind === 'read') {
        const answer = JSON.stringify(await stranger[name]())
        for (const id of [own.classId, own.rubric.id, own.periodId, own.email])
          expect(answer).not.toContain(id)
      }
      expect(await dumpTables(api.context.store)).toEqual(before)
      expect(await call(api.client(token))).toBe('ok')
    },
  )

  it.each(ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].kind === 'read'))(
    'changes nothing on %s',
    async (name) => {
      const api = await testApi()
      const { token, args } = await readyCall(api, name)
      const stored = async () => ({ ...(await dumpTables(api.context.store)), throttles: [] })
      const before = await stored()
      await api.client(token)[name](...args)
      expect(await stored()).toEqual(before)
    },
  )

  it.each([
    ['createPeriod', 'rubricId', 404],
    ['updatePeriod', 'rubricId', 404],
    ['setTeams', 'members', 404],
    ['correctTeam', 'studentId', 404],
    ['setMarks', 'overrides', 404],
    ['createPeriod', 'presenters', 404],
    ['setAttendance', 'studentId', 404],
    ['putUp', 'presenterId', 404],
    ['takeBack', 'presenterId', 404],
    ['skipTalk', 'targetStudentId', 404],
    ['copyPeriod', 'classIds', 404],
    ['importRoster', 'changes', 404],
    ['importRoster', 'disable', 404],
    ['getSheets', 'studentId', 404],
    ['submit', 'targetStudentId', 404],
    ['submit', 'scores', 400],
  ])("refuses %s with someone else's %s", async (name, field, status) => {
    const api = await testApi()
    const [
      {
        token,
        args: [id, body],
      },
      other,
    ] = [await readyCall(api, name), await readyCall(api, name)]
    await expect(
      api.client(token)[name](id, { ...body, [field]: other.args[1][field] }),
    ).rejects.toMatchObject({ status })
  })

  it("lets a rubric reuse the ids of someone else's criteria", async () => {
    const api = await testApi()
    const [{ teacher }, other] = [
      await setUpClassroom(api.client),
      await setUpClassroom(api.client),
    ]
    const theirs = await other.teacher.getRubric(other.rubric.id)
    await teacher.createRubric({
      ...theirs,
      criteria: theirs.criteria.map((c) => ({ ...c, title: 'Mine' })),
    })
    expect(await other.teacher.getRubric(theirs.id)).toEqual(theirs)
  })
})

describe('bad input', () => {
  const ODD = [
    'a\0b',
    'a\ud800',
    'x'.repeat(5000),
    "'; drop table classes; --",
    '',
    null,
    -1,
    1e99,
    2 ** 40,
    [],
    {},
  ]

  /** Copies of a value with one part replaced. */
  const spoiled = (value) => [
    ...ODD,
    ...Object.keys(value && typeof value === 'object' ? value : {}).flatMap((key) =>
      spoiled(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
    ),
  ]

  it.each(ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].body || routeOf(name).takesId))(
    'never gives a 5xx, in any field of %s',
    async (name) => {
      const api = await testApi()
      let { token, args } = await readyCall(api, name)
      const call = (...given) => outcome(api.client(token)[name](...given))
      for (const id of routeOf(name).takesId ? ['nope', '\0', 'x'.repeat(500), randomUUID()] : []) {
        expect(await call(id, ...args.slice(1))).toMatch(/^40[04]/)
      }
      const { body, kind } = ENDPOINTS[name]
      for (let index = 0; body && index < spoiled(args.at(-1)).length; index++) {
        const result = await call(...args.slice(0, -1), spoiled(args.at(-1))[index])
        // No state stands in the way, so whatever the schema lets through reaches the database.
        expect(result).toMatch(/^(ok|40[0-4]|409 rubric_changed)/)
        if (result === 'ok' && kind === 'write') ({ token, args } = await readyCall(api, name))
      }
      expect(await call(...args)).toBe('ok')
      expect(api.logs).toEqual([])
    },
  )

  it.each([
    ['malformed JSON', '/auth/login', '{"email":', 400],
    ['no body', '/auth/login', '', 400],
    ['a prototype key', '/auth/login', '{"__proto__":{}}', 400],
    ['a body past 1 MB', '/auth/login', `"${'x'.repeat(1024 * 1024)}"`, 413],
    ['a broken address', '/classes/%zz/students', '{}', 400],
    ['an unknown address', '/nothing', '{}', 404],
  ])('answers %s with a code and a message', async (_, url, payload, status) => {
    const { server } = await testApi()
    const answer = await server.inject({
      method: 'POST',
      url,
      payload,
      headers: { 'content-type': 'application/json' },
    })
    expect([answer.statusCode, Object.keys(answer.json())]).toEqual([status, ['code', 'message']])
  })
})

it('describes every route in the OpenAPI document', async () => {
  const { paths } = (await (await testApi()).server.inject('/openapi.json')).json()
  const operations = Object.values(paths).flatMap(Object.values)
  expect(operations.map((operation) => operation.operationId).sort()).toEqual(
    [...ENDPOINT_NAMES].sort(),
  )
  expect(operations.filter((operation) => !operation.responses[200])).toEqual([])
})
