import type { RubricView } from '@classround/core'
import type { Sql } from '../db/store'
import { rubricOfPeriod } from './service'

const REMEMBERED = 200
const rubrics = new Map<string, RubricView>()

/**
 * Only for the rubric of a started period. That is locked for good, so remembering it saves each
 * submit and poll a round trip on any number of servers.
 */
export async function lockedRubric(sql: Sql, id: string): Promise<RubricView> {
  const rubric = rubrics.get(id) ?? (await rubricOfPeriod(sql, id))
  if (rubrics.size >= REMEMBERED && !rubrics.has(id)) rubrics.clear()
  rubrics.set(id, rubric)
  return rubric
}
