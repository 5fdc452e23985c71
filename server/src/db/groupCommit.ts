import type Database from 'better-sqlite3'
import type { Sql, Store } from './store'

interface Job {
  work: (tx: Sql) => Promise<unknown>
  resolve: (value: unknown) => void
  reject: (error: unknown) => void
}

/**
 * Writes that arrive in the same turn of the event loop share one commit, and so one disk flush.
 * Each runs in its own savepoint, and none is answered before the commit is on disk.
 */
export function groupCommit(database: Database.Database, sql: Sql): Store['write'] {
  const waiting: Job[] = []

  async function attempt(job: Job, tx: Sql): Promise<() => void> {
    database.exec('SAVEPOINT job')
    try {
      const value = await job.work(tx)
      database.exec('RELEASE job')
      return () => job.resolve(value)
    } catch (error) {
      // A full disk can roll back the whole transaction, and the earlier jobs with it.
      if (!database.inTransaction) throw error
      database.exec('ROLLBACK TO job; RELEASE job')
      return () => job.reject(error)
    }
  }

  async function commit(tx: Sql): Promise<void> {
    const jobs = waiting.splice(0)
    try {
      database.exec('BEGIN IMMEDIATE')
      const answers = []
      for (const job of jobs) answers.push(await attempt(job, tx))
      database.exec('COMMIT')
      for (const answer of answers) answer()
    } catch (error) {
      for (const job of jobs) job.reject(error)
      if (database.inTransaction) database.exec('ROLLBACK')
    }
  }

  const flush = (): Promise<void> =>
    sql
      .connection()
      .execute(commit)
      .catch((error: unknown) => waiting.splice(0).forEach((job) => job.reject(error)))

  return <T>(work: (tx: Sql) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      if (waiting.push({ work, resolve: resolve as Job['resolve'], reject }) === 1) {
        setImmediate(flush)
      }
    })
}
