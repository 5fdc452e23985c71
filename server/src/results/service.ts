import { ApiError, byName, notFound } from '@classround/core'
import type { Answer, Body, Period, Report, ReviewComment, StudentSheet } from '@classround/core'
import { nameOfClass } from '../classes/queries'
import type { StudentCaller, TeacherCaller } from '../context'
import { groupBy } from '../db/store'
import { Listing } from '../paging'
import { joinedPeriod, movePeriod } from '../periods/transition'
import { readPeriod } from '../periods/queries'
import { selectParticipants, selectTotals } from '../periods/participationQueries'
import { rubricOfPeriod } from '../rubrics/service'
import { selectComments } from './commentQueries'
import { selectHistory, selectSnapshots } from './queries'
import { outcomeOf, takeSnapshots } from './snapshots'

const approvedText = (comments: ReviewComment[]): string[] =>
  comments.filter(({ status }) => status === 'approved').map(({ text }) => text)

const showScores =
  (action: 'reveal' | 'release') =>
  (caller: TeacherCaller, id: string): Promise<Period> =>
    movePeriod(
      caller,
      id,
      action,
      async (tx, period, before) => before.revealed || takeSnapshots(tx, period),
    )

export const revealScores = showScores('reveal')
export const releaseResults = showScores('release')

export async function getReport(caller: TeacherCaller, id: string): Promise<Report> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  const className = await nameOfClass(sql, period.classId)
  const rubric = await rubricOfPeriod(sql, period.rubricId)
  const participants = await selectParticipants(sql, id)
  const snapshots = groupBy(await selectSnapshots(sql, id), (row) => row.studentId)
  return {
    ...(await selectTotals(sql, [id]))(id),
    period,
    className,
    rubric,
    rows: participants.sort(byName).map((row) => ({
      ...row,
      ...outcomeOf(rubric, row.received, snapshots.get(row.studentId)?.[0]),
    })),
  }
}

/** What a student's page has beyond the report: for one student, or for all of them. */
export async function getSheets(
  caller: TeacherCaller,
  id: string,
  { studentId }: Body<'getSheets'>,
): Promise<Listing<StudentSheet>> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  if (!period.revealed) throw new ApiError('wrong_state', 'Scores have not been shown yet.')
  const snapshots = await selectSnapshots(sql, id, studentId)
  if (studentId && snapshots.length === 0) throw notFound('student')
  return Listing.of(snapshots.map((row) => row.studentId).sort(), async (studentId) => [
    {
      studentId,
      comments: approvedText(await selectComments(sql, id, studentId)),
      history: await selectHistory(sql, period, studentId),
    },
  ])
}

export async function myResults(caller: StudentCaller, id: string): Promise<Answer<'myResults'>> {
  const { sql } = caller.store
  const period = await joinedPeriod(caller, id)
  if (period.state !== 'released') {
    throw new ApiError('wrong_state', 'Your teacher has not released these results yet.')
  }
  const rubric = await rubricOfPeriod(sql, period.rubricId)
  const [snapshot] = await selectSnapshots(sql, id, caller.studentId)
  return {
    ...outcomeOf(rubric, snapshot?.evaluatorCount ?? 0, snapshot),
    title: period.title,
    allowSelf: period.allowSelf,
    rubric,
    comments: approvedText(await selectComments(sql, id, caller.studentId)),
  }
}
