import type { MyPeriod } from '@classround/core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useRead, WATCHED } from '../api/useRead'
import { useEvaluationDrafts } from './drafts'

/** A student's period, kept current. Drafts that can never be sent are dropped as that comes out. */
export function useMyPeriod(periodId: string): UseQueryResult<MyPeriod> {
  const query = useRead('myPeriod', [periodId], WATCHED)
  const { keepOnly } = useEvaluationDrafts()
  const period = query.data
  useEffect(() => {
    if (!period) return
    const pending = period.final ? [] : period.targets.filter(({ done }) => !done)
    keepOnly(
      period.id,
      pending.map(({ id }) => id),
    )
  }, [period, keepOnly])
  return query
}
