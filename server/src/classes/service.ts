import { randomUUID } from 'node:crypto'
import { compareText, notFound, type Body, type SchoolClass } from '@classround/core'
import { instant, type TeacherCaller } from '../context'
import { classLock, type Sql } from '../db/store'
import { flag, type Tables } from '../db/tables'
import * as queries from './queries'

export async function ownClass(
  caller: TeacherCaller,
  id: string,
  sql = caller.store.sql,
): Promise<Tables['classes']> {
  const row = await queries.findClass(sql, caller.teacherId, id)
  if (!row) throw notFound('class')
  return row
}

/** Runs a change to one of the caller's classes while nothing else can touch that class. */
export async function changeClass<T>(
  caller: TeacherCaller,
  id: string,
  work: (tx: Sql, row: Tables['classes']) => Promise<T>,
): Promise<T> {
  // Checked before the lock too, so that a stranger cannot hold up the class.
  await ownClass(caller, id)
  return caller.commit(async (tx) => {
    await caller.store.lock(tx, classLock(id))
    return work(tx, await ownClass(caller, id, tx))
  })
}

export async function listClasses({
  store,
  teacherId,
  now,
}: TeacherCaller): Promise<SchoolClass[]> {
  const classes = await queries.selectClasses(store.sql, teacherId, instant(now()))
  return classes.sort((a, b) => compareText(a.name, b.name))
}

export async function getClass(
  { store, teacherId, now }: TeacherCaller,
  id: string,
): Promise<SchoolClass> {
  const [found] = await queries.selectClasses(store.sql, teacherId, instant(now()), id)
  if (!found) throw notFound('class')
  return found
}

export async function createClass(
  caller: TeacherCaller,
  input: Body<'createClass'>,
): Promise<SchoolClass> {
  const id = randomUUID()
  await caller.commit((tx) =>
    queries.insertClass(tx, {
      id,
      teacherId: caller.teacherId,
      name: input.name,
      termLabel: input.termLabel || null,
      createdAt: instant(caller.now()),
      archived: 0,
    }),
  )
  return getClass(caller, id)
}

export async function updateClass(
  caller: TeacherCaller,
  id: string,
  change: Body<'updateClass'>,
): Promise<SchoolClass> {
  await changeClass(caller, id, (tx, row) => {
    const { name = row.name, termLabel = row.termLabel, archived = !!row.archived } = change
    return queries.saveClass(tx, {
      ...row,
      name,
      termLabel: termLabel || null,
      archived: flag(archived),
    })
  })
  return getClass(caller, id)
}

export const deleteClass = (caller: TeacherCaller, id: string): Promise<void> =>
  changeClass(caller, id, (tx) => queries.removeClass(tx, id))
