import { plural, type CommentStatus } from '@classround/core'
import { useCallback, useState } from 'react'
import { useWriteActions } from '../api/useWrite'
import { useLeaveGuard } from '../ui/useLeaveGuard'

/** A choice that the server has not confirmed: on its way, or failed. */
export interface Unsaved {
  status: CommentStatus
  failure?: string
}

export interface Moderation {
  unsaved: Record<string, Unsaved | undefined>
  moderate: (id: string, status: CommentStatus) => void
  failed: number
  retryFailed: () => void
}

/** A comment shows as hidden only once the server has hidden it, and leaving waits for that. */
export function useModeration(): Moderation {
  const { attempt } = useWriteActions()
  const [unsaved, setUnsaved] = useState<Moderation['unsaved']>({})
  const moderate = useCallback<Moderation['moderate']>(
    (id, status) => {
      const note = (state?: Unsaved): void => setUnsaved((all) => ({ ...all, [id]: state }))
      note({ status })
      attempt((api) =>
        api.moderateComment(id, { status }).then(
          () => note(),
          (error: Error) => note({ status, failure: error.message }),
        ),
      )
    },
    [attempt],
  )
  const changes = Object.values(unsaved).filter((change) => !!change)
  const failed = changes.filter(({ failure }) => failure).length
  const saving = changes.length > failed
  useLeaveGuard({
    changed: failed > 0,
    write: { isPending: saving, error: null },
    wording: {
      title: `Leave with ${plural(failed, 'change')} not saved?`,
      body: 'A comment that was not hidden reaches its student when the results are released.',
      label: 'Leave',
      cancelLabel: 'Stay',
    },
  })
  function retryFailed(): void {
    for (const [id, change] of Object.entries(unsaved))
      if (change?.failure) moderate(id, change.status)
  }
  return { unsaved, moderate, failed, retryFailed }
}
