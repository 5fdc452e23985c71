import { randomInt } from 'node:crypto'
import { assignWork, freeSeats, leftNoTrace, type Period } from '@classround/core'
import type { Sql } from '../db/store'
import { finishErasures } from './erasure'
import { changeParticipants, newcomer } from './rows'

export async function activeStudentIds(sql: Sql, classId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('students')
    .select('id')
    .where('classId', '=', classId)
    .where('codeActive', '=', 1)
    .execute()
  return rows.map(({ id }) => id)
}

/**
 * Brings an open period in line with its class. A closed one is a record, and catches up only if it
 * is reopened. Needs the class lock.
 */
export async function alignWithRoster(tx: Sql, period: Period): Promise<void> {
  await finishErasures(tx, period.id)
  const roster = new Set(await activeStudentIds(tx, period.classId))
  await changeParticipants(tx, period.id, (known) => {
    const returning = known.filter(({ id, status }) => status !== 'active' && roster.has(id))
    for (const one of known)
      if (one.status !== 'deleted') one.status = roster.has(one.id) ? 'active' : 'left'
    const seated = new Set(known.map(({ id }) => id))
    const newIds = [...roster].filter((id) => !seated.has(id))
    const added = freeSeats(known, newIds.length).map((seat, index) =>
      newcomer(period.id, newIds[index]!, seat),
    )
    const everyone = [...known, ...added]
    assignWork(everyone, [...returning, ...added], period, randomInt)
    return everyone.filter((one) => !leftNoTrace(one, everyone))
  })
}
