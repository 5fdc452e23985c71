import { selectComments } from '../comments/queries'
import type { Sql } from '../db/store'
import { hasShowableComments, type Standing } from '../participation'

/** The only comments that reach a student, or anything made for one. */
export async function approvedText(
  sql: Sql,
  { periodId, id, ...student }: Standing,
): Promise<string[]> {
  const comments = hasShowableComments(student) ? await selectComments(sql, periodId, id) : []
  return comments.filter(({ status }) => status === 'approved').map(({ text }) => text)
}
