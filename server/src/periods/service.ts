import { ApiError, isPast, PAST_CLOSE_TIME } from '@classround/core'
import type { Answer, Body, Period, PeriodSetup } from '@classround/core'
import { requireAccess } from '../access'
import { changeClass } from '../classes/service'
import type { TeacherCaller } from '../context'
import { Listing } from '../paging'
import { alignWithRoster, readTotals } from '../participation'
import { markLocked } from '../rubrics/queries'
import { holdRubric } from '../rubrics/service'
import { addDraft, inUtc, saveSetup, withPresenters } from './setup'
import { actOnPeriod, movePeriod } from './transition'
import { readPeriod, removePeriod, selectPeriods } from './queries'

export async function listPeriods(
  { store: { sql }, now }: TeacherCaller,
  classId: string,
): Promise<Listing<Answer<'listPeriods'>[number]>> {
  return Listing.of(await selectPeriods(sql, classId, now()), async (period) => [
    { ...period, ...(await readTotals(sql, period.id)) },
  ])
}

export const getPeriod = async (
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<PeriodSetup> => withPresenters(sql, await readPeriod(sql, id, now()))

export async function createPeriod(
  caller: TeacherCaller,
  classId: string,
  input: Body<'createPeriod'>,
): Promise<PeriodSetup> {
  await requireAccess(caller, 'rubric', input.rubricId)
  return changeClass(caller, classId, (tx) => addDraft(caller, tx, classId, input))
}

/** A draft can change in every way. An open period can change its title, instructions, close time and presenters. */
export async function updatePeriod(
  caller: TeacherCaller,
  id: string,
  { presenters, ...change }: Body<'updatePeriod'>,
): Promise<PeriodSetup> {
  if (change.rubricId) await requireAccess(caller, 'rubric', change.rubricId)
  const setup = ['rubricId', 'mode', 'comments', 'allowSelf', 'peersEach'].some(
    (field) => field in change,
  )
  return actOnPeriod(caller, id, setup ? 'edit' : 'adjust', async (tx, period) => {
    const next = { ...period, ...change }
    next.closesAt = inUtc(next.closesAt)
    if (period.state === 'open' && isPast(next.closesAt, caller.now())) {
      throw new ApiError('invalid', PAST_CLOSE_TIME)
    }
    if (change.rubricId) await holdRubric(caller, tx, change.rubricId)
    return saveSetup(tx, next, presenters)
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
