import { ApiError, LIMITS } from '@classround/core'
import { sql as raw, type RawBuilder } from 'kysely'
import type { TeacherCaller } from './context'
import type { Sql } from './db/store'

const classesOf = (teacherId: string): RawBuilder<unknown> =>
  raw`classes where "teacherId" = ${teacherId} and "deletedAt" is null`

const QUOTAS = {
  classes: {
    rows: classesOf,
    refusal: `An account can have at most ${LIMITS.classes} classes, archived ones included. Delete one first.`,
  },
  rubrics: {
    rows: (teacherId) => raw`rubrics where "teacherId" = ${teacherId}`,
    refusal: `An account can have at most ${LIMITS.rubrics} rubrics. Delete one first.`,
  },
  periods: {
    rows: (teacherId) => raw`periods where "classId" in (select id from ${classesOf(teacherId)})`,
    refusal: `An account can have at most ${LIMITS.periods} periods. Delete a draft or an old class first.`,
  },
  classPeriods: {
    rows: (classId) => raw`periods where "classId" = ${classId}`,
    refusal: `A class can have at most ${LIMITS.classPeriods} periods. Start a new class for the next term.`,
  },
} satisfies Record<string, { rows: (ownerId: string) => RawBuilder<unknown>; refusal: string }>

/** Refuses one more record past a stated limit. An account that is already over it loses nothing. */
export async function requireRoom(
  caller: TeacherCaller,
  tx: Sql,
  quota: keyof typeof QUOTAS,
  ownerId = caller.teacherId,
): Promise<void> {
  const { rows, refusal } = QUOTAS[quota]
  await caller.store.lock(tx, { key: `quota:${caller.teacherId}` })
  const counted = await raw<{
    count: number
  }>`select count(*) as count from ${rows(ownerId)}`.execute(tx)
  if (counted.rows[0]!.count >= LIMITS[quota]) throw new ApiError('limit_reached', refusal)
}
