import type { Classmate } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'
import type { Pair } from '../periods/participationQueries'

type Submission = Tables['submissions']

/** Everyone the student has rated or has yet to rate, in the given periods. */
export async function selectTargets(
  sql: Sql,
  studentId: string,
  periodIds: string[],
): Promise<(Classmate & { periodId: string })[]> {
  if (periodIds.length === 0) return []
  const from = (table: 'pending_ratings' | 'giver_ledger') =>
    sql
      .selectFrom(`${table} as pair`)
      .innerJoin('students', 'students.id', 'pair.targetStudentId')
      .select(['pair.periodId', 'students.id', 'displayName', 'namesake'])
      .select(raw.lit<number>(table === 'giver_ledger' ? 1 : 0).as('done'))
      .where('pair.periodId', 'in', periodIds)
      .where('pair.giverStudentId', '=', studentId)
  const rows = await from('pending_ratings').unionAll(from('giver_ledger')).execute()
  return rows.map((row) => ({ ...row, done: !!row.done }))
}

export async function joinedPeriodIds(sql: Sql, studentId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('participants')
    .select('periodId')
    .where('studentId', '=', studentId)
    .execute()
  return rows.map(({ periodId }) => periodId)
}

/** False when the pair is in the ledger already. */
export async function enterInLedger(sql: Sql, pair: Pair): Promise<boolean> {
  const result = await sql
    .insertInto('giver_ledger')
    .values(pair)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst()
  return result.numInsertedOrUpdatedRows === 1n
}

/** False when this work was not assigned. */
export async function takePending(sql: Sql, pair: Pair): Promise<boolean> {
  const result = await sql
    .deleteFrom('pending_ratings')
    .where((eb) => eb.and(pair))
    .executeTakeFirst()
  return result.numDeletedRows === 1n
}

export async function countRating(
  sql: Sql,
  { periodId, giverStudentId: giver, targetStudentId: target }: Pair,
): Promise<void> {
  const gave = raw`case when "studentId" = ${giver} then 1 else 0 end`
  await sql
    .updateTable('participants')
    .set(
      giver === target
        ? { given: raw`given + 1`, selfRated: 1 }
        : {
            given: raw`given + ${gave}`,
            received: raw`received + 1 - ${gave}`,
            awaited: raw`awaited - 1 + ${gave}`,
          },
    )
    .where('periodId', '=', periodId)
    .where('studentId', 'in', [giver, target])
    .execute()
}

/**
 * Adds a submission by deleting all of its target's and inserting them again, in id order and with
 * one time. Simply appended, it could be matched to its ledger row by position, transaction id or
 * time. Needs the lock on the target.
 */
export async function blendIn(sql: Sql, submission: Submission): Promise<void> {
  const { periodId, targetStudentId, submittedAt } = submission
  const earlier = await sql
    .deleteFrom('submissions')
    .where((eb) => eb.and({ periodId, targetStudentId }))
    .returningAll()
    .execute()
  const rows = [...earlier, submission]
    .map((row) => ({ ...row, submittedAt }))
    .sort((a, b) => (a.id < b.id ? -1 : 1))
  await sql.insertInto('submissions').values(rows).execute()
}
