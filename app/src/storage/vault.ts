import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import { preferences, storeArea } from './deviceStore'
import { PHONE_SESSION as KEY } from './keys'

// Kept out of backups, so a session never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

/** Needs the device store loaded. The Keychain of iOS outlives an uninstall, and that does not. */
export async function readVault(): Promise<string | null> {
  if (Platform.OS === 'ios' && !preferences.read('installed')) {
    if (storeArea('').keys('').length === 0) await emptyVault()
    await preferences.write('installed', true)
  }
  return SecureStore.getItemAsync(KEY, OPTIONS)
}

export const writeVault = (value: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, value, OPTIONS)
export const emptyVault = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS)
