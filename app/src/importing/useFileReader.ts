import type { Problem } from '@classround/core'
import { useState } from 'react'
import { pickFile, type PickedFile } from '../device/pickFile'
import { useTask } from '../ui/useTask'

interface FileReading<T> {
  file?: T & { name: string }
  problem?: string
  busy: false | string
  pick: () => void
}

/** Picks a file and reads it. Cancelling keeps the previous one. */
export function useFileReader<T extends object>(
  read: (file: PickedFile) => T | Problem,
): FileReading<T> {
  const [file, setFile] = useState<T & { name: string }>()
  const picking = useTask(async () => {
    try {
      const picked = await pickFile()
      if (!picked) return
      const result = read(picked)
      if ('problem' in result) throw new Error(result.problem)
      setFile({ ...result, name: picked.name })
    } catch (error) {
      setFile(undefined)
      throw error
    }
  })
  return {
    file,
    problem: picking.error?.message,
    busy: picking.isPending && 'Reading…',
    pick: picking.start,
  }
}
