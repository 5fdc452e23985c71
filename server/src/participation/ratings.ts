import { ApiError, FORM, formOf, notFound, setForm } from '@classround/core'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'
import { fromRow, storedForms, type ParticipantRow } from './rows'

type Pair = Tables['giver_ledger']
type Progress = Pick<ParticipantRow, 'periodId' | 'id' | 'forms' | 'given' | 'assigned'>

const selectBoth = compiledOnce((sql, { periodId, giverStudentId, targetStudentId }: Pair) =>
  sql
    .selectFrom('participants')
    .select(['id', 'seat', 'status', 'team', 'forms'])
    .where('periodId', '=', periodId)
    .where('id', 'in', [giverStudentId, targetStudentId]),
)

const insertEntry = compiledOnce((sql, { periodId, giverStudentId, targetStudentId }: Pair) =>
  sql
    .insertInto('giver_ledger')
    .values({ periodId, giverStudentId, targetStudentId })
    .onConflict((conflict) => conflict.doNothing()),
)

const updateForms = compiledOnce((sql, { periodId, id, forms, given, assigned }: Progress) =>
  sql
    .updateTable('participants')
    .set({ forms, given, assigned })
    .where((eb) => eb.and({ periodId, id })),
)

/** Marks a form as done, in the ledger and in its giver's place. Needs the lock on the giver. */
export async function recordRating(tx: Sql, pair: Pair): Promise<void> {
  const { periodId, giverStudentId, targetStudentId } = pair
  const rows = (await selectBoth(tx, pair)).rows.map(fromRow)
  const [giver, target] = [giverStudentId, targetStudentId].map((id) =>
    rows.find((row) => row.id === id),
  )
  if (!giver) throw notFound('period')
  const entry = await insertEntry(tx, pair)
  if (!entry.numAffectedRows) throw new ApiError('already_submitted', 'Already submitted')
  if (!target || formOf(giver, target) !== FORM.pending) {
    throw giverStudentId === targetStudentId
      ? new ApiError('invalid', 'You cannot rate yourself in this period.')
      : new ApiError('not_assigned', 'That classmate is not on your list.')
  }
  setForm(giver, target, FORM.done)
  await updateForms(tx, { periodId, id: giverStudentId, ...storedForms(giver) })
}
