import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { text } from './browser'

/** Checks a loaded screen with axe and for sideways overflow, and keeps a picture of it. */
export async function audit(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible()
  await expect(text(page, 'Loading…')).toHaveCount(0)
  await page.screenshot({
    path: test.info().outputPath(`${name.replace(/\W+/g, '-').slice(-60)}.png`),
  })
  const { violations } = await new AxeBuilder({ page }).analyze()
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  )
  expect.soft(faults, name).toEqual([])
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)
  expect.soft(overflow, `${name} overflows`).toBe(0)
}

/** One look for each width, so that three runs cover them all. */
export const LOOKS = [
  ['light', 320],
  ['emerald', 390],
  ['dark', 1280],
].map(([theme, width]) => ({
  name: `${theme}, ${width} wide`,
  settings: {
    theme,
    viewport: { width, height: width > 700 ? 720 : 844 },
    reducedMotion: 'reduce',
  },
}))
