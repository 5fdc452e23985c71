import { ApiError, factorOf, markOf, notFound } from '@classround/core'
import type { Answer, Body, Period, Report, StudentSheet } from '@classround/core'
import { stillThere } from '../access'
import { nameOfClass } from '../classes/queries'
import type { StudentCaller, TeacherCaller } from '../context'
import { groupBy, type Sql } from '../db/store'
import { Listing } from '../paging'
import { hasShowableComments, readStandings, type Standing } from '../participation'
import { movePeriod } from '../periods/transition'
import { readPeriod } from '../periods/queries'
import { rubricOfPeriod } from '../rubrics/service'
import { readNames } from '../students/queries'
import { readMarks } from '../teams/marks'
import { selectComments } from './commentQueries'
import { selectHistory, selectSnapshots } from './queries'
import { outcomeOf, takeSnapshots } from './snapshots'

async function approvedText(sql: Sql, { periodId, id, ...student }: Standing): Promise<string[]> {
  const comments = hasShowableComments(student) ? await selectComments(sql, periodId, id) : []
  return comments.filter(({ status }) => status === 'approved').map(({ text }) => text)
}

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
  const { students, ...totals } = await readStandings(sql, id)
  const snapshots = groupBy(await selectSnapshots(sql, id), (row) => row.studentId)
  const marks = await readMarks(sql, id, students)
  return {
    ...totals,
    period,
    className,
    rubric,
    marks,
    rows: students.map((student) => {
      const snapshot = snapshots.get(student.id)?.[0]
      const outcome = outcomeOf(rubric, student.received, snapshot)
      const teamMean = snapshot?.teamMean ?? null
      const factor = factorOf(outcome.weightedTotal, teamMean)
      const row = { ...student, ...outcome, studentId: student.id, teamMean, factor }
      // Until scores are shown, every mark would be the bare team mark.
      return { ...row, mark: (period.revealed && marks ? markOf(row, marks)?.mark : null) ?? null }
    }),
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
  const students = (await readStandings(sql, id)).students.filter(
    (one) => one.id === (studentId ?? one.id),
  )
  if (studentId && students.length === 0) throw notFound('student')
  return Listing.of(students, async (student) => [
    {
      studentId: student.id,
      comments: await approvedText(sql, student),
      history: await selectHistory(sql, period, student.id),
    },
  ])
}

export async function myResults(
  { store: { sql }, studentId, now }: StudentCaller,
  id: string,
): Promise<Answer<'myResults'>> {
  const { students } = await readStandings(sql, id)
  const student = stillThere(
    students.find((one) => one.id === studentId),
    'period',
  )
  const period = await readPeriod(sql, id, now())
  if (period.state !== 'released')
    throw new ApiError('wrong_state', 'Your teacher has not released these results yet.')
  const rubric = await rubricOfPeriod(sql, period.rubricId)
  const [snapshot] = await selectSnapshots(sql, id, studentId)
  return {
    ...outcomeOf(rubric, student.received, snapshot),
    me: await readNames(sql, studentId),
    title: period.title,
    allowSelf: period.allowSelf,
    rubric,
    comments: await approvedText(sql, student),
  }
}
