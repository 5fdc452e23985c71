import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap } from '../../testing/driver'
import { phone } from '../../testing/phone'
import { Row } from '../ui/Row'

async function openMonitor(options) {
  const room = await classroom(options)
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/)
  return room
}

test('acceptance check 4: three students cannot start', async () => {
  await openMonitor({ size: 3, draft: true })
  await tap('Start')
  await sees('Start is not available')
  expect(screen.getByText(/at least 4 students/)).toBeOnTheScreen()
})

test('acceptance check 7: a poll raises the count and renders only the rows that changed', async () => {
  const room = await openMonitor({ size: 6 })
  await screen.findByLabelText('0 of 30 evaluations received')
  const rows = () =>
    screen
      .UNSAFE_getAllByType(Row)
      .map(({ props }) => props)
      .filter(({ meta }) => meta?.startsWith('Gave'))
  const before = rows()
  await room.rate(0, 1)
  await screen.findByLabelText('1 of 30 evaluations received', {}, { timeout: 10_000 })
  expect(
    rows()
      .filter((row) => !before.includes(row))
      .map(({ title }) => title),
  ).toEqual(['Adam Rask', 'Bram Oyelaran'])

  backend.api.offline = true
  await sees('Reconnecting')
  expect(screen.getByLabelText('1 of 30 evaluations received')).toBeOnTheScreen()
})

test("the close time is set with the platform's picker", async () => {
  const room = await openMonitor()
  const picked = new Date('2127-03-15T03:59:00Z')
  await tap('Set time')
  await choose('At a set time')
  if (Platform.OS === 'ios')
    fireEvent(screen.getByLabelText('Close date and time'), 'valueChange', {}, picked)
  else {
    await tap(/Close date and time: date/)
    await act(async () => phone.dateDialog.onValueChange({}, picked))
  }
  await tap('Save close time')
  await waitFor(async () =>
    expect((await room.teacher.getPeriod(room.periodId)).closesAt).toBe(picked.toISOString()),
  )
})
