import { randomInt } from 'node:crypto'
import { planPending, type Pairs, type Period } from '@classround/core'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { activeStudentIds } from '../students/queries'
import * as queries from './participationQueries'
import { selectPeriods } from './queries'

function countAwaited(pending: Pairs): Map<string, number> {
  const awaited = new Map<string, number>()
  for (const [giver, targets] of pending) {
    for (const target of targets) {
      if (target !== giver) awaited.set(target, (awaited.get(target) ?? 0) + 1)
    }
  }
  return awaited
}

/**
 * Brings a period's participants, pending work and counts in line with the roster. A closed period
 * only loses its leavers; joiners and top-ups wait for a reopen. Needs the class lock.
 */
export async function alignWithRoster(tx: Sql, period: Period): Promise<void> {
  const { id: periodId, peersEach, allowSelf } = period
  const open = period.state === 'open'
  const before = new Map(
    (await queries.selectParticipants(tx, periodId)).map((row) => [row.studentId, row]),
  )
  const roster = await activeStudentIds(tx, period.classId)
  const active = open ? roster : roster.filter((id) => before.get(id)?.active)
  const leavers = [...before.keys()].filter((id) => !active.includes(id))

  await queries.cancelPending(tx, periodId, leavers)
  const kept = await queries.selectPairs(tx, 'pending_ratings', periodId)
  let pending = kept
  if (open) {
    const joining = active.filter((id) => !before.get(id)?.active)
    const done = await queries.selectPairs(tx, 'giver_ledger', periodId)
    pending = planPending({ active, joining, done, pending: kept, peersEach, allowSelf }, randomInt)
    const added = [...pending].flatMap(([giverStudentId, targets]) =>
      [...targets]
        .filter((target) => !kept.get(giverStudentId)?.has(target))
        .map((targetStudentId) => [giverStudentId, targetStudentId]),
    )
    await queries.insertPending(tx, periodId, added)
  }

  const awaited = countAwaited(pending)
  await queries.saveParticipants(
    tx,
    [...active, ...leavers].map((studentId) => {
      const { given = 0, received = 0, selfRated = 0 } = before.get(studentId) ?? {}
      return {
        ...{ periodId, studentId, given, received, selfRated },
        active: flag(!leavers.includes(studentId)),
        assigned: given + (pending.get(studentId)?.size ?? 0),
        awaited: awaited.get(studentId) ?? 0,
      }
    }),
  )
  await queries.removeIdleLeavers(tx, periodId)
}

/** Applies a change of roster to each of the class's periods that can still change. */
export async function followRoster(tx: Sql, classId: string, now: number): Promise<void> {
  for (const period of await selectPeriods(tx, classId, now)) {
    if (period.state !== 'draft' && !period.revealed) await alignWithRoster(tx, period)
  }
}
