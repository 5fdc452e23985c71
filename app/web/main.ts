// This much is small, so it is at work while the rest of the app is still on its way.
import { arrive } from '../src/api/arrival'
import { openCard } from '../src/accounts/openedCard'
import { watchOpenedLinks } from '../src/device/openedLinks'

watchOpenedLinks(openCard)
const session = arrive()

const start = async (): Promise<void> => (await import('./start')).start(await session)

// Starting holds the page up, so a sign-in screen is drawn first.
if (document.querySelector(':root:not([data-signed-in]) [data-signs-in]'))
  requestAnimationFrame(() => setTimeout(start))
else void start()
