import { randomUUID } from 'node:crypto'
import type { Body, Period, PeriodSetup, PresenterChoice } from '@classround/core'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { requireRoom } from '../quotas'
import { holdRubric } from '../rubrics/service'
import { choiceOf, savePresenters, selectPresenters } from '../talks/order'
import { savePeriod } from './queries'

export const inUtc = (time: string | null | undefined): string | null =>
  time ? instant(Date.parse(time)) : null

export const withPresenters = async (sql: Sql, period: Period): Promise<PeriodSetup> => ({
  ...period,
  presenters: (await selectPresenters(sql, period)).map(choiceOf),
})

/** Leaves out the settings that belong to another kind of period. */
export async function saveSetup(
  tx: Sql,
  wanted: Period,
  presenters?: PresenterChoice[],
): Promise<PeriodSetup> {
  const period = await savePeriod(tx, {
    ...wanted,
    instructions: wanted.instructions || null,
    peersEach: wanted.mode === 'class' ? wanted.peersEach : null,
    allowSelf: wanted.allowSelf && wanted.mode !== 'presentations',
  })
  if (presenters) await savePresenters(tx, period, presenters)
  return withPresenters(tx, period)
}

/** Needs the class lock. */
export async function addDraft(
  caller: TeacherCaller,
  tx: Sql,
  classId: string,
  input: Body<'createPeriod'>,
): Promise<PeriodSetup> {
  await requireRoom(caller, tx, 'classPeriods', classId)
  await requireRoom(caller, tx, 'periods')
  const draft: Period = {
    id: randomUUID(),
    classId,
    rubricId: (await holdRubric(caller, tx, input.rubricId)).id,
    title: input.title,
    mode: input.mode ?? 'class',
    instructions: input.instructions ?? null,
    comments: input.comments ?? 'optional',
    allowSelf: input.allowSelf ?? false,
    peersEach: input.peersEach ?? null,
    state: 'draft',
    closesAt: inUtc(input.closesAt),
    createdAt: instant(caller.now()),
    ...{ startedAt: null, closedAt: null, releasedAt: null },
    ...{ reviewed: false, revealed: false, commentsClosed: false, turn: 0 },
  }
  return saveSetup(tx, draft, input.presenters)
}
