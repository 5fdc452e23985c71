import { shownName, teamsOf } from '@classround/core'
import type { Named, PresenterChoice, PresenterProgress, Student } from '@classround/core'
import { nameList } from '../teams/wording'
import { keyOf, type Order } from './order'

export type Kind = 'students' | 'teams'

export const KINDS = [
  { value: 'students', label: 'Students' },
  { value: 'teams', label: 'Teams' },
] as const

export const kindOf = ([first]: Order): Kind => (first && 'team' in first ? 'teams' : 'students')

export const choiceOf = ({ id, isTeam, displayName }: PresenterProgress): PresenterChoice =>
  isTeam ? { team: displayName } : { studentId: id }

export type Member = Named & { id: string; team: string | null; active: boolean; absent: boolean }

export const membersOf = (roster: Student[], absentees: string[] = []): Member[] =>
  roster.map((one) => ({ ...one, active: one.codeActive, absent: absentees.includes(one.id) }))

/** A student or a team, as a list of presenters shows them. */
export interface Candidate {
  key: string
  choice: PresenterChoice
  kind: Kind
  name: string
  /** A team's members, or a student's team. */
  detail: string
  /** The active students who would give the talk. With none, it cannot be given. */
  speakers: string[]
  warning: string | undefined
}

function candidate(
  choice: PresenterChoice,
  name: string,
  members: Member[],
  ifNoneActive: string,
): Candidate {
  const kind = kindOf([choice])
  const active = members.filter((one) => one.active)
  const absent = active.every((one) => one.absent) ? 'Absent' : undefined
  return {
    ...{ key: keyOf(choice), choice, kind, name },
    detail: kind === 'teams' ? nameList(active.map(shownName)) : (members[0]?.team ?? ''),
    speakers: active.map(({ id }) => id),
    warning: active.length === 0 ? ifNoneActive : absent,
  }
}

export const candidatesOf = (members: Member[]): Candidate[] => [
  ...members.map((one) => candidate({ studentId: one.id }, shownName(one), [one], 'Code disabled')),
  ...teamsOf(members).flatMap(({ name, members }) =>
    name ? candidate({ team: name }, name, members, 'No active member') : [],
  ),
]

/** An order can outlast a team or a student that it names. */
export function lookUp(order: Order, candidates: Candidate[]): Candidate[] {
  const known = new Map(candidates.map((one) => [one.key, one]))
  return order.map(
    (choice) =>
      known.get(keyOf(choice)) ??
      candidate(choice, 'team' in choice ? choice.team : 'A student', [], 'No longer in the class'),
  )
}

/** Those who could still be listed. Nobody presents both alone and with their team. */
export function addable(candidates: Candidate[], kind: Kind, listed: Order = []): Candidate[] {
  const taken = new Set(lookUp(listed, candidates).flatMap(({ speakers }) => speakers))
  return candidates.filter(
    (one) =>
      one.kind === kind && one.speakers.length > 0 && !one.speakers.some((id) => taken.has(id)),
  )
}

export const choicesOf = (candidates: Candidate[]): Order => candidates.map(({ choice }) => choice)
