import { MIN_CLASS_SIZE } from '../limits'
import { compareText, nameKey } from '../names'

/** In a smaller team nobody can be rated by 3 others. */
export const MIN_TEAM_SIZE = MIN_CLASS_SIZE

export interface Team<Member> {
  /** Null for those who have no team. */
  name: string | null
  members: Member[]
}

/** In name order, with those who have no team last. Members keep their order. */
export function teamsOf<Member extends { team: string | null }>(members: Member[]): Team<Member>[] {
  const teams = new Map<string | null, Member[]>()
  for (const member of members) {
    if (!teams.has(member.team)) teams.set(member.team, [])
    teams.get(member.team)!.push(member)
  }
  return Array.from(teams, ([name, members]) => ({ name, members })).sort((a, b) =>
    a.name === null ? 1 : b.name === null ? -1 : compareText(a.name, b.name),
  )
}

export const largestTeam = (members: { team: string | null }[]): number =>
  Math.max(0, ...teamsOf(members).map(({ name, members }) => (name ? members.length : 0)))

/** Team names ignore case, so a name that these others have already is spelled as theirs is. */
export function spelledAs(
  name: string | null | undefined,
  others: { team: string | null }[],
): string | null {
  if (!name) return null
  return others.find(({ team }) => team && nameKey(team) === nameKey(name))?.team ?? name
}
