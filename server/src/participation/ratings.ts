import { ApiError, FORM, formOf, notFound, setForm } from '@classround/core'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'
import { fromRow, storedForms } from './rows'

/** Marks a form as done, in the ledger and in its giver's place. Needs the lock on the giver. */
export async function recordRating(tx: Sql, pair: Tables['giver_ledger']): Promise<void> {
  const { periodId, giverStudentId, targetStudentId } = pair
  const rows = await tx
    .selectFrom('participants')
    .select(['id', 'seat', 'status', 'forms'])
    .where('periodId', '=', periodId)
    .where('id', 'in', [giverStudentId, targetStudentId])
    .execute()
  const [giver, target] = [giverStudentId, targetStudentId].map((id) =>
    rows.map(fromRow).find((row) => row.id === id),
  )
  if (!giver) throw notFound('period')
  const entry = await tx
    .insertInto('giver_ledger')
    .values(pair)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst()
  if (!entry.numInsertedOrUpdatedRows) throw new ApiError('already_submitted', 'Already submitted')
  if (!target || formOf(giver, target) !== FORM.pending) {
    throw giverStudentId === targetStudentId
      ? new ApiError('invalid', 'You cannot rate yourself in this period.')
      : new ApiError('not_assigned', 'That classmate is not on your list.')
  }
  setForm(giver, target, FORM.done)
  await tx
    .updateTable('participants')
    .set(storedForms(giver))
    .where((eb) => eb.and({ periodId, id: giverStudentId }))
    .execute()
}
