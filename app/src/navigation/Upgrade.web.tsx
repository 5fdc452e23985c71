import { NavigationContainerRefContext, usePreventRemoveContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, useRef } from 'react'
import { useSite } from '../api/useSite'
import { useIsBusy } from '../ui/useTask'

const LOOK_EVERY_MS = 500
const RETRY_MS = 60_000
const LAST_TRY = 'classround-upgrade'

const ownBuild = (): string | undefined =>
  document.querySelector<HTMLMetaElement>('meta[name=build]')?.content

const showsWork = (): boolean =>
  !!document.querySelector('[role=dialog], [role=status] button') ||
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(({ value }) => value)

/**
 * Reloads the page when the server has another build, once that would lose nothing: nothing is
 * unsaved or being sent, and the screen has not been touched since it opened.
 */
export function Upgrade(): null {
  const build = useSite().data?.webBuild
  const navigation = use(NavigationContainerRefContext)!
  const { preventedRoutes } = usePreventRemoveContext()
  const isBusy = useIsBusy()
  const touched = useRef<string>(undefined)

  useEffect(() => {
    const listening = new AbortController()
    for (const event of ['pointerdown', 'keydown', 'click'])
      addEventListener(event, () => (touched.current = navigation.getCurrentRoute()?.key), {
        capture: true,
        signal: listening.signal,
      })
    return () => listening.abort()
  }, [navigation])

  const reloadIfIdle = useEffectEvent(() => {
    const { key, params = {} } = navigation.getCurrentRoute()!
    const unsaved = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove)
    // The address does not say whose form is open.
    if (touched.current === key || 'targetId' in params || unsaved || isBusy() || showsWork())
      return
    // On a poor line, a reload may bring the kept build again.
    if (Date.now() - Number(sessionStorage.getItem(LAST_TRY)) < RETRY_MS) return
    sessionStorage.setItem(LAST_TRY, `${Date.now()}`)
    location.reload()
  })
  useEffect(() => {
    if (!build || build === (ownBuild() ?? build)) return
    const timer = setInterval(() => navigator.onLine && reloadIfIdle(), LOOK_EVERY_MS)
    return () => clearInterval(timer)
  }, [build])
  return null
}
