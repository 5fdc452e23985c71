import { randomUUID } from 'node:crypto'
import {
  ApiError,
  CLASS_FULL,
  LIMITS,
  nameKey,
  nextNamesake,
  spelledAs,
  studentInput,
} from '@classround/core'
import type { Answer, Body, SkipCode } from '@classround/core'
import { stillThere } from '../access'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { alignWithRoster } from '../participation'
import { findOpenPeriod } from '../periods/queries'
import { newCards } from './codes'
import * as queries from './queries'
import { present, type StudentRow } from './queries'

// Each of these needs the class lock, and keeps the `roster` that it is given up to date.

const ID_TAKEN = 'Another student in this class has this ID.'

const holdsId = (roster: StudentRow[], externalId: string | null | undefined): boolean =>
  !!externalId && roster.some((row) => row.externalId === externalId)

/** Only an open period follows the roster, so closed ones cost nothing. */
export async function followRoster(tx: Sql, classId: string, now: number): Promise<void> {
  const open = await findOpenPeriod(tx, classId, now)
  if (open) await alignWithRoster(tx, open)
}

export async function enrol(
  caller: TeacherCaller,
  tx: Sql,
  classId: string,
  roster: StudentRow[],
  students: Body<'addStudents'>['students'],
): Promise<Answer<'addStudents'>> {
  const parsed = students.map((student) => studentInput.safeParse(student))
  const known = roster.length
  const cards = await newCards(tx, Math.min(students.length, LIMITS.classSize - known))
  const reasons: Answer<'addStudents'>['reasons'] = []
  parsed.forEach(({ data, error }, index) => {
    const skip = (code: SkipCode, reason: string): void =>
      void reasons.push({ index, code, reason })
    if (error) return skip('invalid', error.issues[0]!.message)
    if (holdsId(roster, data.externalId)) return skip('id_taken', ID_TAKEN)
    const card = cards.pop()
    if (!card) return skip('class_full', CLASS_FULL)
    roster.push({
      id: randomUUID(),
      classId,
      displayName: data.displayName,
      namesake: nextNamesake(data.displayName, roster),
      externalId: data.externalId || null,
      team: spelledAs(data.team, roster),
      ...card,
      codeActive: 1,
      createdAt: instant(caller.now()),
    })
  })
  const added = roster.slice(known)
  if (added.length > 0) await queries.insertStudents(tx, added)
  return { added: added.map((row) => present(caller, row)), skipped: reasons.length, reasons }
}

export async function amend(
  tx: Sql,
  roster: StudentRow[],
  id: string,
  change: Body<'updateStudent'>,
): Promise<StudentRow> {
  const row = stillThere(
    roster.find((one) => one.id === id),
    'student',
  )
  const {
    displayName = row.displayName,
    externalId = row.externalId,
    team = row.team,
    codeActive = !!row.codeActive,
  } = change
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
      roster.filter((other) => other !== row),
    ),
    codeActive: flag(codeActive),
  })
  if (!codeActive) await queries.endStudentSessions(tx, id)
  roster[roster.indexOf(row)] = saved
  return saved
}
