import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setUpClassroom } from '../server/src/testing/classroom'
import { launchServer } from '../server/src/testing/process'
import { button, expect, field, openAs, radio, score, tap, test as base, text } from './fixtures'

/** Turns a copy of the web build into another build, in which every script has a new name. */
function rebuild(web) {
  const build = readFileSync(join(web, 'build.txt'), 'utf8')
  const renamed = (content) => content.replace(/(-\w{8})\.js/g, '$1b.js').replaceAll(build, 'next')
  for (const name of readdirSync(web, { recursive: true })) {
    if (!/\.(js|html|txt|br|gz)$/.test(name)) continue
    const content = readFileSync(join(web, name), 'utf8')
    rmSync(join(web, name))
    if (!/\.(br|gz)$/.test(name)) writeFileSync(join(web, renamed(name)), renamed(content))
  }
}

const test = base.extend({
  /** A class on a server of its own, which can be stopped and upgraded. */
  school: async ({}, use, { outputDir }) => {
    cpSync('dist', join(outputDir, 'dist'), { recursive: true })
    const start = (PORT) =>
      launchServer({ DATA_DIR: join(outputDir, 'data'), PORT }, [], [`${outputDir}/dist/cli.js`])
    let server = await start('0')
    await use({
      ...(await setUpClassroom(server.client)),
      url: server.url,
      stop: () => server.stop(),
      async upgrade() {
        await server.stop()
        rebuild(join(outputDir, 'dist/web'))
        server = await start(new URL(server.url).port)
      },
    })
    await server.stop()
  },
})

const keptFiles = (page) =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    const requests = await Promise.all(stores.map((store) => store.keys()))
    return requests.flat().map(({ url }) => new URL(url).pathname)
  })
const buildOf = (page) => page.locator('meta[name=build]')
const returnTo = (page) =>
  Promise.all([
    page.waitForResponse('**/site'),
    page.evaluate(() => dispatchEvent(new Event('visibilitychange'))),
  ])

async function startDraft(page, school) {
  await page.goto(school.seats[0].joinLink)
  await tap(page, 'Rate classmates', /^Ines Vale/)
  await score(page)
  await field(page, 'Comment (optional)').fill('Half a thought')
  await keptFiles(page)
}

async function expectDraft(page) {
  await expect(field(page, 'Comment (optional)')).toHaveValue('Half a thought')
  await expect(radio(page, /^Listening: 4\b/)).toBeChecked()
}

test('the app opens and reloads with no network, with the list and drafts', async ({
  school,
  page,
  context,
}) => {
  await startDraft(page, school)
  const kept = await keptFiles(page)
  expect(kept.filter((path) => !path.startsWith('/assets/'))).toEqual(['/student.html'])
  expect(kept.join()).not.toMatch(/everyday|editor|importers/)

  await school.stop()
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache')
  await context.setOffline(true)
  await page.reload()
  await expectDraft(page)
  await page.goto(school.url)
  await tap(page, 'Rate classmates')
  await expect(text(page, /^Offline\./)).toBeVisible()
  await expect(button(page, /^Ines Vale.*Draft kept/)).toBeVisible()
})

test('the browser can install it', async ({ playwright, launchOptions, server }) => {
  const folder = test.info().outputPath('profile')
  const profile = await playwright.chromium.launchPersistentContext(folder, launchOptions)
  const [page] = profile.pages()
  await page.goto(`${server.url}/student`)
  const session = await profile.newCDPSession(page)
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] })
  expect(JSON.parse((await session.send('Page.getAppManifest')).data).display).toBe('standalone')
  await profile.close()
})

test('an open tab takes an upgrade once its form is left, and keeps the draft', async ({
  school,
  page,
}) => {
  await startDraft(page, school)
  await school.upgrade()
  await returnTo(page)
  await page.waitForTimeout(1500)
  await expect(buildOf(page)).not.toHaveAttribute('content', 'next')
  await expectDraft(page)

  await tap(page, 'Back')
  await expect(buildOf(page)).toHaveAttribute('content', 'next')
  await tap(page, /^Ines Vale/)
  await expectDraft(page)
})

test('an installed copy opens the new build, and then keeps that one', async ({
  school,
  page,
  context,
}) => {
  await startDraft(page, school)
  await page.close()
  await school.upgrade()
  const reopened = await context.newPage()
  await reopened.goto(school.url)
  await expect(buildOf(reopened)).toHaveAttribute('content', 'next')
  await expect.poll(async () => (await keptFiles(reopened)).join()).not.toMatch(/-\w{8}\.js/)

  await school.stop()
  await reopened.reload()
  await expect(buildOf(reopened)).toHaveAttribute('content', 'next')
  await tap(reopened, 'Rate classmates', /^Ines Vale/)
  await expectDraft(reopened)
})

test('a screen whose file went with the upgrade still opens', async ({ school, page }) => {
  const session = { role: 'teacher', token: school.token, teacherId: school.rubric.teacherId }
  await openAs(page, `${school.url}/teacher/classes/${school.classId}`, session)
  await keptFiles(page)
  await school.upgrade()
  await tap(page, 'Import CSV')
  await expect(button(page, 'Choose file')).toBeVisible()
  await expect(buildOf(page)).toHaveAttribute('content', 'next')
})
