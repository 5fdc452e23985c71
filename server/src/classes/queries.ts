import type { SchoolClass } from '@classround/core'
import { stillThere } from '../access'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

type ClassRow = Tables['classes']

export const findClass = (sql: Sql, id: string): Promise<ClassRow | undefined> =>
  sql
    .selectFrom('classes')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst()

export async function selectClasses(
  sql: Sql,
  by: 'id' | 'teacherId',
  value: string,
  now: string,
): Promise<SchoolClass[]> {
  const rows = await sql
    .selectFrom('classes')
    .leftJoin('periods', (join) =>
      join
        .onRef('periods.classId', '=', 'classes.id')
        .on((eb) =>
          eb('periods.state', '=', 'open').and(
            eb('periods.closesAt', 'is', null).or('periods.closesAt', '>', now),
          ),
        ),
    )
    .selectAll('classes')
    .select(['periods.id as openId', 'periods.title as openTitle'])
    .select((eb) =>
      eb
        .selectFrom('students')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('students.classId', '=', 'classes.id')
        .as('studentCount'),
    )
    .where(`classes.${by}`, '=', value)
    .where('classes.deletedAt', 'is', null)
    .execute()
  return rows.map(({ openId, openTitle, ...row }) => ({
    ...row,
    archived: !!row.archived,
    studentCount: row.studentCount ?? 0,
    openPeriod: openId && openTitle ? { id: openId, title: openTitle } : null,
  }))
}

export async function insertClass(sql: Sql, row: ClassRow): Promise<void> {
  await sql.insertInto('classes').values(row).execute()
}

export async function saveClass(
  sql: Sql,
  { id, name, termLabel, archived }: ClassRow,
): Promise<void> {
  await sql.updateTable('classes').set({ name, termLabel, archived }).where('id', '=', id).execute()
}

export const nameOfClass = async (sql: Sql, id: string): Promise<string> =>
  stillThere(await findClass(sql, id), 'class').name

export async function markChanged(sql: Sql, id: string): Promise<void> {
  await sql
    .updateTable('classes')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .execute()
}
