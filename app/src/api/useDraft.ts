import { useMemo } from 'react'
import { useToast } from '../ui/Toasts'
import { useSession } from './SessionProvider'

export interface Draft<T> {
  /** What was stored when the form opened. */
  restored: T | undefined
  keep: (value: T) => void
  discard: () => void
}

/** Unsent work that survives a restart, until it is discarded or its owner signs out. */
export function useDraft<T>(key: string): Draft<T> {
  const { area } = useSession()
  const toast = useToast()

  return useMemo(() => {
    const warn = (): void => toast('This device could not store your draft. Keep the app open.')
    return {
      restored: area.read<T>(key),
      keep: (value) => void area.write(key, value).catch(warn),
      discard: () => void area.remove(key).catch(() => {}),
    }
  }, [key, area, toast])
}
