/** Headings as `headingKey` writes them. Within a list, an earlier one is preferred. */
const FULL_NAME = (
  'studentname studentsname studentfullname pupilname learnername fullname displayname ' +
  'lastname,firstname last,first firstname/lastname firstname/surname name nom nombre nome naam ' +
  'navn namn 姓名 氏名 student pupil learner participant studentnames names students pupils'
).split(' ')
const FIRST_NAME = (
  'firstname studentfirstname givenname givennames forename legalfirstname first prenom ' +
  'vorname voornaam'
).split(' ')
const LAST_NAME = (
  'lastname studentlastname surname familyname legallastname last nomdefamille nachname ' +
  'achternaam apellido apellidos'
).split(' ')
const STUDENT_ID = (
  'studentid idnumber id studentidnumber studentnumber studentno pupilid externalid sisuserid ' +
  'sisid userid'
).split(' ')
const TEAM = 'team teamname teams projectteam projectgroup group groupname groups'.split(' ')

/** Column indexes, -1 where the file has none. */
export interface RosterColumns {
  full: number
  first: number
  last: number
  id: number
  team: number
}

export function findColumns(keys: string[]): RosterColumns {
  const find = (headings: string[]): number => {
    const heading = headings.find((candidate) => keys.includes(candidate))
    return heading ? keys.indexOf(heading) : -1
  }
  const [first, last] = [find(FIRST_NAME), find(LAST_NAME)]
  return {
    full: first >= 0 && last >= 0 ? -1 : find(FULL_NAME),
    first,
    last,
    id: find(STUDENT_ID),
    team: find(TEAM),
  }
}

/** More known headings win; between equals, the preferred name heading does. */
export function rosterHeaderScore(keys: string[]): number {
  const { full, first, last, id } = findColumns(keys)
  const known = [full, first, last].filter((index) => index >= 0).length
  if (known === 0) return 0
  return 100 * (known + (id >= 0 ? 1 : 0)) - FULL_NAME.indexOf(keys[full] ?? '')
}

/** The name in a row. Beside a lone first or last name column, "Name" holds the other half. */
export function nameIn(cells: string[], columns: RosterColumns): string {
  const cell = (index: number): string => (index < 0 ? '' : (cells[index]?.trim() ?? ''))
  const [first, full, last] = [cell(columns.first), cell(columns.full), cell(columns.last)]
  const half = first || last
  const complete =
    !half || (full.length > half.length && ` ${full.replace(',', ' ')} `.includes(` ${half} `))
  return (complete ? full : `${first} ${full} ${last}`).replace(/[\s\u200b]+/g, ' ').trim()
}
