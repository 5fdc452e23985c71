// Takes the README's screenshots from the demo.
import { chromium } from '@playwright/test'
import { button, openAs, periodPath } from '../e2e/browser'
import { launchServer } from '../server/src/testing/process'
import { CHROMIUM } from './chromium'

const demo = await launchServer({}, ['demo'], ['dist/cli.js'])
const browser = await chromium.launch(CHROMIUM)
try {
  const [, email = '', password = ''] = /Teacher +(\S+) +password (\S+)/.exec(demo.output()) ?? []
  const { token } = await demo.client().signIn({ email, password })
  const teacher = demo.client(token)
  const classId = (await teacher.listClasses())[0]!.id
  const [open, released] = (await teacher.listPeriods(classId)).map(({ id }) =>
    periodPath({ classId, periodId: id }),
  )
  const shots = [
    ['rubric', 'light', '/teacher/rubrics/editor?starter=teamwork'],
    ['monitor', 'emerald', open],
    ['report', 'dark', `${released}/report`],
  ]
  for (const [name, theme, path] of shots) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      reducedMotion: 'reduce',
    })
    await openAs(page, demo.url + path, { role: 'teacher', token }, theme)
    await button(page, /^(Save rubric|Close period|Download CSV)$/).waitFor()
    // The chart and the ring settle a frame after they are measured.
    await page.waitForTimeout(500)
    await page.screenshot({ path: `docs/images/${name}.png` })
  }
} finally {
  await browser.close()
  await demo.stop()
}
