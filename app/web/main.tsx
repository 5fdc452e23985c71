import '../src/noEval'
import { createRoot } from 'react-dom/client'
import { openCard } from '../src/accounts/openedCard'
import { restoreSession } from '../src/api/session'
import { watchOpenedLinks } from '../src/device/openedLinks'
import { Root } from '../src/Root'
import { handOver } from './handOver'

watchOpenedLinks(openCard)

const root = document.getElementById('root')!
handOver(document.getElementById('first')!, root)

// Browsers allow this only under a certificate that they trust.
addEventListener('load', () => navigator.serviceWorker?.register('/worker.js').catch(() => {}))

void restoreSession().then((session) => createRoot(root).render(<Root session={session} />))
