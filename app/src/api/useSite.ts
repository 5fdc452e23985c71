import type { Answer } from '@classround/core'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useConnection, useSession } from './SessionProvider'

/** What the server says of itself, kept current whichever screen is open. */
export function useSite(): UseQueryResult<Answer<'site'>> {
  const { call } = useConnection()
  return useQuery({
    queryKey: ['site'],
    queryFn: () => call('site', []) as Promise<Answer<'site'>>,
    enabled: !!useSession().server,
    refetchInterval: 60_000,
  })
}
