import { plural, shownName, splitIntoTeams, type RandomInt, type Student } from '@classround/core'
import { activeOf, hasTeams, namedTeams, sameTeam } from './grouping'
import { shapeText } from './wording'

export interface Move {
  studentId: string
  from: string | null
  team: string | null
}

/** Who goes where, and the sentence that reports it. With no moves, the sentence says why not. */
export interface Change {
  moves: Move[]
  said: string
}

/** Works a change out from the class as the server has it now. */
export type Plan = (roster: Student[]) => Change

/** In place of a team's name: one that does not exist yet. */
export const NEW_TEAM = Symbol('new team')
export type Destination = string | null | typeof NEW_TEAM

const movesTo = (team: string | null, students: Student[]): Move[] =>
  students.map(({ id, team: from }) => ({ studentId: id, from, team }))

const membersOf = (name: string, roster: Student[]): Student[] =>
  roster.filter(({ team }) => sameTeam(team, name))

const refused = (said: string): Change => ({ moves: [], said })
const gone = (name: string): Change => refused(`${name} has been renamed or dissolved.`)

function freeName(taken: string[]): string {
  for (let number = 1; ; number++) {
    const name = `Team ${number}`
    if (!taken.some((other) => sameTeam(other, name))) return name
  }
}

const namesIn = (roster: Student[]): string[] => namedTeams(roster).map(({ name }) => name)

/** The teams' names are kept, as far as they go. Disabled students are left with no team. */
export const split =
  (size: number, random: RandomInt): Plan =>
  (roster) => {
    const active = activeOf(roster)
    if (active.length === 0) return refused('No student has an active code.')
    const teams = splitIntoTeams(active, size, random)
    const names = namesIn(roster)
    while (names.length < teams.length) names.push(freeName(names))
    const disabled = roster.filter(({ codeActive, team }) => !codeActive && team)
    return {
      moves: [
        ...teams.flatMap((members, place) => movesTo(names[place]!, members)),
        ...movesTo(null, disabled),
      ],
      said: `${hasTeams(roster) ? 'Reshuffled into' : 'Made'} ${shapeText(teams.map(({ length }) => length))}.`,
    }
  }

export const move =
  (student: Student, to: Destination): Plan =>
  (roster) => {
    const name = shownName(student)
    const found = roster.filter(({ id }) => id === student.id)
    if (found.length === 0) return refused(`${name} is no longer in this class.`)
    if (typeof to === 'string' && membersOf(to, roster).length === 0) return gone(to)
    const team = to === NEW_TEAM ? freeName(namesIn(roster)) : to
    return {
      moves: movesTo(team, found),
      said: team ? `Moved ${name} to ${team}.` : `${name} now has no team.`,
    }
  }

export const rename =
  (name: string, to: string): Plan =>
  (roster) => {
    const members = membersOf(name, roster)
    if (members.length === 0) return gone(name)
    const clash = !sameTeam(name, to) && membersOf(to, roster)[0]
    return clash
      ? refused(`Another team is already called ${clash.team}.`)
      : { moves: movesTo(to, members), said: `Renamed to ${to}.` }
  }

export const dissolve =
  (name: string): Plan =>
  (roster) => {
    const moves = movesTo(null, membersOf(name, roster))
    return moves.length ? { moves, said: `Dissolved ${name}.` } : gone(name)
  }

/** Whoever has been moved again on another device stays there. */
export const reverse =
  (change: Change): Plan =>
  (roster) => {
    const teamNow = new Map(roster.map(({ id, team }) => [id, team]))
    const enrolled = change.moves.filter(({ studentId }) => teamNow.has(studentId))
    const back = enrolled.filter(({ studentId, team }) => sameTeam(teamNow.get(studentId)!, team))
    const stay = enrolled.length - back.length
    return {
      moves: back.map(({ studentId, from, team }) => ({ studentId, from: team, team: from })),
      said: stay
        ? `Undone, except for ${plural(stay, 'student')} whose team has changed since.`
        : 'Undone.',
    }
  }

export const membersFor = ({ moves }: Change): { members: Omit<Move, 'from'>[] } => ({
  members: moves.map(({ studentId, team }) => ({ studentId, team })),
})
