import type { Answer } from '@classround/core'
import type { TeacherCaller } from '../context'
import { pacer } from '../pacing'
import { dependentsOf } from '../participation'
import { selectPeriods } from '../periods/queries'
import { readStudent } from './queries'

/** Who would be withheld, wherever scores have yet to be shown, if this student were deleted. */
export async function getDeparture(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Answer<'getDeparture'>> {
  const { classId } = await readStudent(sql, id)
  const pace = pacer()
  const fallShort = []
  for (const period of await selectPeriods(sql, classId, now())) {
    const students = period.revealed ? [] : await dependentsOf(sql, period.id, id)
    if (students.length > 0) fallShort.push({ periodId: period.id, title: period.title, students })
    await pace()
  }
  return { fallShort }
}
