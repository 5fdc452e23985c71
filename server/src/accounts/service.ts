import { randomUUID } from 'node:crypto'
import { ApiError, notFound, type Answer, type Body } from '@classround/core'
import { hash, verify } from '@node-rs/argon2'
import { DAY, describeFault, HOUR, instant } from '../context'
import type { Caller, Context, TeacherCaller, Visitor } from '../context'
import type { Lock, Sql } from '../db/store'
import * as queries from './queries'
import * as throttle from './throttle'
import { digest, issueToken } from './tokens'

const SESSION_LIFETIME = 90 * DAY
export const RESET_LIFETIME = HOUR

// Keyboards compose accents differently; the same password must work from any of them.
const hashPassword = (password: string): Promise<string> => hash(password.normalize())
const accountLock = (teacherId: string): Lock => ({ key: `teacher:${teacherId}` })

async function openSession(
  context: Context,
  tx: Sql,
  teacherId: string,
): Promise<{ token: string }> {
  const { token, row } = issueToken(context.now(), SESSION_LIFETIME)
  await queries.insertToken(tx, 'teacher_sessions', { ...row, teacherId })
  return { token }
}

export async function identifyTeacher(
  context: Caller,
  token: string,
): Promise<TeacherCaller | undefined> {
  const tokenHash = digest(token)
  const now = instant(context.now())
  const session = await queries.findTeacherToken(
    context.store.sql,
    'teacher_sessions',
    tokenHash,
    now,
  )
  return session && { ...context, ...session, tokenHash }
}

export const signUp = (visitor: Visitor, input: Body<'signUp'>): Promise<Answer<'signUp'>> =>
  throttle.throttled(visitor, throttle.signUpAllowance(visitor.address), async () => {
    const passwordHash = await hashPassword(input.password)
    return visitor.commit(async (tx) => {
      const teacher = await queries.insertTeacher(tx, {
        id: randomUUID(),
        email: input.email,
        displayName: input.displayName,
        passwordHash,
        createdAt: instant(visitor.now()),
        deletionRequestedAt: null,
      })
      if (!teacher)
        throw new ApiError('email_taken', 'That email already has an account. Sign in instead.')
      return openSession(visitor, tx, teacher.id)
    })
  })

export const signIn = (
  visitor: Visitor,
  { email, password }: Body<'signIn'>,
): Promise<Answer<'signIn'>> =>
  throttle.throttled(visitor, throttle.passwordAllowance(visitor.address, email), async () => {
    const teacher = await queries.findTeacher(visitor.store.sql, 'email', email)
    if (!teacher)
      throw new ApiError('unknown_email', 'Unknown email. Check it, or create an account.')
    const matches = await verify(teacher.passwordHash, password.normalize())
    return visitor.commit(async (tx) => {
      // A reset may have replaced the password while it was being checked.
      await visitor.store.lock(tx, accountLock(teacher.id))
      const current = await queries.findTeacher(tx, 'id', teacher.id)
      if (!matches || current?.passwordHash !== teacher.passwordHash) {
        throw new ApiError('wrong_password', 'Wrong password.')
      }
      return openSession(visitor, tx, teacher.id)
    })
  })

/** For a caller that knows the account but not its email. The password is checked as usual. */
export async function signInById(
  visitor: Visitor,
  teacherId: string,
  password: string,
): Promise<Answer<'signIn'>> {
  const teacher = await queries.findTeacher(visitor.store.sql, 'id', teacherId)
  if (!teacher) throw notFound('account')
  return signIn(visitor, { email: teacher.email, password })
}

export async function requestReset(
  visitor: Visitor,
  { email }: Body<'requestReset'>,
): Promise<Answer<'requestReset'>> {
  const { store, mailer } = visitor
  await throttle.spend(visitor, throttle.resetRequestAllowance(visitor.address, email))
  const teacher = await queries.findTeacher(store.sql, 'email', email)
  if (teacher) {
    const { token, row } = issueToken(visitor.now(), RESET_LIFETIME)
    await visitor.commit((tx) =>
      queries.insertToken(tx, 'password_resets', { ...row, teacherId: teacher.id }),
    )
    const link = `${visitor.publicUrl ?? visitor.ownUrl()}/teacher/new-password?token=${token}`
    const text = `Open this link to choose a new Classround password:\n\n${link}\n\nIt works once, for one hour. If you did not ask for it, ignore this message.`
    // Not awaited: the reply is the same, and as quick, whether or not the account exists.
    mailer
      .send({ to: teacher.email, subject: 'Reset your Classround password', text })
      .catch((error: unknown) =>
        visitor.log(`A reset message was not sent: ${describeFault(error)}`),
      )
  }
  return { delivery: mailer.delivery }
}

async function ownerOfLink({ now }: Context, sql: Sql, token: string): Promise<string> {
  const reset = await queries.findTeacherToken(
    sql,
    'password_resets',
    digest(token),
    instant(now()),
  )
  if (!reset)
    throw new ApiError('link_expired', 'This link has expired or been used. Ask for a new one.')
  return reset.teacherId
}

export const checkResetLink = (
  visitor: Visitor,
  { token }: Body<'checkResetLink'>,
): Promise<void> =>
  throttle.throttled(visitor, throttle.resetLinkAllowance(visitor.address), async () => {
    await ownerOfLink(visitor, visitor.store.sql, token)
  })

export const setNewPassword = (
  visitor: Visitor,
  input: Body<'setNewPassword'>,
): Promise<Answer<'setNewPassword'>> =>
  throttle.throttled(visitor, throttle.resetLinkAllowance(visitor.address), async () => {
    const teacherId = await ownerOfLink(visitor, visitor.store.sql, input.token)
    const passwordHash = await hashPassword(input.password)
    return visitor.commit(async (tx) => {
      await visitor.store.lock(tx, accountLock(teacherId))
      await ownerOfLink(visitor, tx, input.token)
      await queries.updateTeacher(tx, teacherId, { passwordHash })
      await queries.deleteTeacherTokens(tx, teacherId)
      return openSession(visitor, tx, teacherId)
    })
  })

export const teacherSignOut = (caller: TeacherCaller): Promise<void> =>
  caller.commit((tx) => queries.deleteSession(tx, 'teacher_sessions', caller.tokenHash))

export async function getAccount(caller: TeacherCaller): Promise<Answer<'getAccount'>> {
  const teacher = await queries.findTeacher(caller.store.sql, 'id', caller.teacherId)
  if (!teacher) throw notFound('account')
  return teacher
}

/** The mark ends the teacher's and their students' access; housekeeping then purges the rows. */
export const deleteAccount = ({ store, commit, teacherId, now }: TeacherCaller): Promise<void> =>
  commit(async (tx) => {
    await store.lock(tx, accountLock(teacherId))
    // Giving up the address lets it sign up again before the purge.
    await queries.updateTeacher(tx, teacherId, {
      deletionRequestedAt: instant(now()),
      email: teacherId,
    })
    await queries.deleteTeacherTokens(tx, teacherId)
  })
