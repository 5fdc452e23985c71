import type { Problem } from '@classround/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { pickFile, type PickedFile } from '../device/pickFile'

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
  const picking = useMutation({
    async mutationFn() {
      const picked = await pickFile()
      if (!picked) return
      const result = read(picked)
      if ('problem' in result) throw new Error(result.problem)
      setFile({ ...result, name: picked.name })
    },
    onError: () => setFile(undefined),
  })
  return {
    file,
    problem: picking.error?.message,
    busy: picking.isPending && 'Reading…',
    pick: picking.mutate,
  }
}
