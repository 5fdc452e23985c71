import type { Migration } from 'kysely'
import type { Store } from '../store'
import { ddlFor, runAll } from './ddl'

export function teams(dialect: Store['dialect']): Migration {
  const { owner, index } = ddlFor(dialect)
  const statements = [
    'alter table students add column team text',
    'alter table participants add column team text',
    `alter table periods add column mode text not null default 'class'`,
    'alter table result_snapshots add column "teamMean" double precision',
    `create table team_marks (${owner('periodId', 'periods')} primary key,
      "outOf" double precision not null, "peerWeight" double precision not null, teams text not null)`,
    `create table own_marks (${owner('periodId', 'periods')}, ${owner('studentId', 'students')},
      mark double precision not null, primary key ("periodId", "studentId"))`,
    index('own_marks', 'studentId'),
  ]
  return { up: (db) => runAll(db, statements) }
}
