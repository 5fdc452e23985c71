import { filledCount } from '../csv/readTable'
import { foldText } from '../text'
import {
  hasEmail,
  hasLetter,
  idIn,
  looksLikeFullName,
  looksLikeLogin,
  looksLikeName,
  most,
  mostlyDistinct,
  tidy,
  withoutEmails,
  withoutListMark,
} from './cells'
import { headingOf, WHOLE_NAME, type HeadingKind } from './headings'
import { isNote, isStaffTitle } from './notStudents'
import type { RosterTable } from './rosterTable'

/** Column indexes, from 0. */
export interface RosterColumns {
  /** The name's parts, joined in this order with a space. */
  name: number[]
  id: number | null
  team: number | null
}

interface Column {
  index: number
  heading: string
  kind?: HeadingKind
  rank: number
  /** The sample's cells, row by row. */
  cells: string[]
  /** Those that are filled. */
  values: string[]
}

/** With a `doubt`, the parts are only a suggestion. */
interface NameReading {
  parts: (Column | undefined)[]
  doubt?: string
}

const NO_NAME_COLUMN = 'The column with the names cannot be told from the others.'
const quoted = ({ heading }: Column): string => `“${heading.slice(0, 40)}”`

const ofKind = (columns: Column[], ...kinds: HeadingKind[]): Column[] =>
  kinds.flatMap((kind) =>
    columns
      .filter((column) => column.kind === kind && column.values.length > 0)
      .sort((a, b) => a.rank - b.rank),
  )

const nameOf = (value: string): string => withoutEmails(withoutListMark(value))
const holdsFullNames = ({ values }: Column): boolean =>
  most(values, (value) => looksLikeFullName(nameOf(value)))
const holdsNoNames = ({ values }: Column): boolean =>
  most(values, (value) => !hasLetter(nameOf(value)) || looksLikeLogin(value))

/** Columns whose heading says nothing, but whose cells could be names or halves of them. */
const unclaimedNames = (columns: Column[]): Column[] =>
  columns.filter(
    ({ kind, cells, values }) =>
      !kind && most(cells, (cell) => looksLikeName(nameOf(cell))) && mostlyDistinct(values),
  )

function likeliestName(columns: Column[]): Column[] {
  const candidates = unclaimedNames(columns)
  const full = candidates.find(holdsFullNames)
  return full ? [full] : candidates.slice(0, 2)
}

/** Whether, row by row, one column has the other's words and more. */
function includes(whole: Column, part: Column): boolean {
  const pairs = whole.cells
    .map((cell, row) => [foldText(cell), foldText(part.cells[row]!)] as const)
    .filter(([all, half]) => all && half)
  const words = (text: string): string => ` ${text.replace(/[,()]/g, ' ')} `
  return most(
    pairs,
    ([all, half]) =>
      all.length > half.length &&
      (/[a-z]/.test(half) ? words(all).includes(words(half)) : all.includes(half)),
  )
}

function fromWhole(whole: Column, columns: Column[]): NameReading {
  const likeliest = likeliestName(columns)
  if (holdsNoNames(whole)) {
    const doubt = `The column ${quoted(whole)} holds numbers, logins or emails, not names.`
    return { parts: likeliest, doubt }
  }
  const [rival] = likeliest
  if (!rival || holdsFullNames(whole)) return { parts: [whole] }
  return {
    parts: holdsFullNames(rival) ? [rival] : [whole, rival],
    doubt: `The column ${quoted(whole)} has single words, and another column looks like names too.`,
  }
}

function fromHeadings(columns: Column[]): NameReading {
  const wholes = ofKind(columns, ...WHOLE_NAME)
  const whole = wholes.find((column) => !holdsNoNames(column)) ?? wholes[0]
  const givens = ofKind(columns, 'first')
  const [first] = givens
  const [last] = ofKind(columns, 'last', 'leadingLast')
  const [particle] = ofKind(columns, 'particle')
  const [secondLast] = ofKind(columns, 'secondLast')
  const inOrder = (given?: Column, family?: Column): NameReading['parts'] =>
    family?.kind === 'leadingLast' ? [family, given] : [given, particle, family, secondLast]

  if (first && last) {
    const parts = inOrder(first, last)
    if (!whole || whole.kind === 'calledBy' || holdsNoNames(whole)) return { parts }
    if (includes(whole, last) && givens.some((given) => includes(whole, given))) return { parts }
    return {
      parts: holdsFullNames(whole) ? [whole] : parts,
      doubt: `The names under ${quoted(whole)} differ from those under ${quoted(first)} and ${quoted(last)}.`,
    }
  }
  const half = first ?? last
  if (!half) {
    return whole
      ? fromWhole(whole, columns)
      : { parts: likeliestName(columns), doubt: NO_NAME_COLUMN }
  }
  if (whole && includes(whole, half)) return { parts: [whole] }
  const other = whole && !holdsNoNames(whole) ? whole : unclaimedNames(columns)[0]
  const parts = inOrder(first ?? other, last ?? other)
  if (!other) return { parts, doubt: `Only half of the name was found, under ${quoted(half)}.` }
  const isWhole = holdsFullNames(other) && other.kind !== 'calledBy'
  if (other.kind === 'name' && !isWhole) return { parts }
  return {
    parts: isWhole && other.kind !== 'name' ? [other] : parts,
    doubt: `${quoted(half)} holds half of the name, and ${quoted(other)} may or may not be the rest.`,
  }
}

function hasNamesAbove(parts: Column[], { above, header }: RosterTable): boolean {
  if (!header || above.some(isStaffTitle)) return false
  const isName = (cell?: string): boolean => looksLikeName(tidy(cell)) && !isNote(tidy(cell))
  const rows = above.filter(
    (row) =>
      filledCount(row) * 2 > filledCount(header) &&
      parts.every(({ index }) => isName(row.cells[index])),
  )
  // A school and a teacher may stand above a header, but then mostly with a gap.
  return rows.length > (above.every(filledCount) ? 1 : 2)
}

/** Whether half of a name is missing from as many rows as have it. */
function isPatchy(part: Column, parts: Column[]): boolean {
  if (part.kind === 'particle' || part.kind === 'secondLast') return false
  const isName = (cell: string): boolean => looksLikeName(cell) && !isNote(cell)
  const gaps = part.cells.filter(
    (cell, row) => !cell && parts.some(({ cells }) => isName(cells[row]!)),
  )
  return gaps.length >= Math.max(1, part.values.length)
}

/** Reasons to ask that hold however the name was found. */
function doubtAbout(parts: Column[], columns: Column[], table: RosterTable): string | undefined {
  const twin = parts.find((part) =>
    columns.some(
      (other) =>
        other.heading !== '' &&
        other.values.length > 0 &&
        other.cells.join() !== part.cells.join() &&
        foldText(other.heading) === foldText(part.heading),
    ),
  )
  if (twin) return `Two columns are headed ${quoted(twin)}.`
  const [relationship] = ofKind(columns, 'relationship')
  if (relationship && !parts.every(({ heading }) => /student|pupil|child/i.test(heading))) {
    return `With a column ${quoted(relationship)}, these names may be those of parents.`
  }
  const nameless = parts.find(holdsNoNames)
  if (nameless) return `The column ${quoted(nameless)} does not seem to hold names.`
  const patchy = parts.find((part) => isPatchy(part, parts))
  if (patchy) return `The column ${quoted(patchy)} is often empty, which leaves half of the name.`
  return hasNamesAbove(parts, table)
    ? `Line ${table.header?.line} looks like the header, but there are names above it too.`
    : undefined
}

/** Row numbers, bullets and emails leave no doubt about the column beside them. */
const isTrimming = ({ values }: Column): boolean =>
  values.every((value, row) => value === String(row + 1) || !withoutListMark(value)) ||
  values.every((value) => hasEmail(value) && !withoutEmails(value))

function withoutHeadings(columns: Column[]): NameReading {
  const [only, ...others] = columns.filter((column) => !isTrimming(column))
  if (!only || others.length > 0) return { parts: likeliestName(columns), doubt: NO_NAME_COLUMN }
  return holdsNoNames(only)
    ? { parts: [], doubt: 'This list holds numbers, logins or emails, not names.' }
    : { parts: [only] }
}

const holdsIds = ({ values }: Column): boolean =>
  values.some((value) => idIn(value)) && (values.length < 3 || mostlyDistinct(values))

/** The columns as they look to us. With a `doubt`, the teacher has to confirm them. */
export function findColumns(table: RosterTable): { columns: RosterColumns; doubt?: string } {
  const columns = table.headings.map((heading, index): Column => {
    const cells = table.sample.map((row) => row[index]!)
    return { index, heading, rank: 0, ...headingOf(heading), cells, values: cells.filter(Boolean) }
  })
  const lone = columns.length === 1 && !columns[0]!.kind
  const reading = table.header && !lone ? fromHeadings(columns) : withoutHeadings(columns)
  const parts = reading.parts.filter((part) => part !== undefined)
  return {
    columns: {
      name: parts.map(({ index }) => index),
      id: ofKind(columns, 'id').find(holdsIds)?.index ?? null,
      team: ofKind(columns, 'team')[0]?.index ?? null,
    },
    doubt: reading.doubt ?? doubtAbout(parts, columns, table),
  }
}
