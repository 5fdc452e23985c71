import { ApiError, stateObstacle, type Body, type ReviewComment } from '@classround/core'
import { stillThere } from '../access'
import type { TeacherCaller } from '../context'
import { Listing } from '../paging'
import { selectParticipants } from '../periods/participationQueries'
import { readPeriod } from '../periods/queries'
import { actOnPeriod, refusal } from '../periods/transition'
import * as queries from './commentQueries'

/** Answers as `listComments` does. */
export const openReview = (caller: TeacherCaller, id: string): Promise<void> =>
  actOnPeriod(caller, id, 'review', async (tx, _, before) => {
    // Only the first review lists comments. If a student reaches three raters after a reopen, the
    // latecomers wrote none, so any comment about them would point to one or two known classmates.
    if (!before.commentsClosed) await queries.markShowable(tx, id)
  })

export async function listComments(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Listing<ReviewComment>> {
  const period = await readPeriod(sql, id, now())
  const wrongState = stateObstacle('review', period.state)
  if (wrongState) throw refusal([wrongState])
  if (!period.reviewed) throw new ApiError('review_not_opened', 'Open the comment review first.')
  const recipients = (await selectParticipants(sql, id)).map(({ studentId }) => studentId).sort()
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
