import { commentChecker, isAbout, type Body } from '@classround/core'
import { stillThere } from '../access'
import type { TeacherCaller } from '../context'
import { classLock, type Sql } from '../db/store'
import { inSteps } from '../pacing'
import { clearComments, readStandings } from '../participation'
import { readPeriod } from '../periods/queries'
import { actOnPeriod } from '../periods/transition'
import * as queries from './queries'

/** A step for each recipient, which prepares the comments about them. False when none is left. */
async function preparer(sql: Sql, periodId: string): Promise<(tx: Sql) => Promise<boolean>> {
  const { students, subjects } = await readStandings(sql, periodId)
  const checkerFor = commentChecker(students.map(({ displayName }) => displayName))
  return async (tx) => {
    const subject = subjects.pop()
    if (!subject) return false
    const own = [subject, ...students.filter((one) => isAbout(subject, one))]
    await queries.prepareComments(
      tx,
      periodId,
      subject.id,
      checkerFor(own.map(({ displayName }) => displayName)),
    )
    return true
  }
}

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
