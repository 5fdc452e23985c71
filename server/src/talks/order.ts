import { randomUUID } from 'node:crypto'
import {
  ApiError,
  FORM,
  formOf,
  isEnrolled,
  nameKey,
  notFound,
  shownName,
  spelledAs,
} from '@classround/core'
import type { Named, Period, PresenterChoice, PresenterProgress } from '@classround/core'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'
import { readStandings, type Standings } from '../participation'
import { selectStudents } from '../students/queries'

export type PresenterRow = Tables['presenters']

/** Those who have been up come first, in the order of their talks. */
export async function selectPresenters(sql: Sql, period: Period): Promise<PresenterRow[]> {
  if (period.mode !== 'presentations') return []
  const rows = await sql
    .selectFrom('presenters')
    .selectAll()
    .where('periodId', '=', period.id)
    .execute()
  const last = period.turn + 1
  return rows.sort((a, b) => (a.turn ?? last) - (b.turn ?? last) || a.position - b.position)
}

export const choiceOf = ({ studentId, team }: PresenterRow): PresenterChoice =>
  studentId ? { studentId } : { team: team! }

type Candidate = Named & { id: string; team: string | null; available: boolean }

/** The class, with the teams that the period goes by: its own once it has started. */
async function candidatesFor(
  sql: Sql,
  period: Period,
  standings?: Standings,
): Promise<Candidate[]> {
  const roster = await selectStudents(sql, period.classId)
  if (period.state === 'draft')
    return roster.map((row) => ({ ...row, available: !!row.codeActive }))
  const { students } = standings ?? (await readStandings(sql, period.id))
  const seated = new Map(students.map((one) => [one.id, one]))
  return roster.map((row) => {
    const place = seated.get(row.id)
    return { ...row, team: place?.team ?? null, available: !!place && isEnrolled(place) }
  })
}

/** Replaces the presenters who are still to come. Needs the class lock. */
export async function savePresenters(
  tx: Sql,
  period: Period,
  choices: PresenterChoice[],
): Promise<void> {
  const stored = await selectPresenters(tx, period)
  const candidates = await candidatesFor(tx, period)
  const blank = { periodId: period.id, studentId: null, team: null, turn: null }
  const wanted = (period.mode === 'presentations' ? choices : []).map(
    (choice, position): PresenterRow => {
      if ('studentId' in choice) {
        if (!candidates.some(({ id }) => id === choice.studentId)) throw notFound('student')
        return { ...blank, id: choice.studentId, studentId: choice.studentId, position }
      }
      const team = spelledAs(choice.team, candidates)!
      const known = stored.find((row) => row.team && nameKey(row.team) === nameKey(team))
      if (!known && !candidates.some((one) => one.team === team))
        throw new ApiError('invalid', `This period has no team called "${team}".`)
      return { ...blank, id: known?.id ?? randomUUID(), team, position }
    },
  )
  if (new Set(wanted.map(({ id, team }) => team ?? id)).size < wanted.length)
    throw new ApiError('invalid', 'List each presenter once.')

  const over = stored.filter(({ turn }) => turn)
  const toCome = wanted.filter(({ id }) => !over.some((row) => row.id === id))
  const all = [...over, ...toCome]
  const twice = candidates.find(
    ({ id, team }) =>
      team && all.some((row) => row.id === id) && all.some((row) => row.team === team),
  )
  if (twice)
    throw new ApiError(
      'invalid',
      `${shownName(twice)} can present alone or with ${twice.team}, but not both.`,
    )

  await tx
    .deleteFrom('presenters')
    .where('periodId', '=', period.id)
    .where('turn', 'is', null)
    .execute()
  if (toCome.length > 0) await tx.insertInto('presenters').values(toCome).execute()
}

export async function presentersProgress(
  sql: Sql,
  period: Period,
  standings?: Standings,
): Promise<PresenterProgress[]> {
  const rows = await selectPresenters(sql, period)
  const candidates = rows.length > 0 ? await candidatesFor(sql, period, standings) : []
  return rows.flatMap(({ id, team, turn }) => {
    const members = candidates.filter((one) =>
      team ? one.team === spelledAs(team, candidates) : one.id === id,
    )
    const name = team ? { displayName: team, namesake: 1 } : members[0]
    if (!name) return []
    const subject = standings?.subjects.find((one) => one.id === id)
    const up = turn === period.turn && period.state === 'open'
    const owing = (standings?.students ?? []).flatMap((giver, place) =>
      up && subject && formOf(giver, subject) === FORM.pending ? place : [],
    )
    return {
      ...name,
      id,
      isTeam: !!team,
      talk: up ? 'up' : turn ? 'over' : 'to_come',
      available: members.some(({ available }) => available),
      received: subject?.received ?? 0,
      expected: subject ? subject.received + subject.awaited : 0,
      waitingFor: owing,
    }
  })
}
