import { randomInt } from 'node:crypto'
import { assignWork, findExtraRaters, freeSeats, leftNoTrace, spelledAs } from '@classround/core'
import type { Answer, Participant, Period } from '@classround/core'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { finishErasures } from './erasure'
import { changeParticipants, newcomer } from './rows'
import { rulesOf } from './talks'

export const activeStudents = (
  sql: Sql,
  classId: string,
): Promise<{ id: string; team: string | null }[]> =>
  sql
    .selectFrom('students')
    .select(['id', 'team'])
    .where('classId', '=', classId)
    .where('codeActive', '=', 1)
    .execute()

export async function readAbsentees(sql: Sql, periodId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('absences')
    .select('studentId')
    .where('periodId', '=', periodId)
    .orderBy('studentId')
    .execute()
  return rows.map(({ studentId }) => studentId)
}

/**
 * Brings an open period in line with its class and its register. A closed one is a record, and
 * catches up only if it is reopened. Those who are in it keep their teams. Needs the class lock.
 */
export async function alignWithRoster(tx: Sql, period: Period): Promise<void> {
  await finishErasures(tx, period.id)
  const students = await activeStudents(tx, period.classId)
  const roster = new Set(students.map(({ id }) => id))
  const absentees = await readAbsentees(tx, period.id)
  const statusOf = (id: string): Participant['status'] =>
    !roster.has(id) ? 'left' : absentees.includes(id) ? 'absent' : 'active'
  const rules = await rulesOf(tx, period)
  await changeParticipants(tx, period.id, (known) => {
    const returning = known.filter(({ id, status }) => status === 'left' && roster.has(id))
    for (const one of known)
      if (one.status !== 'deleted' && one.status !== 'team') one.status = statusOf(one.id)
    const seated = new Set(known.map(({ id }) => id))
    const unseated = students.filter(({ id }) => !seated.has(id))
    const seats = freeSeats(known, unseated.length)
    const added = unseated.map(({ id, team }, index) =>
      newcomer(period.id, {
        id,
        seat: seats[index]!,
        status: statusOf(id),
        team: period.mode === 'class' ? null : spelledAs(team, known),
        rated: flag(period.mode !== 'presentations' || id === rules.onStage),
      }),
    )
    const everyone = [...known, ...added]
    assignWork(everyone, [...returning, ...added], rules, randomInt)
    return everyone.filter((one) => !leftNoTrace(one, everyone))
  })
}

/** Needs the class lock. */
export async function addExtraRaters(tx: Sql, period: Period): Promise<Answer<'findRaters'>> {
  let found = { forms: 0, stillShort: 0 }
  await changeParticipants(tx, period.id, (everyone) => {
    found = findExtraRaters(everyone, period.peersEach!, randomInt)
    return everyone
  })
  return found
}

/**
 * Moves a student's pending work to another of an open period's teams, and answers with the team
 * that they were in. Undefined if they are not in the period. Needs the class lock.
 */
export async function moveToTeam(
  tx: Sql,
  period: Period,
  studentId: string,
  team: string | null,
): Promise<string | null | undefined> {
  const rules = await rulesOf(tx, period)
  let before
  await changeParticipants(tx, period.id, (everyone) => {
    const student = everyone.find(({ id, status }) => id === studentId && status !== 'team')
    before = student?.team
    if (student) student.team = spelledAs(team, everyone)
    assignWork(everyone, [], rules, randomInt)
    return everyone
  })
  return before
}
