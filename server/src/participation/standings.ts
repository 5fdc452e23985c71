import {
  byName,
  coverageOf,
  FORM,
  formOf,
  isAbout,
  isWithheld,
  MIN_EVALUATORS,
  sum,
} from '@classround/core'
import type { Coverage, Named, Workload } from '@classround/core'
import type { Sql } from '../db/store'
import { flag } from '../db/tables'
import { changeParticipants, fromRow, nameOf, type Stored } from './rows'

interface Details extends Named {
  externalId: string | null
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

export interface Standings extends Totals {
  students: Standing[]
  /** Those who have a result: every student, or else the students and teams who have presented. */
  subjects: Standing[]
}

/** In name order. The totals also have the ratings of raters who were deleted. */
export async function readStandings(sql: Sql, periodId: string): Promise<Standings> {
  const rows = await sql
    .selectFrom('participants')
    .leftJoin('students', 'students.id', 'participants.id')
    .selectAll('participants')
    .select(['displayName', 'namesake', 'externalId'])
    .where('periodId', '=', periodId)
    .execute()
  const everyone = rows.map(fromRow)
  const named = everyone
    .filter(({ displayName, status }) => displayName !== null || status === 'team')
    .map((one) => ({ ...one, ...nameOf(one), ...coverageOf(one, everyone) }))
    .sort(byName)
  return {
    ...totalsOf(everyone),
    students: named.filter(({ status }) => status !== 'team'),
    subjects: named.filter(({ rated }) => rated),
  }
}

/** The result that is a student's own, if they have one. */
export const subjectFor = (student: Standing, subjects: Standing[]): Standing | undefined =>
  student.rated ? student : subjects.find((subject) => isAbout(subject, student))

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

/** Who has just enough raters, with this student among them. */
export async function dependentsOf(
  sql: Sql,
  periodId: string,
  studentId: string,
): Promise<Standing[]> {
  const { students, subjects } = await readStandings(sql, periodId)
  const giver = students.find(({ id }) => id === studentId)
  return subjects.filter(
    (target) =>
      giver &&
      !isAbout(target, giver) &&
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
