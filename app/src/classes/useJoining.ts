import { useSession } from '../api/SessionProvider'
import { useRead, useReadNow } from '../api/useRead'
import { joiningOf, type Joining } from './joining'

export function useJoining(): Joining | undefined {
  const { server } = useSession()
  const site = useRead('site', []).data
  return site && joiningOf(site, server)
}

/** For what is about to be handed out: a laptop's address can change. */
export function useJoiningNow(): () => Promise<Joining> {
  const { server } = useSession()
  const readNow = useReadNow()
  return async () => joiningOf(await readNow('site'), server)
}
