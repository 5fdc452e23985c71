import { randomUUID } from 'node:crypto'
import { sql as raw } from 'kysely'
import { openPostgres } from '../db/postgres'
import type { Store } from '../db/store'

/** When set, the server tests run on this PostgreSQL instead of SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

export async function freshPostgresUrl(): Promise<string> {
  const url = new URL(POSTGRES_URL!)
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = openPostgres(url.href)
  await raw`create database ${raw.id(name)}`.execute(admin.sql)
  await admin.close()
  url.pathname = name
  return url.href
}

/** Every row of every table that the database has, in the order it hands them out. */
export async function dumpTables({
  sql,
}: Store): Promise<Record<string, Record<string, unknown>[]>> {
  const dump: Record<string, Record<string, unknown>[]> = {}
  for (const { name } of await sql.introspection.getTables()) {
    dump[name] = (
      await raw<Record<string, unknown>>`select * from ${raw.table(name)}`.execute(sql)
    ).rows
  }
  return dump
}
