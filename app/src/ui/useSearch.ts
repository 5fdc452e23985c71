import { foldText } from '@classround/core'
import { useMemo, useState } from 'react'

interface Search<T> {
  found: T[]
  field: { value: string; onChange: (text: string) => void }
}

/** Narrows a list as someone types, ignoring case and accents. Keep `textOf` stable. */
export function useSearch<T>(items: T[], textOf: (item: T) => string): Search<T> {
  const [value, onChange] = useState('')
  const found = useMemo(() => {
    const words = foldText(value).split(/\s+/).filter(Boolean)
    return words.length
      ? items.filter((item) => words.every((word) => foldText(textOf(item)).includes(word)))
      : items
  }, [items, textOf, value])
  return { found, field: { value, onChange } }
}
