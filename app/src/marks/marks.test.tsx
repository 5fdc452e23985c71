import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import {
  backend,
  choose,
  classroom,
  launchAsStudent,
  launchAsTeacher,
  sees,
  storedDrafts,
  tap,
  type,
} from '../../testing/driver'
import { phone } from '../../testing/phone'

const TOTALS = [
  [3, 5],
  [4, 4],
  [2, 4],
  [2, 2],
]

/** The Otters' totals are 4.50, 4.00, 3.50 and 2.00. Noor, of the Herons, rated nobody. */
async function teamPeriod({ release = true } = {}) {
  const teams = ['Otters', 'Herons'].flatMap((team) => Array(4).fill(team))
  const room = await classroom({ teams, period: { mode: 'teams' } })
  for (const giver of [0, 1, 2, 3, 5, 6, 7]) {
    for (const target of teams.keys()) {
      if (target !== giver && teams[target] === teams[giver])
        await room.rate(giver, target, TOTALS[target])
    }
  }
  if (release) await room.release()
  return room
}

async function openReport(room) {
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Report')
}

const setMarks = (room, teams, more) =>
  room.teacher.setMarks(room.periodId, {
    outOf: 100,
    peerWeight: 50,
    teams: Object.entries(teams).map(([team, mark]) => ({ team, mark })),
    ...more,
  })
const member = (name) => screen.getByRole('button', { name })
const savedMarks = async (room) =>
  (await room.teacher.getReport(room.periodId)).rows.map(({ mark }) => mark)

test('marks show as they are typed, then reach the report, labelled', async () => {
  const room = await teamPeriod()
  await openReport(room)
  await tap('Enter marks')
  await type('Mark for Otters', '70')
  await sees('70.00 × (0.5 + 0.5 × 1.29) = 80.15')
  await type('Mark for Herons', '7,5')
  expect(member('Noor Haddad')).toHaveTextContent(/Team mark, no factor7\.50/)
  await tap('Kesia Lund')
  await type('Own mark for Kesia Lund', '101')
  await tap('Save marks')
  await sees('A mark can be at most 100.')
  await type('Own mark for Kesia Lund', '60')
  await tap('Save marks')
  await screen.findByLabelText(
    /^Kesia Lund, Otters, Total 2.00, Factor 0.57, low, Mark 60.00, Own mark/,
  )
  await screen.findByLabelText(/^Oskar Novak, withheld.*Herons.*Mark 7.50, Team mark, no factor/)
  expect(await savedMarks(room)).toEqual([80.15, 74.9, 70, 60, 7.5, 7.5, 7.5, 7.5])
  expect(await storedDrafts()).toEqual([])

  await tap('Edit marks', 'Remove own mark for Kesia Lund')
  await type('Peer weighting (%)', '100')
  await sees('70.00 × (0 + 1 × 0.57) = 39.90')
})

test('marks survive a failed save and a restart, and keep those saved elsewhere meanwhile', async () => {
  const room = await teamPeriod()
  await openReport(room)
  await tap('Enter marks')
  await type('Mark for Otters', '70')
  backend.api.offline = true
  await tap('Save marks')
  await screen.findByRole('button', { name: 'Retry' })
  backend.api.offline = false
  await openReport(room)
  await tap('Enter marks')
  await sees('Marks that you had not saved are back')

  await setMarks(room, { Herons: 8 }, { outOf: 10 })
  await tap('Save marks')
  await sees('changed on another device')
  await sees('A mark can be at most 10.')
  await type('Mark for Otters', '7')
  await setMarks(
    room,
    { Herons: 9 },
    { outOf: 10, overrides: [{ studentId: room.seats[4].id, mark: 1 }] },
  )
  await tap('Save marks')
  await sees('Marks saved.')
  expect(await savedMarks(room)).toEqual([8.02, 7.49, 7, 5.5, 1, 9, 9, 9])
})

test('a mark is stored as the app leaves the foreground, without waiting for a pause', async () => {
  const become = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
  await openReport(await teamPeriod())
  await tap('Enter marks')
  fireEvent.changeText(await screen.findByLabelText('Mark for Otters'), '70')
  become('background')
  expect(await storedDrafts()).toHaveLength(1)
  become('active')
})

test('marks can be entered before scores are shown', async () => {
  const room = await teamPeriod({ release: false })
  await room.teacher.closePeriod(room.periodId)
  await openReport(room)
  await tap('Enter marks')
  await sees("Students' marks follow")
  await type('Mark for Otters', '70')
  expect(member('Adam Rask')).toHaveTextContent(/^Adam Rask–/)
  await tap('Save marks', 'Show scores now', 'Show scores')
  await screen.findByLabelText(/^Adam Rask, .*Mark 80.15/)
})

test('the report points to teams that need a conversation, filters, and says who has no mark', async () => {
  const room = await teamPeriod()
  await setMarks(room, { Otters: 70 })
  await openReport(room)
  await tap(/2 teams need a conversation/)
  await sees('No factors: Noor Haddad did not finish rating, and 3 results are withheld.')
  await tap(/Kesia Lund 0.57, Adam Rask 1.29/)
  expect(screen.queryByLabelText(/^Noor Haddad,/)).toBeNull()
  await tap('Filter: Otters')
  await choose(/^Herons/)
  await screen.findByLabelText(/^Noor Haddad,/)
  expect(screen.queryByLabelText(/^Adam Rask,/)).toBeNull()

  await tap(/^CSV layout/)
  await choose(/^Gradebook/)
  await sees('No mark for Noor Haddad, Oskar Novak, Student 7 and Student 8')
  await tap('Print or share as PDF', /^Class report/, 'Print')
  await waitFor(() => expect(phone.printed[0]).toMatch(/Otters.*Adam Rask.*1\.29.*80\.15/s))
})

test("a student's factor and mark are on the teacher's page, and not on their sheet or screen", async () => {
  const room = await teamPeriod()
  await setMarks(room, { Otters: 70 })
  await openReport(room)
  await tap(/^Adam Rask,/)
  await sees('Factor: 4.50 ÷ 3.50 = 1.29')
  await sees('Mark: 70.00 × (0.5 + 0.5 × 1.29) = 80.15')
  const teachersOwn = /3\.50|1\.29|80\.15|70\.00|factor/i
  await tap('Print this sheet', 'Print')
  await waitFor(() => expect(phone.printed[0]).toContain('4.50'))
  expect(phone.printed[0]).not.toMatch(teachersOwn)

  launchAsStudent(room, 0)
  await tap(/Sprint 1/)
  await screen.findByText('4.50')
  expect(screen.queryByText(teachersOwn)).toBeNull()
})
