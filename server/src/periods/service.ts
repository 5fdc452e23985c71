import { randomUUID } from 'node:crypto'
import { ApiError, isPast, PAST_CLOSE_TIME } from '@classround/core'
import type { Answer, Body, Period } from '@classround/core'
import { requireAccess } from '../access'
import { changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import { Listing } from '../paging'
import { alignWithRoster, readTotals } from '../participation'
import { requireRoom } from '../quotas'
import { markLocked } from '../rubrics/queries'
import { holdRubric } from '../rubrics/service'
import { actOnPeriod, movePeriod } from './transition'
import { readPeriod, removePeriod, savePeriod, selectPeriods } from './queries'

const inUtc = (time: string | null | undefined): string | null =>
  time ? instant(Date.parse(time)) : null

/** Leaves out the settings that belong to another kind of period. */
const consistent = (period: Period): Period => ({
  ...period,
  peersEach: period.mode === 'class' ? period.peersEach : null,
})

export async function listPeriods(
  { store: { sql }, now }: TeacherCaller,
  classId: string,
): Promise<Listing<Answer<'listPeriods'>[number]>> {
  return Listing.of(await selectPeriods(sql, classId, now()), async (period) => [
    { ...period, ...(await readTotals(sql, period.id)) },
  ])
}

export const getPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  readPeriod(caller.store.sql, id, caller.now())

export async function createPeriod(
  caller: TeacherCaller,
  classId: string,
  input: Body<'createPeriod'>,
): Promise<Period> {
  await requireAccess(caller, 'rubric', input.rubricId)
  return changeClass(caller, classId, async (tx) => {
    await requireRoom(caller, tx, 'classPeriods', classId)
    await requireRoom(caller, tx, 'periods')
    return savePeriod(
      tx,
      consistent({
        id: randomUUID(),
        classId,
        rubricId: (await holdRubric(caller, tx, input.rubricId)).id,
        title: input.title,
        mode: input.mode ?? 'class',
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
  })
}

/** A draft can change in every way. An open period can change its title and close time. */
export async function updatePeriod(
  caller: TeacherCaller,
  id: string,
  change: Body<'updatePeriod'>,
): Promise<Period> {
  if (change.rubricId) await requireAccess(caller, 'rubric', change.rubricId)
  const setup = ['rubricId', 'mode', 'allowSelf', 'peersEach'].some((field) => field in change)
  return actOnPeriod(caller, id, setup ? 'edit' : 'adjust', async (tx, period) => {
    const next = { ...period, ...change }
    next.closesAt = inUtc(next.closesAt)
    if (period.state === 'open' && isPast(next.closesAt, caller.now())) {
      throw new ApiError('invalid', PAST_CLOSE_TIME)
    }
    if (change.rubricId) await holdRubric(caller, tx, change.rubricId)
    return savePeriod(tx, consistent(next))
  })
}

export async function deletePeriod(caller: TeacherCaller, id: string): Promise<void> {
  await actOnPeriod(caller, id, 'edit', (tx) => removePeriod(tx, id))
  await caller.store.scrub()
}

export const startPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  movePeriod(caller, id, 'start', async (tx, period) => {
    await holdRubric(caller, tx, period.rubricId)
    await markLocked(tx, period.rubricId)
    await alignWithRoster(tx, period)
  })

export const closePeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  movePeriod(caller, id, 'close')

export const reopenPeriod = (caller: TeacherCaller, id: string): Promise<Period> =>
  movePeriod(caller, id, 'reopen', alignWithRoster)
