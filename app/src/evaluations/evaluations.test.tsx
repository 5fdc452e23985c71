import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import {
  backend,
  choose,
  classroom,
  launch,
  launchAsStudent,
  sees,
  setConnected,
  tap,
  type,
} from '../../testing/driver'

async function fillForm() {
  const room = await classroom()
  launchAsStudent(room, 0)
  await tap('Rate classmates', 'Start rating')
  await choose('Listening: 4', 'Effort: 2')
  return room
}
const storedDrafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('draft'))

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

test('acceptance check 6: after a lost answer, Retry hears "Already submitted"', async () => {
  const room = await fillForm()
  backend.api.failNext(/submissions/, 'lost')
  await tap('Submit', 'Yes, submit', 'Retry')
  await sees('Already submitted')
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
})

test('a comment over 500 characters is kept and not sent', async () => {
  await fillForm()
  await type('Comment (optional)', '😀'.repeat(501))
  await tap('Submit')
  await sees('at most 500 characters')
  expect(screen.getByText('501 / 500')).toBeOnTheScreen()
})

test('acceptance check 12: a regenerated code returns to code entry and clears the device', async () => {
  const room = await fillForm()
  expect(await storedDrafts()).toHaveLength(1)
  await room.teacher.regenerateCode(room.seats[0].id)
  await tap('Submit', 'Yes, submit')
  await sees('Enter your code')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test('a submit that fails after its sheet was dismissed is still reported', async () => {
  await fillForm()
  backend.api.delayMs = 1000
  backend.api.failNext(/submissions/, 'internal')
  await tap('Submit', 'Yes, submit', 'Dismiss')
  await sees('Forced internal.')
  expect(await storedDrafts()).toHaveLength(1)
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
