import { screen } from '@testing-library/react-native'
import {
  choose,
  classroom,
  launchAsStudent,
  launchAsTeacher,
  sees,
  tap,
} from '../../testing/driver'

const TEAMS = [...Array(4).fill('Otters'), ...Array(4).fill('Herons'), null]
const teamRoom = () => classroom({ teams: TEAMS, period: { mode: 'teams' } })

test('a student sees their team and only its members, or why they have no forms', async () => {
  const room = await teamRoom()
  launchAsStudent(room, 0)
  await sees('Your team: Otters')
  await tap('Rate your team')
  await sees('Kesia Lund')
  expect(screen.queryByText('Noor Haddad')).toBeNull()
  launchAsStudent(room, 8)
  await sees('You are not in a team')
})

test('the monitor names who holds up a team, and the projector names nobody', async () => {
  const room = await teamRoom()
  for (const giver of [1, 2, 3, 4, 5, 6, 7]) {
    for (const [target, team] of TEAMS.entries())
      if (target !== giver && team === TEAMS[giver]) await room.rate(giver, target)
  }
  launchAsTeacher(room)
  await tap(/8B Science/, /Sprint 1/)
  await sees('Adam Rask is holding up 3 results')
  expect(screen.getAllByText('Complete')).toHaveLength(1)
  await tap('Who?')
  await sees('Adam Rask is holding up 3 results: Bram Oyelaran, Ines Vale, Kesia Lund')
  await sees('Student 9 (0, no forms)')
  await tap('Dismiss', 'Show on projector')
  await sees('9/12')
  expect(screen.queryByText(/Adam|Noor/)).toBeNull()
})

test("a student's team is corrected from the monitor", async () => {
  const room = await teamRoom()
  launchAsTeacher(room)
  await tap(/8B Science/, /Sprint 1/, /^Student 9/, 'Move to another team')
  await choose('Otters')
  await sees('0 of 20')
  expect(await room.seats[8].api.myPeriod(room.periodId)).toMatchObject({
    team: 'Otters',
    total: 4,
  })
})
