import { randomUUID } from 'node:crypto'
import { ApiError, byName, notFound, scoresProblem } from '@classround/core'
import type { Answer, Body, MyPeriod } from '@classround/core'
import { instant, MINUTE, type StudentCaller } from '../context'
import { classLock } from '../db/store'
import { joinedPeriod } from '../periods/transition'
import { selectPeriods } from '../periods/queries'
import { rubricOfPeriod } from '../rubrics/service'
import * as queries from './queries'

export async function myPeriods({
  store: { sql },
  studentId,
  classId,
  now,
}: StudentCaller): Promise<Answer<'myPeriods'>> {
  const joined = await queries.joinedPeriodIds(sql, studentId)
  const periods = (await selectPeriods(sql, classId, now())).filter(
    ({ id, state }) => joined.includes(id) && (state === 'open' || state === 'released'),
  )
  const targets = await queries.selectTargets(
    sql,
    studentId,
    periods.map(({ id }) => id),
  )
  return periods.map((period) => {
    const own = targets.filter(({ periodId }) => periodId === period.id)
    return { ...period, done: own.filter(({ done }) => done).length, total: own.length }
  })
}

export async function myPeriod(caller: StudentCaller, id: string): Promise<MyPeriod> {
  const { sql } = caller.store
  const period = await joinedPeriod(caller, id)
  const targets = await queries.selectTargets(sql, caller.studentId, [id])
  return {
    ...period,
    rubric: await rubricOfPeriod(sql, period.rubricId),
    targets: targets.sort(byName),
  }
}

export function submit(
  caller: StudentCaller,
  periodId: string,
  input: Body<'submit'>,
): Promise<void> {
  const { store, studentId: giverStudentId, classId } = caller
  const { targetStudentId, scores } = input
  const pair = { periodId, giverStudentId, targetStudentId }
  // Both students' counts change. A fixed order keeps two who rate each other from deadlocking.
  const studentLocks = [giverStudentId, targetStudentId]
    .sort()
    .map((id) => ({ key: `student:${classId}:${id}` }))

  return caller.commit(async (tx) => {
    await store.lock(tx, classLock(classId, true), ...studentLocks)
    const period = await joinedPeriod(caller, periodId, tx)
    // First, so that a retry after a lost response hears this even once the period has closed.
    if (!(await queries.enterInLedger(tx, pair)))
      throw new ApiError('already_submitted', 'Already submitted')
    if (!(await queries.takePending(tx, pair))) {
      throw giverStudentId === targetStudentId
        ? new ApiError('invalid', 'You cannot rate yourself in this period.')
        : notFound('classmate')
    }
    if (period.state !== 'open') throw new ApiError('wrong_state', 'This period has closed.')
    if (input.comment && period.commentsClosed) {
      throw new ApiError(
        'comments_closed',
        'This period was reopened for scores only. Send your scores without the comment.',
      )
    }
    const rubric = await rubricOfPeriod(tx, period.rubricId)
    const problem = scoresProblem(rubric, scores)
    if (problem) throw new ApiError('invalid', problem)

    await queries.countRating(tx, pair)
    await queries.blendIn(tx, {
      periodId,
      targetStudentId,
      id: randomUUID(),
      submittedAt: instant(Math.floor(caller.now() / MINUTE) * MINUTE),
      scores: JSON.stringify(rubric.criteria.map(({ id }) => scores[id])),
      comment: input.comment || null,
      commentStatus: 'approved',
      listed: 0,
    })
  })
}
