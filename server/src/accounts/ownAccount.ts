import { ApiError, notFound, type Body } from '@classround/core'
import { describeFault, instant, type TeacherCaller } from '../context'
import type { Tables } from '../db/tables'
import { wrongCurrentPasswords } from './allowances'
import { accountLock, hashPassword, isPassword, replacePassword } from './passwords'
import * as queries from './queries'
import { throttled } from './throttle'

export async function getAccount(caller: TeacherCaller): Promise<Tables['teachers']> {
  const teacher = await queries.findTeacher(caller.store.sql, 'id', caller.teacherId)
  if (!teacher) throw notFound('account')
  return teacher
}

export async function updateAccount(
  caller: TeacherCaller,
  { displayName }: Body<'updateAccount'>,
): Promise<void> {
  await caller.commit((tx) => queries.updateTeacher(tx, caller.teacherId, { displayName }))
}

/** The current password is asked for, because a teacher's laptop may be left open in a classroom. */
export async function changePassword(
  caller: TeacherCaller,
  { currentPassword, password }: Body<'changePassword'>,
): Promise<void> {
  const { store, teacherId, tokenHash } = caller
  const before = (await getAccount(caller)).passwordHash
  await throttled(caller, wrongCurrentPasswords(tokenHash), async () => {
    const after = (await isPassword(before, currentPassword)) && (await hashPassword(password))
    await caller.commit(async (tx) => {
      // A reset may have replaced the password while it was being checked.
      await store.lock(tx, accountLock(teacherId))
      if (!after || (await queries.findTeacher(tx, 'id', teacherId))?.passwordHash !== before)
        throw new ApiError('wrong_current_password', 'That is not your current password.')
      await replacePassword(tx, teacherId, after, tokenHash)
    })
  })
}

/** The mark ends the teacher's and their students' access; housekeeping then purges the rows. */
export async function deleteAccount(caller: TeacherCaller): Promise<void> {
  const { store, mailer, teacherId, now, log } = caller
  const { email } = await getAccount(caller)
  await caller.commit(async (tx) => {
    await store.lock(tx, accountLock(teacherId))
    // Giving up the address lets it sign up again before the purge.
    await queries.updateTeacher(tx, teacherId, {
      deletionRequestedAt: instant(now()),
      email: teacherId,
    })
    await queries.deleteTeacherTokens(tx, teacherId)
  })
  // The account is gone whatever happens here, and the outbox empties itself within the hour.
  await mailer
    .discardTo(email)
    .catch((error) => log(`The outbox was not cleared: ${describeFault(error)}`))
}
