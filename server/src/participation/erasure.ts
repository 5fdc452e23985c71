import { randomUUID } from 'node:crypto'
import { cancelLeaversWork, FORM, formOf, isAbout, leftNoTrace, setForm } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Sql } from '../db/store'
import { changeParticipants, removeParticipants, type Stored } from './rows'

// A literal, so that the planner can use the partial index.
const isErasing = raw<boolean>`erasing = 1`

/** Notes that a deleted student is to be erased from each period. That is done a period at a time. */
export async function markForErasure(tx: Sql, studentId: string): Promise<void> {
  await tx.updateTable('participants').set({ erasing: 1 }).where('id', '=', studentId).execute()
}

export const periodsWithErasures = (sql: Sql): Promise<{ id: string; classId: string }[]> =>
  sql
    .selectFrom('periods')
    .select(['id', 'classId'])
    .where('id', 'in', sql.selectFrom('participants').select('periodId').where(isErasing))
    .execute()

/** The ratings that they gave stay, in their seat and in the ledger, under an id that is nobody's. */
async function erase(
  tx: Sql,
  leaver: Stored,
  everyone: Stored[],
  revealed: boolean,
): Promise<void> {
  const { periodId, id } = leaver
  const raters = everyone.filter((giver) => formOf(giver, leaver) === FORM.done)
  const nobody = randomUUID()
  await tx
    .deleteFrom('giver_ledger')
    .where((eb) => eb.and({ periodId, targetStudentId: id }))
    .where('giverStudentId', 'in', [id, ...raters.map((giver) => giver.id)])
    .execute()
  await tx
    .updateTable('giver_ledger')
    .set({ giverStudentId: nobody })
    .where((eb) => eb.and({ periodId, giverStudentId: id }))
    .execute()
  Object.assign(leaver, {
    id: nobody,
    status: revealed ? 'left' : 'deleted',
    team: null,
    erasing: 0,
    commentsCleared: 0,
  })
  // Once scores have been shown, everyone else's counts stay as they were.
  if (!revealed) for (const giver of raters) setForm(giver, leaver, FORM.none)
}

/** Must come before anything that acts on a period's counts. Needs the class lock. */
export async function finishErasures(tx: Sql, periodId: string): Promise<void> {
  const due = await tx
    .selectFrom('participants')
    .innerJoin('periods', 'periods.id', 'participants.periodId')
    .select('revealed')
    .where('periodId', '=', periodId)
    .where(isErasing)
    .executeTakeFirst()
  if (!due) return
  await changeParticipants(tx, periodId, async (everyone) => {
    for (const leaver of everyone.filter(({ erasing }) => erasing))
      await erase(tx, leaver, everyone, !!due.revealed)
    // A team's result goes with its last member.
    const deserted = everyone.filter(
      (team) =>
        team.status === 'team' && !everyone.some((one) => one !== team && isAbout(team, one)),
    )
    for (const team of deserted) {
      await tx
        .deleteFrom('presenters')
        .where((eb) => eb.and({ periodId, id: team.id }))
        .execute()
      await erase(tx, team, everyone, !!due.revealed)
    }
    if (due.revealed) return everyone
    cancelLeaversWork(everyone)
    return everyone.filter((one) => !leftNoTrace(one, everyone))
  })
}

/** A small step in emptying a period that is being deleted. False when nobody is left. */
export async function dropOneParticipant(tx: Sql, periodId: string): Promise<boolean> {
  const one = await tx
    .selectFrom('participants')
    .select('id')
    .where('periodId', '=', periodId)
    .limit(1)
    .executeTakeFirst()
  if (!one) return false
  await tx
    .deleteFrom('giver_ledger')
    .where((eb) => eb.and({ periodId, giverStudentId: one.id }))
    .execute()
  await removeParticipants(tx, periodId, [one.id])
  return true
}
