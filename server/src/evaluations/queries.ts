import type { Classmate } from '@classround/core'
import { sql as raw } from 'kysely'
import { compiledOnce } from '../db/compiled'
import { jsonItems, type Sql } from '../db/store'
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

const insertInLedger = compiledOnce((sql, { periodId, giverStudentId, targetStudentId }: Pair) =>
  sql
    .insertInto('giver_ledger')
    .values({ periodId, giverStudentId, targetStudentId })
    .onConflict((conflict) => conflict.doNothing()),
)

/** False when the pair is in the ledger already. */
export const enterInLedger = async (sql: Sql, pair: Pair): Promise<boolean> =>
  (await insertInLedger(sql, pair)).numAffectedRows === 1n

const deletePending = compiledOnce((sql, { periodId, giverStudentId, targetStudentId }: Pair) =>
  sql
    .deleteFrom('pending_ratings')
    .where((eb) => eb.and({ periodId, giverStudentId, targetStudentId })),
)

/** False when this work was not assigned. */
export const takePending = async (sql: Sql, pair: Pair): Promise<boolean> =>
  (await deletePending(sql, pair)).numAffectedRows === 1n

export const countRating = compiledOnce(
  (sql, { periodId, giverStudentId: giver, targetStudentId: target }: Pair) => {
    const [isGiver, isTarget] = [giver, target].map(
      (id) => raw`cast("studentId" = ${id} as integer)`,
    )
    const fromClassmate = raw`${isTarget} * (1 - ${isGiver})`
    return sql
      .updateTable('participants')
      .set({
        given: raw`given + ${isGiver}`,
        received: raw`received + ${fromClassmate}`,
        awaited: raw`awaited - ${fromClassmate}`,
        selfRated: raw`"selfRated" + ${isGiver} * ${isTarget}`,
      })
      .where('periodId', '=', periodId)
      .where('studentId', 'in', [giver, target])
  },
)

const takeSubmissions = compiledOnce(
  (sql, { periodId, targetStudentId }: Omit<Pair, 'giverStudentId'>) =>
    sql
      .deleteFrom('submissions')
      .where((eb) => eb.and({ periodId, targetStudentId }))
      .returning(['id', 'scores', 'comment', 'commentStatus', 'listed']),
)

// The rows travel as one JSON array, so that the statement is the same however many there are.
const putSubmissions = compiledOnce(
  (
    sql,
    {
      periodId,
      targetStudentId,
      submittedAt,
      rows,
    }: Record<'periodId' | 'targetStudentId' | 'submittedAt' | 'rows', string>,
  ) =>
    sql
      .insertInto('submissions')
      .columns([
        'periodId',
        'targetStudentId',
        'submittedAt',
        'id',
        'scores',
        'comment',
        'commentStatus',
        'listed',
      ])
      .expression(
        raw`select ${periodId}, ${targetStudentId}, ${submittedAt}, value ->> 0, value ->> 1,
        value ->> 2, value ->> 3, cast(value ->> 4 as integer) from ${jsonItems(sql, rows)}`,
      ),
)

/**
 * Adds a submission by deleting all of its target's and inserting them again, in id order and with
 * one time. Simply appended, it could be matched to its ledger row by position, transaction id or
 * time. Needs the lock on the target.
 */
export async function blendIn(sql: Sql, submission: Submission): Promise<void> {
  const { rows: earlier } = await takeSubmissions(sql, submission)
  const rows = [...earlier, submission]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((row) => [row.id, row.scores, row.comment, row.commentStatus, row.listed])
  await putSubmissions(sql, { ...submission, rows: JSON.stringify(rows) })
}
