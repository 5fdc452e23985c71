import { randomInt } from 'node:crypto'
import { assignWork, freeSeats, leftNoTrace, spelledAs, type Period } from '@classround/core'
import type { Sql } from '../db/store'
import { finishErasures } from './erasure'
import { changeParticipants, newcomer } from './rows'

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

/**
 * Brings an open period in line with its class. A closed one is a record, and catches up only if it
 * is reopened. Those who are in it keep their teams. Needs the class lock.
 */
export async function alignWithRoster(tx: Sql, period: Period): Promise<void> {
  await finishErasures(tx, period.id)
  const students = await activeStudents(tx, period.classId)
  const roster = new Set(students.map(({ id }) => id))
  await changeParticipants(tx, period.id, (known) => {
    const returning = known.filter(({ id, status }) => status !== 'active' && roster.has(id))
    for (const one of known)
      if (one.status !== 'deleted') one.status = roster.has(one.id) ? 'active' : 'left'
    const seated = new Set(known.map(({ id }) => id))
    const unseated = students.filter(({ id }) => !seated.has(id))
    const seats = freeSeats(known, unseated.length)
    const added = unseated.map(({ id, team }, index) =>
      newcomer(
        period.id,
        id,
        seats[index]!,
        period.mode === 'class' ? null : spelledAs(team, known),
      ),
    )
    const everyone = [...known, ...added]
    assignWork(everyone, [...returning, ...added], period, randomInt)
    return everyone.filter((one) => !leftNoTrace(one, everyone))
  })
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
  let before
  await changeParticipants(tx, period.id, (everyone) => {
    const student = everyone.find(({ id }) => id === studentId)
    before = student?.team
    if (student) student.team = spelledAs(team, everyone)
    assignWork(everyone, [], period, randomInt)
    return everyone
  })
  return before
}
