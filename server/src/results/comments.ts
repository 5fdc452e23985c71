import type { Body, ReviewComment } from '@classround/core'
import { stillThere } from '../access'
import type { TeacherCaller } from '../context'
import { actOnPeriod } from '../periods/transition'
import * as queries from './commentQueries'

export const openReview = (caller: TeacherCaller, id: string): Promise<ReviewComment[]> =>
  actOnPeriod(caller, id, 'review', async (tx, _, before) => {
    // Only the first review lists comments. If a student reaches three raters after a reopen, the
    // latecomers wrote none, so any comment about them would point to one or two known classmates.
    if (!before.commentsClosed) await queries.markShowable(tx, id)
    return queries.selectComments(tx, id)
  })

export const approveAll = (caller: TeacherCaller, id: string): Promise<void> =>
  actOnPeriod(caller, id, 'moderate', (tx) => queries.approveComments(tx, id))

export async function moderateComment(
  caller: TeacherCaller,
  id: string,
  { status }: Body<'moderateComment'>,
): Promise<void> {
  const comment = stillThere(await queries.findComment(caller.store.sql, id), 'comment')
  await actOnPeriod(caller, comment.periodId, 'moderate', (tx) =>
    queries.setCommentStatus(tx, id, status),
  )
}
