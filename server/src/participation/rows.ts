import { workloadOf, type Form, type Named, type Participant } from '@classround/core'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

export type ParticipantRow = Tables['participants']

export const fromRow = <Row extends Pick<ParticipantRow, keyof Participant>>(
  row: Row,
): Omit<Row, 'forms'> & Participant => ({
  ...row,
  forms: row.forms.split('') as Form[],
})

/** The only source of stored counts: they are a copy of what the forms say, for lists to add up. */
export const storedForms = (
  one: Participant,
): Pick<ParticipantRow, 'forms' | 'given' | 'assigned'> => ({
  forms: one.forms.join(''),
  ...workloadOf(one),
})

/** A team's seat has no student behind it. */
export const nameOf = (row: {
  displayName: string | null
  namesake: number | null
  team: string | null
}): Named => ({
  displayName: row.displayName ?? row.team!,
  namesake: row.namesake ?? 1,
})

export type Stored = Omit<ParticipantRow, 'forms'> & Participant

export const newcomer = (
  periodId: string,
  details: Pick<Stored, 'id' | 'seat' | 'status' | 'team' | 'rated'>,
): Stored => ({
  ...{ periodId, ...details, forms: [] },
  ...{ given: 0, assigned: 0, opened: 0, commentsCleared: 0, erasing: 0 },
})

export async function removeParticipants(tx: Sql, periodId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await tx
    .deleteFrom('participants')
    .where('periodId', '=', periodId)
    .where('id', 'in', ids)
    .execute()
}

/**
 * Lets `change` edit a period's participants in place and answer with those who stay, then stores
 * the difference. Removing someone removes the ratings they received. Needs the class lock.
 */
export async function changeParticipants(
  tx: Sql,
  periodId: string,
  change: (everyone: Stored[]) => Stored[] | Promise<Stored[]>,
): Promise<void> {
  const rows = await tx
    .selectFrom('participants')
    .selectAll()
    .where('periodId', '=', periodId)
    .execute()
  const before = new Map(rows.map((row) => [row.id, JSON.stringify(row)]))
  const after = (await change(rows.map(fromRow))).map((one) => ({ ...one, ...storedForms(one) }))
  const staying = new Set(after.map(({ id }) => id))
  await removeParticipants(
    tx,
    periodId,
    [...before.keys()].filter((id) => !staying.has(id)),
  )
  const changed = after.filter((row) => JSON.stringify(row) !== before.get(row.id))
  if (!changed[0]) return
  const columns = Object.keys(changed[0]).filter(
    (name) => name !== 'periodId' && name !== 'id',
  ) as (keyof ParticipantRow)[]
  await tx
    .insertInto('participants')
    .values(changed)
    .onConflict((conflict) =>
      conflict
        .columns(['periodId', 'id'])
        .doUpdateSet((eb) =>
          Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute()
}
