// A few lines that arrive long before the app, and tend the first screen until it has.
import { PREFERENCES, STORE_ROOT, WEB_SESSION } from '../src/storage/keys'

const page = document.documentElement

addEventListener('click', ({ target }) =>
  (target as Element).closest('#first button')?.setAttribute('data-pressed', ''),
)
addEventListener('keydown', ({ target, key }) =>
  (target as Element).closest('#first input')?.toggleAttribute('data-pressed', key === 'Enter'),
)

// The line would be idle while the app starts up, so what it needs next is fetched then.
document.addEventListener(
  'load',
  ({ target }) =>
    (target as Element).matches('link[href*="/start-"]') &&
    document.head.append(document.querySelector('template')!.content),
  { capture: true },
)

document.addEventListener(
  'error',
  ({ target }) =>
    (target as Element).matches('script, [rel=modulepreload]') &&
    page.setAttribute('data-cut-off', ''),
  { capture: true },
)

page.toggleAttribute('data-signed-in', WEB_SESSION in localStorage)
page.dataset.look = JSON.parse(localStorage.getItem(`${STORE_ROOT}${PREFERENCES}theme`) ?? '""')
