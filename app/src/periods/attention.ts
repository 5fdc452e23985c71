import { isWithheld, plural, MIN_EVALUATORS, type StudentProgress } from '@classround/core'

/** From who most needs the teacher to who least does. */
export const STANDINGS = ['absent', 'idle', 'working', 'spare', 'done', 'left'] as const
export type Standing = (typeof STANDINGS)[number]

export function standingOf({ active, signedIn, given, assigned }: StudentProgress): Standing {
  if (!active) return 'left'
  if (assigned === 0) return 'spare'
  if (given >= assigned) return 'done'
  if (!signedIn) return 'absent'
  return given > 0 ? 'working' : 'idle'
}

export const isShort = (student: StudentProgress): boolean => isWithheld(student.received)
export const isOutOfReach = (student: StudentProgress): boolean =>
  isWithheld(student.received + student.awaited)

export const FILTERS = {
  unfinished: (student: StudentProgress): boolean => student.given < student.assigned,
  short: isShort,
  all: (): boolean => true,
}
export type Filter = keyof typeof FILTERS

/** The ids that pass a filter, neediest first. Ties keep their order, which is by name. */
export function attentionOrder(students: StudentProgress[], filter: Filter): string[] {
  const rank = (student: StudentProgress): number => STANDINGS.indexOf(standingOf(student))
  const left = (student: StudentProgress): number => student.assigned - student.given
  return students
    .filter(FILTERS[filter])
    .sort((a, b) => rank(a) - rank(b) || left(b) - left(a))
    .map(({ id }) => id)
}

export function headcount(students: StudentProgress[]): { label: string; value: number }[] {
  const active = students.filter(({ active, assigned }) => active && assigned > 0)
  const finished = active.filter(({ given, assigned }) => given >= assigned).length
  const unstarted = active.filter(({ given }) => given === 0).length
  return [
    { label: 'finished', value: finished },
    { label: 'in progress', value: active.length - finished - unstarted },
    { label: 'not started', value: unstarted },
  ]
}

/** The answer to "Can I close?". */
export function closingVerdict(students: StudentProgress[]): string {
  const short = students.filter(isShort).length
  const lost = students.filter(isOutOfReach).length
  if (short === 0) return `Everyone has at least ${MIN_EVALUATORS} evaluations.`
  const verdict = `${plural(short, 'student has', 'students have')} fewer than ${MIN_EVALUATORS} evaluations.`
  return lost ? `${verdict} ${lost} can no longer reach ${MIN_EVALUATORS}.` : verdict
}
