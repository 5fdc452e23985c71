import { button, expect, field, periodPath, radio, tap, test, text } from './fixtures'

const NO_DATE = 'This date or time is incomplete, or does not exist.'

async function typeCloseDate(page, digits) {
  await field(page, 'Close date and time').click({ position: { x: 20, y: 20 } })
  await page.keyboard.type(digits)
}

test('a close date that does not exist or is half typed cannot be saved', async ({ classroom }) => {
  const room = await classroom({ draft: true })
  const closesAt = async () => (await room.teacher.getPeriod(room.periodId)).closesAt
  const page = await room.asTeacher(periodPath(room), { locale: 'en-US', timezoneId: 'UTC' })
  await tap(page, 'Edit')
  await radio(page, 'At a set time').click()
  await typeCloseDate(page, '02302127')
  await tap(page, 'Save draft')
  await expect(text(page, NO_DATE)).toBeInViewport()
  expect(await closesAt()).toBeNull()
  await typeCloseDate(page, '02282127')
  await expect(text(page, NO_DATE)).toHaveCount(0)
  await tap(page, 'Save draft', 'Start', 'Start now', 'Change time')
  expect(await closesAt()).toBe('2127-02-28T23:59:00.000Z')

  for (const spoil of [() => typeCloseDate(page, '0230'), () => page.keyboard.press('Backspace')]) {
    await field(page, 'Close date and time').fill('2127-03-01T10:00')
    await expect(text(page, NO_DATE)).toHaveCount(0)
    await spoil()
    await tap(page, 'Save close time')
    await expect(text(page, NO_DATE)).toBeInViewport()
    expect(await closesAt()).toBe('2127-02-28T23:59:00.000Z')
  }
  await tap(page, 'In 1 hour', 'Save close time')
  await expect(text(page, /Closes in (59 min|1 h)/)).toBeVisible()
})

test('names typed one after another on a slow line stay whole', async ({ classroom }) => {
  const room = await classroom({ size: 0, draft: true })
  const page = await room.asTeacher(`/teacher/classes/${room.classId}/add`)
  await page.route('**/students', (route) => setTimeout(() => route.continue(), 300))
  await field(page, "Student's name").click()
  await page.keyboard.type('Amy Pond\nRory Williams\nBo\nCy\n', { delay: 40 })
  await tap(page, 'Done')
  await expect(button(page, 'Actions for Cy')).toBeVisible()
  expect((await room.teacher.listStudents(room.classId)).map((s) => s.displayName)).toEqual([
    'Amy Pond',
    'Bo',
    'Cy',
    'Rory Williams',
  ])
})
