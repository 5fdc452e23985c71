import { useCallback, useState } from 'react'
import { preferences } from './deviceStore'

/** A remembered choice. The first option is the default. */
export function usePreference<T extends string>(
  key: string,
  options: readonly [T, ...T[]],
): [T, (choice: T) => void] {
  const [value, setValue] = useState(
    () => options.find((option) => option === preferences.read(key)) ?? options[0],
  )
  const choose = useCallback(
    (choice: T) => {
      setValue(choice)
      // If it cannot be stored, the choice still holds until the app closes.
      preferences.write(key, choice).catch(() => {})
    },
    [key],
  )
  return [value, choose]
}
