import { ApiError, byName, firstProblem, studentInput } from '@classround/core'
import type { Answer, Body, Student } from '@classround/core'
import { changeClass } from '../classes/service'
import type { TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { sweepClass } from '../deletion'
import { markForErasure, moveToTeam } from '../participation'
import { findOpenPeriod } from '../periods/queries'
import { newCards } from './codes'
import * as queries from './queries'
import { present, type StudentRow } from './queries'
import { amend, enrol, followRoster } from './rosterEdits'

async function changeRoster<T>(
  caller: TeacherCaller,
  id: string,
  work: (tx: Sql, row: StudentRow) => Promise<T>,
): Promise<T> {
  const { classId } = await queries.readStudent(caller.store.sql, id)
  return changeClass(caller, classId, async (tx) => work(tx, await queries.readStudent(tx, id)))
}

export async function listStudents(caller: TeacherCaller, classId: string): Promise<Student[]> {
  return (await queries.selectStudents(caller.store.sql, classId))
    .sort(byName)
    .map((row) => present(caller, row))
}

export const getStudent = async (caller: TeacherCaller, id: string): Promise<Student> =>
  present(caller, await queries.readStudent(caller.store.sql, id))

export const addStudents = (
  caller: TeacherCaller,
  classId: string,
  { students }: Body<'addStudents'>,
): Promise<Answer<'addStudents'>> =>
  changeClass(caller, classId, async (tx) => {
    if (students.every((student) => firstProblem(studentInput, student))) {
      const problem = students[0] && firstProblem(studentInput, students[0])
      throw new ApiError('invalid', problem ?? 'Add at least one student.')
    }
    const answer = await enrol(
      caller,
      tx,
      classId,
      await queries.selectStudents(tx, classId),
      students,
    )
    if (answer.added.length > 0) await followRoster(tx, classId, caller.now())
    return answer
  })

/** Like any regrouping, changed teams leave a period that has started alone. */
export const importRoster = (
  caller: TeacherCaller,
  classId: string,
  { students, changes, disable }: Body<'importRoster'>,
): Promise<Answer<'importRoster'>> =>
  changeClass(caller, classId, async (tx) => {
    const roster = await queries.selectStudents(tx, classId)
    for (const { studentId, ...change } of changes) await amend(tx, roster, studentId, change)
    for (const id of disable) await amend(tx, roster, id, { codeActive: false })
    const answer = await enrol(caller, tx, classId, roster, students)
    await followRoster(tx, classId, caller.now())
    return { ...answer, changed: changes.length, disabled: disable.length }
  })

export const updateStudent = (
  caller: TeacherCaller,
  id: string,
  change: Body<'updateStudent'>,
): Promise<Student> =>
  changeRoster(caller, id, async (tx, row) => {
    const saved = await amend(tx, await queries.selectStudents(tx, row.classId), id, change)
    if (saved.codeActive !== row.codeActive) await followRoster(tx, row.classId, caller.now())
    if (change.team !== undefined) {
      const open = await findOpenPeriod(tx, row.classId, caller.now())
      if (open && open.mode !== 'class') await moveToTeam(tx, open, id, saved.team)
    }
    return present(caller, saved)
  })

export const regenerateCode = (caller: TeacherCaller, id: string): Promise<Student> =>
  changeRoster(caller, id, async (tx, row) => {
    const [card] = await newCards(tx, 1)
    const saved = await queries.changeStudent(tx, id, { ...card, codeActive: 1 })
    await queries.recordCodes(tx, [saved])
    await queries.endStudentSessions(tx, id)
    if (!row.codeActive) await followRoster(tx, row.classId, caller.now())
    return present(caller, saved)
  })

export async function deleteStudent(caller: TeacherCaller, id: string): Promise<void> {
  const { classId } = await queries.readStudent(caller.store.sql, id)
  await changeClass(caller, classId, async (tx) => {
    await queries.removeStudent(tx, id)
    await markForErasure(tx, id)
    await followRoster(tx, classId, caller.now())
  })
  await sweepClass(caller, classId)
}
