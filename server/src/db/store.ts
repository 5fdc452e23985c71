import type { Kysely } from 'kysely'
import type { Tables } from './tables'

export type Sql = Kysely<Tables>

export interface Lock {
  key: string
  shared?: boolean
}

/** Everything that differs between SQLite and PostgreSQL is behind this. */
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
  /** Discards old versions of rows where the database lets us. */
  scrub(): void
  close(): Promise<void>
}

/** Guards a class's roster and the states of its periods. Submits share it. */
export const classLock = (classId: string, shared = false): Lock => ({
  key: `class:${classId}`,
  shared,
})

/** Splits rows so that one statement stays under both databases' parameter limits. */
export const inChunks = <T>(rows: T[], size = 2000): T[][] =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, i) =>
    rows.slice(i * size, (i + 1) * size),
  )

export function groupBy<T>(rows: T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>()
  for (const row of rows) {
    const key = keyOf(row)
    if (!groups.get(key)?.push(row)) groups.set(key, [row])
  }
  return groups
}
