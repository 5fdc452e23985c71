import type { StudentSheet } from '@classround/core'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

export type Snapshot = Tables['result_snapshots']

export async function selectScores(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
): Promise<number[][]> {
  const rows = await sql
    .selectFrom('submissions')
    .select('scores')
    .where((eb) => eb.and({ periodId, targetStudentId }))
    .execute()
  return rows.map(({ scores }) => JSON.parse(scores))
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

type HistoryRow = StudentSheet['history'][number] & { studentId: string }

export const selectHistory = (
  sql: Sql,
  classId: string,
  studentId?: string,
): Promise<HistoryRow[]> =>
  sql
    .selectFrom('periods')
    .innerJoin('rubrics', 'rubrics.id', 'periods.rubricId')
    .innerJoin('result_snapshots', 'result_snapshots.periodId', 'periods.id')
    .select(['studentId', 'periodId', 'title', 'scaleMin', 'scaleMax', 'weightedTotal'])
    .$castTo<HistoryRow>()
    .where((eb) => eb.and({ classId, state: 'released', withheld: 0 }))
    .$if(studentId !== undefined, (query) => query.where('studentId', '=', studentId!))
    .orderBy('periods.startedAt')
    .execute()
