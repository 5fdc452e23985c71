import { notFound } from '@classround/core'
import { sql as raw, type RawBuilder } from 'kysely'
import type { TeacherCaller } from './context'

const ofClass = (classId: unknown): RawBuilder<unknown> =>
  raw`(select "teacherId" from classes where id = ${classId} and "deletedAt" is null)`
const classOf = (table: 'students' | 'periods', id: unknown): RawBuilder<unknown> =>
  raw`(select "classId" from ${raw.table(table)} where id = ${id})`

/** For each kind of record, the teacher who owns the one with this id. */
const OWNER = {
  class: ofClass,
  student: (id) => ofClass(classOf('students', id)),
  period: (id) => ofClass(classOf('periods', id)),
  comment: (id) =>
    ofClass(
      classOf('periods', raw`(select "periodId" from submissions where id = ${id} and listed = 1)`),
    ),
  rubric: (id) => raw`(select "teacherId" from rubrics where id = ${id})`,
} satisfies Record<string, (id: string) => RawBuilder<unknown>>

export type RecordKind = keyof typeof OWNER

/**
 * The one check of ownership. The route makes it for the id in its path, before the service runs;
 * a service makes it for an id in a body. Someone else's record answers as a missing one does.
 */
export async function requireAccess(
  { teacherId, store }: TeacherCaller,
  kind: RecordKind,
  id: string,
): Promise<void> {
  const { owner } = await store.sql
    .selectNoFrom(OWNER[kind](id).as('owner'))
    .executeTakeFirstOrThrow()
  if (owner !== teacherId) throw notFound(kind)
}

/** For a record that passed the check, but that another request may have deleted since. */
export function stillThere<T>(record: T | undefined, kind: RecordKind): T {
  if (record === undefined) throw notFound(kind)
  return record
}
