import Database from 'better-sqlite3'
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely'
import { groupCommit } from './groupCommit'
import { scrubber } from './scrub'
import type { Store } from './store'
import type { Tables } from './tables'

const CACHED_STATEMENTS = 500
const LONGEST_CACHED_SQL = 4000

function withStatementCache(database: Database.Database): SqliteDatabase {
  const cache = new Map<string, Database.Statement>()
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = cache.get(text) ?? database.prepare(text)
      if (cache.size >= CACHED_STATEMENTS) cache.clear()
      if (text.length <= LONGEST_CACHED_SQL) cache.set(text, statement)
      return statement
    },
  }
}

// Kysely assumes otherwise, which would leave a failed migration half applied.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter()
  }
}

export function openSqlite(file: string): Store {
  const database = new Database(file, { timeout: 1000 })
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('secure_delete = ON')
  database.pragma('foreign_keys = ON')
  // In kB. The system's own cache holds the rest of the file.
  database.pragma('cache_size = -4000')
  // Temporary files would put copies of rows outside the private data folder.
  database.pragma('temp_store = MEMORY')
  const sql = new Kysely<Tables>({
    dialect: new TransactionalDialect({ database: withStatementCache(database) }),
  })
  return {
    dialect: 'sqlite',
    sql,
    write: groupCommit(database, sql),
    // Writes run one at a time already.
    lock: async () => {},
    scrub: scrubber(database, sql),
    close: () => sql.destroy(),
  }
}
