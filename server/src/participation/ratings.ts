import { ApiError, FORM, formOf, notFound, setForm, type Participant } from '@classround/core'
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

async function readBoth(tx: Sql, pair: Pair): Promise<[giver: Participant, target?: Participant]> {
  const rows = (await selectBoth(tx, pair)).rows.map(fromRow)
  const giver = rows.find(({ id }) => id === pair.giverStudentId)
  if (!giver) throw notFound('period')
  return [giver, rows.find(({ id }) => id === pair.targetStudentId)]
}

const notAssigned = (): ApiError =>
  new ApiError('not_assigned', 'That classmate is not on your list.')
const alreadySubmitted = (): ApiError => new ApiError('already_submitted', 'Already submitted')

/** Marks a form as done, in the ledger and in its giver's place. Needs the lock on the giver. */
export async function recordRating(tx: Sql, pair: Pair): Promise<void> {
  const { periodId, giverStudentId, targetStudentId } = pair
  const [giver, target] = await readBoth(tx, pair)
  const entry = await insertEntry(tx, pair)
  if (!entry.numAffectedRows) throw alreadySubmitted()
  if (!target || formOf(giver, target) !== FORM.pending) {
    throw giverStudentId === targetStudentId
      ? new ApiError('invalid', 'You cannot rate yourself in this period.')
      : notAssigned()
  }
  setForm(giver, target, FORM.done)
  await updateForms(tx, { periodId, id: giverStudentId, ...storedForms(giver) })
}

/** Takes a form off its giver's list for good. Needs the lock on the giver. */
export async function recordSkip(tx: Sql, pair: Pair): Promise<void> {
  const [giver, target] = await readBoth(tx, pair)
  const form = target && formOf(giver, target)
  if (form === FORM.done) throw alreadySubmitted()
  if (!target || (form !== FORM.pending && form !== FORM.skipped)) throw notAssigned()
  setForm(giver, target, FORM.skipped)
  await updateForms(tx, { periodId: pair.periodId, id: giver.id, ...storedForms(giver) })
}

/** Needs the class lock, which may be shared. */
export async function recordOpening(tx: Sql, periodId: string, id: string): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('participants')
    .set({ opened: 1 })
    .where((eb) => eb.and({ periodId, id }))
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) throw notFound('period')
}
