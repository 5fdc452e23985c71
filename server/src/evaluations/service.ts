import { randomUUID } from 'node:crypto'
import { ApiError, scoresProblem } from '@classround/core'
import type { Answer, Body, MyPeriod, Period } from '@classround/core'
import { stillThere } from '../access'
import { instant, MINUTE, type StudentCaller } from '../context'
import { classLock } from '../db/store'
import { readList, readWorkloads, recordRating, type Place } from '../participation'
import { readPeriod, selectPeriods } from '../periods/queries'
import { rubricOfPeriod } from '../rubrics/service'
import { readNames } from '../students/queries'
import { blendIn } from './blendIn'
import { lockedScale } from './scales'

type Summary = Answer<'myPeriods'>[number]

const summary = (period: Period, { team, given, assigned }: Place): Period & Summary => ({
  ...period,
  team,
  final: period.revealed,
  done: given,
  total: assigned,
})

async function joinedPeriods({
  store: { sql },
  studentId,
  classId,
  now,
}: StudentCaller): Promise<Summary[]> {
  const workloads = new Map((await readWorkloads(sql, studentId)).map((row) => [row.periodId, row]))
  return (await selectPeriods(sql, classId, now())).flatMap((period) => {
    const workload = workloads.get(period.id)
    return workload ? summary(period, workload) : []
  })
}

export const myHome = async (caller: StudentCaller): Promise<Answer<'myHome'>> => ({
  me: await readNames(caller.store.sql, caller.studentId),
  periods: await joinedPeriods(caller),
})

export const myPeriods = async (caller: StudentCaller): Promise<Summary[]> =>
  (await joinedPeriods(caller)).filter(({ state }) => state !== 'closed')

export async function myPeriod(
  { store: { sql }, studentId, now }: StudentCaller,
  id: string,
): Promise<MyPeriod> {
  const list = stillThere(await readList(sql, id, studentId), 'period')
  const period = await readPeriod(sql, id, now())
  return {
    ...summary(period, list),
    me: await readNames(sql, studentId),
    rubric: await rubricOfPeriod(sql, period.rubricId),
    targets: list.targets,
  }
}

export function submit(
  caller: StudentCaller,
  periodId: string,
  input: Body<'submit'>,
): Promise<void> {
  const { store, studentId: giverStudentId, classId } = caller
  const { targetStudentId, scores } = input
  // The giver's forms and the target's submissions are both rewritten. Givers always come first.
  const locks = [
    { key: `giver:${giverStudentId}` },
    { key: `target:${classId}:${targetStudentId}` },
  ]

  return caller.commit(async (tx) => {
    await store.lock(tx, classLock(classId, true), ...locks)
    // First, so that a retry after a lost answer hears "Already submitted" even after the close.
    await recordRating(tx, { periodId, giverStudentId, targetStudentId })
    const period = await readPeriod(tx, periodId, caller.now())
    if (period.state !== 'open') throw new ApiError('wrong_state', 'This period has closed.')
    if (input.comment && period.commentsClosed) {
      throw new ApiError(
        'comments_closed',
        'This period was reopened for scores only. Send your scores without the comment.',
      )
    }
    const scale = await lockedScale(tx, period.rubricId)
    const problem = scoresProblem(scale, scores)
    if (problem) throw new ApiError('invalid', problem)

    await blendIn(tx, {
      periodId,
      targetStudentId,
      id: randomUUID(),
      submittedAt: instant(Math.floor(caller.now() / MINUTE) * MINUTE),
      scores: JSON.stringify(scale.criteria.map(({ id }) => scores[id])),
      comment: input.comment || null,
      commentStatus: 'approved',
    })
  })
}
