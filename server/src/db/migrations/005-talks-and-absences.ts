import type { Migration } from 'kysely'
import type { Store } from '../store'
import { ddlFor, runAll } from './ddl'

export function talksAndAbsences(dialect: Store['dialect']): Migration {
  const { key, byKey, owner, index } = ddlFor(dialect)
  const statements = [
    'alter table classes add column revision integer not null default 0',
    'alter table periods add column turn integer not null default 0',
    'alter table participants add column rated integer not null default 1',
    'alter table participants add column opened integer not null default 0',
    'update participants set opened = 1 where id in (select id from students where "codeUsed" = 1)',
    'alter table students drop column "codeUsed"',
    `create table presenters (${owner('periodId', 'periods')}, id ${key} not null,
      "studentId" ${key} references students (id) on delete cascade, team text,
      position integer not null, turn integer, primary key ("periodId", id)) ${byKey}`,
    index('presenters', 'studentId'),
    `create table absences (${owner('periodId', 'periods')}, ${owner('studentId', 'students')},
      primary key ("periodId", "studentId")) ${byKey}`,
    index('absences', 'studentId'),
  ]
  return { up: (db) => runAll(db, statements) }
}
