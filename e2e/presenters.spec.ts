import { audit, LOOKS } from './audit'
import { button, expect, field, periodPath, radio, tap, test, text } from './fixtures'

const LONG = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh'
const NAMES = ['Adam Rask', 'Bram Oyelaran', 'Ines Vale', 'Kesia Lund', LONG, 'Noor Haddad']

const toCome = async ({ teacher, periodId }) =>
  (await teacher.getProgress(periodId)).presenters
    .filter(({ talk }) => talk === 'to_come')
    .map(({ displayName }) => displayName)

for (const { name, settings } of LOOKS) {
  test(`talks are ordered, led and projected: ${name}`, async ({ classroom }) => {
    const room = await classroom({ draft: true, names: NAMES })
    const page = await room.asTeacher(`/teacher/classes/${room.classId}/periods/form`, settings)
    await field(page, 'Title').fill('Volcano talks')
    await radio(page, 'Presenters').click()
    await tap(page, `Options for ${LONG}`, 'Move to the top')
    await expect(page.getByRole('dialog')).toHaveCount(0)
    await audit(page, 'form')
    await tap(page, 'Save draft')
    await expect(text(page, `1. ${LONG}`)).toBeVisible()
    const periods = await room.teacher.listPeriods(room.classId)
    room.periodId = periods.find(({ mode }) => mode === 'presentations').id
    await room.teacher.setAttendance(room.periodId, { studentId: room.seats[0].id, absent: true })
    await page.reload()
    await expect(text(page, 'Cannot present: Adam Rask (absent)')).toBeVisible()
    await audit(page, 'draft')
    await tap(page, 'Start', 'Start now')
    await expect(page.getByRole('dialog')).toHaveCount(0)

    const projector = await room.asTeacher(`${periodPath(room)}/projector`, settings)
    await expect(text(projector, `First: ${LONG}`)).toBeVisible()
    await button(page, 'Next presenter').dblclick()
    await expect(text(page, '0 of 4 in')).toBeVisible()
    await audit(page, 'monitor')
    for (const giver of [2, 3]) await room.rate(giver, 4)
    await expect(projector.getByRole('img', { name: '2 of 4 ratings in' })).toBeVisible()
    await expect(text(projector, 'Next: Bram Oyelaran')).toBeVisible()
    await expect(projector.locator('body')).not.toContainText(/Adam|Ines|Kesia|Noor/)
    await audit(projector, 'projector')

    await expect(text(page, '2 of 4 in')).toBeVisible()
    await tap(page, 'Next presenter')
    await expect(text(page, 'Next: Ines Vale')).toBeVisible()
    await tap(page, 'Order of presenters')
    await expect(text(page, 'Talks given · 1')).toBeVisible()
    await audit(page, 'order')
    expect(await toCome(room)).toEqual(['Adam Rask', 'Ines Vale', 'Kesia Lund', 'Noor Haddad'])
  })
}

test('an order of 200 is dragged, searched and shuffled', async ({ classroom }) => {
  const room = await classroom({ size: 200, presenters: [...Array(200).keys()] })
  const page = await room.asTeacher(`${periodPath(room)}/presenters`, {
    viewport: { width: 390, height: 844 },
  })
  await page.getByTestId('handle-0').hover()
  const { x, y } = await page.getByTestId('handle-2').boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + 20, y + 40, { steps: 12 })
  await page.mouse.up()
  await expect.poll(async () => (await toCome(room)).indexOf('Adam Rask')).toBe(2)
  await audit(page, '200')

  await field(page, 'Find a presenter').fill('Student 199')
  await tap(page, 'Options for Student 199', 'Move to the top')
  await expect.poll(async () => (await toCome(room))[0]).toBe('Student 199')
  const before = await toCome(room)
  await tap(page, 'Shuffle')
  await expect.poll(() => toCome(room)).not.toEqual(before)
  await tap(page, 'Undo')
  await expect.poll(() => toCome(room)).toEqual(before)
})

test('a press on a presenter counts although the drag handles arrive during it', async ({
  classroom,
}) => {
  const room = await classroom({ draft: true, names: NAMES })
  const path = `/teacher/classes/${room.classId}/periods/form`
  const page = await room.asTeacher(path, { serviceWorkers: 'block' })
  await field(page, 'Title').waitFor()
  let letThrough
  const pressed = new Promise((resolve) => (letThrough = resolve))
  await page.route('**/assets/*.js', (route) => pressed.then(() => route.continue()))
  await radio(page, 'Presenters').click()
  await button(page, 'Options for Ines Vale').hover()
  await page.mouse.down()
  letThrough()
  await page.waitForTimeout(1500)
  await page.mouse.up()
  await expect(button(page, 'Move to the top')).toBeVisible()
  await expect(page.getByTestId('handle-0')).toBeAttached()
})
