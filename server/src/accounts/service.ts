import { randomUUID } from 'node:crypto'
import { ApiError, hasCode, notFound, type Answer, type Body } from '@classround/core'
import { DAY, HOUR, instant, linkOrigin } from '../context'
import type { Caller, Context, TeacherCaller, Visitor } from '../context'
import type { Sql } from '../db/store'
import * as allowances from './allowances'
import { rememberDevice, targetOf } from './devices'
import { describeMailFault, type Mail } from './mailer'
import { accountLock, hashPassword, isPassword, replacePassword } from './passwords'
import * as queries from './queries'
import * as throttle from './throttle'
import { digest, issueToken } from './tokens'

const SESSION_LIFETIME = 90 * DAY
export const RESET_LIFETIME = HOUR

async function openSession(
  visitor: Visitor,
  tx: Sql,
  teacherId: string,
): Promise<Answer<'signIn'>> {
  const { token, row } = issueToken(visitor.now(), SESSION_LIFETIME)
  await queries.insertToken(tx, 'teacher_sessions', { ...row, teacherId })
  await rememberDevice(visitor, tx, teacherId)
  return { token, teacherId }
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

async function checkSignupCode(visitor: Visitor, given: string | undefined): Promise<void> {
  const { signupCode } = visitor
  if (!signupCode) return
  const refusal = (cause: string): ApiError =>
    new ApiError('wrong_signup_code', `${cause} Ask whoever runs this server.`)
  if (!given) throw refusal('A sign-up code is needed.')
  await throttle.lookUp(visitor, allowances.wrongSignupCodes(visitor), async () => {
    if (digest(given.normalize()) !== digest(signupCode.normalize()))
      throw refusal('That is not the sign-up code.')
  })
}

export async function signUp(visitor: Visitor, input: Body<'signUp'>): Promise<Answer<'signUp'>> {
  await checkSignupCode(visitor, input.signupCode)
  const [ifNew, ifTaken] = [allowances.newAccounts(visitor), allowances.takenEmails(visitor)]
  await throttle.spend(visitor, [...ifNew, ...ifTaken])
  const passwordHash = await hashPassword(input.password)
  const session = await visitor
    .commit(async (tx) => {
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
    .catch(async (error: unknown) => {
      if (hasCode(error, 'email_taken')) await throttle.refund(visitor, ifNew)
      throw error
    })
  await throttle.refund(visitor, ifTaken)
  return session
}

export async function signIn(
  visitor: Visitor,
  { email, password }: Body<'signIn'>,
): Promise<Answer<'signIn'>> {
  const target = await targetOf(visitor, email)
  return throttle.throttled(visitor, allowances.wrongPasswords(visitor, target), async () => {
    const { teacher } = target
    if (!teacher)
      throw new ApiError('unknown_email', 'Unknown email. Check it, or create an account.')
    const matches = await isPassword(teacher.passwordHash, password)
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
}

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

function resetMail(context: Context, to: string, token: string): Mail {
  const link = `${linkOrigin(context)}/teacher/new-password?token=${token}`
  const text = `Open this link to choose a new Classround password:\n\n${link}\n\nIt works once, for one hour. If you did not ask for it, ignore this message.`
  return { to, subject: 'Reset your Classround password', text }
}

export async function requestReset(
  visitor: Visitor,
  { email }: Body<'requestReset'>,
): Promise<Answer<'requestReset'>> {
  const { store, mailer, log } = visitor
  const target = await targetOf(visitor, email)
  await throttle.spend(visitor, allowances.resetRequests(visitor, target))
  let mail: Mail | undefined
  const answer = await visitor.commit(async (tx) => {
    // Looked up again under the lock, so that no link outlives a deleted account.
    await store.lock(tx, accountLock(target.teacher?.id ?? email))
    const teacher = await queries.findTeacher(tx, 'email', email)
    if (teacher) {
      const { token, row } = issueToken(visitor.now(), RESET_LIFETIME)
      await queries.insertToken(tx, 'password_resets', { ...row, teacherId: teacher.id })
      mail = resetMail(visitor, email, token)
    }
    return { delivery: mailer.delivery }
  })
  // Not awaited: the reply is the same, and as quick, whether or not the account exists.
  if (mail)
    mailer
      .send(mail)
      .catch((error) => log(`A reset message was not sent: ${describeMailFault(error)}`))
  return answer
}

const findLink = (
  { now }: Context,
  sql: Sql,
  token: string,
): Promise<{ teacherId: string } | undefined> =>
  queries.findTeacherToken(sql, 'password_resets', digest(token), instant(now()))

const linkExpired = (): ApiError =>
  new ApiError('link_expired', 'This link has expired or been used. Ask for a new one.')

/** A link is too long to guess, so a live one is never throttled. */
async function ownerOfLink(visitor: Visitor, token: string): Promise<string> {
  const link = await findLink(visitor, visitor.store.sql, token)
  if (link) return link.teacherId
  await throttle.spend(visitor, allowances.deadLinks(visitor))
  throw linkExpired()
}

export async function checkResetLink(
  visitor: Visitor,
  input: Body<'checkResetLink'>,
): Promise<void> {
  await ownerOfLink(visitor, input.token)
}

export async function setNewPassword(
  visitor: Visitor,
  input: Body<'setNewPassword'>,
): Promise<Answer<'setNewPassword'>> {
  const teacherId = await ownerOfLink(visitor, input.token)
  const passwordHash = await hashPassword(input.password)
  return visitor.commit(async (tx) => {
    await visitor.store.lock(tx, accountLock(teacherId))
    if (!(await findLink(visitor, tx, input.token))) throw linkExpired()
    await replacePassword(tx, teacherId, passwordHash)
    return openSession(visitor, tx, teacherId)
  })
}

export const teacherSignOut = (caller: TeacherCaller): Promise<void> =>
  caller.commit((tx) => queries.deleteSession(tx, 'teacher_sessions', caller.tokenHash))
