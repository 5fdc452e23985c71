// A few lines that arrive long before the app, and tend the first screen until it has.
import { PREFERENCES, STORE_ROOT, WEB_SESSION } from '../src/storage/keys'

addEventListener('click', ({ target }) =>
  (target as Element).closest('#first button')?.setAttribute('data-pressed', ''),
)
addEventListener('keydown', ({ target, key }) =>
  (target as Element).closest('#first input')?.toggleAttribute('data-pressed', key === 'Enter'),
)

const page = document.documentElement
page.toggleAttribute('data-signed-in', WEB_SESSION in localStorage)
page.dataset.look = JSON.parse(localStorage.getItem(`${STORE_ROOT}${PREFERENCES}theme`) ?? '""')
