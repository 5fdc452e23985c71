import { sql as raw } from 'kysely'
import { jsonItems, type Sql } from '../db/store'
import type { Tables } from '../db/tables'

/**
 * Adds a submission by deleting all of its target's and inserting them again, in id order and with
 * one time. Simply appended, it could be matched to its ledger row by position, transaction id or
 * time. Needs the lock on the target.
 */
export async function blendIn(
  tx: Sql,
  submission: Omit<Tables['submissions'], 'listed' | 'flags'>,
): Promise<void> {
  const { periodId, targetStudentId, submittedAt } = submission
  const { rows: earlier } = await raw<typeof submission>`delete from submissions
    where "periodId" = ${periodId} and "targetStudentId" = ${targetStudentId}
    returning id, scores, comment, "commentStatus"`.execute(tx)
  const rows = [...earlier, submission]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((row) => [row.id, row.scores, row.comment, row.commentStatus])
  // The rows travel as one JSON array, so that the statement is the same however many there are.
  await raw`insert into submissions
    ("periodId", "targetStudentId", "submittedAt", listed, id, scores, comment, "commentStatus")
    select ${periodId}, ${targetStudentId}, ${submittedAt}, 0, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from ${jsonItems(tx, JSON.stringify(rows))}`.execute(tx)
}
