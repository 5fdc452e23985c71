import type { Progress } from '@classround/core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '../api/useRead'

const POLL_MS = 5000

/** Polls while the screen is in view and the app is in the foreground, and at once on return. */
export const useMonitor = (periodId: string): UseQueryResult<Progress> =>
  useRead('getProgress', [periodId], { refetchInterval: POLL_MS, retry: false })
