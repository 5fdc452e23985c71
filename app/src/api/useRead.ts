import type { Answer, CallArgs, ReadName } from '@classround/core'
import { useIsFocused } from '@react-navigation/native'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useConnection } from './SessionProvider'

interface ReadOptions<T> extends Pick<UseQueryOptions<T>, 'refetchInterval' | 'retry' | 'gcTime'> {
  skip?: boolean
}

/** An endpoint's answer, fetched while the screen is in view and again on returning to it. */
export function useRead<N extends ReadName>(
  name: N,
  args: CallArgs<N>,
  { skip, ...options }: ReadOptions<Answer<N>> = {},
): UseQueryResult<Answer<N>> {
  const { call } = useConnection()
  const inView = useIsFocused()
  return useQuery<Answer<N>>({
    ...options,
    queryKey: [name, ...args],
    enabled: inView && !skip,
    // A covered screen catches up when it comes back.
    notifyOnChangeProps: inView ? undefined : [],
    queryFn: () => call(name, args) as Promise<Answer<N>>,
  })
}

export type ReadNow = <N extends ReadName>(name: N, ...args: CallArgs<N>) => Promise<Answer<N>>

/** Asks the server, never the cache: for whatever is about to be printed, exported or confirmed. */
export function useReadNow(): ReadNow {
  const { call, cache } = useConnection()
  return useCallback<ReadNow>(
    async (name, ...args) => {
      const answer = (await call(name, args)) as Answer<typeof name>
      cache.update(name, args, () => answer)
      return answer
    },
    [call, cache],
  )
}

/** Not from an earlier visit's answer: a form takes its values once, and hidden text must not flash. */
export const UNCACHED = { gcTime: 0 }

/** Students wait on their screens for a period to start, change, close or be released. */
export const WATCHED = { refetchInterval: 8000 }
