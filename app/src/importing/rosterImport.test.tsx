import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { backend, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { phone } from '../../testing/phone'

async function openImport(options) {
  const room = await classroom({ draft: true, ...options })
  launchAsTeacher(room)
  await tap(/8B Science/, 'Import CSV')
  return room
}

async function choose(content) {
  phone.pick = { name: '8B.csv', content }
  await tap('Choose file')
}

async function tick(...names) {
  for (const name of names) {
    const box = await screen.findByRole('checkbox', { name })
    await act(async () => fireEvent.press(box))
  }
}

const roster = async ({ teacher, classId }) =>
  (await teacher.listStudents(classId)).map(
    ({ displayName, codeActive }) => displayName + (codeActive ? '' : ' (disabled)'),
  )

test('columns that cannot be told are asked about, and a name is built in the order ticked', async () => {
  const room = await openImport({ size: 0 })
  await choose('Xa,Xb\nVale,Ines\nRask,Adam\n')
  await sees('Choose columns')
  for (const box of screen.queryAllByRole('checkbox', { checked: true }))
    await act(async () => fireEvent.press(box))
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Headings' })))
  await tick(/^Xb/, /^Xa/)
  await sees('Names will read like: Ines Vale')
  await tap('Use these columns', 'Add 2 students')
  await sees('2 added')
  expect(await roster(room)).toEqual(['Adam Rask', 'Ines Vale'])
})

test("Excel's plain CSV imports after one tap on the right spelling", async () => {
  const room = await openImport({ size: 0 })
  await choose(Buffer.from('name\nHélène Brun\n', 'latin1'))
  await tap(/^Hélène Brun/, 'Add 1 student')
  await sees('1 added')
  expect(await roster(room)).toEqual(['Hélène Brun'])
})

test('a pasted list adds only who is new, disables only who is ticked, and is done once', async () => {
  const room = await openImport()
  await tap('Paste instead')
  await type('Names, or cells from a spreadsheet', 'Adam Rask\nBram Oyelaran\nZoe Late\nNot Wanted')
  await tap('Read it', 'This is someone else: line 2')
  await tick(/^Not Wanted/, /^Kesia Lund/)
  backend.api.failNext(/import$/, 'lost')
  await tap('Add 2, disable 1', 'Retry')
  await sees('2 added, 1 skipped, 1 disabled, 1 unchanged')
  expect(await roster(room)).toEqual([
    'Adam Rask',
    'Bram Oyelaran',
    'Bram Oyelaran',
    'Ines Vale',
    'Kesia Lund (disabled)',
    'Zoe Late',
  ])
})

test('a student added on another device meanwhile is not added again', async () => {
  const room = await openImport({ size: 0 })
  await choose('name\nAmy Pond\nRory Williams\n')
  await sees('Rory Williams')
  await room.teacher.addStudents(room.classId, { students: [{ displayName: 'Amy Pond' }] })
  await tap('Add 2 students')
  await sees('The class has just changed')
  await tap('Add 1 student')
  await sees('1 added')
  expect(await roster(room)).toEqual(['Amy Pond', 'Rory Williams'])
})

test("only namesakes' cards show their IDs", async () => {
  const room = await classroom({ size: 0, draft: true })
  const students = [
    ['Sam Lee', 'A-11'],
    ['Sam  Lee', 'A-12'],
    ['Ines Vale', 'A-13'],
  ]
  await room.teacher.addStudents(room.classId, {
    students: students.map(([displayName, externalId]) => ({ displayName, externalId })),
  })
  launchAsTeacher(room)
  await tap(/8B Science/, 'Print codes', 'Print')
  await waitFor(() => expect(phone.printed[0]?.match(/ID A-\d+/g)).toEqual(['ID A-11', 'ID A-12']))
})
