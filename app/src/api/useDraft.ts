import { focusManager } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useToast } from '../ui/Toasts'
import { useSession } from './SessionProvider'

const PAUSE_MS = 150

export interface Draft<T> {
  /** What was stored when the form opened. */
  restored: T | undefined
  keep: (value: T) => void
  /**
   * Storing is too slow to do between a key and its frame. This calls `store` at the next pause in
   * typing, or sooner if the page unloads or the app leaves the foreground.
   */
  atPause: (store: () => void) => void
  discard: () => void
}

/** Unsent work that survives a restart, until it is discarded or its owner signs out. */
export function useDraft<T>(key: string): Draft<T> {
  const { area } = useSession()
  const toast = useToast()

  return useMemo(() => {
    const warn = (): void => toast('This device could not store your draft. Keep the app open.')
    const pause = { cancel(): void {} }
    return {
      restored: area.read<T>(key),
      keep(value) {
        pause.cancel()
        area.write(key, value).catch(warn)
      },
      atPause(store) {
        pause.cancel()
        const now = (): void => {
          pause.cancel()
          store()
        }
        const timer = setTimeout(now, PAUSE_MS)
        const unsubscribe = focusManager.subscribe(now)
        pause.cancel = () => {
          clearTimeout(timer)
          unsubscribe()
        }
      },
      discard() {
        pause.cancel()
        area.remove(key).catch(() => {})
      },
    }
  }, [key, area, toast])
}
