import { Kysely, PostgresDialect, sql as raw } from 'kysely'
import { openPool, type PoolOptions } from './postgresPool'
import type { Store } from './store'
import type { Tables } from './tables'

export function openPostgres(connectionString: string, options: PoolOptions = {}): Store {
  const sql = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: openPool(connectionString, options) }),
  })
  return {
    dialect: 'postgres',
    sql,
    write: (work) => sql.transaction().execute(work),
    async lock(tx, ...locks) {
      const calls = locks.map(({ key, shared }) =>
        shared
          ? raw`pg_advisory_xact_lock_shared(hashtextextended(${key}, 0))`
          : raw`pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
      )
      await raw`select ${raw.join(calls)}`.execute(tx)
    },
    // Autovacuum does it.
    scrub: async () => {},
    close: () => sql.destroy(),
  }
}
