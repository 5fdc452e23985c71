import { readRubricCsv } from '../rubrics/reading/readRubricCsv'

const MOST_READINGS = 8

interface Reading {
  result: ReturnType<typeof readRubricCsv>
  /** Does the same reading once more. */
  again: () => unknown
}

/** Reads a file, and reads it again after answering each question in turn, as a teacher might. */
export function rubricReadings(file: Uint8Array, pick = 0): Reading[] {
  const readings: Reading[] = []
  let given: Record<string, string> = {}
  for (let asked = 0; asked < MOST_READINGS; asked++) {
    const answers = given
    const again = (): Reading['result'] =>
      readRubricCsv(file, 'File.csv', () => crypto.randomUUID(), { answers })
    const result = again()
    readings.push({ result, again })
    const open = 'ask' in result && result.questions?.at(-1)
    if (!open) break
    given = { ...given, [open.id]: open.options[(pick + asked) % open.options.length]!.value }
  }
  return readings
}
