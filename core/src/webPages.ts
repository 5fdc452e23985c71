/** The web build's pages. Each starts the same app, and shows a first screen until it has arrived. */
export const WEB_PAGES = ['index', 'code', 'student', 'teacher'] as const
export type WebPage = (typeof WEB_PAGES)[number]

/** The page behind one of the web app's addresses. Any other path is not the app's. */
export function pageFor(path: string): WebPage | undefined {
  if (path === '/') return 'index'
  if (/^\/student(\/code)?\/?$/.test(path)) return 'code'
  return /^\/(student|teacher)(\/|$)/.exec(path)?.[1] as WebPage | undefined
}
