import { LIMITS, nullIfBlank, type Rubric, type RubricContent } from '@classround/core'
import type { Sql } from '../db/store'
import { fromJson, toJson, type Tables } from '../db/tables'

export type StoredRubric = Omit<Rubric, 'usedBy'>

/** One statement, so that a rubric and its criteria are always read from the same version. */
export async function findRubric(sql: Sql, id: string): Promise<StoredRubric | undefined> {
  const rows = await sql
    .selectFrom('rubrics')
    .innerJoin('criteria', 'criteria.rubricId', 'rubrics.id')
    .selectAll('rubrics')
    .select(['criteria.id as criterionId', 'position', 'title', 'description', 'weight', 'levels'])
    .where('rubrics.id', '=', id)
    .orderBy('position')
    .execute()
  if (!rows[0]) return undefined
  const { teacherId, name, scaleMin, scaleMax, scaleLabels, locked, version, updatedAt } = rows[0]
  return {
    ...{ id, teacherId, name, scaleMin, scaleMax, version, updatedAt },
    scaleLabels: fromJson<string>(scaleLabels),
    commentPrompt: rows[0].commentPrompt,
    locked: !!locked,
    criteria: rows.map(({ criterionId, position, title, description, weight, levels }) => ({
      ...{ id: criterionId, position, title, description, weight },
      levels: fromJson<string>(levels),
    })),
  }
}

export const selectRubricNames = (
  sql: Sql,
  teacherId: string,
): Promise<Pick<Rubric, 'id' | 'name'>[]> =>
  sql
    .selectFrom('rubrics')
    .select(['id', 'name'])
    .where('teacherId', '=', teacherId)
    .orderBy('id')
    .execute()

export const selectUses = (sql: Sql, rubricId: string): Promise<Rubric['usedBy']> =>
  sql
    .selectFrom('periods')
    .innerJoin('classes', 'classes.id', 'periods.classId')
    .select([
      'periods.id as periodId',
      'periods.title',
      'periods.classId',
      'classes.name as className',
    ])
    .where('periods.rubricId', '=', rubricId)
    .where('classes.deletedAt', 'is', null)
    .orderBy('periods.createdAt')
    .limit(LIMITS.periods)
    .execute()

export const isReferredTo = async (sql: Sql, rubricId: string): Promise<boolean> =>
  !!(await sql
    .selectFrom('periods')
    .select('id')
    .where('rubricId', '=', rubricId)
    .limit(1)
    .executeTakeFirst())

/** Creates the rubric, or replaces it and all its criteria. */
export async function saveRubric(
  sql: Sql,
  identity: Pick<Tables['rubrics'], 'id' | 'teacherId' | 'version' | 'updatedAt'>,
  { name, scaleMin, scaleMax, scaleLabels, commentPrompt, criteria }: RubricContent,
): Promise<void> {
  const { id, ...row } = {
    ...identity,
    name,
    scaleMin,
    scaleMax,
    scaleLabels: toJson(nullIfBlank(scaleLabels)),
    commentPrompt: commentPrompt || null,
  }
  await sql
    .insertInto('rubrics')
    .values({ ...row, id, locked: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute()
  await sql.deleteFrom('criteria').where('rubricId', '=', id).execute()
  await sql
    .insertInto('criteria')
    .values(
      criteria.map((criterion, position) => ({
        rubricId: id,
        id: criterion.id,
        position,
        title: criterion.title,
        description: criterion.description || null,
        weight: criterion.weight,
        levels: toJson(nullIfBlank(criterion.levels)),
      })),
    )
    .execute()
}

export async function markLocked(sql: Sql, id: string): Promise<void> {
  await sql.updateTable('rubrics').set({ locked: 1 }).where('id', '=', id).execute()
}

export async function removeRubric(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('rubrics').where('id', '=', id).execute()
}
