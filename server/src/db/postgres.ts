import { Kysely, PostgresDialect, sql as raw } from 'kysely'
import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'
import type { Store } from './store'
import type { Tables } from './tables'

const NAMED_STATEMENTS = 300
const LONGEST_NAMED_SQL = 1000

/** Gives each statement a name, so that a connection parses and plans it only once. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>()
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>()
  const wrap = (client: pg.PoolClient): PostgresPoolClient => {
    const query = (text: string, values: unknown[]): Promise<unknown> => {
      const worthNaming =
        values.length > 0 && text.length <= LONGEST_NAMED_SQL && names.size < NAMED_STATEMENTS
      if (worthNaming && !names.has(text)) names.set(text, `statement${names.size}`)
      return client.query({ name: names.get(text), text, values })
    }
    return { query, release: () => client.release() } as PostgresPoolClient
  }
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect()
      if (!clients.has(client)) clients.set(client, wrap(client))
      return clients.get(client)!
    },
  }
}

export function openPostgres(connectionString: string): Store {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 5000,
    // A new connection must start a process and plan every statement again, just as a burst arrives.
    idleTimeoutMillis: 600_000,
  })
  // A dropped connection fails the query that is using it and is then replaced. Without these
  // listeners it would also end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  const sql = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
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
