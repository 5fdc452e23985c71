import { slowLine } from '../bench/slowLine'
import { button, expect, field, score, tap, test, text } from './fixtures'

const workerReady = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => {}))

/** Keeps the app's main script back until the returned function is called. */
async function holdApp(page) {
  const gate = {}
  const opened = new Promise((resolve) => (gate.open = resolve))
  await page.route('**/assets/start-*', (route) => opened.then(() => route.continue()))
  return gate.open
}

test("a student's whole first visit stays within 400 kB", async ({ classroom, server, page }) => {
  const { seats } = await classroom({ size: 30 })
  const line = await slowLine(server.url)
  const script = page.waitForResponse(/assets\/start-/)
  await page.goto(seats[0].joinLink.replace(server.url, line.url))
  await tap(page, 'Rate classmates', 'Start rating')
  await score(page)
  await tap(page, 'Submit', 'Yes, submit')
  await expect(text(page, '2 of 29')).toBeVisible()
  await workerReady(page)
  line.close()
  expect(line.received()).toBeLessThan(400_000)
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  })
})

test('a code typed and sent before the script arrives signs in', async ({ classroom, device }) => {
  const { seats } = await classroom()
  const page = await device()
  const release = await holdApp(page)
  const answer = await page.goto('/student', { waitUntil: 'commit' })
  expect(answer.headers()['content-security-policy']).toContain("script-src 'self';")
  await field(page, 'Access code').pressSequentially(seats[0].accessCode.toLowerCase())
  await tap(page, 'Continue')
  release()
  await expect(text(page, 'Signed in as Adam Rask')).toBeVisible()
})

test('typing goes on across the arrival of the script', async ({ classroom, device }) => {
  const [{ accessCode }] = (await classroom()).seats
  const page = await device()
  const release = await holdApp(page)
  await page.goto('/student', { waitUntil: 'commit' })
  await field(page, 'Access code').pressSequentially(accessCode.slice(0, 5))
  release()
  await expect(page.locator('#first')).toHaveCount(0)
  await page.keyboard.type(`${accessCode.slice(5)}\n`)
  await expect(text(page, 'Signed in as Adam Rask')).toBeVisible()
})

test('a download that is cut off says so, and can be tried again', async ({ classroom, page }) => {
  const { seats } = await classroom()
  await page.route('**/assets/start-*', (route) => route.abort())
  await page.goto(seats[0].joinLink)
  await expect(page).toHaveURL(/\/student$/)
  await page.unrouteAll()
  await page.getByRole('link', { name: 'This could not be loaded' }).click()
  await expect(text(page, 'Signed in as Adam Rask')).toBeVisible()
})

test('nothing waits for the fonts', async ({ device }) => {
  const page = await device()
  await page.route('**/*.woff2', () => {})
  await page.goto('/', { waitUntil: 'commit' })
  await tap(page, "I'm a teacher")
  await expect(button(page, 'Sign in')).toBeVisible()
})
