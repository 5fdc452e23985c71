import { marksInput, NO_MARKS, readDecimal, teamsOf } from '@classround/core'
import type { Marks, Report, ReportRow, Team } from '@classround/core'

export type Field = 'outOf' | 'peerWeight' | `team ${string}` | `own ${string}`
export type Texts = Partial<Record<Field, string>>

export const teamField = (team: string): Field => `team ${team}`
export const ownField = (studentId: string): Field => `own ${studentId}`

/** The fields that a team's marks depend on. */
export const fieldsOf = ({ name, members }: Team<ReportRow>): Field[] => [
  'outOf',
  'peerWeight',
  ...(name === null ? [] : [teamField(name)]),
  ...members.map(({ studentId }) => ownField(studentId)),
]

export function savedTexts(saved: Marks | null): Texts {
  const { outOf, peerWeight, teams, overrides } = saved ?? NO_MARKS
  return Object.fromEntries([
    ['outOf', String(outOf)],
    ['peerWeight', String(peerWeight)],
    ...teams.map(({ team, mark }) => [teamField(team), String(mark)]),
    ...overrides.map(({ studentId, mark }) => [ownField(studentId), String(mark)]),
  ])
}

export interface Entry {
  field: Field
  text: string
  error: string | undefined
}

export interface MarksForm {
  entry: (field: Field) => Entry
  errors: Texts
  /** Without the marks that are blank or wrong. Null while a setting is wrong. */
  marks: Marks | null
}

/** The saved marks of these rows with what was typed laid over them, checked by the server's schema. */
export function marksForm(report: Pick<Report, 'rows' | 'marks'>, typed: Texts): MarksForm {
  const saved = savedTexts(report.marks)
  const text = (field: Field): string => typed[field] ?? saved[field] ?? ''
  const read = (field: Field): { field: Field; mark: number }[] =>
    text(field).trim() ? [{ field, mark: readDecimal(text(field)) }] : []
  const input = {
    outOf: readDecimal(text('outOf')),
    peerWeight: readDecimal(text('peerWeight')),
    teams: teamsOf(report.rows).flatMap(({ name: team }) =>
      team === null ? [] : read(teamField(team)).map((entry) => ({ ...entry, team })),
    ),
    overrides: report.rows.flatMap(({ studentId }) =>
      read(ownField(studentId)).map((entry) => ({ ...entry, studentId })),
    ),
  }

  const errors: Texts = {}
  for (const { path, message } of marksInput.safeParse(input).error?.issues ?? []) {
    const [key, index] = path as [keyof typeof input, number]
    errors[key === 'teams' || key === 'overrides' ? input[key][index]!.field : key] ??= message
  }
  // The schema compares marks with "out of" only once every one of them is a number.
  const usable = ({ field, mark }: { field: Field; mark: number }): boolean =>
    !errors[field] && mark <= input.outOf
  const marks = {
    ...input,
    teams: input.teams.filter(usable).map(({ team, mark }) => ({ team, mark })),
    overrides: input.overrides.filter(usable).map(({ studentId, mark }) => ({ studentId, mark })),
  }
  const entry = (field: Field): Entry => ({ field, text: text(field), error: errors[field] })
  return { entry, errors, marks: errors.outOf || errors.peerWeight ? null : marks }
}
