import { markOf, shownName, teamsOf, type Report, type WorkedMark } from '@classround/core'
import { ownField, teamField, type Field, type MarksForm } from './marksForm'

export interface Entry {
  field: Field
  text: string
  error: string | undefined
}

export interface MemberEntry extends Entry {
  name: string
  factor: number | null
  worked: WorkedMark | null
}

/** All that one team's card shows. Those with no team have no team mark. */
export interface TeamEntry {
  name: string | null
  entry: Entry | null
  members: MemberEntry[]
}

export function teamEntries({ rows, period }: Report, form: MarksForm): TeamEntry[] {
  const entry = (field: Field): Entry => ({
    field,
    text: form.text(field),
    error: form.errors[field],
  })
  return teamsOf(rows).map(({ name, members }) => ({
    name,
    entry: name === null ? null : entry(teamField(name)),
    members: members.map((row) => {
      const own = entry(ownField(row.studentId))
      const worked = period.revealed && form.marks && !own.error ? markOf(row, form.marks) : null
      return { ...own, name: shownName(row), factor: row.factor, worked }
    }),
  }))
}
