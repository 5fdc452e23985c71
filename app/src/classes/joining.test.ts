import { expect, it } from 'vitest'
import { joiningOf } from './joining'

const student = { joinLink: 'http://127.0.0.1:3000/student/join#ABCD2345.00ff' }

it("prefers the public address, and then the teacher's own", () => {
  const own = 'https://staff.school.example'
  expect(joiningOf({ publicUrl: 'https://peer.school.example' }, own).address).toBe(
    'https://peer.school.example/student',
  )
  expect(joiningOf({ publicUrl: null }, own).linkOf(student)).toBe(
    `${own}/student/join#ABCD2345.00ff`,
  )
})

it.each([
  ['http://127.0.0.1:3000', true],
  ['https://localhost', true],
  ['http://[::1]:3000', true],
  ['http://peer.localhost:8080', true],
  ['https://192.168.1.20:3000', false],
  ['https://localhost.school.example', false],
])('warns about %s: %s', (server, warned) =>
  expect(!!joiningOf({ publicUrl: null }, server).warning).toBe(warned),
)
