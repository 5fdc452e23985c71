import type { Migration } from 'kysely'
import type { Store } from '../store'
import { ddlFor, runAll } from './ddl'

export function firstFormat(dialect: Store['dialect']): Migration {
  const { key, byKey, owner, index, tokens } = ddlFor(dialect)
  const pairs = (table: string): string =>
    `create table ${table} (${owner('periodId', 'periods')},
      "giverStudentId" ${key} not null, "targetStudentId" ${key} not null,
      primary key ("periodId", "giverStudentId", "targetStudentId")) ${byKey}`
  const ofParticipant = (column: string): string =>
    `foreign key ("periodId", "${column}") references participants ("periodId", "studentId")
      on delete cascade`

  const statements = [
    `create table teachers (id ${key} primary key, email ${key} not null unique,
      "displayName" text not null, "passwordHash" text not null, "createdAt" text not null,
      "deletionRequestedAt" text)`,
    ...tokens('teacher_sessions', 'teacherId', 'teachers'),
    ...tokens('password_resets', 'teacherId', 'teachers'),
    `create table throttles (key ${key} primary key, attempts integer not null,
      "expiresAt" ${key} not null) ${byKey}`,

    `create table classes (id ${key} primary key, ${owner('teacherId', 'teachers')},
      name text not null, "termLabel" text, "createdAt" text not null, archived integer not null)`,
    index('classes', 'teacherId'),
    `create table students (id ${key} primary key, ${owner('classId', 'classes')},
      "displayName" text not null, namesake integer not null, "externalId" text,
      "accessCode" ${key} not null unique, "codeActive" integer not null,
      "codeUsed" integer not null, "requestKey" text, "createdAt" text not null)`,
    index('students', 'classId'),
    `create table issued_codes (code ${key} primary key, ${owner('studentId', 'students')}) ${byKey}`,
    index('issued_codes', 'studentId'),
    ...tokens('student_sessions', 'studentId', 'students'),

    `create table rubrics (id ${key} primary key, ${owner('teacherId', 'teachers')},
      name text not null, "scaleMin" integer not null, "scaleMax" integer not null,
      "scaleLabels" text, locked integer not null, version integer not null,
      "updatedAt" text not null)`,
    index('rubrics', 'teacherId'),
    `create table criteria (${owner('rubricId', 'rubrics')}, id ${key} not null,
      position integer not null, title text not null, description text,
      weight double precision not null, levels text, primary key ("rubricId", id))`,

    `create table periods (id ${key} primary key, ${owner('classId', 'classes')},
      "rubricId" ${key} not null references rubrics (id), title text not null,
      "allowSelf" integer not null, "peersEach" integer, state text not null, "closesAt" ${key},
      "createdAt" ${key} not null, "startedAt" ${key}, "closedAt" text, "releasedAt" text,
      reviewed integer not null, revealed integer not null, "commentsClosed" integer not null)`,
    index('periods', 'classId'),
    index('periods', 'rubricId'),
    `create unique index periods_one_open on periods ("classId") where state = 'open'`,
    `create table participants (${owner('periodId', 'periods')}, ${owner('studentId', 'students')},
      active integer not null, given integer not null, assigned integer not null,
      received integer not null, awaited integer not null, "selfRated" integer not null,
      primary key ("periodId", "studentId")) ${byKey}`,
    index('participants', 'studentId'),
    pairs('pending_ratings'),
    pairs('giver_ledger'),

    `create table submissions ("periodId" ${key} not null, "targetStudentId" ${key} not null,
      id ${key} not null, "submittedAt" text not null, scores text not null, comment text,
      "commentStatus" text not null, listed integer not null,
      primary key ("periodId", "targetStudentId", id), ${ofParticipant('targetStudentId')}) ${byKey}`,
    // Partial, because every submit rewrites the target's rows and a full index would triple that.
    `create index submissions_listed on submissions (id) where listed = 1`,
    `create table result_snapshots ("periodId" ${key} not null, "studentId" ${key} not null,
      "evaluatorCount" integer not null, withheld integer not null, "criterionMeans" text,
      "weightedTotal" double precision, primary key ("periodId", "studentId"),
      ${ofParticipant('studentId')}) ${byKey}`,
  ]
  return { up: (db) => runAll(db, statements) }
}
