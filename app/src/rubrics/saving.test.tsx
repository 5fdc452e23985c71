import { screen, waitFor } from '@testing-library/react-native'
import {
  backend,
  classroom,
  launch,
  launchAsTeacher,
  sees,
  storedDrafts,
  tap,
  type,
} from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'

async function editName() {
  const room = await classroom({ draft: true })
  launchAsTeacher(room)
  await tap('Rubrics', /^Group work/)
  await type('Rubric name', 'Mine')
  await waitFor(async () => expect(await storedDrafts()).toHaveLength(1))
  return room
}

async function signIn({ email }) {
  await type('Email', email)
  await type('Password', 'correct horse battery')
  await tap('Sign in', 'Rubrics')
  await screen.findByRole('button', { name: 'New rubric' })
}

const names = async ({ teacher }) => (await teacher.listRubrics()).map(({ name }) => name).sort()

test('a draft outlives an expired session, for that teacher only, until they sign out', async () => {
  const room = await editName()
  await room.teacher.teacherSignOut()
  await tap('Save rubric')
  await sees('Your last change was not saved')
  await signIn(await classroom())
  expect(screen.queryByText(/unsaved changes/)).toBeNull()
  await tap('Back', 'Settings', 'Sign out', "I'm a teacher")
  await signIn(room)
  await sees('Mine has unsaved changes.')
  await tap('Back', 'Settings', 'Sign out')
  await sees('1 draft that was not sent')
  await tap('Sign out and discard')
  await sees('I have a code')
  expect(await storedDrafts()).toEqual([])
})

test('a draft can be continued after a restart offline', async () => {
  await editName()
  backend.api.offline = true
  launch()
  await tap('Rubrics', 'Continue')
  expect(await screen.findByLabelText('Rubric name')).toHaveDisplayValue('Mine')
})

test.each([
  ['locked', ({ teacher, periodId }) => teacher.startPeriod(periodId), ['Group work', 'Mine']],
  [
    'deleted',
    ({ teacher, periodId, rubric }) =>
      teacher.deletePeriod(periodId).then(() => teacher.deleteRubric(rubric.id)),
    ['Mine'],
  ],
])('a draft of a rubric since %s is offered as a new one', async (fate, change, left) => {
  const room = await editName()
  await change(room)
  launch()
  await tap('Rubrics', 'Continue')
  await sees(`has since been ${fate}`)
  await tap('Save as a new rubric')
  await screen.findByRole('button', { name: 'Actions for Mine' })
  expect(await names(room)).toEqual(left)
})

test('an edit after a lost answer is saved, with no talk of another device', async () => {
  const room = await editName()
  backend.api.failNext(/^PUT/, 'lost')
  await tap('Save rubric')
  await sees('No network')
  await type('Rubric name', 'Mine, corrected')
  await tap('Retry')
  await screen.findByRole('button', { name: 'Actions for Mine, corrected' })
  expect([await names(room), await storedDrafts()]).toEqual([['Mine, corrected'], []])
})

test('during a slow save the form holds still, and Back leaves once, after it', async () => {
  await editName()
  const letThrough = holdNext(/^PUT/)
  await tap('Save rubric')
  await screen.findByRole('button', { name: 'Saving…' })
  expect(screen.getByLabelText('Rubric name')).toHaveProp('readOnly', true)
  expect(screen.getByRole('radio', { name: 'Custom' })).toBeDisabled()
  await tap('Back')
  await sees('Still saving')
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull()
  letThrough()
  expect(await screen.findByRole('button', { name: 'Actions for Mine' })).toBeOnTheScreen()
})
