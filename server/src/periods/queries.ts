import { asOf, type Period } from '@classround/core'
import { sql as raw } from 'kysely'
import { stillThere } from '../access'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'
import { flag, type Tables } from '../db/tables'

/** Every period is read through here, so a passed close time always shows as closed. */
const fromRow = (row: Tables['periods'], now: number): Period =>
  asOf(
    {
      ...row,
      allowSelf: !!row.allowSelf,
      reviewed: !!row.reviewed,
      revealed: !!row.revealed,
      commentsClosed: !!row.commentsClosed,
    },
    now,
  )

const selectPeriod = compiledOnce((sql, { id }: { id: string }) =>
  sql.selectFrom('periods').selectAll().where('id', '=', id),
)

export async function readPeriod(sql: Sql, id: string, now: number): Promise<Period> {
  const [row] = (await selectPeriod(sql, { id })).rows
  return fromRow(stillThere(row, 'period'), now)
}

export async function findOpenPeriod(
  sql: Sql,
  classId: string,
  now: number,
): Promise<Period | undefined> {
  const row = await sql
    .selectFrom('periods')
    .selectAll()
    .where('classId', '=', classId)
    .where(raw<boolean>`state = 'open'`)
    .executeTakeFirst()
  const period = row && fromRow(row, now)
  return period?.state === 'open' ? period : undefined
}

/** Newest first. */
export async function selectPeriods(sql: Sql, classId: string, now: number): Promise<Period[]> {
  const rows = await sql
    .selectFrom('periods')
    .selectAll()
    .where('classId', '=', classId)
    .orderBy('createdAt', 'desc')
    .execute()
  return rows.map((row) => fromRow(row, now))
}

export async function savePeriod(sql: Sql, period: Period): Promise<Period> {
  const { id, ...row } = {
    ...period,
    allowSelf: flag(period.allowSelf),
    reviewed: flag(period.reviewed),
    revealed: flag(period.revealed),
    commentsClosed: flag(period.commentsClosed),
  }
  await sql
    .insertInto('periods')
    .values({ ...row, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute()
  return period
}

export async function removePeriod(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('periods').where('id', '=', id).execute()
}

/** Stores what the clock has already decided. */
export async function closeDuePeriods(sql: Sql, now: string, classId?: string): Promise<void> {
  await sql
    .updateTable('periods')
    .set((eb) => ({ state: 'closed', closedAt: eb.ref('closesAt') }))
    .where((eb) => eb('state', '=', 'open').and('closesAt', '<=', now))
    .$if(classId !== undefined, (query) => query.where('classId', '=', classId!))
    .execute()
}
