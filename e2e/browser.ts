import type { Locator, Page } from '@playwright/test'
import type { Classroom } from '../server/src/testing/classroom'

// Earlier screens stay in the page, hidden, and a sheet comes after the screen under it.
export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).last()
export const radio = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true }).last()
export const field = (page: Page, name: string): Locator =>
  page
    .getByLabel(name, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
export const text = (page: Page, content: string | RegExp): Locator =>
  page.getByText(content).filter({ visible: true }).first()

export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).click()
}

/** No timer that is set from now on fires, until the page is loaded again. */
export const stopTimers = (page: Page): Promise<void> =>
  page.evaluate(() => void Object.assign(window, { setTimeout: () => 0 }))

export const periodPath = ({
  classId,
  periodId,
}: Pick<Classroom, 'classId' | 'periodId'>): string =>
  `/teacher/classes/${classId}/periods/${periodId}`

/** Opens an address with a session already stored, as a returning visitor has. */
export async function openAs(
  page: Page,
  url: string,
  session: object,
  theme = 'system',
): Promise<void> {
  const stored = { 'classround-session.1': session, 'classround.1.preference.theme': theme }
  const entries = JSON.stringify(Object.entries(stored))
  await page.addInitScript(`if (!sessionStorage.seeded) {
    sessionStorage.seeded = true
    for (const [key, value] of ${entries}) localStorage.setItem(key, JSON.stringify(value))
  }`)
  await page.goto(url)
}

export function studentSession({ seats }: Classroom, seat: number): object {
  const { token, id, displayName } = seats[seat]!
  return { role: 'student', token, studentId: id, name: displayName, className: '8B Science' }
}
