import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { DatabaseUnreachable } from './store'

const NAMED_STATEMENTS = 300
const LONGEST_NAMED_SQL = 1000

// In ms. The app waits 15 s, which covers a wait for a connection and then one silent query.
const CONNECT_LIMIT = 5000
/** PostgreSQL frees a lost connection's locks before the statements that wait for them give up. */
const IDLE_TRANSACTION_LIMIT = 4000
const STATEMENT_LIMIT = 6000
const SILENCE_LIMIT = STATEMENT_LIMIT + 1000
const KEEP_ALIVE = 30_000

export interface PoolOptions {
  /** Lets a statement run for any time, as a migration must. */
  patient?: boolean
}

// Not start-up parameters, which connection poolers refuse.
const sessionLimits = ({ patient }: PoolOptions): string =>
  `set statement_timeout = ${patient ? 0 : STATEMENT_LIMIT};
   set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_LIMIT};
   set tcp_keepalives_idle = '${KEEP_ALIVE}ms'`

/** Gives each statement a name, so that a connection parses and plans it only once. */
function statementNamer(): (text: string, values: unknown[]) => string | undefined {
  const names = new Map<string, string>()
  return (text, values) => {
    const worthNaming =
      values.length > 0 && text.length <= LONGEST_NAMED_SQL && names.size < NAMED_STATEMENTS
    if (worthNaming && !names.has(text)) names.set(text, `statement${names.size}`)
    return names.get(text)
  }
}

function createPool(connectionString: string, options: PoolOptions): pg.Pool {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: CONNECT_LIMIT,
    query_timeout: options.patient ? undefined : SILENCE_LIMIT,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE,
    // A new connection must start a process and plan every statement again, just as a burst arrives.
    idleTimeoutMillis: 600_000,
    // A goodbye that is never answered must not hold up the exit.
    allowExitOnIdle: true,
    onConnect: (client) => client.query(sessionLimits(options)),
  })
  // A dropped connection fails the query that is using it and is then replaced. Without these
  // listeners it would also end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

/** Without a goodbye, which a silent peer would never answer. */
function discard(client: pg.PoolClient): void {
  client.connection.stream.destroy()
  client.release(true)
}

export function openPool(connectionString: string, options: PoolOptions): PostgresPool {
  const pool = createPool(connectionString, options)
  const nameOf = statementNamer()
  /**
   * What cut one connection off has probably cut off the idle ones, and each would cost a request
   * to find out. So a loss empties this, and only later connections are used again.
   */
  let trusted = new WeakMap<pg.PoolClient, PostgresPoolClient>()
  pool.on('connect', (client) => trusted.set(client, wrap(client)))

  function wrap(client: pg.PoolClient): PostgresPoolClient {
    let loss: DatabaseUnreachable | undefined
    async function query(text: string, values: unknown[]): Promise<unknown> {
      // The rollback that follows must not wait all over again.
      if (loss) throw loss
      return client.query({ name: nameOf(text, values), text, values }).catch((error: Error) => {
        // Anything else is the driver saying that no answer came.
        if (error instanceof pg.DatabaseError) throw error
        trusted = new WeakMap()
        throw (loss = new DatabaseUnreachable(error))
      })
    }
    const release = (broken?: boolean): void =>
      loss || broken ? discard(client) : client.release()
    return { query, release } as PostgresPoolClient
  }

  return {
    end: () => pool.end(),
    async connect() {
      for (;;) {
        const client = await pool.connect().catch((error: Error) => {
          throw new DatabaseUnreachable(error)
        })
        const wrapped = trusted.get(client)
        if (wrapped) return wrapped
        discard(client)
      }
    },
  }
}
