import { heldUpBy, isEnrolled, type Progress } from '@classround/core'
import { nameOfClass } from './classes/queries'
import type { TeacherCaller } from './context'
import { readAbsentees, readStandings, withShowableComments } from './participation'
import { readPeriod } from './periods/queries'
import { factsAbout } from './periods/transition'
import { countHiddenComments } from './results/commentQueries'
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
  return {
    ...(await factsAbout(sql, period, now())),
    ...totals,
    state: period.state,
    className: await nameOfClass(sql, period.classId),
    hiddenComments: inReview
      ? await countHiddenComments(sql, id, withShowableComments(subjects))
      : 0,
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
