import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { backend, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'
import { phone } from '../../testing/phone'

const ADD = /^POST \/classes\/.*\/students$/
const NAME = "Student's name"

async function openClass(options) {
  const room = await classroom(options)
  launchAsTeacher(room)
  await tap(/8B Science/)
  await screen.findByRole('button', { name: 'Add student' })
  return room
}

async function openAddStudent() {
  const room = await openClass({ size: 0, draft: true })
  await tap('Add student')
  return room
}

async function enter(name) {
  await type(NAME, name)
  await act(async () => fireEvent(screen.getByLabelText(NAME), 'submitEditing'))
}

const namesIn = async ({ teacher, classId }) =>
  (await teacher.listStudents(classId)).map(({ displayName }) => displayName)

describe('adding students', () => {
  test('a name typed while the last one saves stays whole', async () => {
    await openAddStudent()
    const letThrough = holdNext(ADD)
    await enter('Amy Pond')
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('')
    await type(NAME, 'Ro')
    letThrough()
    await sees('Added Amy Pond')
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Ro')
  })

  test('the next name is saved, and an earlier one that fails is kept', async () => {
    const room = await openAddStudent()
    const letThrough = holdNext(ADD)
    await enter('Amy Pond')
    await enter('Rory Williams')
    await sees('Added Rory Williams')
    backend.api.failNext(ADD, 'unavailable')
    letThrough()
    await screen.findByDisplayValue('Amy Pond')
    await tap('Done')
    await sees('Discard your changes?')
    await tap('Keep editing', 'Retry')
    await sees('Added Amy Pond')
    expect(await namesIn(room)).toEqual(['Amy Pond', 'Rory Williams'])
  })

  test('a name corrected after a lost answer makes one student', async () => {
    const room = await openAddStudent()
    backend.api.failNext(ADD, 'lost')
    await enter('Amy Pnod')
    await type('Name', 'Amy Pond')
    await tap('Retry')
    await sees('Added Amy Pond')
    expect(await namesIn(room)).toEqual(['Amy Pond'])
  })

  test('two taps at once add one student', async () => {
    const room = await openAddStudent()
    await type(NAME, 'Amy Pond')
    const add = screen.getByRole('button', { name: 'Add to class' })
    await act(async () => [fireEvent.press(add), fireEvent.press(add)])
    await sees('Added Amy Pond')
    await tap('Add to class')
    expect([screen.queryByRole('alert'), await namesIn(room)]).toEqual([null, ['Amy Pond']])
  })

  test('a refused student can be corrected', async () => {
    const room = await openAddStudent()
    await room.teacher.addStudents(room.classId, {
      students: [{ displayName: 'Zed', externalId: '7' }],
    })
    await type('Student ID (optional)', '7')
    await enter('Amy Pond')
    await type('Student ID', '8')
    await tap('Add again')
    await sees('Added Amy Pond')
    expect(await namesIn(room)).toEqual(['Amy Pond', 'Zed'])
  })
})

describe('a lost answer, then Retry', () => {
  test('makes one class, with its corrected name', async () => {
    const room = await classroom({ draft: true })
    launchAsTeacher(room)
    await tap('New class')
    await type('Class name', '9C Hsitory')
    backend.api.failNext(/^POST \/classes$/, 'lost')
    await tap('Save class')
    await sees('No network')
    await type('Class name', '9C History')
    await tap('Retry')
    await screen.findByRole('button', { name: /9C History/ })
    expect((await room.teacher.listClasses()).map(({ name }) => name)).toEqual([
      '8B Science',
      '9C History',
    ])
  })

  test('shows the code that works', async () => {
    const room = await openClass()
    backend.api.failNext(/regenerate$/, 'lost')
    await tap('Actions for Adam Rask', 'Regenerate code', 'Regenerate')
    await sees('No network')
    const { accessCode } = await room.teacher.getStudent(room.seats[0].id)
    await tap('Retry')
    await sees(accessCode.slice(4))
    expect(await room.teacher.getStudent(room.seats[0].id)).toMatchObject({ accessCode })
  })

  test('deletes a student, and then the class, with no "not found"', async () => {
    await openClass()
    backend.api.failNext(/^DELETE \/students/, 'lost')
    await tap('Actions for Adam Rask', 'Delete student and data', 'Delete student', 'Retry')
    await sees('3 students')
    backend.api.failNext(/^DELETE \/classes/, 'lost')
    await tap('Class actions', 'Delete class and data', 'Delete class', 'Retry')
    await sees('Create your first class')
    expect(screen.queryByRole('alert')).toBeNull()
  })
})

test('a code regenerated on another device never prints', async () => {
  const room = await openClass()
  await tap('Print codes')
  await sees('4 cards')
  const { accessCode } = await room.teacher.regenerateCode(room.seats[0].id)
  await room.teacher.updateStudent(room.seats[1].id, { codeActive: false })
  await tap('Print')
  await waitFor(() => expect(phone.printed).toHaveLength(1))
  expect(phone.printed[0]).toContain(accessCode.slice(4))
  expect(phone.printed[0]).not.toContain(room.seats[0].accessCode.slice(4))
  expect(phone.printed[0]).not.toContain('Bram')
})

describe('a confirmation says the effect of', () => {
  test('deleting a rater, and offers to disable them', async () => {
    const room = await openClass()
    for (const giver of [0, 2, 3]) await room.rate(giver, 1)
    await room.teacher.closePeriod(room.periodId)
    await tap('Actions for Adam Rask', 'Delete student and data')
    await sees('Sprint 1: Bram Oyelaran would fall below 3')
    await tap('Disable instead', 'Disable')
    await sees('Disabled')
    expect(await namesIn(room)).toHaveLength(4)
  })

  test('disabling one of only 4', async () => {
    await openClass()
    await tap('Actions for Adam Rask', 'Disable code')
    await sees('leaves 3 students with an active code')
  })

  test("regenerating a disabled student's code", async () => {
    const room = await openClass()
    await room.teacher.updateStudent(room.seats[0].id, { codeActive: false })
    await tap('Actions for Adam Rask', 'Regenerate code')
    await sees('enables them again')
  })

  test('archiving a class with an open period', async () => {
    const room = await openClass({ draft: true })
    await room.teacher.startPeriod(room.periodId)
    await tap('Class actions', 'Archive')
    await sees('Sprint 1 stays open')
    await tap('Archive class')
    await sees('This class is archived.')
  })
})
