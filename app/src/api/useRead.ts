import type { Answer, CallArgs, EndpointName } from '@classround/core'
import { useIsFocused } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import { belongings } from '../storage/deviceStore'
import { useSession } from './SessionProvider'

interface ReadOptions<T> extends Pick<
  UseQueryOptions<T>,
  'refetchInterval' | 'retry' | 'gcTime' | 'refetchOnWindowFocus' | 'refetchOnReconnect'
> {
  /** Keeps the answer on the device, so that the screen opens offline after a restart. */
  offline?: boolean
}

const cacheKey = (name: EndpointName, args: unknown[]): string => `answer.${name}.${args.join('.')}`

/** An endpoint's answer, fetched while the screen is in view and again on returning to it. */
export function useRead<N extends EndpointName>(
  name: N,
  args: CallArgs<N>,
  { offline, ...options }: ReadOptions<Answer<N>> = {},
): UseQueryResult<Answer<N>> {
  const { api, isCurrent } = useSession()
  const kept = (): { answer: Answer<N>; at: number } | undefined =>
    offline ? belongings.read(cacheKey(name, args)) : undefined
  const inView = useIsFocused()
  return useQuery<Answer<N>>({
    ...options,
    queryKey: [name, ...args],
    enabled: inView,
    // A covered screen catches up when it comes back.
    notifyOnChangeProps: inView ? undefined : [],
    initialData: () => kept()?.answer as Answer<N>,
    initialDataUpdatedAt: () => kept()?.at,
    async queryFn() {
      const answer = await (api[name] as (...args: CallArgs<N>) => Promise<Answer<N>>)(...args)
      if (offline && isCurrent()) keep(name, args, answer)
      return answer
    },
  })
}

function keep(name: EndpointName, args: unknown[], answer: unknown): void {
  // Only a convenience: without it the screen needs the network to open.
  belongings.write(cacheKey(name, args), { answer, at: Date.now() }).catch(() => {})
}

type Amend = <N extends EndpointName>(
  name: N,
  args: CallArgs<N>,
  change: (answer: Answer<N>) => Answer<N>,
) => void

/** Applies a write's known effect to a cached answer, instead of fetching it again. */
export function useAmend(): Amend {
  const queries = useQueryClient()
  return useCallback<Amend>(
    (name, args, change) => {
      const queryKey = [name, ...args]
      // An answer already on its way may be from before the write.
      void queries.cancelQueries({ queryKey })
      const answer = queries.setQueryData<Answer<typeof name>>(
        queryKey,
        (old) => old && change(old),
      )
      if (answer && belongings.read(cacheKey(name, args))) keep(name, args, answer)
    },
    [queries],
  )
}

/** A form takes its values once, so they must not come from an earlier visit's answer. */
export const FOR_EDITING = { gcTime: 0 }
