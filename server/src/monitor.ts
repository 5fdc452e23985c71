import { heldUpBy, type Progress } from '@classround/core'
import { nameOfClass } from './classes/queries'
import type { TeacherCaller } from './context'
import { readStandings, withShowableComments } from './participation'
import { readPeriod } from './periods/queries'
import { factsAbout } from './periods/transition'
import { countHiddenComments } from './results/commentQueries'

/** Counts only. Nothing here may depend on what a submission says. */
export async function getProgress(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Progress> {
  const period = await readPeriod(sql, id, now())
  const { students, ...totals } = await readStandings(sql, id)
  const inReview = period.state === 'closed' && period.reviewed
  return {
    ...(await factsAbout(sql, period, now())),
    ...totals,
    state: period.state,
    className: await nameOfClass(sql, period.classId),
    hiddenComments: inReview
      ? await countHiddenComments(sql, id, withShowableComments(students))
      : 0,
    students: students.map((one) => ({
      ...one,
      active: one.status === 'active',
      holdingUp:
        period.mode === 'teams'
          ? heldUpBy(one, students).map((other) => students.indexOf(other))
          : [],
      signedIn: !!one.codeUsed,
    })),
  }
}
