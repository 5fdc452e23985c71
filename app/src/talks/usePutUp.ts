import { shownName, type PresenterProgress, type Progress } from '@classround/core'
import { useState } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { useToast } from '../ui/Toasts'
import { lineupOf } from './lineup'

/**
 * Puts a presenter up after the talk on screen, and after no other: if the order has moved on, by
 * another device or by a try whose answer was lost, it says who is up and changes nothing.
 */
export function usePutUp({ period }: Progress): {
  putUp: (presenter: PresenterProgress) => void
  busy: boolean
} {
  const { attempt } = useWriteActions()
  const readNow = useReadNow()
  const toast = useToast()
  const [busy, setBusy] = useState(false)
  const putUp = ({ id: presenterId }: PresenterProgress): void =>
    attempt(async (api) => {
      setBusy(true)
      try {
        const now = await readNow('getProgress', period.id)
        const { up } = lineupOf(now)
        if (up && now.period.turn !== period.turn) return toast(`${shownName(up)} is up now.`)
        await api.putUp(period.id, { presenterId })
      } finally {
        setBusy(false)
      }
    })
  return { putUp, busy }
}
