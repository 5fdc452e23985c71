// Takes the README's screenshots from the demo.
import { chromium } from '@playwright/test'
import type { Period } from '../core/src'
import { openAs, periodPath } from '../e2e/browser'
import { launchServer } from '../server/src/testing/process'
import { CHROMIUM } from './chromium'

const demo = await launchServer({}, ['demo'], ['dist/cli.js'])
const browser = await chromium.launch(CHROMIUM)
try {
  const [, email = '', password = ''] = /Teacher +(\S+) +password (\S+)/.exec(demo.output()) ?? []
  const { token } = await demo.client().signIn({ email, password })
  const teacher = demo.client(token)
  const classId = (await teacher.listClasses())[0]!.id
  const periods = await teacher.listPeriods(classId)
  const pathOf = ({ id }: Period): string => periodPath({ classId, periodId: id })
  const withMode = (mode: Period['mode']): Period => periods.find((one) => one.mode === mode)!

  async function shoot(name: string, theme: string, path: string): Promise<void> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      reducedMotion: 'reduce',
    })
    await openAs(page, demo.url + path, { role: 'teacher', token }, theme)
    await page.waitForLoadState('networkidle')
    // The chart and the ring settle a frame after they are measured.
    await page.waitForTimeout(500)
    await page.screenshot({ path: `docs/images/${name}.png` })
  }
  await shoot('rubric', 'light', '/teacher/rubrics/editor?starter=teamwork')
  await shoot('monitor', 'emerald', pathOf(periods[0]!))
  await shoot('report', 'dark', `${pathOf(periods[1]!)}/report`)
  await shoot('teams', 'dark', `/teacher/classes/${classId}/teams`)
  await shoot('marks', 'light', `${pathOf(withMode('teams'))}/report/marks`)

  await teacher.closePeriod(periods[0]!.id)
  const [copy] = await teacher.copyPeriod(withMode('presentations').id, { classIds: [classId] })
  const { id } = await teacher.startPeriod(copy!.id)
  await teacher.putUp(id, { presenterId: (await teacher.getProgress(id)).presenters[0]!.id })
  for (const { accessCode } of (await teacher.listStudents(classId)).slice(3)) {
    const student = demo.client((await demo.client().enterCode({ code: accessCode })).token)
    const { targets, rubric } = await student.myPeriod(id)
    const scores = Object.fromEntries(rubric.criteria.map((one) => [one.id, rubric.scaleMax]))
    for (const target of targets) await student.submit(id, { targetStudentId: target.id, scores })
  }
  await shoot('talks', 'emerald', pathOf(copy!))
} finally {
  await browser.close()
  await demo.stop()
}
