// `secure_delete` zeroes a deleted row, but older copies stay in the log and in the unused space of
// pages that were split or merged. A checkpoint removes the first kind and VACUUM the second.

import type Database from 'better-sqlite3'
import { HOUR, MINUTE } from '../context'
import type { Sql, Store } from './store'

/** VACUUM holds every request. Up to this size it takes under about 100 ms. */
export const QUICK_VACUUM_BYTES = 4_000_000
/** Rows also expire, and a restart forgets a deletion, so the file is rebuilt daily in any case. */
const VACUUM_IF_QUIET_AFTER = 12 * HOUR
const VACUUM_AT_THE_LATEST = 23 * HOUR

export function scrubber(database: Database.Database, sql: Sql): Store['scrub'] {
  const read = (pragma: string): number => database.pragma(pragma, { simple: true }) as number
  const rowsChanged = database.prepare('select total_changes()').pluck()
  const isSmall = (): boolean => read('page_count') * read('page_size') <= QUICK_VACUUM_BYTES
  let changedAtLastRoutine: unknown
  let deletedSinceVacuum = false

  function runWith(pragma: string, value: number | string, statement: string): void {
    const usual = read(pragma)
    database.pragma(`${pragma} = ${value}`)
    try {
      database.exec(statement)
    } finally {
      database.pragma(`${pragma} = ${usual}`)
    }
  }

  function vacuum(): void {
    // The working copy of a large database would not fit in memory.
    runWith('temp_store', isSmall() ? 'MEMORY' : 'FILE', 'VACUUM')
    // This field of the file's header is the application's own. It holds the minute of the rebuild.
    database.pragma(`user_version = ${Math.floor(Date.now() / MINUTE)}`)
    deletedSinceVacuum = false
  }

  function isRoutineVacuumDue(): boolean {
    const changed = rowsChanged.get()
    const quiet = changed === changedAtLastRoutine
    changedAtLastRoutine = changed
    const age = Math.abs(Date.now() - read('user_version') * MINUTE)
    return (
      age > VACUUM_AT_THE_LATEST || (quiet && (deletedSinceVacuum || age > VACUUM_IF_QUIET_AFTER))
    )
  }

  return async ({ routine } = {}) => {
    if (database.memory) return
    // Holding the connection keeps this out of other requests' transactions.
    await sql.connection().execute(async () => {
      deletedSinceVacuum ||= !routine
      if (routine ? isRoutineVacuumDue() : isSmall()) vacuum()
      // Does not wait for a backup that is reading the log: the next routine call makes up for it.
      runWith('busy_timeout', 0, 'pragma wal_checkpoint(TRUNCATE)')
    })
  }
}
