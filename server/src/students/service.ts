import { randomInt, randomUUID } from 'node:crypto'
import {
  ApiError,
  byName,
  CLASS_FULL,
  drawCode,
  firstProblem,
  LIMITS,
  nameKey,
  nextNamesake,
  studentInput,
} from '@classround/core'
import type { Answer, Body, Student } from '@classround/core'
import { changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { sweepClass } from '../deletion'
import { alignWithRoster, markForErasure } from '../participation'
import { findOpenPeriod } from '../periods/queries'
import * as queries from './queries'
import type { StudentRow } from './queries'

const present = (row: StudentRow): Student => ({ ...row, codeActive: !!row.codeActive })

/** Only an open period follows the roster, so closed ones cost nothing. */
async function followRoster(tx: Sql, classId: string, now: number): Promise<void> {
  const open = await findOpenPeriod(tx, classId, now)
  if (open) await alignWithRoster(tx, open)
}

async function changeRoster<T>(
  caller: TeacherCaller,
  id: string,
  work: (tx: Sql, row: StudentRow) => Promise<T>,
): Promise<T> {
  const { classId } = await queries.readStudent(caller.store.sql, id)
  return changeClass(caller, classId, async (tx) => work(tx, await queries.readStudent(tx, id)))
}

async function unusedCodes(sql: Sql, count: number): Promise<string[]> {
  const codes = new Set<string>()
  while (codes.size < count) {
    while (codes.size < count) codes.add(drawCode(randomInt))
    for (const taken of await queries.issuedAmong(sql, [...codes])) codes.delete(taken)
  }
  return [...codes]
}

export async function listStudents(caller: TeacherCaller, classId: string): Promise<Student[]> {
  return (await queries.selectStudents(caller.store.sql, classId)).sort(byName).map(present)
}

export const getStudent = async (caller: TeacherCaller, id: string): Promise<Student> =>
  present(await queries.readStudent(caller.store.sql, id))

export const addStudents = (
  caller: TeacherCaller,
  classId: string,
  { students }: Body<'addStudents'>,
): Promise<Answer<'addStudents'>> =>
  changeClass(caller, classId, async (tx) => {
    const problems = students.map((student) => firstProblem(studentInput, student))
    if (problems.every(Boolean))
      throw new ApiError('invalid', problems[0] ?? 'Add at least one student.')

    const roster = await queries.selectStudents(tx, classId)
    const known = roster.length
    const codes = await unusedCodes(tx, Math.min(students.length, LIMITS.classSize - known))
    const added: StudentRow[] = []
    const reasons: Answer<'addStudents'>['reasons'] = []
    students.forEach((student, index) => {
      const skip = (reason: string): void => void reasons.push({ index, reason })
      if (problems[index]) return skip(problems[index])
      const accessCode = codes.pop()
      if (!accessCode) return skip(CLASS_FULL)
      const { displayName, externalId } = studentInput.parse(student)
      const row: StudentRow = {
        id: randomUUID(),
        classId,
        displayName,
        namesake: nextNamesake(displayName, roster),
        externalId: externalId || null,
        accessCode,
        codeActive: 1,
        codeUsed: 0,
        createdAt: instant(caller.now()),
      }
      roster.push(row)
      added.push(row)
    })
    if (roster.length > known) {
      await queries.insertStudents(tx, roster.slice(known))
      await followRoster(tx, classId, caller.now())
    }
    return { added: added.map(present), skipped: reasons.length, reasons }
  })

export const updateStudent = (
  caller: TeacherCaller,
  id: string,
  change: Body<'updateStudent'>,
): Promise<Student> =>
  changeRoster(caller, id, async (tx, row) => {
    const {
      displayName = row.displayName,
      externalId = row.externalId,
      codeActive = !!row.codeActive,
    } = change
    const renamed = nameKey(displayName) !== nameKey(row.displayName)
    const saved = await queries.changeStudent(tx, id, {
      displayName,
      namesake: renamed
        ? nextNamesake(displayName, await queries.selectStudents(tx, row.classId))
        : row.namesake,
      externalId: externalId || null,
      codeActive: flag(codeActive),
    })
    if (!codeActive) await queries.endStudentSessions(tx, id)
    if (saved.codeActive !== row.codeActive) await followRoster(tx, row.classId, caller.now())
    return present(saved)
  })

export const regenerateCode = (caller: TeacherCaller, id: string): Promise<Student> =>
  changeRoster(caller, id, async (tx, row) => {
    const [accessCode] = await unusedCodes(tx, 1)
    const saved = await queries.changeStudent(tx, id, { accessCode, codeActive: 1, codeUsed: 0 })
    await queries.recordCodes(tx, [saved])
    await queries.endStudentSessions(tx, id)
    if (!row.codeActive) await followRoster(tx, row.classId, caller.now())
    return present(saved)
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
