import { useEffect } from 'react'

/** A browser may have no wake lock or refuse it, and drops it whenever the tab is hidden. */
export function useKeepAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined
    const release = (): void => void lock?.then((held) => held?.release())
    function ask(): void {
      release()
      lock = navigator.wakeLock?.request('screen').catch(() => undefined)
    }
    ask()
    document.addEventListener('visibilitychange', ask)
    return () => {
      document.removeEventListener('visibilitychange', ask)
      release()
    }
  }, [])
}
