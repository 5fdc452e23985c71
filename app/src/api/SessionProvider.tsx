import {
  createApi,
  DEVICE_HEADER,
  ENDPOINTS,
  hasCode,
  IDEMPOTENCY_HEADER,
  withConditionalReads,
} from '@classround/core'
import type { EndpointName } from '@classround/core'
import { QueryClientProvider } from '@tanstack/react-query'
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react'
import { watchPresence } from '../device/presence'
import { storeArea, type StoreArea } from '../storage/deviceStore'
import { createCache, type Cache } from './cache'
import { deviceId } from './deviceId'
import { currentServer, rememberServer } from './server'
import {
  forgetSession,
  personalArea,
  personOf,
  storeSession,
  type Session,
  type StudentSession,
} from './session'
import { sendTo } from './transport'
import { writersFor, type Call, type Writer } from './writer'

interface SessionState {
  /** Counts sign-ins and sign-outs. Nothing on screen or in memory survives a change of it. */
  generation: number
  /** The server's address, or empty while none has been chosen. */
  server: string
  session: Session | null
  /** Whose session the server has just ended, and the call that it turned away. */
  expired?: { role: Session['role']; during: EndpointName }
}

interface SessionTools extends SessionState {
  /** This person's drafts and cached answers. It takes nothing more once the session has ended. */
  area: StoreArea
  /** Signs out whoever else was signed in. */
  begin: (session: Session) => Promise<void>
  end: () => Promise<void>
  /** Signs out, and uses this server from now on. */
  moveTo: (server: string) => Promise<void>
}

/** For the hooks in this folder. Screens reach the server through those. */
interface Connection {
  call: Call
  cache: Cache
  newWriter: () => Writer
}

const SessionContext = createContext<(SessionTools & Connection) | null>(null)

export const useSession = (): SessionTools => use(SessionContext)!
export const useConnection = (): Connection => use(SessionContext)!
export const useStudent = (): StudentSession => useSession().session as StudentSession

function toolsFor(
  state: SessionState,
  setState: (change: (state: SessionState) => SessionState) => void,
): SessionTools & Connection {
  const { session } = state
  let current = true
  async function leave(
    next: Pick<SessionState, 'session' | 'expired'>,
    server?: string,
  ): Promise<void> {
    current = false
    const samePerson = session && next.session && personOf(session) === personOf(next.session)
    // Nobody is asked before an expiry, or before another teacher's reset link.
    const unasked = next.expired || next.session?.role === 'teacher'
    if (!samePerson) await forgetSession(unasked ? null : session)
    if (server) await rememberServer(server)
    if (next.session) await storeSession(next.session)
    setState(({ generation }) => ({ ...next, server: currentServer(), generation: generation + 1 }))
  }

  const transport = withConditionalReads(sendTo(state.server))
  const call: Call = async (name, args, key) => {
    const extra = {
      // A key that reached a log beside a submit would name its giver.
      ...(key && name !== 'submit' && { [IDEMPOTENCY_HEADER]: key }),
      ...(key && ENDPOINTS[name].role === 'anyone' && { [DEVICE_HEADER]: deviceId() }),
    }
    const api = createApi(
      (request) => transport({ ...request, headers: { ...request.headers, ...extra } }),
      ENDPOINTS[name].role === 'anyone' ? undefined : session?.token,
    )
    try {
      return await (api[name] as (...args: unknown[]) => Promise<unknown>)(...args)
    } catch (error) {
      // Our own word for it, and not a 401 from a proxy on the way.
      if (hasCode(error, 'no_session') && session && current)
        await leave({ session: null, expired: { role: session.role, during: name } })
      throw error
    }
  }

  const stored = session ? personalArea(session) : storeArea('2.visitor.')
  const area: StoreArea = {
    ...stored,
    write: async (key, value) => (current ? stored.write(key, value) : undefined),
  }
  const cache = createCache(area)
  async function changeTo(next: Session | null, server?: string): Promise<void> {
    const left = leave({ session: next }, server)
    // Not awaited: signing out of a shared device must work offline.
    if (session) call(`${session.role}SignOut`, []).catch(() => {})
    await left
  }
  return {
    ...state,
    ...{ area, call, cache },
    newWriter: writersFor(call, cache),
    begin: changeTo,
    end: () => changeTo(null),
    moveTo: (server) => changeTo(null, server),
  }
}

export function SessionProvider({
  restored,
  children,
}: {
  restored: Session | null
  children: ReactNode
}): ReactNode {
  const [state, setState] = useState<SessionState>({
    generation: 0,
    server: currentServer(),
    session: restored,
  })
  const tools = useMemo(() => toolsFor(state, setState), [state])
  const { queries } = tools.cache
  useEffect(watchPresence, [])
  useEffect(() => () => queries.clear(), [queries])
  return (
    <QueryClientProvider key={state.generation} client={queries}>
      <SessionContext value={tools}>{children}</SessionContext>
    </QueryClientProvider>
  )
}
