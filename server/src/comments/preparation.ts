import { commentChecker, isAbout } from '@classround/core'
import { HOUR, instant, type Context } from '../context'
import { classLock, type Sql } from '../db/store'
import { inSteps } from '../pacing'
import { readStandings } from '../participation'
import { prepareComments, selectAwaitingReview } from './queries'

/**
 * A step for each recipient, which prepares the comments about them. False when none is left. It
 * changes nothing that anyone can see before a review, and passes over what is prepared already.
 */
export async function preparer(sql: Sql, periodId: string): Promise<(tx: Sql) => Promise<boolean>> {
  const { students, subjects } = await readStandings(sql, periodId)
  const checkerFor = commentChecker(students.map(({ displayName }) => displayName))
  return async (tx) => {
    const subject = subjects.pop()
    if (!subject) return false
    const own = [subject, ...students.filter((one) => isAbout(subject, one))]
    await prepareComments(
      tx,
      periodId,
      subject.id,
      checkerFor(own.map(({ displayName }) => displayName)),
    )
    return true
  }
}

/**
 * Makes a chore that prepares the periods that have just closed, since flagging 40,000 comments
 * takes as long as their review may take to open. A review does whatever this has not got to.
 */
export function reviewsAhead(
  { store, now }: Context,
  stopped?: () => boolean,
): () => Promise<void> {
  let done = new Set<string>()
  return async () => {
    const periods = await selectAwaitingReview(store.sql, instant(now() - HOUR), instant(now()))
    const keyOf = ({ id, closedAt }: (typeof periods)[number]): string => `${id} ${closedAt}`
    for (const { id, classId } of periods.filter((period) => !done.has(keyOf(period))))
      await inSteps(store, classLock(classId), await preparer(store.sql, id), stopped)
    done = new Set(periods.map(keyOf))
  }
}
