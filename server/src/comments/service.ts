import { ApiError, stateObstacle, type Body, type ReviewComment } from '@classround/core'
import { stillThere } from '../access'
import type { TeacherCaller } from '../context'
import { classLock, type Sql } from '../db/store'
import { inSteps } from '../pacing'
import { Listing } from '../paging'
import { clearComments, readStandings, withShowableComments } from '../participation'
import { readPeriod } from '../periods/queries'
import { actOnPeriod, refusal } from '../periods/transition'
import * as queries from './commentQueries'

/** Answers as `listComments` does. */
export async function openReview(caller: TeacherCaller, id: string): Promise<void> {
  const { store } = caller
  const indexer = async (sql: Sql): Promise<(tx: Sql) => Promise<boolean>> => {
    const { subjects } = await readStandings(sql, id)
    return async (tx) => {
      const subject = subjects.pop()
      if (subject) await queries.indexComments(tx, id, subject.id)
      return !!subject
    }
  }
  // The slow part changes nothing that anyone can see, so it is done beforehand, in steps.
  const seen = await readPeriod(store.sql, id, caller.now())
  const prepared = seen.state === 'closed' && !seen.reviewed
  if (prepared) await inSteps(store, classLock(seen.classId), await indexer(store.sql))
  await actOnPeriod(caller, id, 'review', async (tx, _, before) => {
    if (!before.commentsClosed) await clearComments(tx, id)
    if (before.reviewed || (prepared && before.closedAt === seen.closedAt)) return
    // It has been closed since the look above.
    for (const step = await indexer(tx); await step(tx););
  })
}

export async function listComments(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Listing<ReviewComment>> {
  const period = await readPeriod(sql, id, now())
  const wrongState = stateObstacle('review', period.state)
  if (wrongState) throw refusal([wrongState])
  if (!period.reviewed) throw new ApiError('review_not_opened', 'Open the comment review first.')
  const recipients = withShowableComments((await readStandings(sql, id)).subjects)
  return Listing.of(recipients, (studentId) => queries.selectComments(sql, id, studentId))
}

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
