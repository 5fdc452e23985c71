import { afterAction, ApiError, largestTeam, obstacles } from '@classround/core'
import type { Obstacle, Period, PeriodAction, PeriodFacts } from '@classround/core'
import { changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { activeStudents, finishErasures } from '../participation'
import { presentersProgress } from '../talks/order'
import * as queries from './queries'

export async function factsAbout(sql: Sql, period: Period, now: number): Promise<PeriodFacts> {
  const open = await queries.findOpenPeriod(sql, period.classId, now)
  const students = await activeStudents(sql, period.classId)
  // Only Start asks.
  const presenters = period.state === 'draft' ? await presentersProgress(sql, period) : []
  return {
    period,
    activeStudents: students.length,
    largestTeam: largestTeam(students),
    availablePresenters: presenters.filter(({ available }) => available).length,
    otherOpen: open && open.id !== period.id ? open.title : null,
  }
}

export const refusal = (found: Obstacle[]): ApiError =>
  new ApiError('wrong_state', found.map(({ message }) => message).join(' '))

/**
 * Commits an action on a period, if nothing stands in its way. `work` is given the period after the
 * action's own effect, which is stored by then, and as it was before.
 */
export async function actOnPeriod<T>(
  caller: TeacherCaller,
  id: string,
  action: PeriodAction,
  work: (tx: Sql, period: Period, before: Period) => Promise<T>,
): Promise<T> {
  const { classId } = await queries.readPeriod(caller.store.sql, id, caller.now())
  return changeClass(caller, classId, async (tx) => {
    const now = caller.now()
    await queries.closeDuePeriods(tx, instant(now), classId)
    await finishErasures(tx, id)
    const before = await queries.readPeriod(tx, id, now)
    const found = obstacles(action, await factsAbout(tx, before, now), now)
    if (found.length > 0) throw refusal(found)
    return work(tx, await queries.savePeriod(tx, afterAction(action, before, now)), before)
  })
}

/** An action whose answer is the period. */
export const movePeriod = (
  caller: TeacherCaller,
  id: string,
  action: PeriodAction,
  consequence?: (tx: Sql, period: Period, before: Period) => Promise<unknown>,
): Promise<Period> =>
  actOnPeriod(caller, id, action, async (tx, period, before) => {
    await consequence?.(tx, period, before)
    return period
  })
