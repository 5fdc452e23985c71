import { randomUUID } from 'node:crypto'
import {
  ApiError,
  byName,
  CLASS_FULL,
  LIMITS,
  nameKey,
  nextNamesake,
  spelledAs,
  studentInput,
} from '@classround/core'
import type { Answer, Body, SkipCode, Student } from '@classround/core'
import { changeClass } from '../classes/service'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { sweepClass } from '../deletion'
import { alignWithRoster, markForErasure, moveToTeam } from '../participation'
import { findOpenPeriod } from '../periods/queries'
import { unusedCodes } from './codes'
import * as queries from './queries'
import { present, type StudentRow } from './queries'

const ID_TAKEN = 'Another student in this class has this ID.'

const holdsId = (roster: StudentRow[], externalId: string | null | undefined): boolean =>
  !!externalId && roster.some((row) => row.externalId === externalId)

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
    const parsed = students.map((student) => studentInput.safeParse(student))
    if (parsed.every(({ error }) => error)) {
      throw new ApiError(
        'invalid',
        parsed[0]?.error?.issues[0]?.message ?? 'Add at least one student.',
      )
    }

    const roster = await queries.selectStudents(tx, classId)
    const known = roster.length
    const codes = await unusedCodes(tx, Math.min(students.length, LIMITS.classSize - known))
    const reasons: Answer<'addStudents'>['reasons'] = []
    parsed.forEach(({ data, error }, index) => {
      const skip = (code: SkipCode, reason: string): void =>
        void reasons.push({ index, code, reason })
      if (error) return skip('invalid', error.issues[0]!.message)
      if (holdsId(roster, data.externalId)) return skip('id_taken', ID_TAKEN)
      const accessCode = codes.pop()
      if (!accessCode) return skip('class_full', CLASS_FULL)
      roster.push({
        id: randomUUID(),
        classId,
        displayName: data.displayName,
        namesake: nextNamesake(data.displayName, roster),
        externalId: data.externalId || null,
        team: spelledAs(data.team, roster),
        accessCode,
        codeActive: 1,
        createdAt: instant(caller.now()),
      })
    })
    const added = roster.slice(known)
    if (added.length > 0) {
      await queries.insertStudents(tx, added)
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
      team = row.team,
      codeActive = !!row.codeActive,
    } = change
    const roster = await queries.selectStudents(tx, row.classId)
    // Only a change is checked: two students may have come to share an ID before that was refused.
    if (externalId !== row.externalId && holdsId(roster, externalId))
      throw new ApiError('id_taken', ID_TAKEN)
    const renamed = nameKey(displayName) !== nameKey(row.displayName)
    const saved = await queries.changeStudent(tx, id, {
      displayName,
      namesake: renamed ? nextNamesake(displayName, roster) : row.namesake,
      externalId: externalId || null,
      team: spelledAs(
        team,
        roster.filter((other) => other.id !== id),
      ),
      codeActive: flag(codeActive),
    })
    if (!codeActive) await queries.endStudentSessions(tx, id)
    if (saved.codeActive !== row.codeActive) await followRoster(tx, row.classId, caller.now())
    if (change.team !== undefined) {
      const open = await findOpenPeriod(tx, row.classId, caller.now())
      if (open && open.mode !== 'class') await moveToTeam(tx, open, id, saved.team)
    }
    return present(saved)
  })

export const regenerateCode = (caller: TeacherCaller, id: string): Promise<Student> =>
  changeRoster(caller, id, async (tx, row) => {
    const [accessCode] = await unusedCodes(tx, 1)
    const saved = await queries.changeStudent(tx, id, { accessCode, codeActive: 1 })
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
