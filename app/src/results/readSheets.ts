import { rowsByStudent, type Report, type StudentSheet } from '@classround/core'
import type { ReadNow } from '../api/useRead'

/** In the largest class this is 2,000 comments, which a slow line brings well within the timeout. */
const STUDENTS_AT_A_TIME = 10

/** Every student's sheet, a few students at a time. */
export async function readSheets(
  readNow: ReadNow,
  { period, rows }: Report,
  onProgress: (done: number, total: number) => void,
): Promise<StudentSheet[]> {
  const ids = rowsByStudent(rows).map(({ studentId }) => studentId)
  const sheets: StudentSheet[] = []
  for (let done = 0; done < ids.length; done += STUDENTS_AT_A_TIME) {
    onProgress(done, ids.length)
    const studentIds = ids.slice(done, done + STUDENTS_AT_A_TIME)
    sheets.push(...(await readNow('getSheets', period.id, { studentIds })))
  }
  onProgress(ids.length, ids.length)
  return sheets
}
