import { byName, type Progress } from '@classround/core'
import { nameOfClass } from './classes/queries'
import type { TeacherCaller } from './context'
import { selectParticipants, selectTotals } from './periods/participationQueries'
import { readPeriod } from './periods/queries'
import { factsAbout } from './periods/transition'
import { countHiddenComments } from './results/commentQueries'

/** Counts only. Nothing here may depend on what a submission says. */
export async function getProgress(caller: TeacherCaller, id: string): Promise<Progress> {
  const { sql } = caller.store
  const period = await readPeriod(sql, id, caller.now())
  const className = await nameOfClass(sql, period.classId)
  const participants = await selectParticipants(sql, id)
  return {
    ...(await factsAbout(sql, period, caller.now())),
    ...(await selectTotals(sql, [id]))(id),
    state: period.state,
    className,
    hiddenComments:
      period.state === 'closed' && period.reviewed ? await countHiddenComments(sql, id) : 0,
    students: participants.sort(byName).map((row) => ({
      ...row,
      id: row.studentId,
      active: !!row.active,
      signedIn: !!row.codeUsed,
    })),
  }
}
