import { shownName, type Progress } from '@classround/core'
import { useState } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { useToast } from '../ui/Toasts'
import { lineupOf } from './lineup'

interface PutUp {
  /** With no id, whoever is next in the order as the server has it. */
  putUp: (id?: string, onDone?: () => void) => void
  busy: boolean
}

/**
 * Puts a presenter up after the talk on screen, and after no other. If another talk is on by now,
 * through another device or a try whose answer was lost, it says so and changes nothing.
 */
export function usePutUp(progress: Progress): PutUp {
  const { period } = progress
  const { attempt } = useWriteActions()
  const readNow = useReadNow()
  const toast = useToast()
  const [busy, setBusy] = useState(false)
  const putUp: PutUp['putUp'] = (id, onDone) =>
    attempt(async (api) => {
      setBusy(true)
      toast(undefined)
      try {
        const { up, next } = lineupOf(await readNow('getProgress', period.id))
        if (up?.id !== lineupOf(progress).up?.id)
          return toast(`${up ? shownName(up) : 'Nobody'} is up now.`)
        const presenterId = id ?? next?.id
        if (!presenterId) return toast('Nobody is left to present.')
        await api.putUp(period.id, { presenterId })
        onDone?.()
      } finally {
        setBusy(false)
      }
    })
  return { putUp, busy }
}
