import { createApi } from '@classround/core'
import { discardExports } from '../device/output'
import { emptyArea, loadDeviceStore, storeArea, type StoreArea } from '../storage/deviceStore'
import { emptyVault, readVault, writeVault } from '../storage/vault'
import { currentServer } from './server'
import { sendTo } from './transport'

export interface StudentSession {
  role: 'student'
  token: string
  studentId: string
  /** As they were at sign-in, to show until the server has answered. */
  name: string
  className: string
}
interface TeacherSession {
  role: 'teacher'
  token: string
  /** Missing from a format 1 session until the server has been reached. */
  teacherId?: string
}
export type Session = StudentSession | TeacherSession

export const DRAFTS = 'draft.'

/** Format 1 had one area, which belonged to whoever was signed in. */
const unowned = storeArea('1.private.')
const everyStudent = storeArea('2.student.')

export const personOf = (session: Session): string | undefined =>
  session.role === 'student' ? session.studentId : session.teacherId

/** Where one person's drafts and cached answers are, for one server. */
export function personalArea(session: Session): StoreArea {
  const id = personOf(session)
  return id ? storeArea(`2.${session.role}.${id}@${currentServer()}/`) : unowned
}

/** If the token cannot be stored, the session still lasts until the app closes. */
export const storeSession = (session: Session): Promise<void> =>
  writeVault(JSON.stringify(session)).catch(() => {})

/**
 * Removes the token, exported files and what any student has left. A teacher's drafts wait for them
 * unless they have signed out. One step failing spares no other.
 */
export async function forgetSession(signedOut: Session | null): Promise<void> {
  const areas = [unowned, everyStudent, ...(signedOut ? [personalArea(signedOut)] : [])]
  await Promise.allSettled([
    ...areas.map(emptyArea),
    emptyVault(),
    Promise.resolve().then(discardExports),
  ])
}

async function convertFirstFormat(session: Session): Promise<void> {
  if (session.role === 'teacher' && !session.teacherId) {
    session.teacherId = (await createApi(sendTo(currentServer()), session.token).getAccount()).id
    await storeSession(session)
  }
  const area = personalArea(session)
  for (const key of unowned.keys(DRAFTS)) await area.write(key, unowned.read(key))
  await unowned.remove(...unowned.keys(''))
}

/** Needs no network, so opening the app offline signs nobody out. */
export async function restoreSession(): Promise<Session | null> {
  try {
    await loadDeviceStore()
    const session: Session | null = JSON.parse((await readVault()) ?? 'null')
    if (!session || !currentServer()) return null
    // Whatever stops this, it is tried again at the next start.
    await convertFirstFormat(session).catch(() => {})
    return session
  } catch {
    // The keystore can lose its key, after a restore for instance. Signing in again mends that.
    return null
  }
}
