import { plural } from '@classround/core'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { useToast } from '../ui/Toasts'

/** Asks about what is hidden by now, on any device, and unhides only that. */
export function useApproveAll(periodId: string): () => void {
  const { confirm, attempt } = useWriteActions()
  const readNow = useReadNow()
  const toast = useToast()
  return () =>
    attempt(async () => {
      const [{ hiddenIds: ids }, { state }] = await Promise.all([
        readNow('countComments', periodId),
        readNow('getPeriod', periodId),
      ])
      if (ids.length === 0) return toast('Every comment is approved.')
      const them = ids.length === 1 ? 'it' : 'them'
      confirm({
        title: `Unhide ${plural(ids.length, 'comment')}?`,
        body:
          state === 'released'
            ? `The results are out, so students can read ${them} at once.`
            : `Students will be able to read ${them} once the results are released.`,
        label: 'Unhide and approve',
        run: (api) => api.approveAll(periodId, { ids }),
      })
    })
}
