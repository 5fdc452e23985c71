import type { MyPeriod } from '@classround/core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useRead, WATCHED } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import { useEvaluationDrafts } from './drafts'

/** Whether a draft about this classmate may yet be sent. */
function isSendable({ final, targets, absent, mode }: MyPeriod, targetId: string): boolean {
  const target = targets.find(({ id }) => id === targetId)
  // An absence can be undone, and a talk that was taken back comes up again.
  return !final && (target ? !target.done : absent || mode === 'presentations')
}

/** A student's period, kept current. Drafts that can never be sent are dropped as that comes out. */
export function useMyPeriod(periodId: string): UseQueryResult<MyPeriod> {
  const query = useRead('myPeriod', [periodId], WATCHED)
  const { keepOnly } = useEvaluationDrafts()
  const period = query.data
  useEffect(() => {
    if (period) keepOnly(period.id, (targetId) => isSendable(period, targetId))
  }, [period, keepOnly])

  // For the teacher's monitor. If it fails, the next poll tries again.
  const tellTeacher = useEffectEvent(useWrite((api) => api.markOpened(periodId)).start)
  const untoldAt = period?.state === 'open' && !period.opened && query.dataUpdatedAt
  useEffect(() => {
    if (untoldAt) tellTeacher()
  }, [untoldAt])
  return query
}
