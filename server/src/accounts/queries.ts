import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

type Teacher = Tables['teachers']

export const insertTeacher = (sql: Sql, teacher: Teacher): Promise<{ id: string } | undefined> =>
  sql
    .insertInto('teachers')
    .values(teacher)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()

export const findTeacher = (
  sql: Sql,
  by: 'id' | 'email',
  value: string,
): Promise<Teacher | undefined> =>
  sql
    .selectFrom('teachers')
    .selectAll()
    .where(by, '=', value)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst()

export async function updateTeacher(sql: Sql, id: string, change: Partial<Teacher>): Promise<void> {
  await sql.updateTable('teachers').set(change).where('id', '=', id).execute()
}

type TeacherTokenTable = 'teacher_sessions' | 'password_resets'

export async function insertToken<T extends TeacherTokenTable | 'student_sessions'>(
  sql: Sql,
  table: T,
  row: Tables[T],
): Promise<void> {
  await sql
    .insertInto(table as 'teacher_sessions')
    .values(row as Tables['teacher_sessions'])
    .execute()
}

export async function deleteSession(
  sql: Sql,
  table: 'teacher_sessions' | 'student_sessions',
  tokenHash: string,
): Promise<void> {
  await sql.deleteFrom(table).where('tokenHash', '=', tokenHash).execute()
}

export async function deleteTeacherTokens(
  sql: Sql,
  teacherId: string,
  keptTokenHash = '',
): Promise<void> {
  await sql
    .deleteFrom('teacher_sessions')
    .where('teacherId', '=', teacherId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute()
  await sql.deleteFrom('password_resets').where('teacherId', '=', teacherId).execute()
}

export const findTeacherToken = (
  sql: Sql,
  table: TeacherTokenTable | 'known_devices',
  tokenHash: string,
  now: string,
): Promise<{ teacherId: string } | undefined> =>
  sql
    .selectFrom(sql.dynamic.table(table).as('token'))
    .innerJoin('teachers', 'teachers.id', 'token.teacherId')
    .select('token.teacherId')
    .where('token.tokenHash', '=', tokenHash)
    .where('token.expiresAt', '>', now)
    .where('teachers.deletionRequestedAt', 'is', null)
    .executeTakeFirst()

export const selectThrottles = (sql: Sql, keys: string[]): Promise<Tables['throttles'][]> =>
  sql.selectFrom('throttles').selectAll().where('key', 'in', keys).execute()

export async function saveThrottles(sql: Sql, rows: Tables['throttles'][]): Promise<void> {
  await sql
    .insertInto('throttles')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet(({ ref }) => ({
        attempts: ref('excluded.attempts'),
        expiresAt: ref('excluded.expiresAt'),
      })),
    )
    .execute()
}

export async function deleteExpired(sql: Sql, now: string): Promise<void> {
  const tables = [
    'teacher_sessions',
    'student_sessions',
    'password_resets',
    'known_devices',
    'receipts',
    'throttles',
  ] as const
  for (const table of tables) await sql.deleteFrom(table).where('expiresAt', '<=', now).execute()
}
