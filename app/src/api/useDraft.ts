import { useMemo } from 'react'
import { useToast } from '../ui/Toasts'
import { useSession } from './SessionProvider'

const PAUSE_MS = 100

export interface Draft<T> {
  /** What was stored when the form opened. */
  restored: T | undefined
  keep: (value: T) => void
  /** The same, at the next pause: storing is too slow to do between a key and its frame. */
  keepSoon: (value: T) => void
  discard: () => void
}

/** Unsent work that survives a restart, until it is discarded or its owner signs out. */
export function useDraft<T>(key: string): Draft<T> {
  const { area } = useSession()
  const toast = useToast()

  return useMemo(() => {
    const warn = (): void => toast('This device could not store your draft. Keep the app open.')
    const pause: { timer?: ReturnType<typeof setTimeout> } = {}
    function keep(value: T): void {
      clearTimeout(pause.timer)
      area.write(key, value).catch(warn)
    }
    return {
      restored: area.read<T>(key),
      keep,
      keepSoon(value) {
        clearTimeout(pause.timer)
        pause.timer = setTimeout(() => keep(value), PAUSE_MS)
      },
      discard() {
        clearTimeout(pause.timer)
        area.remove(key).catch(() => {})
      },
    }
  }, [key, area, toast])
}
