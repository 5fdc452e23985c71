// The devices on which a teacher has signed in, which other people's failures do not block.

import { DAY, instant, type Visitor } from '../context'
import type { Sql } from '../db/store'
import type { Target } from './allowances'
import { findTeacher, findTeacherToken } from './queries'
import { digest } from './tokens'

export const KNOWN_DEVICES = 20
const MEMORY = 400 * DAY

const hashOf = (teacherId: string, deviceId: string): string => digest(`${teacherId} ${deviceId}`)

/** Needs the account's lock, unless the account is new. */
export async function rememberDevice(
  { deviceId, now }: Visitor,
  tx: Sql,
  teacherId: string,
): Promise<void> {
  if (!deviceId) return
  const expiresAt = instant(now() + MEMORY)
  await tx
    .insertInto('known_devices')
    .values({
      tokenHash: hashOf(teacherId, deviceId),
      teacherId,
      createdAt: instant(now()),
      expiresAt,
    })
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet({ expiresAt }))
    .execute()
  const latest = tx
    .selectFrom('known_devices')
    .select('tokenHash')
    .where('teacherId', '=', teacherId)
    .orderBy('expiresAt', 'desc')
    .limit(KNOWN_DEVICES)
  await tx
    .deleteFrom('known_devices')
    .where('teacherId', '=', teacherId)
    .where('tokenHash', 'not in', latest)
    .execute()
}

export async function targetOf(visitor: Visitor, email: string): Promise<Target> {
  const { store, deviceId, now } = visitor
  const teacher = await findTeacher(store.sql, 'email', email)
  // Asked for an unknown email too, so that the time taken does not tell them apart.
  const device =
    deviceId &&
    (await findTeacherToken(
      store.sql,
      'known_devices',
      hashOf(teacher?.id ?? '', deviceId),
      instant(now()),
    ))
  return { email, teacher, knowsDevice: !!device }
}
