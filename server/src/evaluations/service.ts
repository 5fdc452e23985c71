import { randomUUID } from 'node:crypto'
import { ApiError, scoresProblem } from '@classround/core'
import type { Body, Period } from '@classround/core'
import { instant, MINUTE, type StudentCaller } from '../context'
import { classLock, type Lock, type Sql } from '../db/store'
import { recordOpening, recordRating, recordSkip } from '../participation'
import { readPeriod } from '../periods/queries'
import { lockedRubric } from '../rubrics/locked'
import { blendIn } from './blendIn'

const giverLock = (studentId: string): Lock => ({ key: `giver:${studentId}` })

async function requireOpen(tx: Sql, periodId: string, now: number): Promise<Period> {
  const period = await readPeriod(tx, periodId, now)
  if (period.state !== 'open') throw new ApiError('wrong_state', 'This period has closed.')
  return period
}

export const markOpened = (caller: StudentCaller, periodId: string): Promise<void> =>
  caller.commit(async (tx) => {
    await caller.store.lock(tx, classLock(caller.classId, true))
    await recordOpening(tx, periodId, caller.studentId)
    await requireOpen(tx, periodId, caller.now())
  })

export const skipTalk = (
  caller: StudentCaller,
  periodId: string,
  { targetStudentId }: Body<'skipTalk'>,
): Promise<void> =>
  caller.commit(async (tx) => {
    await caller.store.lock(tx, classLock(caller.classId, true), giverLock(caller.studentId))
    await recordSkip(tx, { periodId, giverStudentId: caller.studentId, targetStudentId })
    const { mode } = await requireOpen(tx, periodId, caller.now())
    if (mode !== 'presentations') throw new ApiError('wrong_state', 'Only a talk can be skipped.')
  })

export function submit(
  caller: StudentCaller,
  periodId: string,
  input: Body<'submit'>,
): Promise<void> {
  const { store, studentId: giverStudentId, classId } = caller
  const { targetStudentId, scores } = input
  // The giver's forms and the target's submissions are both rewritten. Givers always come first.
  const locks = [giverLock(giverStudentId), { key: `target:${classId}:${targetStudentId}` }]

  return caller.commit(async (tx) => {
    await store.lock(tx, classLock(classId, true), ...locks)
    // First, so that a retry after a lost answer hears "Already submitted" even after the close.
    await recordRating(tx, { periodId, giverStudentId, targetStudentId })
    const period = await requireOpen(tx, periodId, caller.now())
    if (input.comment && period.commentsClosed) {
      throw new ApiError(
        'comments_closed',
        'This period was reopened for scores only. Send your scores without the comment.',
      )
    }
    if (input.comment && period.comments === 'off')
      throw new ApiError('invalid', 'This period takes scores only. Send them without the comment.')
    if (!input.comment && period.comments === 'required' && !period.commentsClosed)
      throw new ApiError('invalid', 'This period needs a comment with each rating.')
    const rubric = await lockedRubric(tx, period.rubricId)
    const problem = scoresProblem(rubric, scores)
    if (problem) throw new ApiError('invalid', problem)

    await blendIn(tx, {
      periodId,
      targetStudentId,
      id: randomUUID(),
      submittedAt: instant(Math.floor(caller.now() / MINUTE) * MINUTE),
      scores: JSON.stringify(rubric.criteria.map(({ id }) => scores[id])),
      comment: input.comment || null,
      commentStatus: 'approved',
    })
  })
}
