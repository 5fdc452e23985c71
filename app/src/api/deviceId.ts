import { newId } from '../device/newId'
import { preferences } from '../storage/deviceStore'

const KEY = 'device-id'

/** Sent only before signing in, so that other people's wrong guesses do not block this device. */
export function deviceId(): string {
  if (!preferences.read(KEY)) preferences.write(KEY, newId()).catch(() => {})
  return preferences.read<string>(KEY)!
}
