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
import {
  forgetSession,
  personalArea,
  storeSession,
  type Session,
  type StudentSession,
} from './session'
import { send } from './transport'
import { writersFor, type Call, type Writer } from './writer'

interface SessionState {
  /** Counts sign-ins and sign-outs. Nothing on screen or in memory survives a change of it. */
  generation: number
  session: Session | null
  /** Whose session the server has just ended, and the call that it turned away. */
  expired?: { role: Session['role']; during: EndpointName }
}

interface SessionTools extends SessionState {
  /** This person's drafts and cached answers. It takes nothing more once the session has ended. */
  area: StoreArea
  begin: (session: Session) => Promise<void>
  end: () => Promise<void>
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
  setState: (state: SessionState) => void,
): SessionTools & Connection {
  const { session } = state
  let current = true
  async function leave(next: Omit<SessionState, 'generation'>, signedOut?: Session): Promise<void> {
    current = false
    await forgetSession(signedOut)
    if (next.session) await storeSession(next.session)
    setState({ ...next, generation: state.generation + 1 })
  }

  const transport = withConditionalReads(send)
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
  return {
    ...state,
    ...{ area, call, cache },
    newWriter: writersFor(call, cache),
    begin: (next) => leave({ session: next }),
    async end() {
      const left = leave({ session: null }, session!)
      // Not awaited: signing out of a shared device must work offline.
      call(`${session!.role}SignOut`, []).catch(() => {})
      await left
    },
  }
}

export function SessionProvider({
  restored,
  children,
}: {
  restored: Session | null
  children: ReactNode
}): ReactNode {
  const [state, setState] = useState<SessionState>({ generation: 0, session: restored })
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
