import type { CommentStatus, ReviewComment } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Sql } from '../db/store'

// Literals, so that the planner can use the partial indexes.
const isListed = raw<boolean>`listed = 1`
const isHidden = raw<boolean>`"commentStatus" = 'hidden'`

/** Lets the comments about one student be found by their ids. */
export async function indexComments(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
): Promise<void> {
  await sql
    .updateTable('submissions')
    .set({ listed: 1 })
    .where((eb) => eb.and({ periodId, targetStudentId, listed: 0 }))
    .where('comment', 'is not', null)
    .execute()
}

/** In the order of their random ids: stable, and unrelated to arrival. */
export const selectComments = (
  sql: Sql,
  periodId: string,
  studentId: string,
): Promise<ReviewComment[]> =>
  sql
    .selectFrom('submissions')
    .select(['id', 'targetStudentId', 'comment as text', 'commentStatus as status'])
    .$castTo<ReviewComment>()
    .where('periodId', '=', periodId)
    .where('targetStudentId', '=', studentId)
    .where('comment', 'is not', null)
    .orderBy('id')
    .execute()

export async function countHiddenComments(
  sql: Sql,
  periodId: string,
  about: string[],
): Promise<number> {
  const rows = await sql
    .selectFrom('submissions')
    .select(({ fn }) => ['targetStudentId', fn.countAll<number>().as('count')])
    .where('periodId', '=', periodId)
    .where(isHidden)
    .groupBy('targetStudentId')
    .execute()
  return rows.reduce(
    (total, row) => total + (about.includes(row.targetStudentId) ? row.count : 0),
    0,
  )
}

export const findComment = (sql: Sql, id: string): Promise<{ periodId: string } | undefined> =>
  sql
    .selectFrom('submissions')
    .select('periodId')
    .where('id', '=', id)
    .where(isListed)
    .executeTakeFirst()

export async function setCommentStatus(
  sql: Sql,
  periodId: string,
  ids: string[],
  commentStatus: CommentStatus,
): Promise<void> {
  if (ids.length === 0) return
  await sql
    .updateTable('submissions')
    .set({ commentStatus })
    .where('id', 'in', ids)
    .where(isListed)
    // As an expression, so that the planner goes by the ids instead of reading the whole period.
    .where(raw`"periodId" || ''`, '=', periodId)
    .execute()
}
