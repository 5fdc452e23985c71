import type { scoresProblem } from '@classround/core'
import type { Sql } from '../db/store'
import { rubricOfPeriod } from '../rubrics/service'

type Scale = Parameters<typeof scoresProblem>[0]

const REMEMBERED = 500
const scales = new Map<string, Scale>()

/**
 * What a submit's scores are checked against. Only for the rubric of a started period: that is
 * locked for good, so remembering it saves each submit a round trip on any number of servers.
 */
export async function lockedScale(sql: Sql, rubricId: string): Promise<Scale> {
  const remembered = scales.get(rubricId)
  if (remembered) return remembered
  const { scaleMin, scaleMax, criteria } = await rubricOfPeriod(sql, rubricId)
  const scale = { scaleMin, scaleMax, criteria: criteria.map(({ id, title }) => ({ id, title })) }
  if (scales.size >= REMEMBERED) scales.clear()
  scales.set(rubricId, scale)
  return scale
}
