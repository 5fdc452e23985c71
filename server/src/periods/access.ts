import { ApiError, notFound, obstacles } from '@classround/core'
import type { Period, PeriodAction, PeriodFacts } from '@classround/core'
import { changeClass } from '../classes/service'
import { instant, type StudentCaller, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { activeStudentIds } from '../students/queries'
import * as queries from './queries'

export async function joinedPeriod(
  caller: StudentCaller,
  id: string,
  sql = caller.store.sql,
): Promise<Period> {
  const period = await queries.findJoinedPeriod(sql, caller.studentId, id, caller.now())
  if (!period) throw notFound('period')
  return period
}

export async function factsAbout(sql: Sql, period: Period, now: number): Promise<PeriodFacts> {
  const siblings = await queries.selectPeriods(sql, period.classId, now)
  return {
    period,
    activeStudents: (await activeStudentIds(sql, period.classId)).length,
    otherOpen:
      siblings.find(({ id, state }) => state === 'open' && id !== period.id)?.title ?? null,
  }
}

/**
 * Runs a change to one of the caller's periods, if its state allows the action. The class lock
 * waits for submits in flight and keeps new ones out.
 */
export async function actOnPeriod<T>(
  caller: TeacherCaller,
  id: string,
  action: PeriodAction | ((period: Period) => PeriodAction),
  work: (tx: Sql, period: Period) => Promise<T>,
): Promise<T> {
  const { classId } = await queries.readPeriod(caller.store.sql, id, caller.now())
  return changeClass(caller, classId, async (tx) => {
    const now = caller.now()
    await queries.closeDuePeriods(tx, instant(now), classId)
    const period = await queries.readPeriod(tx, id, now)
    const wanted = typeof action === 'string' ? action : action(period)
    const reasons = obstacles(wanted, await factsAbout(tx, period, now), now)
    if (reasons.length > 0) throw new ApiError('wrong_state', reasons.join(' '))
    return work(tx, period)
  })
}
