import { createRoot } from 'react-dom/client'
import type { Session } from '../src/api/session'
import { forms } from '../src/navigation/screenTable'
import { Root } from '../src/Root'
import { handOver } from './handOver'

export function start(session: Session | null): void {
  const root = document.getElementById('root')!
  handOver(document.getElementById('first')!, root)
  createRoot(root).render(<Root session={session} />)
  // Browsers allow a worker only under a certificate that they trust.
  forms
    .preload()
    .then(() => navigator.serviceWorker?.register('/worker.js'))
    .catch(() => {})
}
