import {
  button,
  chooseFile,
  download,
  enterCode,
  expect,
  field,
  printed,
  radio,
  score,
  signUp,
  tap,
  test,
  text,
} from './fixtures'

const NAMES = ['Adam Rask', 'Bram Oyelaran', 'Ines Vale', 'Zoë Núñez']

test('a teacher and four students go from sign-up to released results', async ({ device }) => {
  test.slow()
  const teacher = await device()
  await teacher.addInitScript(() => {
    Object.assign(window, { taps: 0, fields: new Set() })
    addEventListener('pointerdown', () => window.taps++, true)
    addEventListener(
      'input',
      ({ target }) => target.type !== 'file' && window.fields.add(target),
      true,
    )
  })

  await test.step('set-up takes at most 20 taps and 6 fields', async () => {
    await signUp(teacher)
    await tap(teacher, 'New class')
    await field(teacher, 'Class name').fill('8B Science')
    await tap(teacher, 'Save class', /^8B Science/, 'Import CSV')
    await chooseFile(teacher, NAMES.join('\n'))
    await tap(teacher, 'Add 4 students', 'Done', 'Periods', 'New period')
    await field(teacher, 'Title').fill('Sprint 1')
    await tap(teacher, 'Choose a rubric', /^Teamwork/)
    await expect(button(teacher, /^Teamwork 1–5/)).toBeVisible()
    await tap(teacher, 'Save draft', 'Start', 'Start now')
    await expect(button(teacher, 'Close period')).toBeVisible()
    // One more tap picks the file.
    expect(await teacher.evaluate(() => [window.taps + 1, window.fields.size])).toEqual([18, 5])
  })

  await tap(teacher, 'Back', 'Back', 'Print codes')
  const cards = await printed(teacher)
  await expect(cards.locator('.name')).toHaveText(NAMES)
  const codes = await cards.locator('.code').allTextContents()
  await tap(teacher, 'Back', /^Sprint 1/)

  const shared = await device()
  await shared.goto('/student')
  for (const [seat, code] of codes.entries()) {
    await enterCode(shared, code)
    await tap(shared, 'Rate classmates', 'Start rating')
    for (const classmate of NAMES.filter((_, index) => index !== seat)) {
      await expect(shared.getByRole('heading', { name: classmate, level: 1 })).toBeVisible()
      await score(shared, { Contribution: seat + 2, Listening: 4, Reliability: 3, Respect: 5 })
      await field(shared, 'Comment (optional)').fill(`Note ${seat}`)
      await tap(shared, 'Submit', 'Yes, submit')
    }
    await expect(text(shared, 'All done.')).toBeVisible()
    await tap(shared, 'Sign out', 'I have a code')
  }

  await expect(text(teacher, 'Safe to close.')).toBeVisible()
  await tap(teacher, 'Close period', 'Close now', 'Review comments', 'Start review')
  await expect(text(teacher, '12 comments · 0 flagged · 0 hidden')).toBeVisible()
  await tap(teacher, 'Done', 'Release', 'Release now')
  await expect(teacher.getByRole('img', { name: 'Step 5 of 5' })).toBeVisible()
  await tap(teacher, 'Report')

  await test.step('report, CSV, sheet and the student agree to the digit', async () => {
    await expect(
      button(teacher, /^Bram Oyelaran, Total 3.87, Raters 3, Contribution 3.67/),
    ).toBeVisible()
    expect((await download(teacher, 'Download CSV')).content).toContain(
      'Bram Oyelaran,3,scored,3.67,4.00,3.00,5.00,3.87,77.40',
    )
    await tap(teacher, /^Bram Oyelaran, Total/, 'Print this sheet')
    const sheet = await printed(teacher)
    await expect(sheet).toContainText(/Weighted total 3\.87[^]*3\.67/)
    await expect(sheet).not.toContainText(/Adam|Ines|Zoë/)
    await enterCode(shared, codes[1])
    await tap(shared, 'Sprint 1')
    await expect(shared.getByRole('main')).toContainText(/3\.87[^]*3\.67[^]*3 comments/)
  })

  await test.step('a second period reuses the rubric', async () => {
    await tap(teacher, 'Dismiss', 'Back', 'Back', 'Back', 'Periods', 'New period')
    await field(teacher, 'Title').fill('Sprint 2')
    await radio(teacher, 'On').click()
    await tap(teacher, 'Save draft', 'Start', 'Start now')
    await expect(button(teacher, 'Close period')).toBeVisible()
    await tap(shared, 'Back')
    await expect(text(shared, '0 of 4 done')).toBeVisible()
  })
})
