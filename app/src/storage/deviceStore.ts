import AsyncStorage from '@react-native-async-storage/async-storage'

// The keys and values are a stored format: see docs/architecture.md before changing them.
const PREFIX = 'classround.1.'
const mirror = new Map<string, string>()

/** Reads everything once at start-up, so that a draft is there in a screen's first frame. */
export async function loadDeviceStore(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  mirror.clear()
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) mirror.set(key, value)
  }
}

export interface Shelf {
  read<T>(key: string): T | undefined
  write(key: string, value: unknown): Promise<void>
  keys(startingWith: string): string[]
  remove(...keys: string[]): Promise<void>
}

function shelf(name: string): Shelf {
  const stem = `${PREFIX}${name}.`
  return {
    read(key) {
      try {
        return JSON.parse(mirror.get(stem + key) ?? '')
      } catch {
        return undefined
      }
    },
    write(key, value) {
      const text = JSON.stringify(value)
      mirror.set(stem + key, text)
      return AsyncStorage.setItem(stem + key, text)
    },
    keys: (start) =>
      [...mirror.keys()]
        .filter((key) => key.startsWith(stem + start))
        .map((key) => key.slice(stem.length)),
    async remove(...keys) {
      const stored = keys.map((key) => stem + key).filter((key) => mirror.delete(key))
      if (stored.length > 0) await AsyncStorage.multiRemove(stored)
    },
  }
}

/** Choices that belong to the device. */
export const preferences = shelf('preference')

/** Drafts and cached answers. They belong to whoever is signed in, and go when they do. */
export const belongings = shelf('private')
