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

async function holderOf(
  sql: Sql,
  code: string,
): Promise<queries.StudentRow & { className: string }> {
  const student = isWellFormedCode(code) && (await queries.findCodeHolder(sql, code))
  if (!student) throw new ApiError('code_not_recognised', 'Code not recognised')
  if (student.accessCode !== code || !student.codeActive)
    throw new ApiError('code_disabled', 'Code disabled')
  return student
}

export async function enterCode(
  visitor: Visitor,
  input: Body<'enterCode'>,
): Promise<Answer<'enterCode'>> {
  const { store } = visitor
  const code = tidyCode(input.code)
  const { classId } = await lookUp(visitor, wrongCodes(visitor), (tx) => holderOf(tx, code))
  return visitor.commit(async (tx) => {
    // Looked up again under the lock, so that no session outlives a regenerated code.
    await store.lock(tx, classLock(classId, true))
    const student = await holderOf(tx, code)
    const { token, row } = issueToken(visitor.now(), SESSION_LIFETIME)
    await insertToken(tx, 'student_sessions', { ...row, studentId: student.id })
    return { ...student, studentId: student.id, token }
  })
}

export const studentSignOut = (caller: StudentCaller): Promise<void> =>
  caller.commit((tx) => deleteSession(tx, 'student_sessions', caller.tokenHash))
