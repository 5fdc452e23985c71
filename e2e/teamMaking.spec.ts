import AxeBuilder from '@axe-core/playwright'
import { button, expect, field, printed, radio, tap, test, text } from './fixtures'

const LONG = 'The Extraordinarily Determined Photosynthesis Investigators'
const FIRST = ['Adam', 'Maximiliana', 'Ines', 'Kesia', 'Noor', 'Oskar']
const LAST = ['Rask', 'Oyelaran', 'Vale', 'Lindqvist', 'Haddad']
const names = LAST.flatMap((last) => FIRST.map((first) => `${first} ${last}`))

const teamsPath = ({ classId }) => `/teacher/classes/${classId}/teams`

async function audit(page, name) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
  expect.soft(faults, name).toEqual([])
  const beyond = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)
  expect.soft(beyond, `${name} overflows`).toBe(0)
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) })
}

for (const [theme, width] of [
  ['dark', 320],
  ['emerald', 390],
  ['light', 1280],
]) {
  test(`teams are made, fixed and started: ${theme}, ${width} wide`, async ({ classroom }) => {
    test.slow()
    const room = await classroom({ names, draft: true })
    const page = await room.asTeacher(`/teacher/classes/${room.classId}/periods`, {
      theme,
      viewport: { width, height: width === 320 ? 568 : 800 },
      reducedMotion: 'reduce',
    })
    await tap(page, 'New period')
    await field(page, 'Title').fill('Group project')
    await radio(page, 'Own team').click()
    await tap(page, 'Make teams')
    await expect(text(page, '30 students: 6 teams of 5')).toBeVisible()
    await audit(page, 'split')
    await tap(page, 'Make teams', 'Actions for Team 1', /Rename/)
    await expect(field(page, 'Team name')).toBeFocused()
    await field(page, 'Team name').fill(LONG)
    await audit(page, 'rename')
    await page.keyboard.press('Enter')
    await expect(text(page, `Renamed to ${LONG}.`)).toBeVisible()
    await button(page, `Actions for ${LONG}`).scrollIntoViewIfNeeded()
    await audit(page, 'renamed')
    await tap(page, 'Move Adam Rask')
    await audit(page, 'move')
    await radio(page, /New team/).click()
    await expect(text(page, '1 student, needs 4')).toBeVisible()
    await tap(page, 'Move Ines Vale')
    await radio(page, /No team/).click()
    await expect(text(page, 'Ines Vale now has no team.')).toBeVisible()
    await audit(page, 'teams')
    await tap(page, 'Done')
    await button(page, 'Fix teams').scrollIntoViewIfNeeded()
    await audit(page, 'form')
    await tap(page, 'Save draft')
    await expect(button(page, 'Start')).toBeVisible()
    await expect(text(page, 'No team: Ines Vale.')).toBeVisible()
    await audit(page, 'draft')
    await tap(page, 'Start', 'Start now')
    await expect(button(page, 'Close period')).toBeVisible()

    await page.goto(teamsPath(room))
    await tap(page, 'Move Ines Vale')
    await radio(page, new RegExp(LONG)).click()
    await expect(button(page, 'Move too')).toBeVisible()
    await audit(page, 'offer')
    await tap(page, 'Move too', 'Move now')
    await expect(button(page, 'Move too')).toHaveCount(0)
    await tap(page, 'Print list')
    await expect(await printed(page)).toContainText(LONG)
    await page.goto(`/teacher/classes/${room.classId}`)
    await expect(button(page, 'Teams')).toBeVisible()
    await audit(page, 'class')
  })
}

for (const [count, prefix, least] of [
  [6, 'Team', 28],
  [7, LONG.slice(0, 57), 18],
  [2, 'Team', 24],
  [1, 'Team', 24],
]) {
  test(`30 students fit a projector, with a team count of ${count}`, async ({ classroom }) => {
    const teams = names.map((_, seat) => `${prefix} ${(seat % count) + 1}`)
    const room = await classroom({ names, teams, draft: true })
    const page = await room.asTeacher(teamsPath(room), { viewport: { width: 1280, height: 720 } })
    await tap(page, 'Projector')
    await expect(text(page, '8B Science teams')).toBeVisible()
    for (const name of names) await expect(text(page, name)).toBeInViewport({ ratio: 1 })
    const size = await text(page, names[0]).evaluate((node) => getComputedStyle(node).fontSize)
    expect(parseFloat(size)).toBeGreaterThanOrEqual(least)
    await audit(page, 'projector')
  })
}

test('among 200 students in 40 teams, one is found and moved', async ({ classroom }) => {
  const room = await classroom({ size: 0, draft: true })
  await room.teacher.addStudents(room.classId, {
    students: Array.from({ length: 200 }, (_, seat) => ({
      displayName: `Student ${seat + 1}`,
      team: `Team ${Math.floor(seat / 5) + 1}`,
    })),
  })
  const page = await room.asTeacher(teamsPath(room), { viewport: { width: 390, height: 800 } })
  await field(page, 'Find a student or team').fill('200')
  await tap(page, 'Move Student 200')
  await radio(page, /Team 39/).click()
  await expect(text(page, '6 students')).toBeVisible()
})
