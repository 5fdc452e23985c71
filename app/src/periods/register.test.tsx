import { screen } from '@testing-library/react-native'
import { backend, classroom, launchAsTeacher, sees, tap } from '../../testing/driver'

const tile = (label) => screen.findByLabelText(label, {}, { timeout: 10_000 })
const absentees = async (room) => (await room.teacher.getProgress(room.periodId)).absentees

async function openRegister(room) {
  launchAsTeacher(room)
  await tap(/8B Science/, /Sprint 1/, 'Take register')
  await sees('here · 0 absent')
}

test('quick taps on a slow line all land, and the last on each student stands', async () => {
  const room = await classroom({ size: 6 })
  await openRegister(room)
  backend.api.delayMs = 600
  await tap(/^Adam Rask, Here/, /^Bram Oyelaran, Here/, /^Ines Vale, Here/)
  await tap(/^Adam Rask, Absent/, /^Bram Oyelaran, Absent/, /^Bram Oyelaran, Here/)
  expect(screen.getByLabelText('Bram Oyelaran, Absent, Saving…')).toBeOnTheScreen()
  for (const label of ['Adam Rask, Here', 'Bram Oyelaran, Absent', 'Ines Vale, Absent'])
    await tile(label)
  expect(await absentees(room)).toEqual([room.seats[1].id, room.seats[2].id].sort())

  backend.api.delayMs = 0
  await tap('Done')
  await tile(/^Ines Vale, Absent, gave 0 of 0/)
  expect(screen.getByLabelText('0 of 20 evaluations received')).toBeOnTheScreen()
})

test('a failed tap shows on its own student, holds up leaving, and is sent again by a tap', async () => {
  const room = await classroom({ size: 5 })
  await openRegister(room)
  backend.api.offline = true
  await tap(/^Adam Rask, Here/)
  await tile(/^Adam Rask, Not saved/)
  backend.api.offline = false
  await tap(/^Bram Oyelaran, Here/)
  await tile('Bram Oyelaran, Absent')
  await tap('Done')
  await sees('Leave with 1 change not saved?')
  await tap('Stay', /^Adam Rask, Not saved/)
  await tile('Adam Rask, Absent')
  expect(await absentees(room)).toHaveLength(2)
})

test('Find raters says what it did', async () => {
  const room = await classroom({ size: 8, period: { peersEach: 3 } })
  for (const giver of [1, 2, 3, 4, 5, 6, 7]) {
    for (const { id } of (await room.seats[giver].api.myPeriod(room.periodId)).targets)
      await room.rate(
        giver,
        room.seats.findIndex((seat) => seat.id === id),
      )
  }
  await openRegister(room)
  await tap('Find raters', 'Give out forms')
  await sees('Gave out 3 extra forms.')
  await tap('Dismiss', 'Find raters', 'Give out forms')
  await sees('Nobody needs an extra rater.')
})
