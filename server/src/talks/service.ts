import { ApiError, notFound, type Body, type Period } from '@classround/core'
import type { TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { cancelTalk, startTalk } from '../participation'
import { savePeriod } from '../periods/queries'
import { actOnPeriod } from '../periods/transition'
import { selectPresenters, type PresenterRow } from './order'

const actOnPresenter = (
  caller: TeacherCaller,
  periodId: string,
  presenterId: string,
  work: (tx: Sql, period: Period, presenter: PresenterRow, all: PresenterRow[]) => Promise<void>,
): Promise<void> =>
  actOnPeriod(caller, periodId, 'present', async (tx, period) => {
    const all = await selectPresenters(tx, period)
    const presenter = all.find(({ id }) => id === presenterId)
    if (!presenter) throw notFound('presenter')
    await work(tx, period, presenter, all)
  })

async function placePresenter(
  tx: Sql,
  { periodId, id }: PresenterRow,
  place: Partial<PresenterRow>,
): Promise<void> {
  await tx
    .updateTable('presenters')
    .set(place)
    .where((eb) => eb.and({ periodId, id }))
    .execute()
}

/** It names the presenter, so two devices that both say "next" put up the same one, once. */
export const putUp = (
  caller: TeacherCaller,
  id: string,
  { presenterId }: Body<'putUp'>,
): Promise<void> =>
  actOnPresenter(caller, id, presenterId, async (tx, period, presenter) => {
    if (presenter.turn === period.turn) return
    const turn = period.turn + 1
    await startTalk(tx, presenter)
    await placePresenter(tx, presenter, { turn })
    await savePeriod(tx, { ...period, turn })
  })

/** They are next again, and whoever was up before them is up again. */
export const takeBack = (
  caller: TeacherCaller,
  id: string,
  { presenterId }: Body<'takeBack'>,
): Promise<void> =>
  actOnPresenter(caller, id, presenterId, async (tx, period, presenter, all) => {
    if (presenter.turn === null) return
    if (presenter.turn !== period.turn)
      throw new ApiError('wrong_state', 'Only the talk that is on can be taken back.')
    await cancelTalk(tx, id, presenterId)
    const position = Math.min(...all.map((row) => row.position)) - 1
    await placePresenter(tx, presenter, { turn: null, position })
    const turns = all.map((row) => (row === presenter ? 0 : (row.turn ?? 0)))
    await savePeriod(tx, { ...period, turn: Math.max(...turns) })
  })
