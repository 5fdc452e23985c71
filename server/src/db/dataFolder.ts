import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'
import { SetupError } from '../context'
import { openSqlite } from './sqlite'
import type { Store } from './store'

export const databaseFile = (dataDir: string): string => join(dataDir, 'app.sqlite')

export function existingDatabase(dataDir: string): string {
  const file = databaseFile(dataDir)
  if (!existsSync(file)) throw new SetupError(`There is no database at ${file}. Check DATA_DIR.`)
  return file
}

/** SQLite gives its journal files the mode of the database file. */
export function privateFile(path: string): string {
  closeSync(openSync(path, 'a', 0o600))
  chmodSync(path, 0o600)
  return path
}

/**
 * The operating system drops this lock however the process ends. It is on a file of its own so
 * that the other commands can still use the database.
 */
function claim(dataDir: string): Database.Database {
  const lock = new Database(join(dataDir, 'server.lock'), { timeout: 0 })
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE')
  } catch {
    lock.close()
    throw new SetupError(
      `Another server is using ${dataDir}. Stop it, or set DATABASE_URL to run several on PostgreSQL.`,
    )
  }
  chmodSync(lock.name, 0o600)
  return lock
}

export function openDataFolder(dataDir: string): Store {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  const lock = claim(dataDir)
  const store = openSqlite(privateFile(databaseFile(dataDir)))
  return { ...store, close: () => store.close().finally(() => lock.close()) }
}
