import { readCardLink } from '@classround/core'
import { expect, it } from 'vitest'
import { outcome, testRoom } from '../testing/harness'

const ENDED = '403 code_disabled: Code disabled'
const open = ({ api }, { joinLink }) => api.client().enterCode(readCardLink(joinLink))

it('signs its student in, with the secret in the fragment', async () => {
  const room = await testRoom()
  const [{ id, joinLink, accessCode }] = room.seats
  expect(joinLink).toMatch(new RegExp(`^http://127.0.0.1/student/join#${accessCode}\\.\\w{32}$`))
  expect(await open(room, { joinLink })).toMatchObject({ studentId: id })
})

it('ends when the code is regenerated or disabled', async () => {
  const room = await testRoom()
  const [first, second] = room.seats
  const renewed = await room.teacher.regenerateCode(first.id)
  await room.teacher.updateStudent(second.id, { codeActive: false })
  expect(
    await Promise.all([first, second, renewed].map((one) => outcome(open(room, one)))),
  ).toEqual([ENDED, ENDED, 'ok'])
  const oldKey = { code: renewed.accessCode, key: readCardLink(first.joinLink).key }
  expect(await outcome(room.api.client().enterCode(oldKey))).toBe(ENDED)
})

it('answers a wrong key alike, whether or not its code exists', async () => {
  const { api, seats } = await testRoom()
  const { key } = readCardLink(seats[1].joinLink)
  for (const code of [seats[0].accessCode, '22222222', '?'])
    expect(await outcome(api.client().enterCode({ code, key }))).toBe(ENDED)
})

it('gives the students of a copied class keys of their own', async () => {
  const { teacher, classId, seats } = await testRoom()
  const copies = await teacher.listStudents((await teacher.copyClass(classId, { name: '9B' })).id)
  const keys = [...seats, ...copies].map(({ joinLink }) => readCardLink(joinLink).key)
  expect(new Set(keys).size).toBe(8)
})
