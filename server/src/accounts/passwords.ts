import { hash, verify } from '@node-rs/argon2'
import type { Lock, Sql } from '../db/store'
import { deleteTeacherTokens, updateTeacher } from './queries'

// Keyboards compose accents differently; the same password must work from any of them.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize())
export const isPassword = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password.normalize())

export const accountLock = (teacherId: string): Lock => ({ key: `teacher:${teacherId}` })

/** Ends the teacher's reset links, and every session but one to keep. Needs the account's lock. */
export async function replacePassword(
  tx: Sql,
  teacherId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await updateTeacher(tx, teacherId, { passwordHash })
  await deleteTeacherTokens(tx, teacherId, keptTokenHash)
}
