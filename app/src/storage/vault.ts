import * as SecureStore from 'expo-secure-store'
import { PHONE_SESSION as KEY } from './keys'

// Kept out of backups, so a session never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const readVault = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS)
export const writeVault = (value: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, value, OPTIONS)
export const emptyVault = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS)
