import { Kysely, PostgresDialect, sql as raw } from 'kysely'
import pg from 'pg'
import type { Store } from './store'
import type { Tables } from './tables'

export function openPostgres(connectionString: string): Store {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 5000 })
  // A dropped connection fails the query that is using it and is then replaced. Without these
  // listeners it would also end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) })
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
    scrub: () => {},
    close: () => sql.destroy(),
  }
}
