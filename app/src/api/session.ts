import { discardExports } from '../device/output'
import { belongings, loadDeviceStore } from '../storage/deviceStore'
import { emptyVault, readVault } from '../storage/vault'

export interface StudentSession {
  role: 'student'
  token: string
  studentId: string
  name: string
  className: string
}
export type Session = { role: 'teacher'; token: string } | StudentSession

/** Removes the token, drafts, cached answers and exported files. One failing spares no other. */
export async function forgetPerson(): Promise<void> {
  await Promise.allSettled([
    belongings.remove(...belongings.keys('')),
    emptyVault(),
    Promise.resolve().then(discardExports),
  ])
}

/** Needs no network, so opening the app offline signs nobody out. */
export async function restoreSession(): Promise<Session | null> {
  try {
    await loadDeviceStore()
    return JSON.parse((await readVault()) ?? 'null')
  } catch {
    // The keystore can lose its key, after a restore for instance. Signing in again mends that.
    return null
  }
}
