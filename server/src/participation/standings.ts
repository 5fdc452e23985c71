import { byName, coverageOf, FORM, formOf, isWithheld, MIN_EVALUATORS, sum } from '@classround/core'
import type { Classmate, Coverage, Named, Workload } from '@classround/core'
import type { Sql } from '../db/store'
import { flag, type Flag } from '../db/tables'
import { changeParticipants, fromRow, type Stored } from './rows'

interface Details extends Named {
  externalId: string | null
  codeUsed: Flag
}

/** A student in a period, with their counts. */
export type Standing = Stored & Details & Coverage

export interface Totals {
  received: number
  expected: number
}

const totalsOf = (workloads: Workload[]): Totals => ({
  received: sum(workloads.map(({ given }) => given)),
  expected: sum(workloads.map(({ assigned }) => assigned)),
})

/** The students in name order. The totals also have the ratings of raters who were deleted. */
export async function readStandings(
  sql: Sql,
  periodId: string,
): Promise<Totals & { students: Standing[] }> {
  const rows = await sql
    .selectFrom('participants')
    .leftJoin('students', 'students.id', 'participants.id')
    .selectAll('participants')
    .select(['displayName', 'namesake', 'externalId', 'codeUsed'])
    .where('periodId', '=', periodId)
    .execute()
  const everyone = rows.map(fromRow)
  const students = everyone
    .filter(({ displayName }) => displayName !== null)
    .map((one) => ({ ...one, ...coverageOf(one, everyone) }) as Standing)
  return { ...totalsOf(everyone), students: students.sort(byName) }
}

export async function readTotals(sql: Sql, periodId: string): Promise<Totals> {
  return totalsOf(
    await sql
      .selectFrom('participants')
      .select(({ fn }) => [
        fn.sum<number>('given').as('given'),
        fn.sum<number>('assigned').as('assigned'),
      ])
      .where('periodId', '=', periodId)
      .groupBy('periodId')
      .execute(),
  )
}

/** What a student is told about their own part in a period. */
export type Place = Workload & { team: string | null }

/** A student's workload in each period that they are in. */
export const readWorkloads = (
  sql: Sql,
  studentId: string,
): Promise<(Place & { periodId: string })[]> =>
  sql
    .selectFrom('participants')
    .select(['periodId', 'team', 'given', 'assigned'])
    .where('id', '=', studentId)
    .execute()

/** Everyone whom a student has rated or has yet to rate. Undefined if they are not in the period. */
export async function readList(
  sql: Sql,
  periodId: string,
  id: string,
): Promise<(Place & { targets: Classmate[] }) | undefined> {
  const row = await sql
    .selectFrom('participants')
    .selectAll()
    .where((eb) => eb.and({ periodId, id }))
    .executeTakeFirst()
  if (!row) return undefined
  const giver = fromRow(row)
  const classmates = await sql
    .selectFrom('participants')
    .innerJoin('students', 'students.id', 'participants.id')
    .select(['students.id', 'seat', 'displayName', 'namesake'])
    .where('periodId', '=', periodId)
    .execute()
  const targets = classmates
    .filter((target) => formOf(giver, target) !== FORM.none)
    .map((target) => ({ ...target, done: formOf(giver, target) === FORM.done }))
  return { team: row.team, given: row.given, assigned: row.assigned, targets: targets.sort(byName) }
}

/** Who has just enough raters, with this student among them. */
export async function dependentsOf(
  sql: Sql,
  periodId: string,
  studentId: string,
): Promise<Standing[]> {
  const { students } = await readStandings(sql, periodId)
  const giver = students.find(({ id }) => id === studentId)
  return students.filter(
    (target) =>
      giver &&
      target !== giver &&
      target.received === MIN_EVALUATORS &&
      formOf(giver, target) === FORM.done,
  )
}

/**
 * At the first review. If a student reaches three raters only after a reopen, the latecomers wrote
 * no comments, so any comment about them would point to one or two known classmates.
 */
export const clearComments = (tx: Sql, periodId: string): Promise<void> =>
  changeParticipants(tx, periodId, (everyone) =>
    everyone.map((one) => ({
      ...one,
      commentsCleared: flag(!isWithheld(coverageOf(one, everyone).received)),
    })),
  )

/** Whether comments about a student may leave the server. */
export const hasShowableComments = (
  student: Pick<Standing, 'commentsCleared' | 'received'>,
): boolean => !!student.commentsCleared && !isWithheld(student.received)

export const withShowableComments = (students: Standing[]): string[] =>
  students.filter(hasShowableComments).map(({ id }) => id)
