import { sql, type Kysely } from 'kysely'
import type { Store } from '../store'

/** The pieces of SQL that migrations share. Released migrations depend on them: add, never edit. */
export interface Ddl {
  /** The type of a column that is compared or sorted. */
  key: string
  /** Without a rowid, SQLite keeps no trace of the order in which rows arrived. */
  byKey: string
  owner(column: string, table: string): string
  index(table: string, column: string): string
  tokens(table: string, column: string, of: string): string[]
}

export function ddlFor(dialect: Store['dialect']): Ddl {
  const key = dialect === 'postgres' ? 'text collate "C"' : 'text'
  const byKey = dialect === 'sqlite' ? 'without rowid' : ''
  const owner: Ddl['owner'] = (column, table) =>
    `"${column}" ${key} not null references ${table} (id) on delete cascade`
  const index: Ddl['index'] = (table, column) =>
    `create index ${table}_${column.toLowerCase()} on ${table} ("${column}")`
  const tokens: Ddl['tokens'] = (table, column, of) => [
    `create table ${table} ("tokenHash" ${key} primary key, ${owner(column, of)},
      "createdAt" text not null, "expiresAt" ${key} not null) ${byKey}`,
    index(table, column),
  ]
  return { key, byKey, owner, index, tokens }
}

export async function runAll(db: Kysely<unknown>, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db)
}
