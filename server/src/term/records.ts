import { byName, type Gradebook, type Period, type RecordEntry } from '@classround/core'
import { nameOfClass } from '../classes/queries'
import type { TeacherCaller } from '../context'
import { pacer } from '../pacing'
import { Listing } from '../paging'
import { readStandings, subjectFor } from '../participation'
import { selectPeriods } from '../periods/queries'
import { approvedText } from '../results/approvedText'
import { selectSnapshots } from '../results/queries'
import { outcomeOf } from '../results/snapshots'
import { lockedRubric } from '../rubrics/locked'
import { readStudent, selectStudents } from '../students/queries'

async function releasedPeriods({ store, now }: TeacherCaller, classId: string): Promise<Period[]> {
  const periods = await selectPeriods(store.sql, classId, now())
  return periods
    .filter(({ state }) => state === 'released')
    .sort((a, b) => a.startedAt!.localeCompare(b.startedAt!))
}

/** From the snapshots alone, which hold no total for anyone who was withheld. */
export async function getGradebook(caller: TeacherCaller, classId: string): Promise<Gradebook> {
  const { sql } = caller.store
  const rows: Gradebook['rows'] = (await selectStudents(sql, classId))
    .sort(byName)
    .map((student) => ({ ...student, studentId: student.id, totals: {} }))
  const periods = []
  const pace = pacer()
  for (const { id, title, rubricId } of await releasedPeriods(caller, classId)) {
    const { scaleMin, scaleMax } = await lockedRubric(sql, rubricId)
    periods.push({ id, title, scaleMin, scaleMax })
    const totals = new Map(
      (await selectSnapshots(sql, id)).map((row) => [row.studentId, row.weightedTotal]),
    )
    for (const row of rows) row.totals[id] = totals.get(row.studentId) ?? null
    await pace()
  }
  return { className: await nameOfClass(sql, classId), periods, rows }
}

export async function getRecord(
  caller: TeacherCaller,
  studentId: string,
): Promise<Listing<RecordEntry>> {
  const { sql } = caller.store
  const { classId } = await readStudent(sql, studentId)
  return Listing.of(await releasedPeriods(caller, classId), async (period) => {
    const [snapshot] = await selectSnapshots(sql, period.id, studentId)
    if (!snapshot) return []
    const { students, subjects } = await readStandings(sql, period.id)
    const student = students.find(({ id }) => id === studentId)
    const subject = student && subjectFor(student, subjects)
    if (!subject) return []
    const rubric = await lockedRubric(sql, period.rubricId)
    return [
      {
        ...outcomeOf(rubric, subject.received, snapshot),
        periodId: period.id,
        title: period.title,
        releasedAt: period.releasedAt!,
        allowSelf: period.allowSelf,
        presentedAs: subject.status === 'team' ? subject.team : null,
        given: student.given,
        assigned: student.assigned,
        rubric,
        comments: await approvedText(sql, subject),
      },
    ]
  })
}
