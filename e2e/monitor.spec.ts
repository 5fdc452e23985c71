import { button, expect, field, periodPath, radio, score, tap, test, text } from './fixtures'

const rowNames = (page) =>
  page
    .getByRole('button', { name: / gave \d/ })
    .evaluateAll((rows) => rows.map((row) => row.innerText.match(/[A-Z]\w+/)[0]))

test('tiles hold still as polls land, until sorted again', async ({ classroom }) => {
  const room = await classroom()
  const page = await room.asTeacher(periodPath(room))
  const before = await button(page, /^Adam/).boundingBox()
  await room.rateAll()
  await room.join('Aaron New')
  await expect(button(page, /^Adam.*gave 3 of 4/)).toBeVisible()
  expect(await button(page, /^Adam/).boundingBox()).toEqual(before)
  expect(await rowNames(page)).toEqual(['Adam', 'Bram', 'Ines', 'Kesia', 'Aaron'])
  await tap(page, /^Sort again/)
  expect(await rowNames(page)).toEqual(['Aaron', 'Adam', 'Bram', 'Ines', 'Kesia'])
  await radio(page, /^Below 3/).click()
  expect(await rowNames(page)).toEqual(['Aaron'])
  await tap(page, /^Aaron/)
  await expect(page.getByRole('dialog')).toContainText(room.seats[4].accessCode.slice(4))
})

test('says "Reconnecting" when a poll hangs, and polls only while in view', async ({
  classroom,
}) => {
  const room = await classroom()
  const page = await room.asTeacher(periodPath(room))
  await expect(button(page, 'Close period')).toBeVisible()
  let polls = 0
  await page.route('**/progress', () => polls++)
  await expect(text(page, 'Reconnecting')).toBeVisible({ timeout: 12_000 })
  await expect(text(page, /Updated \d+ s ago/)).toBeVisible()

  await page.reload()
  await page.unrouteAll()
  await page.goto(periodPath(room))
  await tap(page, 'More actions', 'Report')
  await expect(text(page, 'Counts only while open')).toBeVisible()
  polls = 0
  page.on('request', (request) => request.url().endsWith('/progress') && polls++)
  await page.waitForTimeout(6000)
  expect(polls).toBe(0)
  await tap(page, 'Back')
  await expect.poll(() => polls, { timeout: 3000 }).toBe(1)
})

test('23:59 on 14 March 2027 in New York is 03:59 UTC, set the day before the clocks change', async ({
  classroom,
}) => {
  const room = await classroom({ draft: true })
  const page = await room.asTeacher('/teacher', { timezoneId: 'America/New_York' })
  await page.clock.setFixedTime('2027-03-13T15:00:00Z')
  await page.goto(periodPath(room))
  await tap(page, 'Edit')
  await radio(page, 'At a set time').click()
  await expect(field(page, 'Close date and time')).toHaveValue(/T23:59$/)
  await field(page, 'Close date and time').fill('2027-03-14T23:59')
  await tap(page, 'Save draft')
  await expect(text(page, /Closes Sun,? 14 Mar, 23:59/)).toBeVisible()
  expect((await room.teacher.getPeriod(room.periodId)).closesAt).toBe('2027-03-15T03:59:00.000Z')
})

test("counts down on the server's clock, extends in place, and projects no names", async ({
  classroom,
  server,
}) => {
  const room = await classroom({
    period: { closesAt: new Date(Date.now() + 25.9 * 60_000).toISOString() },
  })
  const page = await room.asTeacher('/teacher')
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000)
  await page.goto(periodPath(room))
  await expect(text(page, 'Closes in 25 min')).toBeVisible()
  await tap(page, 'Change time', '+ 10 min', 'Save close time')
  await expect(text(page, 'Closes in 35 min')).toBeVisible()
  await tap(page, 'Show on projector')
  await expect(text(page, `${server.url}/student`)).toBeVisible()
  await expect(page.getByRole('main')).not.toContainText(/Adam|Bram|Ines|Kesia/)
})

test('closing names who is short; a reopen after review takes scores only and keeps the draft', async ({
  classroom,
}) => {
  const room = await classroom()
  const student = await room.asStudent(0, `/student/periods/${room.periodId}/rate`)
  await score(student)
  await field(student, 'Comment (optional)').fill('Late remark')
  // The student's device hears nothing until it submits, so that no poll gives the news first.
  let deaf = true
  await student.route('**/me/periods/**', (route) => {
    deaf &&= !route.request().url().endsWith('/submissions')
    return deaf ? route.abort() : route.continue()
  })
  const page = await room.asTeacher(periodPath(room))
  await tap(page, 'Close period')
  await expect(page.getByRole('dialog')).toContainText(
    /4 students have fewer than 3.*Adam Rask \(0\)/,
  )
  await tap(page, 'Close now', /^Release, unavailable/)
  await expect(page.getByRole('dialog')).toContainText('Review the comments first.')
  await tap(page, 'Dismiss', 'Review comments', 'Start review')
  await expect(text(page, 'No comments to review')).toBeVisible()
  await tap(page, 'Done')
  await expect(button(page, 'Release')).toBeVisible()
  await tap(page, 'Reopen')
  await expect(page.getByRole('dialog')).toContainText('scores only')
  await tap(page, 'Reopen now')
  await expect(button(page, 'Close period')).toBeVisible()

  await tap(student, 'Submit', 'Yes, submit')
  await expect(text(student, 'reopened for scores only')).toBeInViewport()
  await expect(field(student, 'Comment (optional)')).toHaveValue('Late remark')
  await tap(student, 'Submit', 'Yes, submit')
  await expect(text(student, 'Submitted for Bram')).toBeVisible()
})

test("loading a closed period's comments address changes nothing", async ({ classroom }) => {
  const room = await classroom()
  const period = () => room.teacher.getPeriod(room.periodId)
  await room.teacher.closePeriod(room.periodId)
  const page = await room.asTeacher(`${periodPath(room)}/comments`)
  await expect(text(page, 'takes scores only')).toBeVisible()
  expect(await period()).toMatchObject({ reviewed: false, commentsClosed: false })
  await tap(page, 'Start review')
  await expect(text(page, 'No comments to review')).toBeVisible()

  await room.teacher.reopenPeriod(room.periodId)
  await room.teacher.closePeriod(room.periodId)
  await page.reload()
  await expect(button(page, 'Start review')).toBeVisible()
  expect(await period()).toMatchObject({ reviewed: false })
})

test("the browser's Back waits for a hide that is on its way", async ({ classroom }) => {
  const room = await classroom()
  for (const giver of [1, 2, 3]) await room.rate(giver, 0, [3], giver === 1 ? 'Rude' : undefined)
  await room.teacher.closePeriod(room.periodId)
  const page = await room.asTeacher(periodPath(room))
  const hiding = new Promise((resolve) => page.route(/\/comments\/[\da-f-]{36}$/, resolve))
  await tap(page, 'Review comments', 'Start review')
  await tap(page, /^Hide: /)
  await page.evaluate(() => history.back())
  await expect(text(page, 'Still saving')).toBeVisible()
  await (await hiding).continue()
  await tap(page, 'Release')
  await expect(page.getByRole('dialog')).toContainText('1 comment is hidden')
})
