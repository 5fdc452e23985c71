import type { CsvRecord } from '../csv/parse'
import { filledCount, headingKey } from '../csv/readTable'
import { clipText, foldText } from '../text'
import { hasLetter, most, tidy, withoutListMark } from './cells'
import { headingOf, headsNames } from './headings'
import type { RosterTable } from './rosterTable'

const anyOf = (words: string): string => `(${words.split(/,\s+/).join('|')})`

// These are matched against folded text. Page, Sum and Date are surnames too, so a word that could
// be one counts only when nothing but a figure follows it.
const PEOPLE = anyOf(`students?, pupils?, learners?, participants?, records?, rows?, boys, girls,
  males?, females?, enrolled, eleves?, schuler, leerlingen, alumnos, alunni`)
const SUM = anyOf(`(grand |sub)?totals?, count, number, average, class average, summe, gesamt,
  insgesamt, anzahl, totaal, aantal, totale, effectif, moyenne, 合计, 合計`)
const TOTAL = new RegExp(
  `^${SUM}(( number| no\\.?| count)?( of | de | d'| )${PEOPLE}( in class)?| count| number)?([ :=(]+\\d.*|[ :]*)$` +
    `|^\\d+ ${PEOPLE}\\b|^${PEOPLE}( count| total)? ?[:=(] ?\\d`,
)
const FOOTER =
  /^[- ]*(page|seite|pagina|blad|side|sida) \d|^(report )?(printed|generated|exported|created|downloaded|gedruckt|erstellt|imprime|edite|afgedrukt)( (on|at|by|from|am|le|op)\b|:| \d| today)|^end of (report|list)|^(©|copyright |confidential\b)/
const TITLE =
  /^(#+ |#[a-z/0]+[!?]$|#n\/a$|```)|:( |$)|^(class|period|room|year|form|grade|section|block|group|team|table|term|semester|spring|fall|autumn|klasse|classe|klas|gruppe|groupe|groep) (\d|[a-z]$)|\b(class list|student list|roster|report|export|klassenliste)\b|\b20\d\d ?[-/–] ?\d\d/
const GRADEBOOK =
  /^(points possible|student,? test|test student|date|points|max(imum)? points)$|_previewuser/
const STAFF_WORD = anyOf(`(co-?)?teachers?, instructors?, professors?, lecturers?, tutors?, tas?,
  assistants?, staff, faculty, admin(istrator)?s?, designers?, observers?, graders?, organi[sz]ers?,
  owners?, parents?, guardians?, aides?, lehrer(in)?, lehrkraft, lehrkrafte, trainer(in)?,
  dozent(in)?, enseignante?s?, professeure?s?, docent(e|en)?, leraar, profesor(a|es)?, insegnante`)
const STAFF_ROLE = new RegExp(`\\b${STAFF_WORD}(enrollment)?\\b`)
const STAFF_MARK = new RegExp(`[(\\[]${STAFF_WORD}[)\\]]| [-–] ${STAFF_WORD}$`)
const STAFF_TITLE = new RegExp(`^(?!tas?$|parent$)(teaching )?${STAFF_WORD}( \\(\\d+\\))?:?$`)
const STUDENTS_TITLE = new RegExp(`^${PEOPLE}( \\(\\d+\\))?:?$`)
const STUDENT_ROLE = /student|learner|pupil|eleve|etudiant|schuler|leerling|alumn|estudiante/
const LEFT = /^(dropped|withdrawn|inactive|left|transferred|deleted|unenrolled|waitlist(ed)?)$/
const HONORIFIC = /^(mrs?|ms|miss|mx|dr|prof|professor|herr|frau|mme|dhr|mevr)\.? \p{L}/iu

const LATER_SECTION = 'This is in a later section of the file.'
const UNDER_STAFF = 'This is listed under staff.'
const A_TITLE = 'This looks like a title or a note, not a name.'
const A_TOTAL = 'This looks like a total, not a name.'

function noteReason(folded: string): string | undefined {
  if (TOTAL.test(folded)) return A_TOTAL
  if (FOOTER.test(folded)) return 'This looks like a page footer, not a name.'
  if (GRADEBOOK.test(folded)) return 'The gradebook adds this row. It is not a student.'
  return TITLE.test(folded) ? A_TITLE : undefined
}

export const isNote = (text: string): boolean => !!noteReason(foldText(text))

/** The text of a row that has only one cell filled. */
export const loneCell = (record: CsvRecord): string | undefined =>
  filledCount(record) === 1 ? tidy(record.cells.find((cell) => cell.trim())) : undefined

export const isStaffTitle = (record: CsvRecord): boolean =>
  STAFF_TITLE.test(foldText(loneCell(record) ?? ''))

const filledCells = ({ cells }: CsvRecord): string[] => cells.filter((cell) => cell.trim())

function roleReader({ headings, sample }: RosterTable): (cells: string[]) => string | undefined {
  const columns = headings.flatMap((heading, index) => {
    const kind = headingOf(heading)?.kind
    if (kind !== 'role' && kind !== 'status') return []
    // Where students are called so, any other role is not theirs. Elsewhere it may be "Note taker".
    const strict =
      kind === 'role' && most(sample, (row) => STUDENT_ROLE.test(foldText(row[index]!)))
    return { index, strict }
  })
  return (cells) => {
    for (const { index, strict } of columns) {
      const role = tidy(cells[index])
      const folded = foldText(role)
      if (!role || role.includes('@')) continue
      if (STAFF_ROLE.test(folded) || LEFT.test(folded) || (strict && !STUDENT_ROLE.test(folded))) {
        return `Listed as “${clipText(role, 40)}”.`
      }
    }
    return undefined
  }
}

/** Follows the titles and headers down a file, and says why a row is not among its students. */
function sectionReader(table: RosterTable, name: number[]): (index: number) => string | undefined {
  const { above, header, body, sample } = table
  const keysOf = (record: CsvRecord): string => filledCells(record).map(headingKey).join()
  const headerKeys = header && keysOf(header)
  const titles = above.filter(filledCount).map((record) => foldText(loneCell(record) ?? ''))
  const wide = most(sample, (row) => row.filter(Boolean).length > 1)
  const firstHeading = header && filledCells(header)[0]
  const afterGap = (index: number): boolean => index > 0 && filledCount(body[index - 1]!) === 0
  const isHeader = (index: number): boolean => {
    const record = body[index]!
    const cells = filledCells(record).slice(0, 20)
    if (cells[0] === firstHeading && keysOf(record) === headerKeys) return true
    if (!cells.some(headsNames)) return false
    // "Student" is a role too, and "Child" a surname: a word or two do not make a header.
    const known = cells.filter(headingOf).length
    const overNames = name.every((at) => headingOf(record.cells[at] ?? ''))
    if (overNames) return known > 1 || !header || afterGap(index)
    return (
      known > 1 &&
      (afterGap(index) || known === cells.length || !!loneCell(body[index - 1] ?? record))
    )
  }
  const beforeHeader = (index: number): boolean => {
    const next = body.slice(index + 1, index + 4).findIndex(filledCount)
    return next >= 0 && isHeader(index + 1 + next)
  }
  let section = STAFF_TITLE.test(titles.at(-1) ?? '') ? UNDER_STAFF : undefined
  let begun = !!header
  let announced = false

  return (index) => {
    const record = body[index]!
    const lone = loneCell(record)
    const title = lone && foldText(withoutListMark(lone))
    if (title && (STAFF_TITLE.test(title) || STUDENTS_TITLE.test(title))) {
      section = STAFF_TITLE.test(title) ? UNDER_STAFF : undefined
      announced = true
      return A_TITLE
    }
    if (isHeader(index)) {
      if (!header) return 'This looks like a header, not a name.'
      const repeated = keysOf(record) === headerKeys
      if (!repeated && !announced) section ??= LATER_SECTION
      return repeated ? 'This repeats the header.' : 'This is the header of another table.'
    }
    announced = false
    if (title && !begun && wide) return A_TITLE
    // A title that stood above the first header too is only the top of a new page.
    if (title && titles.includes(title)) return A_TITLE
    if (title && header && beforeHeader(index)) {
      const note = noteReason(title)
      if (note ? note === A_TITLE : afterGap(index)) section = LATER_SECTION
    }
    begun = true
    return section
  }
}

/**
 * Says why the row at an index of the body is not a student. Call it for the filled rows in order:
 * a title or a second header bears on the rows below it.
 */
export function notStudentReader(
  table: RosterTable,
  name: number[],
): (index: number, displayName: string) => string | undefined {
  const bySection = sectionReader(table, name)
  const byRole = roleReader(table)
  const inFileOrder = [...name].sort((a, b) => a - b)
  const titlesAreUsual = most(table.sample, (row) => name.some((at) => HONORIFIC.test(row[at]!)))
  return (index, displayName) => {
    const { cells } = table.body[index]!
    const written = foldText(tidy(inFileOrder.map((at) => cells[at] ?? '').join(' ')))
    const reason = bySection(index) ?? noteReason(written) ?? byRole(cells)
    if (reason) return reason
    if (!name.includes(0) && /^(grand )?total\b/i.test(cells[0]!)) return A_TOTAL
    if (STAFF_MARK.test(written) || (!titlesAreUsual && HONORIFIC.test(displayName))) {
      return 'This looks like a member of staff.'
    }
    return hasLetter(displayName) ? undefined : 'This has no letters, so it may not be a name.'
  }
}
