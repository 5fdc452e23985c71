import { existsSync, rmSync } from 'node:fs'
import Database from 'better-sqlite3'
import type { Config } from '../config'
import { SetupError } from '../context'
import { existingDatabase, privateFile } from '../db/dataFolder'

/** A consistent copy with no free pages or log, taken while the server runs. */
export function backUp({ dataDir, databaseUrl }: Config, target: string): void {
  if (databaseUrl) throw new SetupError('DATABASE_URL is set: back up PostgreSQL with pg_dump.')
  const source = existingDatabase(dataDir)
  if (existsSync(target)) throw new SetupError(`${target} already exists. Choose a new file name.`)
  const database = new Database(source, { readonly: true })
  try {
    database.prepare('VACUUM INTO ?').run(privateFile(target))
  } catch (error) {
    rmSync(target, { force: true })
    throw error
  } finally {
    database.close()
  }
}
