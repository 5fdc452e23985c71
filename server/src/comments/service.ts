import type { Body } from '@classround/core'
import { stillThere } from '../access'
import type { TeacherCaller } from '../context'
import { classLock } from '../db/store'
import { inSteps } from '../pacing'
import { clearComments } from '../participation'
import { readPeriod } from '../periods/queries'
import { actOnPeriod } from '../periods/transition'
import { preparer } from './preparation'
import * as queries from './queries'

export async function beginReview(caller: TeacherCaller, id: string): Promise<void> {
  const { store } = caller
  // The slow part changes nothing that anyone can see, so it is done beforehand, in steps.
  const seen = await readPeriod(store.sql, id, caller.now())
  const prepared = seen.state === 'closed' && !seen.reviewed
  if (prepared) await inSteps(store, classLock(seen.classId), await preparer(store.sql, id))
  await actOnPeriod(caller, id, 'review', async (tx, _, before) => {
    if (!before.commentsClosed) await clearComments(tx, id)
    if (before.reviewed || (prepared && before.closedAt === seen.closedAt)) return
    // It has been closed since the look above.
    for (const step = await preparer(tx, id); await step(tx););
  })
}

/** The same, but it answers as `listComments` does. */
export const openReview = beginReview

export const approveAll = (
  caller: TeacherCaller,
  id: string,
  { ids }: Body<'approveAll'>,
): Promise<void> =>
  actOnPeriod(caller, id, 'moderate', (tx) => queries.setCommentStatus(tx, id, ids, 'approved'))

export async function moderateComment(
  caller: TeacherCaller,
  id: string,
  { status }: Body<'moderateComment'>,
): Promise<void> {
  const { periodId } = stillThere(await queries.findComment(caller.store.sql, id), 'comment')
  await actOnPeriod(caller, periodId, 'moderate', (tx) =>
    queries.setCommentStatus(tx, periodId, [id], status),
  )
}
