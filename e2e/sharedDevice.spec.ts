import { button, expect, field, score, tap, test, text } from './fixtures'

test('signing out counts and removes a draft that another tab wrote', async ({ classroom }) => {
  const room = await classroom()
  const first = await room.asStudent(0)
  await expect(text(first, '0 of 3 done')).toBeVisible()
  const second = await first.context().newPage()
  await second.goto('/student')
  await tap(second, 'Rate classmates', 'Start rating')
  await score(second)
  await second.close()

  await tap(first, 'Sign out')
  await expect(text(first, '1 draft that was not sent')).toBeVisible()
  await tap(first, 'Sign out and discard')
  await expect(text(first, 'I have a code')).toBeVisible()
  expect(await first.evaluate(() => Object.keys(localStorage))).toEqual([
    'classround.1.preference.theme',
  ])
})

test('a used reset link says so at once, and offers a new one', async ({ device }) => {
  const page = await device()
  await page.goto('/teacher/new-password?token=used')
  await expect(text(page, 'This link no longer works')).toBeVisible()
  await tap(page, 'Get a new link')
  await field(page, "Your account's email").fill('lund@school.example')
  await expect(button(page, 'Send reset link')).toBeEnabled()
})
