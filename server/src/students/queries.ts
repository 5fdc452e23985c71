import { cardLink, type Me, type Student } from '@classround/core'
import { stillThere } from '../access'
import { linkOrigin, type Context } from '../context'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

export type StudentRow = Tables['students']

export const present = (context: Context, row: StudentRow): Student => ({
  ...row,
  codeActive: !!row.codeActive,
  joinLink: cardLink({ origin: linkOrigin(context), code: row.accessCode, key: row.linkKey }),
})

export const selectStudents = (sql: Sql, classId: string): Promise<StudentRow[]> =>
  sql.selectFrom('students').selectAll().where('classId', '=', classId).execute()

export const readStudent = async (sql: Sql, id: string): Promise<StudentRow> =>
  stillThere(
    await sql.selectFrom('students').selectAll().where('id', '=', id).executeTakeFirst(),
    'student',
  )

const selectNames = compiledOnce((sql, { id }: { id: string }) =>
  sql
    .selectFrom('students')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .select(['displayName', 'namesake', 'classes.name as className'])
    .where('students.id', '=', id),
)

export const readNames = async (sql: Sql, id: string): Promise<Me> =>
  stillThere((await selectNames(sql, { id })).rows[0], 'student')

export async function issuedAmong(sql: Sql, codes: string[]): Promise<string[]> {
  const rows = await sql
    .selectFrom('issued_codes')
    .select('code')
    .where('code', 'in', codes)
    .execute()
  return rows.map(({ code }) => code)
}

export async function recordCodes(sql: Sql, students: StudentRow[]): Promise<void> {
  const rows = students.map(({ id, accessCode }) => ({ studentId: id, code: accessCode }))
  await sql.insertInto('issued_codes').values(rows).execute()
}

export async function insertStudents(sql: Sql, students: StudentRow[]): Promise<void> {
  await sql.insertInto('students').values(students).execute()
  await recordCodes(sql, students)
}

export const changeStudent = (
  sql: Sql,
  id: string,
  change: Partial<StudentRow>,
): Promise<StudentRow> =>
  sql
    .updateTable('students')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()

export async function removeStudent(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('students').where('id', '=', id).execute()
}

export async function endStudentSessions(sql: Sql, studentId: string): Promise<void> {
  await sql.deleteFrom('student_sessions').where('studentId', '=', studentId).execute()
}

export const findCodeHolder = (
  sql: Sql,
  code: string,
): Promise<(StudentRow & { className: string }) | undefined> =>
  sql
    .selectFrom('issued_codes')
    .innerJoin('students', 'students.id', 'issued_codes.studentId')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .innerJoin('teachers', 'teachers.id', 'classes.teacherId')
    .selectAll('students')
    .select('classes.name as className')
    .where('issued_codes.code', '=', code)
    .where('teachers.deletionRequestedAt', 'is', null)
    .executeTakeFirst()

const selectSession = compiledOnce((sql, { tokenHash, now }: { tokenHash: string; now: string }) =>
  sql
    .selectFrom('student_sessions')
    .innerJoin('students', 'students.id', 'student_sessions.studentId')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .innerJoin('teachers', 'teachers.id', 'classes.teacherId')
    .select(['student_sessions.studentId', 'students.classId'])
    .where('student_sessions.tokenHash', '=', tokenHash)
    .where('student_sessions.expiresAt', '>', now)
    .where('teachers.deletionRequestedAt', 'is', null),
)

export const findStudentSession = async (
  sql: Sql,
  tokenHash: string,
  now: string,
): Promise<{ studentId: string; classId: string } | undefined> =>
  (await selectSession(sql, { tokenHash, now })).rows[0]
