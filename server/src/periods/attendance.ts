import { notFound, type Answer, type Body } from '@classround/core'
import { requireAccess } from '../access'
import type { TeacherCaller } from '../context'
import { addExtraRaters, alignWithRoster } from '../participation'
import { readStudent } from '../students/queries'
import { actOnPeriod } from './transition'

export async function setAttendance(
  caller: TeacherCaller,
  periodId: string,
  { studentId, absent }: Body<'setAttendance'>,
): Promise<void> {
  await requireAccess(caller, 'student', studentId)
  await actOnPeriod(caller, periodId, 'adjust', async (tx, period) => {
    if ((await readStudent(tx, studentId)).classId !== period.classId) throw notFound('student')
    await tx
      .deleteFrom('absences')
      .where((eb) => eb.and({ periodId, studentId }))
      .execute()
    if (absent) await tx.insertInto('absences').values({ periodId, studentId }).execute()
    if (period.state === 'open') await alignWithRoster(tx, period)
  })
}

export const findRaters = (caller: TeacherCaller, id: string): Promise<Answer<'findRaters'>> =>
  actOnPeriod(caller, id, 'findRaters', addExtraRaters)
