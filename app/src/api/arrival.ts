import { createApi } from '@classround/core'
import { dropCard, openedCard } from '../accounts/openedCard'
import { studentSession } from '../accounts/studentSession'
import { createCache } from './cache'
import { currentServer } from './server'
import { forgetSession, personalArea, restoreSession, storeSession, type Session } from './session'
import { sendTo } from './transport'

/** Stores a student's first answers on the device, where the app looks before it asks. */
async function fetchAhead(session: Session): Promise<void> {
  const api = createApi(sendTo(currentServer()), session.token)
  const { queries } = createCache(personalArea(session))
  const { periods } = await queries.fetchQuery({
    queryKey: ['myHome'],
    queryFn: () => api.myHome(),
  })
  for (const { id } of periods.filter(({ state }) => state === 'open'))
    await queries.fetchQuery({ queryKey: ['myPeriod', id], queryFn: () => api.myPeriod(id) })
}

/**
 * The session that a browser starts with. If nobody is signed in, a card's link is used while the
 * app downloads. Whatever goes wrong with it, the Join screen tries again and explains.
 */
export async function arrive(): Promise<Session | null> {
  const [restored, card] = [await restoreSession(), openedCard()]
  if (restored || !card) return restored
  try {
    const session = studentSession(await createApi(sendTo(currentServer())).enterCode(card))
    await forgetSession(null)
    await storeSession(session)
    dropCard(card)
    history.replaceState(null, '', '/student')
    fetchAhead(session).catch(() => {})
    return session
  } catch {
    return null
  }
}
