import type { Pairs } from '@classround/core'
import { sql as raw } from 'kysely'
import { jsonItems, type Sql } from '../db/store'
import type { Flag, Tables } from '../db/tables'

export type Participant = Tables['participants']
export type Pair = Tables['giver_ledger']
type PairTable = 'pending_ratings' | 'giver_ledger'

export interface NamedParticipant extends Participant {
  displayName: string
  namesake: number
  externalId: string | null
  codeUsed: Flag
}

export const selectParticipants = (sql: Sql, periodId: string): Promise<NamedParticipant[]> =>
  sql
    .selectFrom('participants')
    .innerJoin('students', 'students.id', 'participants.studentId')
    .selectAll('participants')
    .select(['displayName', 'namesake', 'externalId', 'codeUsed'])
    .where('periodId', '=', periodId)
    .execute()

export interface Totals {
  received: number
  expected: number
}

/** Expected is received plus still pending, so received can never exceed it. */
export async function selectTotals(
  sql: Sql,
  periodIds: string[],
): Promise<(periodId: string) => Totals> {
  const rows = periodIds.length
    ? await sql
        .selectFrom('participants')
        .select([
          'periodId',
          raw<number>`sum(received + "selfRated")`.as('received'),
          raw<number>`sum(received + "selfRated" + assigned - given)`.as('expected'),
        ])
        .where('periodId', 'in', periodIds)
        .groupBy('periodId')
        .execute()
    : []
  return (periodId) => rows.find((row) => row.periodId === periodId) ?? { received: 0, expected: 0 }
}

export async function saveParticipants(sql: Sql, rows: Participant[]): Promise<void> {
  if (rows.length === 0) return
  await sql
    .insertInto('participants')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['periodId', 'studentId']).doUpdateSet((eb) => ({
        active: eb.ref('excluded.active'),
        assigned: eb.ref('excluded.assigned'),
        awaited: eb.ref('excluded.awaited'),
      })),
    )
    .execute()
}

/** Leavers who gave and received nothing were never really part of the period. */
export async function removeIdleLeavers(sql: Sql, periodId: string): Promise<void> {
  await sql
    .deleteFrom('participants')
    .where((eb) => eb.and({ periodId, active: 0, given: 0, received: 0 }))
    .execute()
}

export async function selectPairs(sql: Sql, table: PairTable, periodId: string): Promise<Pairs> {
  const rows = await sql
    .selectFrom(table)
    .select(['giverStudentId', 'targetStudentId'])
    .where('periodId', '=', periodId)
    .execute()
  const pairs: Pairs = new Map()
  for (const { giverStudentId, targetStudentId } of rows) {
    pairs.set(giverStudentId, (pairs.get(giverStudentId) ?? new Set<string>()).add(targetStudentId))
  }
  return pairs
}

/** Each pair is a giver and a target. */
export async function insertPending(sql: Sql, periodId: string, pairs: string[][]): Promise<void> {
  await sql
    .insertInto('pending_ratings')
    .columns(['periodId', 'giverStudentId', 'targetStudentId'])
    .expression(
      raw`select ${periodId}, value ->> 0, value ->> 1 from ${jsonItems(sql, JSON.stringify(pairs))} order by 2, 3`,
    )
    .execute()
}

export async function cancelPending(sql: Sql, periodId: string, leavers: string[]): Promise<void> {
  if (leavers.length === 0) return
  await sql
    .deleteFrom('pending_ratings')
    .where('periodId', '=', periodId)
    .where((eb) => eb('giverStudentId', 'in', leavers).or('targetStudentId', 'in', leavers))
    .execute()
}

/**
 * Removes every mention of a student who is being deleted. The ratings they gave still count, so
 * those ledger rows stay, under an id that belongs to nobody.
 */
export async function forgetStudentPairs(
  sql: Sql,
  studentId: string,
  nobody: string,
): Promise<void> {
  const joined = await sql
    .selectFrom('participants')
    .select('periodId')
    .where('studentId', '=', studentId)
    .execute()
  for (const { periodId } of joined) {
    await cancelPending(sql, periodId, [studentId])
    await sql
      .deleteFrom('giver_ledger')
      .where((eb) => eb.and({ periodId, targetStudentId: studentId }))
      .execute()
    await sql
      .updateTable('giver_ledger')
      .set({ giverStudentId: nobody })
      .where((eb) => eb.and({ periodId, giverStudentId: studentId }))
      .execute()
  }
}
