import { hasCode, type Answer, type CallArgs, type ReadName } from '@classround/core'
import { QueryClient } from '@tanstack/react-query'
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client'
import type { PersistedQuery } from '@tanstack/react-query-persist-client'
import type { StoreArea } from '../storage/deviceStore'

/** Kept on the device, so that a student's list and form open offline after a restart. */
const KEPT_OFFLINE: ReadName[] = ['myHome', 'myPeriod']
/** Raise this when the answer of one of them changes shape. */
const SHAPES = '2'

/** One person's answers from the server. */
export interface Cache {
  queries: QueryClient
  /** Changes an answer that is cached, if there is one. */
  update<N extends ReadName>(
    name: N,
    args: CallArgs<N>,
    change: (answer: Answer<N>) => Answer<N>,
  ): void
  /** Resolves once those of them that are on screen have been fetched again. */
  refresh(names: ReadName[]): Promise<unknown>
}

export function createCache(area: StoreArea): Cache {
  const queries = new QueryClient({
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
  const persister = createQueryPersister<PersistedQuery>({
    prefix: 'answer',
    buster: SHAPES,
    maxAge: Infinity,
    serialize: (query) => query,
    deserialize: (query) => query,
    storage: {
      getItem: area.read,
      // Only a convenience: without it the screen needs the network to open.
      setItem: (key, query) => area.write(key, query).catch(() => {}),
      removeItem: area.remove,
    },
  })
  for (const name of KEPT_OFFLINE)
    queries.setQueryDefaults([name], { persister: persister.persisterFn })

  return {
    queries,
    update(name, args, change) {
      const queryKey = [name, ...args]
      if (queries.getQueryData(queryKey) === undefined) return
      // An answer already on its way may be older.
      void queries.cancelQueries({ queryKey, exact: true })
      queries.setQueryData<Answer<typeof name>>(queryKey, (old) => change(old!))
      if (KEPT_OFFLINE.includes(name)) void persister.persistQueryByKey(queryKey, queries)
    },
    refresh: (names) =>
      queries.invalidateQueries({
        predicate: ({ queryKey }) => names.includes(queryKey[0] as ReadName),
      }),
  }
}
