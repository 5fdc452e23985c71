import { readFileSync, rmSync } from 'node:fs'
import { test as base, expect } from '@playwright/test'
import { setUpClassroom } from '../server/src/testing/classroom'
import { launchServer, scratchFolder } from '../server/src/testing/process'
import { button, field, openAs, radio, studentSession, tap } from './browser'

export * from './browser'
export { expect }

export const test = base.extend({
  // The built package, as `start` runs it.
  server: [
    async ({}, use) => {
      const dataDir = scratchFolder()
      const server = await launchServer({ DATA_DIR: dataDir }, [], ['dist/cli.js'])
      await use({ ...server, dataDir })
      await server.stop()
      rmSync(dataDir, { recursive: true })
    },
    { scope: 'worker' },
  ],

  /** Opens a browser of its own. Any script error, policy violation or other origin fails the test. */
  device: async ({ browser, server }, use) => {
    const [contexts, faults] = [[], []]
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options })
      contexts.push(context)
      context.on('weberror', (error) => faults.push(error.error().message))
      context.on(
        'console',
        (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
      )
      context.on(
        'request',
        (request) => new URL(request.url()).origin !== server.url && faults.push(request.url()),
      )
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(faults).toEqual([])
  },

  classroom: ({ server, device }, use) =>
    use(async (options) => {
      const room = await setUpClassroom(server.client, options)
      const open = async (path, session, { theme, ...context } = {}) => {
        const page = await device(context)
        await openAs(page, path, session, theme)
        return page
      }
      return Object.assign(room, {
        asTeacher: (path, settings) =>
          open(
            path,
            { role: 'teacher', token: room.token, teacherId: room.rubric.teacherId },
            settings,
          ),
        asStudent: (seat, path = '/student', settings) =>
          open(path, studentSession(room, seat), settings),
      })
    }),
})

export async function signUp(page) {
  await page.goto('/')
  await tap(page, "I'm a teacher")
  await radio(page, "I'm new here").click()
  await field(page, 'Your name').fill('Ms Lund')
  await field(page, 'Email').fill(`${crypto.randomUUID()}@school.example`)
  await field(page, 'Password').fill('correct horse')
  await tap(page, 'Create account')
}

export async function enterCode(page, code) {
  await field(page, 'Access code').fill(code)
  await tap(page, 'Continue')
}

export async function score(page, scores = { Listening: 4, Effort: 2 }) {
  for (const [title, value] of Object.entries(scores))
    await radio(page, new RegExp(`^${title}: ${value}\\b`)).click()
}

export async function chooseFile(page, content, name = 'roster.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /^Choose (the corrected )?file$/),
  ])
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

export async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()])
  return { name: file.suggestedFilename(), content: readFileSync(await file.path(), 'utf8') }
}

/** The document that Print hands to the browser. */
export async function printed(page) {
  await tap(page, 'Print')
  return page.frameLocator('iframe').locator('body')
}
