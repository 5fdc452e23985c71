import { MIN_EVALUATORS, type CommentStatus, type ReviewComment } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Sql } from '../db/store'

// A literal, so that the planner can use the partial index.
const isListed = raw<boolean>`listed = 1`

/** Marks the comments that may ever be shown: those about students who are not withheld. */
export async function markShowable(sql: Sql, periodId: string): Promise<void> {
  await sql
    .updateTable('submissions')
    .set({ listed: 1 })
    .where('periodId', '=', periodId)
    .where('comment', 'is not', null)
    .where(
      'targetStudentId',
      'in',
      sql
        .selectFrom('participants')
        .select('studentId')
        .where('periodId', '=', periodId)
        .where('received', '>=', MIN_EVALUATORS),
    )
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
    .where(isListed)
    .orderBy('id')
    .execute()

export async function countHiddenComments(sql: Sql, periodId: string): Promise<number> {
  const { count } = await sql
    .selectFrom('submissions')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ periodId, commentStatus: 'hidden' }))
    .executeTakeFirstOrThrow()
  return count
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
