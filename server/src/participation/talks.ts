import {
  ApiError,
  assignTalk,
  FORM,
  formOf,
  freeSeats,
  isEnrolled,
  setForm,
  spelledAs,
} from '@classround/core'
import type { AssignmentRules, Period } from '@classround/core'
import { compiledOnce } from '../db/compiledOnce'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'
import { changeParticipants, newcomer } from './rows'

const selectTurn = compiledOnce((sql, { periodId, turn }: { periodId: string; turn: number }) =>
  sql
    .selectFrom('presenters')
    .select('id')
    .where((eb) => eb.and({ periodId, turn })),
)

/** Undefined before the first talk, and if that presenter has been deleted. */
export async function presenterOnStage(
  sql: Sql,
  { id, turn }: Period,
): Promise<string | undefined> {
  return turn === 0 ? undefined : (await selectTurn(sql, { periodId: id, turn })).rows[0]?.id
}

export const rulesOf = async (sql: Sql, period: Period): Promise<AssignmentRules> => ({
  ...period,
  onStage: await presenterOnStage(sql, period),
})

/** Gives the audience their forms for a talk. Needs the class lock. */
export const startTalk = (
  tx: Sql,
  { periodId, id, ...presenter }: Tables['presenters'],
): Promise<void> =>
  changeParticipants(tx, periodId, (everyone) => {
    const team = spelledAs(presenter.team, everyone)
    if (!everyone.some((one) => isEnrolled(one) && (team ? one.team === team : one.id === id)))
      throw new ApiError(
        'wrong_state',
        team ? 'That team has no active member.' : "That student's code is disabled.",
      )
    const seated = everyone.find((one) => one.id === id)
    if (seated) seated.rated = 1
    else
      everyone.push(
        newcomer(periodId, {
          id,
          team,
          seat: freeSeats(everyone, 1)[0]!,
          status: 'team',
          rated: 1,
        }),
      )
    assignTalk(everyone, id)
    return everyone
  })

/** As if the talk had never been put up. Needs the class lock. */
export const cancelTalk = (tx: Sql, periodId: string, id: string): Promise<void> =>
  changeParticipants(tx, periodId, (everyone) => {
    const presenter = everyone.find((one) => one.id === id)
    if (!presenter) return everyone
    if (everyone.some((giver) => formOf(giver, presenter) === FORM.done))
      throw new ApiError('wrong_state', 'A rating has arrived, so this talk cannot be taken back.')
    for (const giver of everyone) setForm(giver, presenter, FORM.none)
    presenter.rated = 0
    return everyone.filter((one) => one !== presenter || one.status !== 'team')
  })
