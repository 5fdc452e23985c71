import { Migrator, sql as raw, type Migration } from 'kysely'
import { SetupError } from '../context'
import { firstFormat } from './migrations/001-first-format'
import { receiptsAndDevices } from './migrations/002-receipts-and-devices'
import { formsBySeat } from './migrations/003-forms-by-seat'
import { teams } from './migrations/004-teams'
import { talksAndAbsences } from './migrations/005-talks-and-absences'
import { feedback } from './migrations/006-feedback'
import { linkKeys } from './migrations/007-link-keys'
import type { Sql, Store } from './store'

export type Migrations = Record<string, (dialect: Store['dialect']) => Migration>

export const MIGRATIONS: Migrations = {
  '001-first-format': firstFormat,
  '002-receipts-and-devices': receiptsAndDevices,
  '003-forms-by-seat': formsBySeat,
  '004-teams': teams,
  '005-talks-and-absences': talksAndAbsences,
  '006-feedback': feedback,
  '007-link-keys': linkKeys,
}

/** Stands in for the foreign keys that are off meanwhile: a broken one undoes the migration. */
const checked = (migration: Migration): Migration => ({
  async up(db) {
    await migration.up(db)
    const { rows } = await raw<{ table: string }>`pragma foreign_key_check`.execute(db)
    if (rows[0]) throw new Error(`an upgrade would leave orphans in ${rows[0].table}`)
  },
})

/**
 * Rebuilding a SQLite table drops the old one, which with foreign keys on deletes every row that
 * refers to it. The switch has no effect inside a transaction, so it goes around the whole run.
 */
async function withoutForeignKeys<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await raw`pragma foreign_keys = OFF`.execute(sql)
  try {
    return await work()
  } finally {
    await raw`pragma foreign_keys = ON`.execute(sql)
  }
}

async function isFromNewerRelease(sql: Sql, known: Migrations): Promise<boolean> {
  const { rows } = await raw<{ name: string }>`select name from kysely_migration`
    .execute(sql)
    .catch(() => ({ rows: [] }))
  return rows.some(({ name }) => !(name in known))
}

/** Kysely runs these in one transaction and, on PostgreSQL, under a lock. */
export async function migrate({ sql, dialect }: Store, migrations = MIGRATIONS): Promise<void> {
  const onSqlite = dialect === 'sqlite'
  const steps = Object.entries(migrations).map(([name, build]) => [
    name,
    onSqlite ? checked(build(dialect)) : build(dialect),
  ])
  const migrator = new Migrator({
    db: sql,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  })
  const { error } = await (onSqlite
    ? withoutForeignKeys(sql, () => migrator.migrateToLatest())
    : migrator.migrateToLatest())
  if (!error) return
  const reason = error instanceof Error ? error.message || error.name : String(error)
  throw new SetupError(
    (await isFromNewerRelease(sql, migrations))
      ? 'This database was written by a newer release. Upgrade the server.'
      : `The database could not be opened: ${reason}`,
  )
}
