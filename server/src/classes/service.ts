import { randomUUID } from 'node:crypto'
import { compareText, type Body, type SchoolClass } from '@classround/core'
import { stillThere } from '../access'
import { instant, type TeacherCaller } from '../context'
import { classLock, type Sql } from '../db/store'
import { flag, type Tables } from '../db/tables'
import { retireClass, sweepClass } from '../deletion'
import { requireRoom } from '../quotas'
import * as queries from './queries'

/** Commits a change while nothing else can touch the class. It waits for submits in flight. */
export const changeClass = <T>(
  caller: TeacherCaller,
  id: string,
  work: (tx: Sql, row: Tables['classes']) => Promise<T>,
): Promise<T> =>
  caller.commit(async (tx) => {
    await caller.store.lock(tx, classLock(id))
    await queries.markChanged(tx, id)
    return work(tx, stillThere(await queries.findClass(tx, id), 'class'))
  })

async function readClass(sql: Sql, id: string, now: number): Promise<SchoolClass> {
  const [found] = await queries.selectClasses(sql, 'id', id, instant(now))
  return stillThere(found, 'class')
}

export async function listClasses({
  store,
  teacherId,
  now,
}: TeacherCaller): Promise<SchoolClass[]> {
  const classes = await queries.selectClasses(store.sql, 'teacherId', teacherId, instant(now()))
  return classes.sort((a, b) => compareText(a.name, b.name))
}

export const getClass = ({ store, now }: TeacherCaller, id: string): Promise<SchoolClass> =>
  readClass(store.sql, id, now())

export async function addClass(
  caller: TeacherCaller,
  tx: Sql,
  input: Body<'createClass'>,
): Promise<SchoolClass> {
  await requireRoom(caller, tx, 'classes')
  const id = randomUUID()
  await queries.insertClass(tx, {
    id,
    teacherId: caller.teacherId,
    name: input.name,
    termLabel: input.termLabel || null,
    createdAt: instant(caller.now()),
    archived: 0,
    deletedAt: null,
    revision: 0,
  })
  return readClass(tx, id, caller.now())
}

export const createClass = (
  caller: TeacherCaller,
  input: Body<'createClass'>,
): Promise<SchoolClass> => caller.commit((tx) => addClass(caller, tx, input))

export const updateClass = (
  caller: TeacherCaller,
  id: string,
  change: Body<'updateClass'>,
): Promise<SchoolClass> =>
  changeClass(caller, id, async (tx, row) => {
    const { name = row.name, termLabel = row.termLabel, archived = !!row.archived } = change
    await queries.saveClass(tx, {
      ...row,
      name,
      termLabel: termLabel || null,
      archived: flag(archived),
    })
    return readClass(tx, id, caller.now())
  })

export async function deleteClass(caller: TeacherCaller, id: string): Promise<void> {
  await changeClass(caller, id, (tx) => retireClass(tx, id, caller.now()))
  await sweepClass(caller, id)
}
