import { isPast } from '@classround/core'
import { sql as raw, type RawBuilder } from 'kysely'
import type { StudentCaller, TeacherCaller } from '../context'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'

// A stamp is one cheap query that changes whenever a polled answer may have. Whatever a teacher does
// raises the class's revision. Apart from that, only the clock and students' own steps in the open
// period change anything, and each of those steps moves one of these sums one way.

const selectStamp = (sql: Sql, seats: RawBuilder<unknown>) =>
  sql
    .selectFrom('classes')
    .leftJoin('periods', (join) =>
      join.onRef('classId', '=', 'classes.id').on(raw<boolean>`state = 'open'`),
    )
    .select(['revision', 'periods.id', 'closesAt'])
    .select(
      raw`(select sum(given) || ' ' || sum(assigned) || ' ' || sum(opened) from participants
        where "periodId" = periods.id and ${seats})`.as('steps'),
    )
    .where('deletedAt', 'is', null)

const ofStudent = compiledOnce(
  (sql, { classId, studentId }: { classId: string; studentId: string }) =>
    selectStamp(sql, raw`participants.id = ${studentId}`).where('classes.id', '=', classId),
)

const ofTeacher = compiledOnce(
  (sql, { periodId, teacherId }: { periodId: string; teacherId: string }) =>
    selectStamp(sql, raw`true`)
      .where('classes.id', '=', raw<string>`(select "classId" from periods where id = ${periodId})`)
      .where('teacherId', '=', teacherId),
)

/** Undefined for a period that is not this teacher's. */
export async function readStamp(
  caller: StudentCaller | TeacherCaller,
  periodId: string,
): Promise<string | undefined> {
  const { sql } = caller.store
  const {
    rows: [row],
  } = await ('studentId' in caller
    ? ofStudent(sql, { classId: caller.classId, studentId: caller.studentId })
    : ofTeacher(sql, { teacherId: caller.teacherId, periodId }))
  return row && JSON.stringify([row, isPast(row.closesAt, caller.now())])
}
