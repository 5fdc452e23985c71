import { act, screen } from '@testing-library/react-native'
import {
  backend,
  choose,
  classroom,
  launch,
  launchAsTeacher,
  sees,
  setConnected,
  tap,
  type,
} from '../../testing/driver'
import { phone } from '../../testing/phone'

test('acceptance check 1: a new teacher sees the empty state, and stays signed in', async () => {
  launch()
  await tap("I'm a teacher")
  await choose("I'm new here")
  await type('Your name', 'Ms Lund')
  await type('Email', 'lund@school.example')
  await type('Password', 'correct horse')
  backend.api.failNext(/signup/, 'internal')
  await tap('Create account', 'Retry')
  await sees('Create your first class')
  expect(phone.pingsAllowed).toBe(false)

  launch()
  await tap('Settings', 'Sign out')
  await sees('I have a code')
  expect(phone.keychain.size).toBe(0)
})

test('acceptance check 5: a code in lower case opens the student home', async () => {
  const room = await classroom()
  launch()
  await tap('I have a code')
  await setConnected(false)
  await sees('Offline.')
  await setConnected(true)
  await type('Access code', room.seats[0].accessCode.toLowerCase())
  await tap('Continue')
  expect(await sees('0 of 3 done')).toBeOnTheScreen()
})

test('a 401 returns a teacher to their sign-in', async () => {
  launchAsTeacher(await classroom())
  await sees('8B Science')
  backend.api.failNext(/rubrics/, 'no_session')
  await tap('Rubrics')
  await sees('Teacher sign-in')
  expect(phone.keychain.size).toBe(0)
})

test('opening offline signs nobody out, and Retry loads the screen', async () => {
  const room = await classroom()
  backend.api.offline = true
  launchAsTeacher(room)
  await sees('No network.')
  backend.api.offline = false
  await tap('Retry')
  expect(await sees('8B Science')).toBeOnTheScreen()
})

test('a broken keystore still lets a student sign in and out', async () => {
  const room = await classroom()
  phone.broken.add('secure-store')
  launch()
  await tap('I have a code')
  await type('Access code', room.seats[0].accessCode)
  await tap('Continue', 'Sign out')
  expect(await sees("I'm a teacher")).toBeOnTheScreen()
})

test('a slow save times out after 15 seconds and keeps the input', async () => {
  launchAsTeacher(await classroom())
  await tap('New class')
  await type('Class name', '9A')
  backend.api.delayMs = 60_000
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
  await tap('Save class')
  await act(() => jest.advanceTimersByTimeAsync(14_000))
  expect(screen.queryByRole('alert')).toBeNull()
  await act(() => jest.advanceTimersByTimeAsync(1100))
  jest.useRealTimers()
  expect(screen.getByText('The server took too long to answer.')).toBeOnTheScreen()
  backend.api.delayMs = 0
  await tap('Retry')
  expect(await sees('9A')).toBeOnTheScreen()
})

test('a 401 from a proxy ends no session', async () => {
  launchAsTeacher(await classroom())
  await sees('8B Science')
  globalThis.fetch = async () => new Response('<h1>Authorization required</h1>', { status: 401 })
  await tap('Rubrics')
  await sees('not answering properly')
  expect(phone.keychain.size).toBe(1)
})

test('deleting the account just as the session ends says that it was not deleted', async () => {
  const room = await classroom()
  launchAsTeacher(room)
  await tap('Settings', 'Delete my account and data')
  await room.teacher.teacherSignOut()
  await tap('Delete everything')
  expect(await sees('Your account was not deleted')).toBeOnTheScreen()
})

test('a deletion whose answer is lost is shown as done after Retry', async () => {
  launchAsTeacher(await classroom())
  backend.api.failNext(/^DELETE \/account/, 'lost')
  await tap('Settings', 'Delete my account and data', 'Delete everything', 'Retry')
  await sees('I have a code')
  expect(screen.queryByText(/not deleted/)).toBeNull()
})
