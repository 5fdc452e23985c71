/**
 * What one participant has to do about another. A form is held while its giver is absent. These
 * letters are a stored format.
 */
export const FORM = { none: '-', pending: 'p', done: 'd', held: 'h', skipped: 's' } as const
export type Form = (typeof FORM)[keyof typeof FORM]

/** Someone's place in a period. Together, a period's participants are a grid of who rates whom. */
export interface Participant {
  id: string
  seat: number
  /**
   * Only the active are given work. A rater who was deleted before scores were shown stays in the
   * means but counts toward nobody's 3: deleted and added again, one person would count twice.
   * A team that has presented has a seat of its own, to be rated in.
   */
  status: 'active' | 'absent' | 'left' | 'deleted' | 'team'
  /** As it was when they joined, unless it has been corrected. Null where teams play no part. */
  team: string | null
  /** Their form for each seat. A seat past the end has none. */
  forms: Form[]
}

export const hasGone = ({ status }: Participant): boolean =>
  status === 'left' || status === 'deleted'

/** A student who still belongs to the period, whether or not they are in the room. */
export const isEnrolled = ({ status }: Participant): boolean =>
  status === 'active' || status === 'absent'

/** Whether a result about this target is that student's own. */
export const isAbout = (target: Participant, student: Participant): boolean =>
  target.id === student.id || (target.status === 'team' && target.team === student.team)

export const formOf = (giver: Participant, target: Pick<Participant, 'seat'>): Form =>
  giver.forms[target.seat] ?? FORM.none

export function setForm(giver: Participant, target: Pick<Participant, 'seat'>, form: Form): void {
  while (giver.forms.length < target.seat) giver.forms.push(FORM.none)
  giver.forms[target.seat] = form
}

export function assign(giver: Participant, target: Participant): void {
  if (formOf(giver, target) === FORM.none) setForm(giver, target, FORM.pending)
}

export function cancel(giver: Participant, target: Participant): void {
  const form = formOf(giver, target)
  if (form !== FORM.none && form !== FORM.done) setForm(giver, target, FORM.none)
}

export interface Workload {
  given: number
  /** Given plus pending, so given can never exceed it. */
  assigned: number
}

export interface Coverage {
  /** Ratings from classmates that count toward the 3, and those still to come. */
  received: number
  awaited: number
}

export function workloadOf({ forms }: Participant): Workload {
  let [given, pending] = [0, 0]
  for (const form of forms) {
    if (form === FORM.done) given++
    else if (form === FORM.pending) pending++
  }
  return { given, assigned: given + pending }
}

export function coverageOf(target: Participant, everyone: Participant[]): Coverage {
  let [received, awaited] = [0, 0]
  for (const giver of everyone) {
    const form = formOf(giver, target)
    if (form === FORM.none || giver.status === 'deleted' || isAbout(target, giver)) continue
    if (form === FORM.done) received++
    else if (form === FORM.pending) awaited++
  }
  return { received, awaited }
}

/** Someone who left without giving or receiving a rating was never really part of the period. */
export const leftNoTrace = (person: Participant, everyone: Participant[]): boolean =>
  hasGone(person) &&
  !person.forms.includes(FORM.done) &&
  everyone.every((giver) => formOf(giver, person) !== FORM.done)

export function freeSeats(everyone: Participant[], count: number): number[] {
  const taken = new Set(everyone.map(({ seat }) => seat))
  return Array.from({ length: taken.size + count }, (_, seat) => seat)
    .filter((seat) => !taken.has(seat))
    .slice(0, count)
}
