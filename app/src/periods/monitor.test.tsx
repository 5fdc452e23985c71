import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap } from '../../testing/driver'
import { phone } from '../../testing/phone'
import { Button } from '../ui/Button'
import { Tile } from '../ui/Tile'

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

test('acceptance check 7: a poll raises the count and renders only the tiles that changed', async () => {
  const room = await openMonitor({ size: 6 })
  await screen.findByLabelText('0 of 30 evaluations received')
  const rows = () => screen.UNSAFE_getAllByType(Tile).map(({ props }) => props)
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

const kindOf = (label) =>
  screen.UNSAFE_getAllByType(Button).find(({ props }) => props.label === label).props.kind

test('Close is filled once it is safe, and finished tiles under "To finish" are struck out', async () => {
  const room = await openMonitor()
  await choose(/^To finish/)
  expect(kindOf('Close period')).toBe('outline')
  await room.rateAll()
  await screen.findByText(/^Safe to close/, {}, { timeout: 10_000 })
  expect(kindOf('Close period')).toBe('filled')
  expect(screen.getByText('Adam Rask')).toHaveStyle({ textDecorationLine: 'line-through' })
  await tap(/^Sort again/)
  expect(screen.queryByText('Adam Rask')).toBeNull()
})

test('a reminder is the names still to finish, or a message with the deadline and address', async () => {
  const room = await classroom({ period: { closesAt: '2127-03-15T12:00:00Z' } })
  for (const target of [1, 2, 3]) await room.rate(0, target)
  launchAsTeacher(room)
  await tap(/8B Science/, /Sprint 1/, 'More actions', /Copy reminder/, /Names still to finish/)
  await sees('Copied 3 names.')
  expect(phone.clipboard).toBe('Bram Oyelaran, Ines Vale, Kesia Lund')
  await tap('More actions', /Copy reminder/, /Message for the class/)
  await sees('Copied the message.')
  expect(phone.clipboard).toMatch(/Sprint 1 by .*Mar.* at http\S+\/student$/)
})

test('among talks the next presenter leads, and only presenters can be short', async () => {
  const room = await classroom({ size: 5, presenters: [0, 1] })
  await room.putUp(0)
  await room.rate(1, 0)
  launchAsTeacher(room)
  await tap(/8B Science/, /Sprint 1/)
  await sees('1 presenter has fewer than 3 evaluations.')
  expect(kindOf('Next presenter')).toBe('filled')
  expect(screen.getByLabelText('Bram Oyelaran, Up to date, gave 1 of 1')).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Adam Rask.*received 1$/)).toBeOnTheScreen()
  await tap('More actions', /Close period/)
  await sees('1 presenter is still to come')
})
