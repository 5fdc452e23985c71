import { byName, FORM, formOf, isAbout, type Classmate, type MyPeriod } from '@classround/core'
import { sql as raw } from 'kysely'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'
import { fromRow, nameOf } from './rows'

/** What a student is told about their own part in a period. */
export type Place = Pick<MyPeriod, 'team' | 'absent' | 'hasResult' | 'done' | 'total'>

const selectPlaces = compiledOnce((sql, { id }: { id: string }) =>
  sql
    .selectFrom('participants as own')
    .select(['periodId', 'team', 'status', 'given as done', 'assigned as total'])
    .select(
      raw<number>`case when rated = 1 or exists (select 1 from participants where
        "periodId" = own."periodId" and status = 'team' and team = own.team) then 1 else 0 end`.as(
        'hasResult',
      ),
    )
    .where('id', '=', id),
)

/** A student's place in each period that they are in, by the period's id. */
export async function readPlaces(sql: Sql, id: string): Promise<Map<string, Place>> {
  const { rows } = await selectPlaces(sql, { id })
  return new Map(
    rows.map((row) => [
      row.periodId,
      { ...row, absent: row.status === 'absent', hasResult: !!row.hasResult },
    ]),
  )
}

const selectSeats = compiledOnce((sql, { periodId, id }: { periodId: string; id: string }) =>
  sql
    .selectFrom('participants')
    .leftJoin('students', 'students.id', 'participants.id')
    .select(['participants.id', 'participants.team', 'seat', 'status', 'displayName', 'namesake'])
    .select(['rated', 'opened', 'given', 'assigned'])
    .select(raw<string>`case when participants.id = ${id} then forms else '' end`.as('forms'))
    .where('periodId', '=', periodId)
    .where((eb) => eb.or([eb('rated', '=', 1), eb('participants.id', '=', id)])),
)

export type List = Place & Pick<MyPeriod, 'opened' | 'onStage'> & { targets: Classmate[] }

/** Everyone whom a student has rated or has yet to rate. Undefined if they are not in the period. */
export async function readList(
  sql: Sql,
  periodId: string,
  id: string,
  onStageId: string | undefined,
): Promise<List | undefined> {
  const seats = (await selectSeats(sql, { periodId, id })).rows
    .filter(({ displayName, status }) => displayName !== null || status === 'team')
    .map(fromRow)
  const own = seats.find((one) => one.id === id)
  if (!own) return undefined
  const targets = seats.flatMap((target) => {
    const form = formOf(own, target)
    const listed = form === FORM.done || form === FORM.pending
    return listed ? { id: target.id, ...nameOf(target), done: form === FORM.done } : []
  })
  const up = seats.find((one) => one.id === onStageId)
  const part =
    up && (isAbout(up, own) ? 'present' : formOf(own, up) === FORM.pending ? 'rate' : 'wait')
  return {
    team: own.team,
    absent: own.status === 'absent',
    hasResult: seats.some((one) => one.rated && isAbout(one, own)),
    done: own.given,
    total: own.assigned,
    opened: !!own.opened,
    onStage: up && part ? { id: up.id, ...nameOf(up), part } : null,
    targets: targets.sort(byName),
  }
}
