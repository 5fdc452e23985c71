import { ApiError, notFound, spelledAs, type Body, type Marks } from '@classround/core'
import type { TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { readStandings, type Standing } from '../participation'
import { actOnPeriod } from '../periods/transition'

function refuseRepeats(keys: string[]): void {
  if (new Set(keys).size < keys.length)
    throw new ApiError('invalid', 'Give each team and each student one mark.')
}

export const setMarks = (
  caller: TeacherCaller,
  periodId: string,
  input: Body<'setMarks'>,
): Promise<void> =>
  actOnPeriod(caller, periodId, 'mark', async (tx) => {
    const { outOf, peerWeight, overrides = [] } = input
    const { students } = await readStandings(tx, periodId)
    const teams = input.teams.map(({ team, mark }) => ({ team: spelledAs(team, students)!, mark }))
    const unknown = teams.find(({ team }) => !students.some((one) => one.team === team))
    if (unknown) throw new ApiError('invalid', `This period has no team called "${unknown.team}".`)
    if (overrides.some(({ studentId }) => !students.some(({ id }) => id === studentId)))
      throw notFound('student')
    refuseRepeats(teams.map(({ team }) => team))
    refuseRepeats(overrides.map(({ studentId }) => studentId))

    for (const table of ['team_marks', 'own_marks'] as const)
      await tx.deleteFrom(table).where('periodId', '=', periodId).execute()
    const marked = JSON.stringify(teams.filter(({ mark }) => mark !== null))
    await tx
      .insertInto('team_marks')
      .values({ periodId, outOf, peerWeight, teams: marked })
      .execute()
    const own = overrides.flatMap(({ studentId, mark }) =>
      mark === null ? [] : { periodId, studentId, mark },
    )
    if (own.length > 0) await tx.insertInto('own_marks').values(own).execute()
  })

/** Null until some have been saved. A team whose members have all gone is left out. */
export async function readMarks(
  sql: Sql,
  periodId: string,
  students: Standing[],
): Promise<Marks | null> {
  const row = await sql
    .selectFrom('team_marks')
    .selectAll()
    .where('periodId', '=', periodId)
    .executeTakeFirst()
  if (!row) return null
  const teams: Marks['teams'] = JSON.parse(row.teams)
  return {
    ...row,
    teams: teams.filter(({ team }) => students.some((one) => one.team === team)),
    overrides: await sql
      .selectFrom('own_marks')
      .select(['studentId', 'mark'])
      .where('periodId', '=', periodId)
      .orderBy('studentId')
      .execute(),
  }
}
