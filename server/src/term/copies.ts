import { randomUUID } from 'node:crypto'
import type { Body, Period, SchoolClass } from '@classround/core'
import { requireAccess, stillThere } from '../access'
import { findClass } from '../classes/queries'
import { addClass, changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import { classLock } from '../db/store'
import { readPeriod } from '../periods/queries'
import { addDraft, withPresenters } from '../periods/setup'
import { newCards } from '../students/codes'
import { insertStudents, selectStudents } from '../students/queries'

/** A draft with the same settings in each class, in all of them or in none. It has no close time. */
export async function copyPeriod(
  caller: TeacherCaller,
  id: string,
  input: Body<'copyPeriod'>,
): Promise<Period[]> {
  const classIds = [...new Set(input.classIds)]
  for (const classId of classIds) await requireAccess(caller, 'class', classId)
  return caller.commit(async (tx) => {
    // In one order, so that two such calls cannot each hold what the other waits for.
    await caller.store.lock(tx, ...[...classIds].sort().map((classId) => classLock(classId)))
    const source = await withPresenters(tx, await readPeriod(tx, id, caller.now()))
    const copies = []
    for (const classId of classIds) {
      stillThere(await findClass(tx, classId), 'class')
      // Presenters belong to their own class, and a team may have been dissolved since.
      const roster = classId === source.classId ? await selectStudents(tx, classId) : []
      const presenters = source.presenters.filter((one) =>
        roster.some(({ id, team }) =>
          'team' in one
            ? one.team === team
            : one.studentId === id &&
              !source.presenters.some((other) => 'team' in other && other.team === team),
        ),
      )
      copies.push(await addDraft(caller, tx, classId, { ...source, presenters, closesAt: null }))
    }
    return copies
  })
}

/** The active students and their teams, with new codes. No period or result goes with them. */
export const copyClass = (
  caller: TeacherCaller,
  id: string,
  input: Body<'copyClass'>,
): Promise<SchoolClass> =>
  changeClass(caller, id, async (tx) => {
    const copy = await addClass(caller, tx, input)
    const students = (await selectStudents(tx, id)).filter(({ codeActive }) => codeActive)
    const cards = await newCards(tx, students.length)
    const rows = students.map((student, index) => ({
      ...student,
      id: randomUUID(),
      classId: copy.id,
      ...cards[index]!,
      createdAt: instant(caller.now()),
    }))
    if (rows.length > 0) await insertStudents(tx, rows)
    return { ...copy, studentCount: rows.length }
  })
