import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { PASSWORD } from '../server/src/testing/classroom'
import {
  button,
  chooseFile,
  expect,
  field,
  periodPath,
  radio,
  score,
  tap,
  test,
  text,
} from './fixtures'

const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => !key.includes('preference')))

/** The server gets the next such request, and its answer never arrives. */
const loseAnswer = (page, pattern) =>
  page.route(pattern, (route) => route.fetch().then(() => route.abort()), { times: 1 })

test('a draft typed offline is back after a restart, and goes at sign-out', async ({
  classroom,
}) => {
  const room = await classroom()
  const page = await room.asStudent(0)
  await tap(page, 'Rate classmates', /^Ines/)
  await page.context().setOffline(true)
  await score(page)
  await field(page, 'Comment (optional)').fill('Half a thought')
  await expect(text(page, 'Offline')).toBeVisible()
  await expect(button(page, 'Submit')).toBeDisabled()
  expect(page.url()).not.toContain(room.seats[2].id)

  // The page itself loads, as an installed app does, but the server cannot be reached.
  await page.route('**/me/**', (route) => route.abort())
  await page.context().setOffline(false)
  await page.reload()
  await expect(field(page, 'Comment (optional)')).toHaveValue('Half a thought')
  await expect(radio(page, 'Listening: 4')).toBeChecked()
  await expect(page.getByRole('heading', { name: 'Ines Vale' })).toBeVisible()
  await tap(page, 'Sign out', 'Sign out and discard')
  await expect(button(page, 'I have a code')).toBeVisible()
  expect(await storedKeys(page)).toEqual([])
})

test('the form shows name and scores first, and a lost answer still counts once', async ({
  classroom,
}) => {
  const room = await classroom()
  const page = await room.asStudent(0)
  await tap(page, 'Rate classmates', 'Start rating', 'Submit')
  await expect(page.getByText('Choose a score.')).toHaveCount(2)
  await score(page)
  await tap(page, 'Submit')
  await expect(page.getByRole('dialog')).toContainText(
    /Submit for Bram Oyelaran\?.*Listening4Effort2/,
  )
  await loseAnswer(page, '**/submissions')
  await tap(page, 'Yes, submit', 'Retry')
  await expect(page.getByRole('heading', { name: 'Ines Vale' })).toBeVisible()
  await tap(page, 'Back')
  await expect(text(page, '1 of 3 done')).toBeVisible()
  expect((await room.teacher.getProgress(room.periodId)).received).toBe(1)
  expect((await storedKeys(page)).join()).not.toContain('draft')
})

test('an import flags duplicates, sends no other column, and a retry adds nobody twice', async ({
  classroom,
}) => {
  const room = await classroom({ draft: true })
  const page = await room.asTeacher(`/teacher/classes/${room.classId}/import`)
  await chooseFile(page, '8B,Ines,Ms Lund\n8B,Bram,Ms Lund')
  await expect(text(page, 'cannot be told from the others')).toBeVisible()
  await tap(page, 'Back')
  await chooseFile(page, 'name;email\nAdam Rask;adam@example.org\nNoor;noor@example.org')
  await tap(page, /^This is someone else/)
  await expect(text(page, 'already in the class')).toBeVisible()
  await loseAnswer(page, '**/classes/*/import')
  const [request] = await Promise.all([
    page.waitForRequest('**/classes/*/import'),
    tap(page, 'Add 2 students'),
  ])
  expect(request.postData()).not.toContain('@')
  await tap(page, 'Retry', 'Done')
  await expect(text(page, '6 students')).toBeVisible()
  await expect(text(page, 'Adam Rask (2)')).toBeVisible()
})

test('a teacher keeps up the roster and the class', async ({ classroom }) => {
  const room = await classroom({ draft: true })
  const page = await room.asTeacher(`/teacher/classes/${room.classId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  const code = room.seats[0].accessCode
  await tap(page, 'Copy code of Adam Rask')
  await expect(page.locator('body')).not.toContainText(code.slice(4))
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code)
  await tap(page, 'Reveal code of Adam Rask')
  await expect(text(page, code.slice(4))).toBeVisible()

  await tap(page, 'Add student')
  await field(page, "Student's name").fill('Noor')
  await field(page, "Student's name").press('Enter')
  await expect(text(page, 'Added Noor. Code:')).toBeVisible()
  await tap(page, 'Done', 'Actions for Noor', 'Edit name or ID')
  await field(page, 'Student ID (optional)').fill('0042')
  await tap(
    page,
    'Save',
    'Actions for Bram Oyelaran',
    'Disable code',
    'Disable',
    'Actions for Ines Vale',
    'Delete student and data',
    'Delete student',
  )
  await expect(page.getByRole('main')).toContainText(/4 students.*Bram.*Disabled.*Kesia.*Noor 0042/)
  await tap(page, 'Class actions', 'Archive')
  await expect(text(page, 'This class is archived.')).toBeVisible()
  await tap(page, 'Class actions', 'Delete class and data', 'Delete class')
  await expect(text(page, 'Create your first class')).toBeVisible()
})

test('reload and Back work, and a deep link has a way back', async ({ classroom }) => {
  const room = await classroom()
  const page = await room.asTeacher('/')
  await tap(page, /^8B Science/, 'Periods', /^Sprint 1/)
  await expect(page).toHaveURL(periodPath(room))
  await page.goBack()
  await expect(button(page, 'New period')).toBeVisible()
  await page.goForward()
  await page.reload()
  await expect(button(page, 'Close period')).toBeVisible()
  await page.goBack()
  await expect(button(page, 'New period')).toBeVisible()
  await page.goto(`${periodPath(room)}/report`)
  await tap(page, 'Back', 'Back', 'Back', 'Back')
  await expect(button(page, 'New class')).toBeVisible()
})

test("the browser's Back asks before dropping typed text", async ({ classroom }) => {
  const page = await (await classroom()).asTeacher('/teacher')
  await tap(page, 'New class')
  await field(page, 'Class name').fill('9A')
  await page.evaluate(() => history.back())
  await tap(page, 'Keep editing')
  await expect(field(page, 'Class name')).toHaveValue('9A')
  await tap(page, 'Back', 'Discard')
  await expect(button(page, 'New class')).toBeVisible()
})

test('a teacher resets a forgotten password, then deletes the account', async ({
  classroom,
  device,
  server,
}) => {
  const room = await classroom()
  const [elsewhere, page] = [await room.asTeacher('/teacher'), await device()]
  await page.goto('/teacher')
  for (const [email, error] of [
    ['nobody@school.example', 'Unknown email'],
    [room.email, 'Wrong password'],
  ]) {
    await field(page, 'Email').fill(email)
    await field(page, 'Password').fill(`not ${PASSWORD}`)
    await tap(page, 'Sign in')
    await expect(text(page, error)).toBeVisible()
  }
  await tap(page, 'Forgot your password?')
  await field(page, "Your account's email").fill(room.email)
  await tap(page, 'Send reset link')
  await expect(text(page, 'Ask whoever runs the server')).toBeVisible()
  const outbox = join(server.dataDir, 'outbox')
  const mail = readdirSync(outbox)
    .map((name) => readFileSync(join(outbox, name), 'utf8'))
    .find((body) => body.includes(room.email))
  await page.goto(/http\S+/.exec(mail)[0])
  await field(page, 'New password').fill('a new password')
  await tap(page, 'Save password')
  await expect(page).toHaveURL('/teacher')

  await tap(elsewhere, 'Rubrics')
  await expect(text(elsewhere, 'You have been signed out.')).toBeVisible()
  await expect(button(elsewhere, 'Sign in')).toBeVisible()
  await tap(page, 'Settings', 'Delete my account and data', 'Delete everything')
  await expect(button(page, "I'm a teacher")).toBeVisible()
  await expect(room.seats[0].api.myPeriods()).rejects.toMatchObject({ status: 401 })
})

test('a teacher changes her name and password, even when the answer is lost', async ({
  classroom,
  server,
}) => {
  const room = await classroom()
  const page = await room.asTeacher('/teacher/settings')
  await tap(page, 'Change name')
  await field(page, 'Your name').fill('Dr Lund')
  await tap(page, 'Save')
  await expect(text(page, 'Dr Lund')).toBeVisible()

  await tap(page, 'Change password')
  await field(page, 'Current password').fill('a guess')
  await field(page, 'New password').fill('a new password')
  await tap(page, 'Save password')
  await expect(text(page, 'That is not your current password.')).toBeVisible()
  await field(page, 'Current password').fill(PASSWORD)
  await page.route('**/account/password', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await tap(page, 'Save password', 'Retry')
  await expect(text(page, 'Your password has been changed.')).toBeVisible()
  const session = await server.client().signIn({ email: room.email, password: 'a new password' })
  expect(session.teacherId).toBe(room.rubric.teacherId)
})
