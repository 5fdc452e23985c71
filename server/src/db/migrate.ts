import { Migrator } from 'kysely'
import { SetupError } from '../context'
import { firstFormat } from './migrations/001-first-format'
import type { Store } from './store'

/** Kysely runs these in one transaction and, on PostgreSQL, under a lock. */
export async function migrate({ sql, dialect }: Store): Promise<void> {
  const migrator = new Migrator({
    db: sql,
    provider: { getMigrations: async () => ({ '001-first-format': firstFormat(dialect) }) },
  })
  const { error } = await migrator.migrateToLatest()
  if (!error) return
  const reason = error instanceof Error ? error.message || error.name : String(error)
  throw new SetupError(
    /previously executed migration/.test(reason)
      ? 'This database was written by a newer release. Upgrade the server.'
      : `The database could not be opened: ${reason}`,
  )
}
