import type { Migration } from 'kysely'
import type { Store } from '../store'
import { ddlFor, runAll } from './ddl'

export function receiptsAndDevices(dialect: Store['dialect']): Migration {
  const { key, tokens } = ddlFor(dialect)
  const statements = [
    ...tokens('known_devices', 'teacherId', 'teachers'),
    `create table receipts (id ${key} primary key,
      "teacherId" ${key} references teachers (id) on delete cascade,
      "expiresAt" ${key} not null, answer text)`,
    `create index receipts_teacherid on receipts ("teacherId", "expiresAt")`,
    `alter table students drop column "requestKey"`,
  ]
  return { up: (db) => runAll(db, statements) }
}
