import type { Answer, MyPeriod, Period } from '@classround/core'
import { stillThere } from '../access'
import type { StudentCaller } from '../context'
import type { Sql } from '../db/store'
import { presenterOnStage, readList, readPlaces, type List } from '../participation'
import { readPeriod, selectPeriods } from '../periods/queries'
import { lockedRubric } from '../rubrics/locked'
import { readNames } from '../students/queries'

type Summary = Answer<'myPeriods'>[number]

const listIn = async (sql: Sql, period: Period, studentId: string): Promise<List | undefined> =>
  readList(
    sql,
    period.id,
    studentId,
    period.state === 'open' ? await presenterOnStage(sql, period) : undefined,
  )

async function joinedPeriods({
  store: { sql },
  studentId,
  classId,
  now,
}: StudentCaller): Promise<Summary[]> {
  const places = await readPlaces(sql, studentId)
  const joined = []
  for (const period of await selectPeriods(sql, classId, now())) {
    const talking = period.state === 'open' && period.turn > 0
    const place = talking ? await listIn(sql, period, studentId) : places.get(period.id)
    if (place) joined.push({ onStage: null, ...place, ...period, final: period.revealed })
  }
  return joined
}

export const myHome = async (caller: StudentCaller): Promise<Answer<'myHome'>> => ({
  me: await readNames(caller.store.sql, caller.studentId),
  periods: await joinedPeriods(caller),
})

export const myPeriods = async (caller: StudentCaller): Promise<Summary[]> =>
  (await joinedPeriods(caller)).filter(({ state }) => state !== 'closed')

export async function myPeriod(
  { store: { sql }, studentId, now }: StudentCaller,
  id: string,
): Promise<MyPeriod> {
  const period = await readPeriod(sql, id, now())
  return {
    ...stillThere(await listIn(sql, period, studentId), 'period'),
    ...period,
    final: period.revealed,
    me: await readNames(sql, studentId),
    rubric: await lockedRubric(sql, period.rubricId),
  }
}
