import { criterionMeans, isWithheld, teamMeanOf, teamsOf, weightedTotal } from '@classround/core'
import type { Outcome, Period, RubricView } from '@classround/core'
import type { Sql } from '../db/store'
import { flag, fromJson, toJson } from '../db/tables'
import { readStandings, subjectFor } from '../participation'
import { rubricOfPeriod } from '../rubrics/service'
import { insertSnapshots, selectScores, type Snapshot } from './queries'

/** The only place that reads scores. It runs once, when they can no longer change. */
export async function takeSnapshots(tx: Sql, period: Period): Promise<void> {
  const weights = (await rubricOfPeriod(tx, period.rubricId)).criteria.map(({ weight }) => weight)
  const snapshots: Snapshot[] = []
  const { students, subjects } = await readStandings(tx, period.id)
  for (const { periodId, id: studentId, received } of subjects) {
    const withheld = isWithheld(received)
    const means = withheld ? null : criterionMeans(await selectScores(tx, periodId, studentId))
    snapshots.push({
      periodId,
      studentId,
      evaluatorCount: received,
      withheld: flag(withheld),
      criterionMeans: toJson(means),
      weightedTotal: means && weightedTotal(means, weights),
      teamMean: null,
    })
  }
  if (period.mode === 'teams') {
    const members = subjects.map(({ team }, index) => ({ team, snapshot: snapshots[index]! }))
    for (const team of teamsOf(members).filter(({ name }) => name)) {
      const mean = teamMeanOf(team.members.map(({ snapshot }) => snapshot.weightedTotal))
      for (const { snapshot } of team.members) snapshot.teamMean = mean
    }
  }
  // Each member of a team that presented gets its result as their own.
  for (const member of students.filter(({ rated }) => !rated)) {
    const team = subjectFor(member, subjects)
    if (team) snapshots.push({ ...snapshots[subjects.indexOf(team)]!, studentId: member.id })
  }
  await insertSnapshots(tx, snapshots)
}

/** A student's result; without a snapshot, their count alone. */
export function outcomeOf(
  rubric: RubricView,
  evaluatorCount: number,
  snapshot?: Snapshot,
): Outcome {
  const means = fromJson<number>(snapshot?.criterionMeans ?? null)
  return {
    evaluatorCount,
    withheld: isWithheld(evaluatorCount),
    criterionMeans:
      means && Object.fromEntries(rubric.criteria.map(({ id }, index) => [id, means[index]!])),
    weightedTotal: snapshot?.weightedTotal ?? null,
  }
}
