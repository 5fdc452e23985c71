import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  backend,
  choose,
  classroom,
  launch,
  launchAsStudent,
  sees,
  setConnected,
  storedDrafts,
  tap,
  type,
} from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'

async function fillForm() {
  const room = await classroom()
  launchAsStudent(room, 0)
  await tap('Rate classmates', 'Start rating')
  await choose('Listening: 4', 'Effort: 2')
  return room
}

test('a draft typed offline is back after an offline restart, and goes on submit', async () => {
  const room = await fillForm()
  await setConnected(false)
  await type('Comment (optional)', 'Half a thought')
  launch()
  await tap('Rate classmates', 'Start rating')
  await sees('Offline.')
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Half a thought')
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled()

  await setConnected(true)
  await tap('Submit', 'Yes, submit')
  await screen.findByRole('heading', { name: 'Ines Vale' })
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
  expect(await storedDrafts()).toEqual([])
})

test('a draft stored in the first format opens whole', async () => {
  const room = await classroom()
  const key = `classround.1.private.draft.evaluation.${room.seats[0].id}.${room.periodId}.${room.seats[1].id}`
  await AsyncStorage.setItem(key, `{"scores":{"${room.rubric.criteria[1].id}":5},"comment":"Kept"}`)
  launchAsStudent(room, 0)
  await tap('Rate classmates', 'Start rating')
  expect(await screen.findByRole('radio', { name: 'Effort: 5' })).toBeChecked()
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Kept')
})

test('acceptance check 6: a second device hears "Already submitted"', async () => {
  const room = await fillForm()
  await room.rate(0, 1)
  await tap('Submit', 'Yes, submit')
  await sees('Already submitted')
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
})

test('after a lost answer, Retry shows the form as submitted, once', async () => {
  const room = await fillForm()
  backend.api.failNext(/submissions/, 'lost')
  await tap('Submit', 'Yes, submit', 'Retry')
  await screen.findByText('Submitted for Bram Oyelaran.')
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
})

test('a comment over 500 characters is kept and not sent', async () => {
  const room = await fillForm()
  await type('Comment (optional)', '😀'.repeat(501))
  await tap('Submit')
  await sees('at most 500 characters')
  expect(screen.getByText('501 / 500')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Yes, submit' })).toBeNull()
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(0)
  expect(await AsyncStorage.getItem((await storedDrafts())[0])).toContain('😀'.repeat(501))
})

test('acceptance check 12: a regenerated code returns to code entry and clears the device', async () => {
  const room = await fillForm()
  expect(await storedDrafts()).toHaveLength(1)
  await room.teacher.regenerateCode(room.seats[0].id)
  await tap('Submit', 'Yes, submit')
  await sees('Enter your code')
  expect(await AsyncStorage.getAllKeys()).toEqual(['classround.1.preference.installed'])
})

test('a slow submit cannot be taken back, and does not offer to be', async () => {
  const room = await fillForm()
  const letThrough = holdNext(/submissions/)
  await tap('Submit', 'Yes, submit', 'Dismiss')
  await waitFor(() => expect(screen.getByRole('button', { name: 'Go back' })).toBeDisabled())
  letThrough()
  await sees('Submitted for Bram')
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
})

test('two taps at once are one submit, and a first try', async () => {
  await fillForm()
  await tap('Submit')
  const yes = await screen.findByRole('button', { name: 'Yes, submit' })
  await act(async () => [fireEvent.press(yes), fireEvent.press(yes)])
  await screen.findByRole('heading', { name: 'Ines Vale' })
  expect(screen.getByText('Submitted for Bram Oyelaran.')).toBeOnTheScreen()
})

test('a submit for a classmate who has left says so, drops the draft and moves on', async () => {
  const room = await fillForm()
  await tap('Submit')
  await room.teacher.updateStudent(room.seats[1].id, { codeActive: false })
  await tap('Yes, submit')
  await sees('Bram Oyelaran is no longer on your list.')
  await screen.findByRole('heading', { name: 'Ines Vale' })
  expect(await storedDrafts()).toEqual([])
})

test('a draft outlasts a close, and goes once the period cannot reopen', async () => {
  const room = await fillForm()
  await room.teacher.closePeriod(room.periodId)
  await screen.findByText('This period has closed', {}, { timeout: 10_000 })
  expect(await storedDrafts()).toHaveLength(1)
  await room.teacher.revealScores(room.periodId)
  launch()
  await waitFor(async () => expect(await storedDrafts()).toEqual([]))
})

test('a waiting list shows a latecomer and new names within 10 seconds', async () => {
  const room = await classroom()
  for (const target of [1, 2, 3]) await room.rate(0, target)
  launchAsStudent(room, 0)
  await tap('See your list')
  await sees('All done.')
  await room.join('Zoe Late')
  await room.teacher.updateStudent(room.seats[0].id, { displayName: 'Adam Berg' })
  await room.teacher.updateClass(room.classId, { name: '8B Physics' })
  await screen.findByRole('button', { name: 'Continue rating' }, { timeout: 10_000 })
  expect(screen.getByText('Adam Berg')).toBeOnTheScreen()
  await tap('Back')
  await screen.findByRole('heading', { name: '8B Physics' })
})

test("the next classmate's form starts empty, or with their own draft", async () => {
  await fillForm()
  await type('Comment (optional)', 'For Bram')
  await tap('Back', /^Kesia/)
  await choose('Listening: 1', 'Effort: 1')
  await tap('Submit', 'Yes, submit')
  await screen.findByRole('heading', { name: 'Bram Oyelaran' })
  expect(screen.getByRole('radio', { name: 'Listening: 4' })).toBeChecked()
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('For Bram')

  await tap('Submit', 'Yes, submit')
  await screen.findByRole('heading', { name: 'Ines Vale' })
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('')
  expect(await storedDrafts()).toEqual([])
})
