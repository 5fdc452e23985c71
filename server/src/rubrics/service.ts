import { randomUUID } from 'node:crypto'
import { ApiError, clipText, compareText, LIMITS } from '@classround/core'
import type { Rubric, RubricContent, RubricView } from '@classround/core'
import { stillThere } from '../access'
import { instant, type TeacherCaller } from '../context'
import type { Sql } from '../db/store'
import { Listing } from '../paging'
import { requireRoom } from '../quotas'
import * as queries from './queries'

const COPY_SUFFIX = ' (copy)'

/** For a caller who may see a period with this rubric. */
export const rubricOfPeriod = async (sql: Sql, rubricId: string): Promise<RubricView> =>
  stillThere(await queries.findRubric(sql, rubricId), 'rubric')

async function findRubric(sql: Sql, id: string): Promise<Rubric | undefined> {
  const rubric = await queries.findRubric(sql, id)
  return rubric && { ...rubric, usedBy: await queries.selectUses(sql, id) }
}

const readRubric = async (sql: Sql, id: string): Promise<Rubric> =>
  stillThere(await findRubric(sql, id), 'rubric')

/** A rubric, kept from being edited, locked or deleted until `tx` ends. */
export async function holdRubric(caller: TeacherCaller, tx: Sql, id: string): Promise<Rubric> {
  await caller.store.lock(tx, { key: `rubric:${id}` })
  return readRubric(tx, id)
}

async function save(
  caller: TeacherCaller,
  tx: Sql,
  id: string,
  version: number,
  content: RubricContent,
): Promise<Rubric> {
  const { teacherId, now } = caller
  await queries.saveRubric(tx, { id, teacherId, version, updatedAt: instant(now()) }, content)
  return readRubric(tx, id)
}

export async function listRubrics({
  store: { sql },
  teacherId,
}: TeacherCaller): Promise<Listing<Rubric>> {
  const names = (await queries.selectRubricNames(sql, teacherId)).sort((a, b) =>
    compareText(a.name, b.name),
  )
  return Listing.of(names, async ({ id }) => [(await findRubric(sql, id)) ?? []].flat())
}

export const getRubric = (caller: TeacherCaller, id: string): Promise<Rubric> =>
  readRubric(caller.store.sql, id)

export const createRubric = (caller: TeacherCaller, content: RubricContent): Promise<Rubric> =>
  caller.commit(async (tx) => {
    await requireRoom(caller, tx, 'rubrics')
    return save(caller, tx, randomUUID(), 1, content)
  })

export const updateRubric = (
  caller: TeacherCaller,
  id: string,
  content: RubricContent,
): Promise<Rubric> =>
  caller.commit(async (tx) => {
    const { locked, version } = await holdRubric(caller, tx, id)
    if (locked) {
      throw new ApiError(
        'rubric_locked',
        'This rubric is locked because a started period uses it. Duplicate it to edit.',
      )
    }
    if ((content.version ?? version) !== version) {
      throw new ApiError(
        'rubric_changed',
        'This rubric was changed on another device after you opened it.',
      )
    }
    return save(caller, tx, id, version + 1, content)
  })

export async function duplicateRubric(caller: TeacherCaller, id: string): Promise<Rubric> {
  const rubric = await getRubric(caller, id)
  return createRubric(caller, {
    ...rubric,
    name: clipText(rubric.name, LIMITS.rubricName - COPY_SUFFIX.length) + COPY_SUFFIX,
    criteria: rubric.criteria.map((criterion) => ({ ...criterion, id: randomUUID() })),
  })
}

export async function deleteRubric(caller: TeacherCaller, id: string): Promise<void> {
  await caller.commit(async (tx) => {
    const [use] = (await holdRubric(caller, tx, id)).usedBy
    if (use) {
      throw new ApiError(
        'rubric_in_use',
        `This rubric cannot be deleted: "${use.title}" in ${use.className} uses it.`,
      )
    }
    if (await queries.isReferredTo(tx, id)) {
      throw new ApiError(
        'rubric_in_use',
        'A deleted class that used this rubric is still being erased. Try again in a few minutes.',
      )
    }
    await queries.removeRubric(tx, id)
  })
  await caller.store.scrub()
}
