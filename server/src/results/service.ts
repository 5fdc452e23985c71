import { ApiError, factorOf, markOf, notFound, sum } from '@classround/core'
import type {
  Answer,
  Body,
  Participation,
  Period,
  Report,
  ReportRow,
  StudentSheet,
} from '@classround/core'
import { stillThere } from '../access'
import { nameOfClass } from '../classes/queries'
import type { StudentCaller, TeacherCaller } from '../context'
import { groupBy } from '../db/store'
import { Listing } from '../paging'
import { readStandings, subjectFor, type Standing } from '../participation'
import { movePeriod } from '../periods/transition'
import { readPeriod } from '../periods/queries'
import { rubricOfPeriod } from '../rubrics/service'
import { readNames } from '../students/queries'
import { readMarks } from '../teams/marks'
import { approvedText } from './approvedText'
import { selectHistory, selectSnapshots } from './queries'
import { outcomeOf, takeSnapshots } from './snapshots'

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

const participationOf = (one: Standing): Participation => ({
  ...one,
  studentId: one.id,
  absent: one.status === 'absent',
})

/** A team's row has its members, and their forms in place of its own. */
function membersOf(
  subject: Standing,
  students: Standing[],
): Pick<ReportRow, 'members' | 'given' | 'assigned'> {
  if (subject.status !== 'team')
    return { members: null, given: subject.given, assigned: subject.assigned }
  const members = students.filter((one) => subjectFor(one, [subject]) === subject)
  return {
    members: members.map((one) => ({ ...one, studentId: one.id })),
    given: sum(members.map(({ given }) => given)),
    assigned: sum(members.map(({ assigned }) => assigned)),
  }
}

export async function getReport(caller: TeacherCaller, id: string): Promise<Report> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  const className = await nameOfClass(sql, period.classId)
  const rubric = await rubricOfPeriod(sql, period.rubricId)
  const { students, subjects, ...totals } = await readStandings(sql, id)
  const snapshots = groupBy(await selectSnapshots(sql, id), (row) => row.studentId)
  const marks = await readMarks(sql, id, students)
  return {
    ...totals,
    period,
    className,
    rubric,
    marks,
    audience: period.mode === 'presentations' ? students.map(participationOf) : null,
    rows: subjects.map((student) => {
      const snapshot = snapshots.get(student.id)?.[0]
      const outcome = outcomeOf(rubric, student.received, snapshot)
      const teamMean = snapshot?.teamMean ?? null
      const factor = factorOf(outcome.weightedTotal, teamMean)
      const row = {
        ...participationOf(student),
        team: student.team,
        ...outcome,
        ...membersOf(student, students),
        teamMean,
        factor,
      }
      // Until scores are shown, every mark would be the bare team mark.
      return { ...row, mark: (period.revealed && marks ? markOf(row, marks)?.mark : null) ?? null }
    }),
  }
}

/** What a student's page has beyond the report: for one student or team, or for all who have a result. */
export async function getSheets(
  caller: TeacherCaller,
  id: string,
  { studentId, studentIds }: Body<'getSheets'>,
): Promise<Listing<StudentSheet>> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  if (!period.revealed) throw new ApiError('wrong_state', 'Scores have not been shown yet.')
  const { students, subjects } = await readStandings(sql, id)
  const asked = studentId
    ? [...students, ...subjects].filter((one) => one.id === studentId).slice(0, 1)
    : students.filter((one) => studentIds?.includes(one.id) ?? true)
  const withResults = asked.filter((one) => subjectFor(one, subjects))
  if (studentId && withResults.length === 0) throw notFound('student')
  return Listing.of(withResults, async (student) => [
    {
      studentId: student.id,
      comments: await approvedText(sql, subjectFor(student, subjects)!),
      history: await selectHistory(sql, period, student.id),
    },
  ])
}

export async function myResults(
  { store: { sql }, studentId, now }: StudentCaller,
  id: string,
): Promise<Answer<'myResults'>> {
  const { students, subjects } = await readStandings(sql, id)
  const student = stillThere(
    students.find((one) => one.id === studentId),
    'period',
  )
  const period = await readPeriod(sql, id, now())
  if (period.state !== 'released')
    throw new ApiError('wrong_state', 'Your teacher has not released these results yet.')
  const rubric = await rubricOfPeriod(sql, period.rubricId)
  const [snapshot] = await selectSnapshots(sql, id, studentId)
  const subject = subjectFor(student, subjects)
  return {
    ...outcomeOf(rubric, subject?.received ?? 0, snapshot),
    ...(!subject && { withheld: false }),
    history: await selectHistory(sql, period, studentId),
    hasResult: !!subject,
    presentedAs: subject?.status === 'team' ? subject.team : null,
    me: await readNames(sql, studentId),
    title: period.title,
    allowSelf: period.allowSelf,
    rubric,
    comments: subject ? await approvedText(sql, subject) : [],
  }
}
