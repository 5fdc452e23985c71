import { LIMITS } from '../limits'
import { nameKey } from '../names'
import { NO_ROOM, type RosterRow } from './readRoster'

export interface PlannedRow extends RosterRow {
  /** Where the same name already stands. Duplicates are allowed, but flagged. */
  duplicate?: 'class' | 'file'
}

/** What importing these rows into a class with these students would do. */
export function planImport(rows: RosterRow[], existing: { displayName: string }[]): PlannedRow[] {
  const inClass = new Set(existing.map((student) => nameKey(student.displayName)))
  const inFile = new Set<string>()
  let room = LIMITS.classSize - existing.length
  return rows.map((row) => {
    if (row.skipped) return row
    if (room-- <= 0) return { ...row, ...NO_ROOM }
    const key = nameKey(row.displayName)
    const duplicate = inClass.has(key) ? 'class' : inFile.has(key) ? 'file' : undefined
    inFile.add(key)
    return { ...row, duplicate }
  })
}
