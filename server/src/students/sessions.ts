import { ApiError, isWellFormedCode, tidyCode, type Answer, type Body } from '@classround/core'
import { wrongCodes } from '../accounts/allowances'
import { deleteSession, insertToken } from '../accounts/queries'
import { lookUp } from '../accounts/throttle'
import { digest, issueToken } from '../accounts/tokens'
import { DAY, instant, type Caller, type StudentCaller, type Visitor } from '../context'
import { classLock, type Sql } from '../db/store'
import * as queries from './queries'

const SESSION_LIFETIME = 120 * DAY

export async function identifyStudent(
  context: Caller,
  token: string,
): Promise<StudentCaller | undefined> {
  const tokenHash = digest(token)
  const now = instant(context.now())
  const session = await queries.findStudentSession(context.store.sql, tokenHash, now)
  return session && { ...context, ...session, tokenHash }
}

const disabled = (): ApiError => new ApiError('code_disabled', 'Code disabled')

async function holderOf(
  sql: Sql,
  code: string,
  key: string | undefined,
): Promise<queries.StudentRow & { className: string }> {
  const student = isWellFormedCode(code) ? await queries.findCodeHolder(sql, code) : undefined
  // Links are not throttled, so a wrong key must say nothing about the code that came with it.
  if (key && digest(key) !== digest(student?.linkKey ?? '')) throw disabled()
  if (!student) throw new ApiError('code_not_recognised', 'Code not recognised')
  if (student.accessCode !== code || !student.codeActive) throw disabled()
  return student
}

export async function enterCode(
  visitor: Visitor,
  input: Body<'enterCode'>,
): Promise<Answer<'enterCode'>> {
  const { store } = visitor
  const find = (sql: Sql): ReturnType<typeof holderOf> =>
    holderOf(sql, tidyCode(input.code), input.key)
  const { classId } = await (input.key
    ? find(store.sql)
    : lookUp(visitor, wrongCodes(visitor), find))
  return visitor.commit(async (tx) => {
    // Looked up again under the lock, so that no session outlives a regenerated code.
    await store.lock(tx, classLock(classId, true))
    const student = await find(tx)
    const { token, row } = issueToken(visitor.now(), SESSION_LIFETIME)
    await insertToken(tx, 'student_sessions', { ...row, studentId: student.id })
    return { ...student, studentId: student.id, token }
  })
}

export const studentSignOut = (caller: StudentCaller): Promise<void> =>
  caller.commit((tx) => deleteSession(tx, 'student_sessions', caller.tokenHash))
