import { audit, LOOKS } from './audit'
import { button, expect, periodPath, tap, test, text } from './fixtures'

const FIRST = 'Adam Bram Ines Kesia Noor Oskar Priya Quentin Rosalind Sam Tomasz Uma Maximiliana'
const LAST =
  'Rask Oyelaran Vale Lund Haddad Novak Featherstonehaugh Li Okafor Marsh Diaz Berg Cho Quinn Ito Roy'
const [firsts, lasts] = [FIRST.split(' '), LAST.split(' ')]
const namesOf = (size) =>
  Array.from(
    { length: size },
    (_, seat) => `${firsts[seat % firsts.length]} ${lasts[seat % lasts.length]}`,
  )

const teamsOf = (size) => (names) => ({
  teams: names.map((_, seat) => `Team ${1 + Math.floor(seat / size)}`),
  period: { mode: 'teams' },
})

const KINDS = {
  'a set number each': () => ({ period: { peersEach: 3 } }),
  'teams of 4': teamsOf(4),
  'teams of 5': teamsOf(5),
  'teams of 6': teamsOf(6),
  talks: () => ({ presenters: [0, 1, 2] }),
}

/** A lesson in full swing: some have finished, one is part-way, and one is absent. */
async function lesson(classroom, kind, size) {
  const names = namesOf(size)
  const room = await classroom({ names, ...KINDS[kind](names) })
  if (kind === 'talks') await room.putUp(0)
  for (const [seat, { api }] of room.seats.slice(0, 12).entries()) {
    const { targets } = await api.myPeriod(room.periodId)
    for (const { id } of targets.slice(0, seat === 0 ? 0 : seat === 9 ? 1 : undefined))
      await room.rate(
        seat,
        room.seats.findIndex((one) => one.id === id),
      )
  }
  if (size > 4)
    await room.teacher.setAttendance(room.periodId, { studentId: room.seats[20].id, absent: true })
  return room
}

const tiles = (page) => page.getByRole('button', { name: / gave \d/ })

const wholeTiles = async (page) => {
  const { y: bottom } = await text(page, /^Updated/).boundingBox()
  const { y: buttons } = await button(page, 'More actions').boundingBox()
  const edges = await tiles(page).evaluateAll((all) =>
    all.map((tile) => tile.getBoundingClientRect().bottom),
  )
  return edges.filter((edge) => edge <= Math.min(bottom, buttons) - 8).length
}

for (const kind of Object.keys(KINDS)) {
  test(`30 students fit a laptop, and 12 a phone: ${kind}`, async ({ classroom }) => {
    const room = await lesson(classroom, kind, 30)
    for (const [width, height, least] of [
      [1280, 720, 30],
      [390, 844, 12],
    ]) {
      const page = await room.asTeacher(periodPath(room), { viewport: { width, height } })
      await audit(page, `monitor ${width}`)
      expect.soft(await wholeTiles(page), `${width} wide`).toBeGreaterThanOrEqual(least)
    }
  })
}

for (const [kind, size] of [
  ['a set number each', 4],
  ['a set number each', 200],
  ['teams of 4', 200],
]) {
  test(`axe finds nothing with ${size} students: ${kind}`, async ({ classroom }) => {
    const room = await lesson(classroom, kind, size)
    for (const { name, settings } of LOOKS) {
      const page = await room.asTeacher(periodPath(room), settings)
      await audit(page, `monitor ${name}`)
      await tap(page, ...(settings.viewport.width < 360 ? ['More actions'] : []), /^Take register/)
      await expect(button(page, 'Done')).toBeVisible()
      await audit(page, `register ${name}`)
    }
    await room.teacher.closePeriod(room.periodId)
    for (const { name, settings } of LOOKS)
      await audit(await room.asTeacher(periodPath(room), settings), `closed ${name}`)
  })
}

test('"Reconnecting" stays in view at the end of a long class', async ({ classroom }) => {
  const room = await classroom({ size: 60, period: { peersEach: 3 } })
  const page = await room.asTeacher(periodPath(room))
  await button(page, /^Student 60 /).scrollIntoViewIfNeeded()
  const before = await button(page, /^Student 60 /).boundingBox()
  await page.route('**/progress', (route) => route.abort())
  await expect(text(page, 'Reconnecting')).toBeInViewport({ ratio: 1, timeout: 12_000 })
  expect(await button(page, /^Student 60 /).boundingBox()).toEqual(before)
})
