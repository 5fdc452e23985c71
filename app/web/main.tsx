import '../src/noEval'
import { createRoot } from 'react-dom/client'
import { restoreSession } from '../src/api/session'
import { Root } from '../src/Root'
import { handOver } from './handOver'

const root = document.getElementById('root')!
handOver(document.getElementById('first')!, root)

void restoreSession().then((session) => createRoot(root).render(<Root session={session} />))
