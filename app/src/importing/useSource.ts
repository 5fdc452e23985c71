import { useState } from 'react'
import { pickFile } from '../device/pickFile'
import { useTask } from '../ui/useTask'

/** A file or pasted text, as the readers take it. */
export interface Source {
  /** New for each pick or paste, to key what was chosen about the last one. */
  id: number
  /** Empty for pasted text. */
  name: string
  bytes: Uint8Array
  encoding?: string
}

export interface Sourcing {
  source: Source | undefined
  failure: string | undefined
  busy: false | string
  pick: () => void
  paste: (text: string) => void
  setEncoding: (encoding: string | undefined) => void
  clear: () => void
}

let count = 0

/** Where an import comes from. Cancelling the picker keeps what was there. */
export function useSource(): Sourcing {
  const [source, setSource] = useState<Source>()
  const picking = useTask(async () => {
    try {
      const picked = await pickFile()
      if (picked) setSource({ ...picked, id: ++count })
    } catch (error) {
      setSource(undefined)
      throw error
    }
  })
  return {
    source,
    failure: picking.error?.message,
    busy: picking.isPending && 'Reading…',
    pick: picking.start,
    paste(text) {
      picking.reset()
      setSource({ id: ++count, name: '', bytes: new TextEncoder().encode(text) })
    },
    setEncoding: (encoding) => setSource((old) => old && { ...old, encoding, id: ++count }),
    clear: () => setSource(undefined),
  }
}
