import { audit, LOOKS } from './audit'
import { button, expect, field, periodPath, radio, tap, test, text } from './fixtures'

const ARABIC = 'شرح واضح وعمل جيد.'
const WORDINGS = [
  'Explained the graph clearly',
  'Listened to everyone, and could share the writing more evenly next time so that we all get a turn',
  'Good pace',
]

/** 153 comments, of which two are flagged. */
async function closedPeriod(classroom) {
  const room = await classroom({ size: 14 })
  const special = { 1: 'You are useless', 2: 'Nice work, from Kesia', 3: ARABIC }
  const seats = [...room.seats.keys()]
  for (const target of seats.slice(0, 12)) {
    const givers = seats.filter((seat) => seat !== target).slice(target ? 0 : -10)
    await Promise.all(
      givers.map((giver, n) =>
        room.rate(
          giver,
          target,
          [3],
          (!target && special[n]) || `${WORDINGS[n % 3]} ${target}.${n}`,
        ),
      ),
    )
  }
  await room.teacher.closePeriod(room.periodId)
  return room
}

const toggles = (page) => page.getByRole('button', { name: /^(Hide|Approve): / })
const list = (page) =>
  page
    .locator('[tabindex="0"]:not(button)')
    .filter({ has: toggles(page) })
    .last()
/** The comments that can be seen, from the top. */
const inView = (page) =>
  toggles(page).evaluateAll((all) =>
    all
      .filter((toggle) => {
        const { x, y, width, height } = toggle.getBoundingClientRect()
        return toggle.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      })
      .map((toggle) => toggle.ariaLabel.replace(/^\w+: /, '')),
  )

for (const { name, settings } of LOOKS) {
  test(`the review and its questions are accessible: ${name}`, async ({ classroom }) => {
    const page = await (await closedPeriod(classroom)).asTeacher('/teacher', settings)
    await tap(page, /^8B Science/, 'Periods', /^Sprint 1/, 'Review comments', 'Start review')
    await tap(page, 'Hide: You are useless')
    await expect(text(page, '153 comments · 2 flagged · 1 hidden')).toBeVisible()
    await audit(page, 'review')
    await tap(page, 'Jump to a student')
    await audit(page, 'jump')
    await radio(page, /^Adam Rask/).click()
    await expect(toggles(page)).toHaveCount(10)
    await expect(text(page, ARABIC)).toHaveCSS('direction', 'rtl')
    await audit(page, 'one student')
    await tap(page, 'Done', 'Reopen')
    await expect(page.getByRole('dialog')).toContainText('Student 13, Student 14 are dropped')
    await audit(page, 'reopen')
    await tap(page, 'Cancel', 'Release')
    await expect(page.getByRole('dialog')).toContainText('1 flagged comment is about to go out')
    await audit(page, 'release')
    await tap(page, 'Look at it')
    await expect(toggles(page)).toHaveCount(2)
  })
}

test('pages load as she scrolls, and she keeps her place', async ({ classroom }) => {
  const room = await closedPeriod(classroom)
  await room.teacher.beginReview(room.periodId)
  const page = await room.asTeacher(periodPath(room), { viewport: { width: 390, height: 844 } })
  await tap(page, 'Review comments')
  await expect(async () => {
    await list(page).evaluate((scroller) => scroller.scrollBy(0, 400))
    expect((await inView(page)).join()).toMatch(/ 9\.\d/)
  }).toPass({ intervals: [50] })
  await page.waitForTimeout(300)
  const before = await inView(page)
  expect(before.length).toBeGreaterThan(6)

  await tap(page, `Hide: ${before[2]}`)
  await expect(button(page, `Approve: ${before[2]}`)).toBeVisible()
  const refreshed = page.waitForResponse((answer) => /"from"/.test(answer.request().postData()))
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  )
  await refreshed
  expect(await inView(page)).toEqual(before)

  const isBack = () =>
    expect.poll(async () => (await inView(page)).slice(0, 2)).toContain(before[0])
  await radio(page, 'Hidden').click()
  await expect(toggles(page)).toHaveCount(1)
  await radio(page, 'All').click()
  await isBack()
  await field(page, 'Search').fill('useless')
  await expect(toggles(page)).toHaveCount(1)
  await field(page, 'Search').fill('')
  await isBack()
  await tap(page, 'Done', 'Review comments')
  await isBack()
  await page.reload()
  await isBack()
  await tap(page, 'Go to the start')
  await expect(text(page, 'May be an insult')).toBeInViewport()
})
