import { isWithheld, type StudentProgress } from '@classround/core'

/** From who most needs the teacher to who least does. */
export const STANDINGS = ['unopened', 'idle', 'working', 'spare', 'done', 'absent', 'left'] as const
export type Standing = (typeof STANDINGS)[number]

/** Among talks, someone with no forms is waiting for the next, and should have the period open. */
export function standingOf(student: StudentProgress, talks = false): Standing {
  const { active, absent, signedIn, given, assigned } = student
  if (!active) return 'left'
  if (absent) return 'absent'
  if (assigned === 0) return talks && !signedIn ? 'unopened' : 'spare'
  if (given >= assigned) return 'done'
  if (!signedIn) return 'unopened'
  return given > 0 ? 'working' : 'idle'
}

interface Coverage {
  received: number
  awaited: number
}

export const isShort = ({ received }: Coverage): boolean => isWithheld(received)
export const isOutOfReach = ({ received, awaited }: Coverage): boolean =>
  isWithheld(received + awaited)

export const FILTERS = {
  unfinished: (student: StudentProgress): boolean => student.given < student.assigned,
  short: (student: StudentProgress): boolean => student.rated && isShort(student),
  all: (): boolean => true,
}
export type Filter = keyof typeof FILTERS

/** The ids that pass a filter, neediest first. Ties keep their order, which is by name. */
export function attentionOrder(
  students: StudentProgress[],
  filter: Filter,
  talks = false,
): string[] {
  const rank = (student: StudentProgress): number => STANDINGS.indexOf(standingOf(student, talks))
  const left = (student: StudentProgress): number => student.assigned - student.given
  return students
    .filter(FILTERS[filter])
    .sort((a, b) => rank(a) - rank(b) || left(b) - left(a))
    .map(({ id }) => id)
}

export function headcount(students: StudentProgress[]): { label: string; value: number }[] {
  const count = (...standings: Standing[]): number =>
    students.filter((student) => standings.includes(standingOf(student))).length
  const absent = count('absent')
  return [
    { label: 'finished', value: count('done') },
    { label: 'in progress', value: count('working') },
    { label: 'not started', value: count('unopened', 'idle') },
    ...(absent > 0 ? [{ label: 'absent', value: absent }] : []),
  ]
}
