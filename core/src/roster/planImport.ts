import type { Student } from '../contract/classes'
import type { CallArgs } from '../contract/endpoints'
import { LIMITS } from '../limits'
import { nameKey } from '../names'
import { NO_ROOM, type RosterRow } from './readRoster'

type Known = Pick<Student, 'id' | 'displayName' | 'namesake' | 'externalId' | 'team' | 'codeActive'>

/** What the teacher has said about the preview. Rows go by their line. */
export interface ImportDecisions {
  ticks: Record<number, boolean>
  /** Rows that share a student's name, but are someone else. */
  others: number[]
  disable: string[]
}

export const NO_DECISIONS: ImportDecisions = { ticks: {}, others: [], disable: [] }

export interface PlannedRow extends RosterRow {
  fate: 'new' | 'changed' | 'unchanged' | 'skipped'
  /** Whether it will be acted on. Undefined where there is nothing to decide. */
  ticked?: boolean
  match?: Known
  matchedBy?: 'id' | 'name'
  changes: ('displayName' | 'externalId' | 'team')[]
  /** Where the same name already stands. Duplicates are allowed, but flagged. */
  duplicate?: 'class' | 'file'
}

export interface ImportPlan {
  rows: PlannedRow[]
  /** Active students whom the file does not list. */
  unlisted: Known[]
  request: CallArgs<'importRoster'>[1]
}

/** The same for "Vale, Ines" and "Ines Vale". */
const wordsKey = (name: string): string => nameKey(name).split(/[ ,]+/).sort().join()
const sameTeam = (a?: string | null, b?: string | null): boolean =>
  nameKey(a ?? '') === nameKey(b ?? '')

/** By ID first, then by ever looser names. Each student matches one row, and two IDs never match. */
function matchRows(rows: RosterRow[], existing: Known[], others: number[]): Map<RosterRow, Known> {
  const matches = new Map<RosterRow, Known>()
  const free = new Set(existing)
  const keys: ((one: RosterRow | Known) => string | null | undefined)[] = [
    ({ externalId }) => externalId,
    ({ displayName, team }) => `${nameKey(displayName)}\n${nameKey(team ?? '')}`,
    ({ displayName }) => nameKey(displayName),
    ({ displayName }) => wordsKey(displayName),
  ]
  keys.forEach((keyOf, pass) => {
    const keyed = [...free].map((student) => ({ student, key: keyOf(student) }))
    for (const row of rows) {
      const key = !matches.has(row) && (pass === 0 || !others.includes(row.line)) && keyOf(row)
      const found = keyed.find(
        ({ student, key: theirs }) =>
          key &&
          theirs === key &&
          free.has(student) &&
          (pass === 0 || !student.externalId || !row.externalId),
      )
      if (!found) continue
      matches.set(row, found.student)
      free.delete(found.student)
    }
  })
  return matches
}

/** A file with no ID or no team column takes nobody's away. */
const changesTo = (student: Known, row: RosterRow, hasTeams: boolean): PlannedRow['changes'] =>
  [
    student.displayName !== row.displayName && ('displayName' as const),
    !!row.externalId && student.externalId !== row.externalId && ('externalId' as const),
    hasTeams && !sameTeam(student.team, row.team) && ('team' as const),
  ].filter((field) => field !== false)

/** What importing these rows into a class with these students would do. */
export function planImport(
  rows: RosterRow[],
  existing: Known[],
  { ticks, others, disable } = NO_DECISIONS,
): ImportPlan {
  const isCandidate = (row: RosterRow): boolean =>
    !row.skipCode || (row.skipCode === 'not_student' && !!ticks[row.line])
  const candidates = rows.filter(isCandidate)
  const hasTeams = candidates.some(({ team }) => team)
  const matches = matchRows(candidates, existing, others)
  const inClass = new Set(existing.map((student) => nameKey(student.displayName)))
  const inFile = new Set<string>()
  const ids = new Set([...existing, ...matches.keys()].map(({ externalId }) => externalId))
  let room = LIMITS.classSize - existing.length

  const planned = rows.map((row): PlannedRow => {
    const base = { ...row, changes: [] }
    if (!isCandidate(row))
      return {
        ...base,
        fate: 'skipped',
        ticked: row.skipCode === 'not_student' ? false : undefined,
      }
    const ticked = ticks[row.line] ?? true
    const match = matches.get(row)
    if (match) {
      const changes = changesTo(match, row, hasTeams)
      const matchedBy = row.externalId && row.externalId === match.externalId ? 'id' : 'name'
      return {
        ...row,
        match,
        matchedBy,
        changes,
        ...(changes.length ? { fate: 'changed', ticked } : { fate: 'unchanged' }),
      }
    }
    if (!ticked) return { ...base, fate: 'new', ticked }
    if (row.externalId && ids.has(row.externalId))
      return { ...base, fate: 'skipped', skipCode: 'id_taken', skipped: 'Another row has this ID.' }
    if (room-- <= 0) return { ...base, fate: 'skipped', ...NO_ROOM }
    const key = nameKey(row.displayName)
    const duplicate = inClass.has(key) ? 'class' : inFile.has(key) ? 'file' : undefined
    inFile.add(key)
    ids.add(row.externalId)
    return { ...base, fate: 'new', ticked, duplicate }
  })

  const listed = new Set(matches.values())
  const unlisted = existing.filter((student) => student.codeActive && !listed.has(student))
  const chosen = (fate: PlannedRow['fate']): PlannedRow[] =>
    planned.filter((row) => row.fate === fate && row.ticked)
  return {
    rows: planned,
    unlisted,
    request: {
      students: chosen('new').map(({ displayName, externalId, team }) => ({
        displayName,
        externalId,
        team,
      })),
      changes: chosen('changed').map(({ match, displayName, externalId, team }) => ({
        studentId: match!.id,
        displayName,
        externalId,
        team: hasTeams ? (team ?? null) : undefined,
      })),
      disable: unlisted.map(({ id }) => id).filter((id) => disable.includes(id)),
    },
  }
}
