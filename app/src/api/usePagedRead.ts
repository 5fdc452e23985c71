import type { Answer, Body } from '@classround/core'
import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useConnection } from './SessionProvider'
import { UNCACHED } from './useRead'

/** The reads that take `from` and answer with `next`. */
type PagedName = 'searchComments'

export type Pages<N extends PagedName> = InfiniteData<Answer<N>>

interface PagedRead<N extends PagedName> {
  query: UseInfiniteQueryResult<Pages<N>>
  /** Asks for the page after those that are here. */
  more: () => void
}

/** A long answer, a page at a time from `body.from`. A refresh reads the same stretch again. */
export function usePagedRead<N extends PagedName>(
  name: N,
  id: string,
  body: Body<PagedName>,
): PagedRead<N> {
  const { call } = useConnection()
  const query = useInfiniteQuery({
    ...UNCACHED,
    queryKey: [name, id, body],
    enabled: useIsFocused(),
    initialPageParam: body.from ?? null,
    getNextPageParam: ({ next }: Answer<N>) => next,
    queryFn: ({ pageParam }) =>
      call(name, [id, { ...body, from: pageParam ?? undefined }]) as Promise<Answer<N>>,
  })
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query
  const here = data?.pages.length ?? 0
  // A wish that stands, since a refresh may be under way and a write may cancel the fetch.
  const [wanted, setWanted] = useState(0)
  useEffect(() => {
    if (wanted > here && hasNextPage && !isFetching && !isError) void fetchNextPage()
  }, [wanted, here, hasNextPage, isFetching, isError, fetchNextPage])
  return { query, more: () => setWanted(here + 1) }
}
