import { PostgresAdapter, sql as raw, type Kysely, type RawBuilder } from 'kysely'
import type { Tables } from './tables'

export type Sql = Kysely<Tables>

export interface Lock {
  key: string
  shared?: boolean
}

/** What differs between SQLite and PostgreSQL is behind this, and `jsonItems` below. */
export interface Store {
  dialect: 'sqlite' | 'postgres'
  /** For single statements outside a transaction. Never use it inside `write`. */
  sql: Sql
  /**
   * Runs `work` atomically and resolves once it is durable. `work` must wait for nothing but its
   * own queries.
   */
  write<T>(work: (tx: Sql) => Promise<T>): Promise<T>
  /** Takes locks, in the order given, until the transaction ends. */
  lock(tx: Sql, ...locks: Lock[]): Promise<void>
  /**
   * Erases what deleted rows left in the database's files, where the database lets us. Call it
   * after each deletion, and every few minutes as `routine`. Never use it inside `write`.
   */
  scrub(options?: { routine?: boolean }): Promise<void>
  close(): Promise<void>
}

/** No connection could be had, or no answer came. The driver has no one class or code for that. */
export class DatabaseUnreachable extends Error {
  override name = 'DatabaseUnreachable'
  readonly code: string

  constructor(cause: NodeJS.ErrnoException) {
    super(cause.message || cause.code)
    this.code = cause.code ?? 'NO_ANSWER'
  }
}

/** Guards a class's roster and the states of its periods. Submits share it. */
export const classLock = (classId: string, shared = false): Lock => ({
  key: `class:${classId}`,
  shared,
})

/** A JSON array as a table with one column, `value`, in the array's order. */
export const jsonItems = (sql: Sql, json: string): RawBuilder<unknown> =>
  sql.getExecutor().adapter instanceof PostgresAdapter
    ? raw`jsonb_array_elements(${json}::jsonb)`
    : raw`json_each(${json})`

export function groupBy<T>(rows: T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>()
  for (const row of rows) {
    const key = keyOf(row)
    if (!groups.get(key)?.push(row)) groups.set(key, [row])
  }
  return groups
}
