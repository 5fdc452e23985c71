import { randomInt } from 'node:crypto'
import { drawCode, groupedCode } from '@classround/core'
import { accountLock, hashPassword, replacePassword } from '../accounts/passwords'
import { findTeacher } from '../accounts/queries'
import type { Config } from '../config'
import { SetupError } from '../context'
import { existingDatabase } from '../db/dataFolder'
import { openPostgres } from '../db/postgres'
import { openSqlite } from '../db/sqlite'

/** Gives a teacher a random password, so that none is typed where a shell would record it. */
export async function resetPassword(
  { dataDir, databaseUrl }: Config,
  email: string,
): Promise<string> {
  const store = databaseUrl ? openPostgres(databaseUrl) : openSqlite(existingDatabase(dataDir))
  try {
    const teacher = await findTeacher(store.sql, 'email', email.trim().toLowerCase())
    if (!teacher) throw new SetupError(`No account has the email ${email}.`)
    const password = [drawCode(randomInt), drawCode(randomInt)]
      .map(groupedCode)
      .join('-')
      .toLowerCase()
    const passwordHash = await hashPassword(password)
    await store.write(async (tx) => {
      await store.lock(tx, accountLock(teacher.id))
      await replacePassword(tx, teacher.id, passwordHash)
    })
    return password
  } finally {
    await store.close()
  }
}
