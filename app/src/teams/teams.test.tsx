import { screen, waitFor } from '@testing-library/react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'
import { phone } from '../../testing/phone'

const SET = /^PATCH .*\/teams$/
const TWO = [...Array(4).fill('Otters'), ...Array(4).fill('Herons')]

async function openTeams(options) {
  const room = await classroom({ draft: true, ...options })
  launchAsTeacher(room)
  await tap(/8B Science/, 'Class actions', /Teams$/)
  await screen.findByRole('button', { name: 'Move Adam Rask' })
  return room
}

async function stored({ teacher, classId, seats }) {
  const roster = await teacher.listStudents(classId)
  return seats.map((seat) => roster.find(({ id }) => id === seat.id)?.team)
}

const elsewhere = ({ teacher, classId, seats }, places, team) =>
  teacher.setTeams(classId, { members: places.map((at) => ({ studentId: seats[at].id, team })) })

async function moveAdam(to) {
  await tap('Move Adam Rask')
  await choose(to)
}

test('a split gives the teams that it showed, and the class page then offers them', async () => {
  const room = await classroom({ size: 14, draft: true })
  await room.teacher.updateStudent(room.seats[13].id, { codeActive: false })
  launchAsTeacher(room)
  await tap(/8B Science/)
  await screen.findByRole('button', { name: 'Add student' })
  expect(screen.queryByRole('button', { name: 'Teams' })).toBeNull()
  await tap('Class actions', /Teams$/)
  await sees('13 students: 1 team of 5 and 2 of 4')
  await tap('Larger teams')
  await sees('13 students: 1 team of 7 and 1 of 6')
  await tap('Make teams')
  await sees('Made 1 team of 7 and 1 of 6.')
  expect((await stored(room)).sort()).toEqual([
    ...Array(7).fill('Team 1'),
    ...Array(6).fill('Team 2'),
    null,
  ])
  await tap('Done')
  await screen.findByRole('button', { name: 'Teams' })
  expect(screen.getAllByText('Team 1').length).toBeGreaterThan(0)
})

test('moves are marked, and are undone one by one', async () => {
  const room = await openTeams({ teams: TWO })
  await moveAdam(/New team/)
  await sees('Moved Adam Rask to Team 1.')
  await sees('3 students, needs 4')
  await moveAdam(/No team/)
  await sees('1 student to place')
  await sees('now has no team')
  await tap('Undo')
  await sees('Moved Adam Rask to Team 1.')
  await tap('Undo')
  await waitFor(async () => expect(await stored(room)).toEqual(TWO))
})

test('a reshuffle whose answer is lost is drawn once, and Undo restores the teams', async () => {
  const room = await openTeams({ teams: [...TWO, ...TWO] })
  backend.api.failNext(SET, 'lost')
  await tap('Reshuffle', 'Smaller teams', 'Smaller teams', 'Smaller teams', 'Reshuffle now')
  await sees('No network')
  const drawn = await stored(room)
  expect(new Set(drawn)).toEqual(new Set(['Herons', 'Otters', 'Team 1']))
  await tap('Retry')
  await sees('Reshuffled into 1 team of 6 and 2 of 5.')
  expect(await stored(room)).toEqual(drawn)
  await tap('Undo')
  await sees('Undone.')
  expect(await stored(room)).toEqual([...TWO, ...TWO])
})

test('a slow save shows, and cannot be started twice', async () => {
  await openTeams({ size: 8 })
  const letThrough = holdNext(SET)
  await tap('Make teams')
  expect(await screen.findByRole('button', { name: 'Saving…' })).toBeDisabled()
  letThrough()
  await sees('Made 2 teams of 4.')
})

test('Undo leaves what another device has changed since', async () => {
  const room = await openTeams({ teams: TWO })
  await tap('Actions for Otters', /Dissolve/)
  await sees('Dissolved Otters.')
  await elsewhere(room, [0], 'Herons')
  await room.teacher.deleteStudent(room.seats[1].id)
  await tap('Undo')
  await sees('except for 1 student')
  expect(await stored(room)).toEqual(['Herons', undefined, ...TWO.slice(2)])
})

test('a team renamed on another device is not made again by a move', async () => {
  const room = await openTeams({ teams: TWO })
  await elsewhere(room, [4, 5, 6, 7], 'Cranes')
  await moveAdam(/Herons/)
  await sees('Herons has been renamed or dissolved.')
  await screen.findByRole('button', { name: 'Actions for Cranes' })
  expect((await stored(room))[0]).toBe('Otters')
})

test('a rename refuses an empty name and one in use, even one just taken elsewhere', async () => {
  const room = await openTeams({ teams: TWO })
  await tap('Actions for Otters', /Rename/)
  await type('Team name', '  ')
  await tap('Save name')
  await sees('Team name is required.')
  await elsewhere(room, [4, 5, 6, 7], 'Cranes')
  await type('Team name', ' cranes ')
  await tap('Save name')
  await sees('Another team is already called Cranes.')
  await type('Team name', 'OTTERS')
  await tap('Save name')
  await sees('Renamed to OTTERS.')
  expect((await stored(room)).slice(3, 5)).toEqual(['OTTERS', 'Cranes'])
})

test('a name corrected after a lost answer renames the team, disabled members too', async () => {
  const room = await openTeams({ teams: TWO })
  await room.teacher.updateStudent(room.seats[3].id, { codeActive: false })
  await tap('Actions for Otters', /Rename/)
  await type('Team name', 'Beevers')
  backend.api.failNext(SET, 'lost')
  await tap('Save name')
  await sees('No network')
  await type('Team name', 'Beavers')
  await tap('Retry')
  await sees('Renamed to Beavers.')
  expect((await stored(room)).slice(0, 4)).toEqual(Array(4).fill('Beavers'))
  await tap('Undo')
  await sees('Undone.')
  expect(await stored(room)).toEqual(TWO)
})

test('an open period follows a move only when asked, and only to a team that it has', async () => {
  const room = await openTeams({ teams: TWO, period: { mode: 'teams' }, draft: false })
  const inPeriod = async () =>
    (await room.teacher.getProgress(room.periodId)).students.find(
      ({ id }) => id === room.seats[0].id,
    ).team
  await sees('Sprint 1 is open, and keeps the teams it started with.')
  await moveAdam(/New team/)
  await sees('Moved Adam Rask to Team 1.')
  expect(screen.queryByRole('button', { name: 'Move too' })).toBeNull()
  await moveAdam(/Herons/)
  await sees('In Sprint 1, Adam Rask is still in Otters.')
  expect(await inPeriod()).toBe('Otters')
  await tap('Move too')
  await sees('That leaves Otters with 3')
  backend.api.failNext(/^POST .*\/team$/, 'lost')
  await tap('Move now', 'Retry')
  await screen.findByRole('button', { name: 'Done' })
  expect(screen.queryByRole('button', { name: 'Move too' })).toBeNull()
  expect(await inPeriod()).toBe('Herons')
})

test('the printed list is fresh, and has names but no codes', async () => {
  const room = await openTeams({ teams: TWO })
  await elsewhere(room, [0], '<b>Cranes</b>')
  await room.teacher.updateStudent(room.seats[1].id, { codeActive: false })
  await tap('Print list', 'Print')
  await waitFor(() => expect(phone.printed).toHaveLength(1))
  const sheet = JSON.stringify(phone.printed[0])
  expect(sheet).toContain('<h2>&#60;b&#62;Cranes&#60;/b&#62;</h2><p>Adam Rask</p>')
  expect(sheet).not.toContain('Bram')
  for (const { accessCode } of room.seats)
    expect(sheet.replace(/[ -]/g, '')).not.toContain(accessCode)
})
