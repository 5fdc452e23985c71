import { plural, shownName, sum, teamsOf, type StudentProgress } from '@classround/core'

export interface TeamProgress {
  name: string | null
  members: StudentProgress[]
  given: number
  assigned: number
  complete: boolean
  /** A summary reads "Leo is holding up 3 results", and `results` says whose. */
  holdUps: { by: string; summary: string; results: string[] }[]
}

export function progressByTeam(students: StudentProgress[]): TeamProgress[] {
  return teamsOf(students).map(({ name, members }) => {
    const given = sum(members.map((one) => one.given))
    const assigned = sum(members.map((one) => one.assigned))
    const unfinished = members.filter((one) => one.given < one.assigned)
    // Until half of a team have finished, everyone is holding up everyone.
    const stragglers = 2 * unfinished.length <= members.length ? unfinished : []
    const holdUps = stragglers
      .filter(({ holdingUp }) => holdingUp.length > 0)
      .map((one) => {
        const by = shownName(one)
        const results = one.holdingUp.map((place) => shownName(students[place]!))
        return { by, results, summary: `${by} is holding up ${plural(results.length, 'result')}` }
      })
    return { name, members, given, assigned, complete: assigned > 0 && given === assigned, holdUps }
  })
}
