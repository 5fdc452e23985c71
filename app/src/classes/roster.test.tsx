import { screen, waitFor } from '@testing-library/react-native'
import { classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { phone } from '../../testing/phone'

async function openClass(options) {
  const room = await classroom({ draft: true, ...options })
  launchAsTeacher(room)
  await tap(/8B Science/)
  return room
}

test('acceptance check 2: importing, through a cancel, a failure and a file too large', async () => {
  const room = await openClass({ size: 0 })
  await tap('Import CSV', 'Choose file')
  expect(screen.queryByRole('alert')).toBeNull()
  phone.broken.add('picker')
  await tap('Choose file')
  await sees('could not be opened')
  phone.broken.clear()
  phone.pick = { name: 'big.csv', content: 'a'.repeat(2 * 1024 * 1024 + 1) }
  await tap('Choose file')
  await sees('larger than 2 MB')

  phone.pick = {
    name: '8B.txt',
    content: Buffer.from(
      '\ufeffname\r\nAdam\r\nHélène\r\n\r\nInes\r\nKesia\r\n李明\r\n',
      'utf16le',
    ),
  }
  await tap('Choose file', 'Add 5 students')
  await sees('5 added, 1 skipped')
  expect((await room.teacher.listStudents(room.classId)).map((s) => s.displayName)).toEqual([
    'Adam',
    'Hélène',
    'Ines',
    'Kesia',
    '李明',
  ])
})

test('copying a code says when it fails', async () => {
  const room = await openClass()
  phone.broken.add('clipboard')
  await tap('Copy code of Adam Rask')
  await sees('could not be copied')
  phone.broken.clear()
  await tap('Retry')
  expect(phone.clipboard).toBe(room.seats[0].accessCode)
})

test('cards print; a cancel is no error; without printing there is the PDF', async () => {
  const room = await openClass({ names: ['<b>Adam</b>'] })
  phone.cancelPrint = true
  await tap('Print codes', 'Print')
  await screen.findByRole('button', { name: 'Print', disabled: false })
  expect([screen.queryByRole('alert'), phone.printed]).toEqual([null, []])
  phone.cancelPrint = false
  await tap('Print')
  await waitFor(() => expect(phone.printed[0]).toContain(room.seats[0].accessCode.slice(4)))
  expect(phone.printed[0]).not.toContain('<b>Adam')

  phone.broken.add('print')
  await tap('Print')
  await sees('Use "Share as PDF" instead')
  await tap('Share as PDF')
  await waitFor(() =>
    expect(phone.shared).toMatchObject([
      { uri: 'file:///cache/exports/8B-Science_codes.pdf', mimeType: 'application/pdf' },
    ]),
  )
  await tap('Back', 'Back', 'Settings', 'Sign out')
  await sees('I have a code')
  expect([...phone.files.keys()]).toEqual([])
})

test('deleting the only match of a search brings the roster back', async () => {
  await openClass({ size: 9 })
  await type('Find a student', 'Bram')
  expect(screen.queryByText(/Adam Rask/)).toBeNull()
  await tap('Actions for Bram Oyelaran', 'Delete student and data', 'Delete student')
  await sees('8 students')
  await sees('Adam Rask')
})
