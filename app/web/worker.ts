// Lets the app open with no network. It keeps the student's part of the app, and never an answer.
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'
import { registerRoute } from 'workbox-routing'
import { pageFor } from '../../core/src/webPages'

declare const KEPT_FILES: PrecacheEntry[]
declare const OFFLINE_PAGE: string
declare function skipWaiting(): Promise<void>

const PATIENCE_MS = 3000

/** The server's page if it comes soon, so that a reload always brings the server's build. */
async function openPage({ request }: { request: Request }): Promise<Response> {
  const fresh = fetch(request)
  const answer = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ])
  return answer && answer.status < 500 ? answer : ((await matchPrecache(OFFLINE_PAGE)) ?? fresh)
}

// Waiting for every tab to close would keep an old build on a laptop for a whole term.
void skipWaiting()
precacheAndRoute(KEPT_FILES, { cleanURLs: false })
registerRoute(({ request, url }) => request.mode === 'navigate' && pageFor(url.pathname), openPage)
