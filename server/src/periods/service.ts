import { randomUUID } from 'node:crypto'
import { ApiError, byName, isPast, PAST_CLOSE_TIME } from '@classround/core'
import type { Answer, Body, Period, Progress } from '@classround/core'
import { requireAccess } from '../access'
import { nameOfClass } from '../classes/queries'
import { changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import { countHiddenComments } from '../results/commentQueries'
import { takeSnapshots } from '../results/snapshots'
import { markLocked } from '../rubrics/queries'
import { holdRubric } from '../rubrics/service'
import { actOnPeriod, factsAbout } from './access'
import { alignWithRoster } from './participation'
import { selectParticipants, selectTotals } from './participationQueries'
import { readPeriod, removePeriod, savePeriod, selectPeriods } from './queries'

const inUtc = (time: string | null | undefined): string | null =>
  time ? instant(Date.parse(time)) : null

export async function listPeriods(
  caller: TeacherCaller,
  classId: string,
): Promise<Answer<'listPeriods'>> {
  const { sql } = caller.store
  const periods = await selectPeriods(sql, classId, caller.now())
  const totalsOf = await selectTotals(
    sql,
    periods.map(({ id }) => id),
  )
  return periods.map((period) => ({ ...period, ...totalsOf(period.id) }))
}

export const getPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  readPeriod(caller.store.sql, id, caller.now())

export async function createPeriod(
  caller: TeacherCaller,
  classId: string,
  input: Body<'createPeriod'>,
): Promise<Period> {
  await requireAccess(caller, 'rubric', input.rubricId)
  return changeClass(caller, classId, async (tx) =>
    savePeriod(tx, {
      id: randomUUID(),
      classId,
      rubricId: (await holdRubric(caller, tx, input.rubricId)).id,
      title: input.title,
      allowSelf: input.allowSelf ?? false,
      peersEach: input.peersEach ?? null,
      state: 'draft',
      closesAt: inUtc(input.closesAt),
      createdAt: instant(caller.now()),
      startedAt: null,
      closedAt: null,
      releasedAt: null,
      reviewed: false,
      revealed: false,
      commentsClosed: false,
    }),
  )
}

/** A draft can change in every way. An open period can change its title and close time. */
export async function updatePeriod(
  caller: TeacherCaller,
  id: string,
  change: Body<'updatePeriod'>,
): Promise<Period> {
  if (change.rubricId) await requireAccess(caller, 'rubric', change.rubricId)
  const setup = ['rubricId', 'allowSelf', 'peersEach'].some((field) => field in change)
  return actOnPeriod(
    caller,
    id,
    ({ state }) => (state !== 'draft' && !setup ? 'close' : 'edit'),
    async (tx, period) => {
      const next = { ...period, ...change }
      next.closesAt = inUtc(next.closesAt)
      if (period.state === 'open' && isPast(next.closesAt, caller.now())) {
        throw new ApiError('invalid', PAST_CLOSE_TIME)
      }
      if (change.rubricId) await holdRubric(caller, tx, change.rubricId)
      return savePeriod(tx, next)
    },
  )
}

export const deletePeriod = (caller: TeacherCaller, id: string): Promise<void> =>
  actOnPeriod(caller, id, 'edit', (tx) => removePeriod(tx, id))

export const startPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  actOnPeriod(caller, id, 'start', async (tx, draft) => {
    await holdRubric(caller, tx, draft.rubricId)
    await markLocked(tx, draft.rubricId)
    const period = await savePeriod(tx, {
      ...draft,
      state: 'open',
      startedAt: instant(caller.now()),
    })
    await alignWithRoster(tx, period)
    return period
  })

export const closePeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  actOnPeriod(caller, id, 'close', (tx, period) =>
    savePeriod(tx, { ...period, state: 'closed', closedAt: instant(caller.now()) }),
  )

export const reopenPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  actOnPeriod(caller, id, 'reopen', async (tx, closed) => {
    const closesAt = isPast(closed.closesAt, caller.now()) ? null : closed.closesAt
    const period = await savePeriod(tx, {
      ...closed,
      state: 'open',
      closesAt,
      closedAt: null,
      reviewed: false,
    })
    await alignWithRoster(tx, period)
    return period
  })

export const revealScores = (caller: TeacherCaller, id: string): Promise<Period> =>
  actOnPeriod(caller, id, 'reveal', async (tx, period) => {
    if (!period.revealed) await takeSnapshots(tx, period)
    return savePeriod(tx, { ...period, revealed: true })
  })

export const releaseResults = (caller: TeacherCaller, id: string): Promise<Period> =>
  actOnPeriod(caller, id, 'release', async (tx, period) => {
    if (!period.revealed) await takeSnapshots(tx, period)
    return savePeriod(tx, {
      ...period,
      revealed: true,
      state: 'released',
      releasedAt: instant(caller.now()),
    })
  })

/** Counts only. Nothing here may depend on what a submission says. */
export async function getProgress(caller: TeacherCaller, id: string): Promise<Progress> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  const className = await nameOfClass(sql, period.classId)
  const participants = await selectParticipants(sql, id)
  return {
    ...(await factsAbout(sql, period, caller.now())),
    ...(await selectTotals(sql, [id]))(id),
    state: period.state,
    className,
    hiddenComments:
      period.state === 'closed' && period.reviewed ? await countHiddenComments(sql, id) : 0,
    students: participants.sort(byName).map((row) => ({
      ...row,
      id: row.studentId,
      active: !!row.active,
      signedIn: !!row.codeUsed,
    })),
  }
}
