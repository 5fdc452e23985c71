import type { CommentFlag, CommentStatus, ReviewComment } from '@classround/core'
import { sql as raw } from 'kysely'
import { groupBy, type Sql } from '../db/store'
import { fromBits, toBits } from '../db/tables'

// Literals, so that the planner can use the partial indexes.
const isListed = raw<boolean>`listed = 1`
const isHidden = raw<boolean>`"commentStatus" = 'hidden'`
const isFlagged = raw<boolean>`flags > 0`

/** The periods that closed between these instants, by hand or by the clock, and were never reviewed. */
export const selectAwaitingReview = (
  sql: Sql,
  since: string,
  now: string,
): Promise<{ id: string; classId: string; closedAt: string | null }[]> =>
  sql
    .selectFrom('periods')
    .select(['id', 'classId', 'closedAt'])
    .where('commentsClosed', '=', 0)
    .where(
      raw<boolean>`case state when 'open' then "closesAt" when 'closed' then "closedAt" end between ${since} and ${now}`,
    )
    .execute()

/** Lets the comments about one recipient be found by their ids, and flags them. */
export async function prepareComments(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
  check: (text: string) => CommentFlag[],
): Promise<void> {
  const theirs = sql.updateTable('submissions').where((eb) => eb.and({ periodId, targetStudentId }))
  const fresh = await theirs
    .set({ listed: 1 })
    .where('listed', '=', 0)
    .where('comment', 'is not', null)
    .returning(['id', 'comment'])
    .execute()
  for (const [bits, rows] of groupBy(fresh, ({ comment }) => String(toBits(check(comment!))))) {
    if (bits !== '0')
      await theirs
        .set({ flags: Number(bits) })
        .where(
          'id',
          'in',
          rows.map(({ id }) => id),
        )
        .execute()
  }
}

/** In the order of their random ids: stable, and unrelated to arrival. */
export async function selectComments(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
): Promise<ReviewComment[]> {
  const rows = await sql
    .selectFrom('submissions')
    .select(['id', 'targetStudentId', 'comment as text', 'commentStatus as status', 'flags'])
    .where((eb) => eb.and({ periodId, targetStudentId }))
    .where('comment', 'is not', null)
    .orderBy('id')
    .execute()
  return rows.map((row) => ({ ...row, text: row.text!, flags: fromBits(row.flags) }))
}

export async function countComments(
  sql: Sql,
  periodId: string,
  targetStudentId: string,
): Promise<number> {
  const { count } = await sql
    .selectFrom('submissions')
    .select(({ fn }) => fn.count<number>('comment').as('count'))
    .where((eb) => eb.and({ periodId, targetStudentId }))
    .executeTakeFirstOrThrow()
  return count
}

export type Marked = Pick<ReviewComment, 'id' | 'targetStudentId' | 'status'> & { flags: number }

/** The comments about these recipients that are hidden or flagged. Each kind has an index. */
export async function selectMarked(sql: Sql, periodId: string, about: string[]): Promise<Marked[]> {
  const all = sql
    .selectFrom('submissions')
    .select(['id', 'targetStudentId', 'commentStatus as status', 'flags'])
    .where('periodId', '=', periodId)
  const rows = await all.where(isHidden).union(all.where(isFlagged)).orderBy('id').execute()
  const wanted = new Set(about)
  return rows.filter(({ targetStudentId }) => wanted.has(targetStudentId))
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
