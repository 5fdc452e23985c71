import { createApi, hasCode, type Api, type Transport } from '@classround/core'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react'
import { watchPresence } from '../device/presence'
import { writeVault } from '../storage/vault'
import { forgetPerson, type Session, type StudentSession } from './session'
import { send } from './transport'

interface Visit {
  /** Counts sign-ins and sign-outs. Nothing on screen or in memory survives a change of it. */
  number: number
  session: Session | null
  /** Whose session the server has just ended. */
  expired?: Session['role']
}

interface SessionTools extends Visit {
  api: Api
  /** The same calls, each resolving once what is on screen has been fetched again. */
  refreshing: Api
  /** False once this session has ended, when nothing more may be stored for it. */
  isCurrent: () => boolean
  begin: (session: Session) => Promise<void>
  end: () => Promise<void>
}

const SessionContext = createContext<SessionTools | null>(null)

export const useSession = (): SessionTools => use(SessionContext)!
export const useStudent = (): StudentSession => useSession().session as StudentSession

const newQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Calls fail at once when offline, rather than waiting unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && hasCode(error, 'network', 'unavailable'),
        retryDelay: 500,
      },
    },
  })

function toolsFor(
  visit: Visit,
  queries: QueryClient,
  setVisit: (visit: Visit) => void,
): SessionTools {
  const { session } = visit
  let current = true
  const leave = async (next: Omit<Visit, 'number'>): Promise<void> => {
    current = false
    await forgetPerson()
    if (next.session) {
      // If the token cannot be stored, the session still lasts until the app closes.
      await writeVault(JSON.stringify(next.session)).catch(() => {})
    }
    setVisit({ ...next, number: visit.number + 1 })
  }
  const watched: Transport = async (request) => {
    const answer = await send(request)
    if (answer.status === 401 && session && current)
      await leave({ session: null, expired: session.role })
    return answer
  }
  const api = createApi(watched, session?.token)
  return {
    ...visit,
    api,
    refreshing: createApi(async (request) => {
      const answer = await watched(request)
      // After a refusal too: it usually means that the screen is out of date.
      await queries.invalidateQueries()
      return answer
    }, session?.token),
    isCurrent: () => current,
    begin: (next) => leave({ session: next }),
    async end() {
      const left = leave({ session: null })
      // Not awaited: signing out of a shared device must work offline.
      void (session?.role === 'teacher' ? api.teacherSignOut() : api.studentSignOut()).catch(
        () => {},
      )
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
  const [visit, setVisit] = useState<Visit>({ number: 0, session: restored })
  const { queries, tools } = useMemo(() => {
    const client = newQueryClient()
    return { queries: client, tools: toolsFor(visit, client, setVisit) }
  }, [visit])
  useEffect(watchPresence, [])
  useEffect(() => () => queries.clear(), [queries])
  return (
    <QueryClientProvider key={visit.number} client={queries}>
      <SessionContext value={tools}>{children}</SessionContext>
    </QueryClientProvider>
  )
}
