import { sql as raw } from 'kysely'
import { markChanged } from './classes/queries'
import { instant, type Context } from './context'
import { classLock, type Sql } from './db/store'
import { inSteps } from './pacing'
import { dropOneParticipant, finishErasures, periodsWithErasures } from './participation'

/** How long a request waits for its own deletion to be swept. Housekeeping does what is left. */
const PATIENCE_MS = 1000

/** Ends all access to a class: its students go at once, and its periods are left to the sweep. */
export async function retireClass(tx: Sql, id: string, now: number): Promise<void> {
  await tx
    .updateTable('classes')
    .set({ deletedAt: instant(now), name: '', termLabel: null })
    .where('id', '=', id)
    .execute()
  await tx.deleteFrom('students').where('classId', '=', id).execute()
}

async function eraseSomeOfClass(tx: Sql, classId: string): Promise<boolean> {
  const period = await tx
    .selectFrom('periods')
    .select('id')
    .where('classId', '=', classId)
    .limit(1)
    .executeTakeFirst()
  if (!period) await tx.deleteFrom('classes').where('id', '=', classId).execute()
  else if (!(await dropOneParticipant(tx, period.id)))
    await tx.deleteFrom('periods').where('id', '=', period.id).execute()
  return !!period
}

/** Classes go before rubrics, which their periods hold. Foreign keys take the rest. */
async function eraseSomeOfAccount(tx: Sql, teacherId: string, now: number): Promise<boolean> {
  const first = (table: 'classes' | 'rubrics'): Promise<{ id: string } | undefined> =>
    tx.selectFrom(table).select('id').where('teacherId', '=', teacherId).limit(1).executeTakeFirst()
  const schoolClass = await first('classes')
  const rubric = !schoolClass && (await first('rubrics'))
  if (schoolClass) {
    await retireClass(tx, schoolClass.id, now)
    await eraseSomeOfClass(tx, schoolClass.id)
  } else if (rubric) await tx.deleteFrom('rubrics').where('id', '=', rubric.id).execute()
  else await tx.deleteFrom('teachers').where('id', '=', teacherId).execute()
  return !!(schoolClass || rubric)
}

/**
 * Erases what deleted students, classes and accounts have left, in steps so short that nobody
 * waits. It goes by what is stored, so it can stop anywhere and any server can carry on.
 */
export async function sweep(
  { store, now }: Context,
  stopped?: () => boolean,
  classId?: string,
): Promise<void> {
  const { sql } = store
  const wanted = (id: string): boolean => id === (classId ?? id)
  const periods = (await periodsWithErasures(sql)).filter((period) => wanted(period.classId))
  const classes = await sql
    .selectFrom('classes')
    .select('id')
    .where(raw<boolean>`"deletedAt" is not null`)
    .execute()
  const accounts = classId
    ? []
    : await sql
        .selectFrom('teachers')
        .select('id')
        .where(raw<boolean>`"deletionRequestedAt" is not null`)
        .execute()
  const jobs = [
    ...periods.map(({ id, classId }) => ({
      lock: classLock(classId),
      step: (tx: Sql) =>
        finishErasures(tx, id)
          .then(() => markChanged(tx, classId))
          .then(() => false),
    })),
    ...classes
      .filter(({ id }) => wanted(id))
      .map(({ id }) => ({ lock: classLock(id), step: (tx: Sql) => eraseSomeOfClass(tx, id) })),
    ...accounts.map(({ id }) => ({
      lock: { key: `teacher:${id}` },
      step: (tx: Sql) => eraseSomeOfAccount(tx, id, now()),
    })),
  ]
  for (const { lock, step } of jobs) await inSteps(store, lock, step, stopped)
  if (jobs.length > 0 || classId) await store.scrub()
}

/** After a deletion in a class, so that an ordinary one has left nothing by the time it answers. */
export function sweepClass(context: Context, classId: string): Promise<void> {
  const end = performance.now() + PATIENCE_MS
  return sweep(context, () => performance.now() > end, classId)
}
