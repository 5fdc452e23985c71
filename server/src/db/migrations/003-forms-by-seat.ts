import { randomUUID } from 'node:crypto'
import { sql, type Kysely, type Migration } from 'kysely'
import type { Store } from '../store'
import { ddlFor, runAll } from './ddl'

interface Pair {
  giverStudentId: string
  targetStudentId: string
}

/** Folds a period's ledger and pending rows into one string of forms for each participant. */
async function convert(db: Kysely<unknown>, periodId: string, revealed: number): Promise<void> {
  // By name: PostgreSQL refuses a prepared `select *` once its table's columns have changed.
  const read = async <Row>(
    table: string,
    columns = '"giverStudentId", "targetStudentId"',
  ): Promise<Row[]> =>
    (
      await sql<Row>`select ${sql.raw(columns)} from ${sql.table(table)} where "periodId" = ${periodId}`.execute(
        db,
      )
    ).rows
  const known = await read<{ id: string; active: number; given: number; assigned: number }>(
    'participants',
    'id, active, given, assigned',
  )
  const ledger = await read<Pair>('giver_ledger')
  const pending = await read<Pair>('pending_ratings')
  const statuses = new Map(known.map(({ id, active }) => [id, active ? 'active' : 'left']))
  // A deleted rater had no row. Scores that have been shown counted them, and stay as they are.
  for (const { giverStudentId: id } of ledger)
    if (!statuses.has(id)) statuses.set(id, revealed ? 'left' : 'deleted')
  // Forms about a student who was deleted after scores were shown are still part of the total.
  const undone = revealed
    ? known.reduce((total, row) => total + row.assigned - row.given, 0) - pending.length
    : 0
  if (undone > 0) statuses.set(randomUUID(), 'left')
  const seats = new Map([...statuses.keys()].map((id, seat) => [id, seat]))
  const grid = Array.from(seats, () => Array<string>(seats.size).fill('-'))
  for (const [pairs, form] of [
    [pending, 'p'],
    [ledger, 'd'],
  ] as const) {
    for (const pair of pairs)
      grid[seats.get(pair.giverStudentId)!]![seats.get(pair.targetStudentId)!] = form
  }
  if (undone > 0) grid.at(-1)!.push(...'p'.repeat(undone))
  for (const [id, seat] of seats) {
    const count = (...forms: string[]): number =>
      grid[seat]!.filter((form) => forms.includes(form)).length
    await sql`insert into participants ("periodId", id, active, seat, status, forms, given, assigned)
      values (${periodId}, ${id}, 0, ${seat}, ${statuses.get(id)}, ${grid[seat]!.join('')}, ${count('d')}, ${count('d', 'p')})
      on conflict ("periodId", id) do update set seat = excluded.seat, status = excluded.status,
        forms = excluded.forms, given = excluded.given, assigned = excluded.assigned`.execute(db)
  }
}

export function formsBySeat(dialect: Store['dialect']): Migration {
  const { key, byKey, owner, index } = ddlFor(dialect)
  // A participant need not be a student: a deleted rater keeps a place, under nobody's id.
  const withoutStudentKey =
    dialect === 'postgres'
      ? [
          `alter table participants drop constraint "participants_studentId_fkey",
            drop column received, drop column awaited, drop column "selfRated"`,
          'drop index participants_studentid',
        ]
      : [
          `create table rebuilt (${owner('periodId', 'periods')}, "studentId" ${key} not null,
            active integer not null, given integer not null, assigned integer not null,
            primary key ("periodId", "studentId")) ${byKey}`,
          `insert into rebuilt select "periodId", "studentId", active, given, assigned from participants`,
          'drop table participants',
          'alter table rebuilt rename to participants',
        ]
  const added = [
    'seat integer not null default 0',
    `status text not null default ''`,
    `forms text not null default ''`,
    '"commentsCleared" integer not null default 0',
    'erasing integer not null default 0',
  ]
  return {
    async up(db) {
      await runAll(db, [
        ...withoutStudentKey,
        'alter table participants rename column "studentId" to id',
        ...added.map((column) => `alter table participants add column ${column}`),
      ])
      const periods = await sql<{
        id: string
        revealed: number
      }>`select id, revealed from periods`.execute(db)
      for (const { id, revealed } of periods.rows) await convert(db, id, revealed)
      await runAll(db, [
        'alter table participants drop column active',
        'drop table pending_ratings',
        `update participants set "commentsCleared" = 1 where exists (select 1 from submissions
          where submissions."periodId" = participants."periodId"
          and "targetStudentId" = participants.id and listed = 1)`,
        index('participants', 'id'),
        'create index participants_erasing on participants ("periodId") where erasing = 1',
        `create index submissions_hidden on submissions ("periodId", "targetStudentId")
          where "commentStatus" = 'hidden'`,
        'alter table classes add column "deletedAt" text',
        'create index classes_deleted on classes (id) where "deletedAt" is not null',
        'create index teachers_leaving on teachers (id) where "deletionRequestedAt" is not null',
      ])
    },
  }
}
