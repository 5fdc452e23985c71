import { MIN_TEAM_SIZE, nameKey, teamsOf, type Student, type Team } from '@classround/core'

export type NamedTeam = Team<Student> & { name: string }

export const NO_TEAM = 'No team'

export const activeOf = (students: Student[]): Student[] =>
  students.filter(({ codeActive }) => codeActive)

export const hasTeams = (roster: Student[]): boolean => roster.some(({ team }) => team)

export const namedTeams = (students: Student[]): NamedTeam[] =>
  teamsOf(students).filter((team): team is NamedTeam => team.name !== null)

/** A disabled student neither rates nor is rated, so they do not count. */
export const sizeOf = ({ members }: Team<Student>): number => activeOf(members).length

export const isTooSmall = (team: Team<Student>): boolean => sizeOf(team) < MIN_TEAM_SIZE

export const withoutTeam = (roster: Student[]): Student[] =>
  activeOf(roster).filter(({ team }) => !team)

export const sameTeam = (a: string | null, b: string | null): boolean =>
  nameKey(a ?? '') === nameKey(b ?? '')
