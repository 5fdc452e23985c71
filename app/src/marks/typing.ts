import { useMemo, useSyncExternalStore } from 'react'
import type { Field, Texts } from './marksForm'

/** The fields changed here. It is outside React's state, so that a keystroke renders one team. */
export interface Typing {
  texts(): Texts
  /** With no text, the field follows the server again. */
  set(field: Field, text: string | undefined): void
  subscribe(listener: () => void): () => void
}

export function createTyping(texts: Texts): Typing {
  const listeners = new Set<() => void>()
  return {
    texts: () => texts,
    set(field, text) {
      const { [field]: _, ...others } = texts
      texts = text === undefined ? others : { ...others, [field]: text }
      for (const listener of listeners) listener()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** What has been typed in these fields. Typing in any other renders nothing. */
export function useTyped(typing: Typing, fields: Field[]): Texts {
  const json = useSyncExternalStore(typing.subscribe, () => JSON.stringify(typing.texts(), fields))
  return useMemo(() => JSON.parse(json), [json])
}
