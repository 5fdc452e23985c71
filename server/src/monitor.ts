import { heldUpBy, isEnrolled, type Progress } from '@classround/core'
import { nameOfClass } from './classes/queries'
import { selectMarked } from './comments/queries'
import type { TeacherCaller } from './context'
import { readAbsentees, readStandings, withShowableComments } from './participation'
import { readPeriod } from './periods/queries'
import { factsAbout } from './periods/transition'
import { presentersProgress } from './talks/order'

/** Counts only. Nothing here may depend on what a submission says. */
export async function getProgress(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Progress> {
  const period = await readPeriod(sql, id, now())
  const standings = await readStandings(sql, id)
  const { students, subjects, ...totals } = standings
  const inReview = period.state === 'closed' && period.reviewed
  const marked = inReview ? await selectMarked(sql, id, withShowableComments(subjects)) : []
  const hiddenComments = marked.filter(({ status }) => status === 'hidden').length
  return {
    ...(await factsAbout(sql, period, now())),
    ...totals,
    state: period.state,
    className: await nameOfClass(sql, period.classId),
    hiddenComments,
    flaggedComments: marked.length - hiddenComments,
    absentees: await readAbsentees(sql, id),
    presenters: await presentersProgress(sql, period, standings),
    students: students.map((one) => ({
      ...one,
      active: isEnrolled(one),
      absent: one.status === 'absent',
      rated: !!one.rated,
      holdingUp:
        period.mode === 'teams'
          ? heldUpBy(one, students).map((other) => students.indexOf(other))
          : [],
      signedIn: !!one.opened || one.given > 0,
    })),
  }
}
