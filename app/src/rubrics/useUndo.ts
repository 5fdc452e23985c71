import { useCallback, useEffect, useRef } from 'react'
import { useToast } from '../ui/Toasts'

/** Says what was done, with an Undo that does not outlive the editor. */
export function useUndo(): (done: string, undo: () => void) => void {
  const toast = useToast()
  const offered = useRef(false)
  useEffect(() => () => void (offered.current && toast(undefined)), [toast])
  return useCallback(
    (done, undo) => {
      offered.current = true
      toast(done, { label: 'Undo', onPress: undo })
    },
    [toast],
  )
}
