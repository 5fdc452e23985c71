import type { Period, StudentSheet } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

export type Snapshot = Tables['result_snapshots']

export async function selectScores(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
): Promise<number[][]> {
  // One text for all of them: far quicker to fetch and parse than a row each.
  const { lists } = await sql
    .selectFrom('submissions')
    .select(raw<string>`string_agg(scores, ',')`.as('lists'))
    .where((eb) => eb.and({ periodId, targetStudentId }))
    .executeTakeFirstOrThrow()
  return JSON.parse(`[${lists}]`)
}

export async function insertSnapshots(sql: Sql, snapshots: Snapshot[]): Promise<void> {
  if (snapshots.length > 0) await sql.insertInto('result_snapshots').values(snapshots).execute()
}

export const selectSnapshots = (
  sql: Sql,
  periodId: string,
  studentId?: string,
): Promise<Snapshot[]> =>
  sql
    .selectFrom('result_snapshots')
    .selectAll()
    .where('periodId', '=', periodId)
    .$if(studentId !== undefined, (query) => query.where('studentId', '=', studentId!))
    .execute()

/** A student's totals in the periods released before this one, and in this one. */
export const selectHistory = (
  sql: Sql,
  period: Period,
  studentId: string,
): Promise<StudentSheet['history']> =>
  sql
    .selectFrom('periods')
    .innerJoin('rubrics', 'rubrics.id', 'periods.rubricId')
    .innerJoin('result_snapshots', 'result_snapshots.periodId', 'periods.id')
    .select(['periodId', 'title', 'scaleMin', 'scaleMax', 'weightedTotal'])
    .where((eb) => eb.and({ classId: period.classId, studentId }))
    .where((eb) =>
      eb('periods.id', '=', period.id).or(
        eb('state', '=', 'released').and('startedAt', '<', period.startedAt),
      ),
    )
    .orderBy('periods.startedAt')
    .execute()
