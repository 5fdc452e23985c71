import { failIfBroken, phone } from '../phone'

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.')
  failIfBroken('secure-store', 'ERR_KEY_CHAIN')
  return key
}

export const getItemAsync = async (key) => phone.keychain.get(checked(key)) ?? null
export const setItemAsync = async (key, value) => void phone.keychain.set(checked(key), value)
export const deleteItemAsync = async (key) => void phone.keychain.delete(checked(key))
