import AsyncStorage from '@react-native-async-storage/async-storage'
import { PREFERENCES, STORE_ROOT } from './keys'

let inMemory = new Map<string, string>()

const storedKeys = async (stem: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(stem))

/** Reads everything once at start-up, so that a draft is there in a screen's first frame. */
export async function loadDeviceStore(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await storedKeys(STORE_ROOT))
  inMemory = new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])))
}

/** The keys that share a prefix. Reads come from memory, which lacks what another tab has written. */
export interface StoreArea {
  read<T>(key: string): T | undefined
  write(key: string, value: unknown): Promise<void>
  keys(startingWith: string): string[]
  remove(...keys: string[]): Promise<void>
  /** Asks the storage itself, so it finds other tabs' keys too. */
  storedKeys(startingWith: string): Promise<string[]>
}

export function storeArea(prefix: string): StoreArea {
  const stem = STORE_ROOT + prefix
  const shorten = (key: string): string => key.slice(stem.length)
  return {
    read(key) {
      try {
        return JSON.parse(inMemory.get(stem + key) ?? '')
      } catch {
        return undefined
      }
    },
    write(key, value) {
      const text = JSON.stringify(value)
      inMemory.set(stem + key, text)
      return AsyncStorage.setItem(stem + key, text)
    },
    keys: (start) =>
      [...inMemory.keys()].filter((key) => key.startsWith(stem + start)).map(shorten),
    async remove(...keys) {
      for (const key of keys) inMemory.delete(stem + key)
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => stem + key))
    },
    storedKeys: async (start) => (await storedKeys(stem + start)).map(shorten),
  }
}

export async function emptyArea(area: StoreArea): Promise<void> {
  await Promise.all([
    area.remove(...area.keys('')),
    area.storedKeys('').then((keys) => area.remove(...keys)),
  ])
}

/** Choices that belong to the device. */
export const preferences = storeArea(PREFERENCES)
