import { UNDECODED } from '../csv/encodings'
import { headingKey } from '../csv/readTable'

/** What each kind of column is headed. Within a kind, an earlier heading is preferred. */
const HEADINGS = {
  full: `student name, full name, display name, sortable name, nom complet, nom prénom,
    nom et prénom, prénom nom, vollständiger name, schülername, name vorname, volledige naam,
    nombre completo, nombre y apellidos, apellidos y nombre, apellidos y nombres, nome completo,
    cognome e nome, nome e cognome, nominativo, imię i nazwisko, nazwisko i imię, ad soyad,
    adı soyadı, họ và tên, họ tên, фио, піб, ονοματεπώνυμο, 姓名, 学生姓名, 學生姓名, 氏名, 生徒氏名,
    성명, اسم الطالب`,
  /** The whole name, unless a column beside it holds one half. */
  name: 'name, nom, naam, navn, namn, nimi, név, nama, jméno, 名前, 이름, الاسم, שם',
  /** The whole name when alone. Beside a surname it may be the given name, or the whole again. */
  calledBy: 'nombre, nome, preferred name, chosen name, known as, nickname, goes by',
  person: `student, pupil, learner, participant, child, élève, étudiant, schüler, schülerin,
    schüler/in, teilnehmer, leerling, alumno, alumno/a, estudiante, alunno, studente, aluno, elev,
    uczeń, ученик`,
  /** As often a title over the table as a heading in it. */
  people: 'student names, names, students, pupils, learners, participants, élèves, leerlingen',
  first: `first name, given name, given names, forename, forenames, first, fname, name first,
    christian name, prénom, prénoms, vorname, rufname, roepnaam, voornaam, nombres, primer nombre,
    primeiro nome, fornavn, förnamn, etunimi, imię, křestní jméno, keresztnév, prenume, adı, имя,
    όνομα, 名, שם פרטי, preferred first name, preferred forename, preferred given name`,
  particle: 'tussenvoegsel, tussenvoegsels, voorvoegsel, voorvoegsels, tussenv, namenszusatz',
  last: `last name, surname, family name, last, lname, name last, second name, nom de famille,
    nachname, familienname, langname, long name, achternaam, apellidos, apellido, apellido(s),
    primer apellido, apellido 1, apellido paterno, cognome, sobrenome, apelido, etternavn,
    efternavn, efternamn, sukunimi, nazwisko, příjmení, soyadı, фамилия, επώνυμο, שם משפחה,
    preferred last name, preferred surname`,
  /** A surname that is written before the given name. */
  leadingLast: '姓, 성, vezetéknév',
  secondLast: 'segundo apellido, apellido 2, apellido materno',
  id: `student id, id number, id, student id number, student number, student no, student num,
    external id, org defined id, sis user id, sis id, local id, user id, admission number,
    admission no, adno, roll number, roll no, matriculation number, numéro étudiant,
    numéro d'étudiant, numéro d'identification, matricule, matrikelnummer, schülernummer, schüler-id,
    id-nummer, stamnummer, leerlingnummer, studentnummer, matrícula, número de id, matricola,
    学号, 學號, 学籍番号, 학번`,
  team: `team, team name, teams, team number, project team, project group, group, group name, groups,
    group number, équipe, groupe, gruppe, groep, equipo, grupo, gruppo, squadra, 小组, 班, チーム, 모둠`,
  role: 'role, roles, user role, course role, user type, rôle, rôles, rolle, rollen, rol, ruolo',
  status: 'status, enrollment status, enrolment status, type, position',
  /** Marks a list of contacts, in which a name may be a parent's. */
  relationship: 'relationship, relation, relationship to student, contact type, lien de parenté',
  other: `email, email address, mail, courriel, username, login, sis login id, class, section, grade,
    year, form, reg group, period, room, homeroom, house, course, school, teacher, tutor, advisor,
    gender, sex, dob, date of birth, birth date, phone, city, notes, comment, comments, middle name,
    middle, number, no, upn, parent, parent name, guardian, guardian name, classe, sexe, klasse,
    geschlecht, klas, clase, curso, 班级, 序号`,
}

export type HeadingKind = keyof typeof HEADINGS

export interface Heading {
  kind: HeadingKind
  /** Lower is preferred. */
  rank: number
}

const keyOf = (text: string): string => headingKey(text).replace(/[,’]/g, '')

const ENTRIES = Object.entries(HEADINGS).flatMap(([kind, list]) =>
  list.split(/,\s+/).map((text) => ({ text, kind: kind as HeadingKind })),
)
const KNOWN = new Map(ENTRIES.map(({ text, kind }, rank) => [keyOf(text), { kind, rank }]))

const WHOSE = /^(student|pupil|learner|participant|child)s?|(ofstudent|ofpupil|deleleve|delalumno)$/
const OFFICIAL = /^(legal|official)|(legal|required|optional)$/
const HALF = '(last|first|sur|family|given|fore)(name)?'
const BOTH_HALVES = new RegExp(`^(full)?(name)?${HALF}([/&+]|and)?${HALF}(middle|mi?)?(name)?$`)

function lookUp(key: string): Heading | undefined {
  if (key.length > 60) return undefined
  const whole = key.replace(/[,’]/g, '')
  const bare = whole.replace(WHOSE, '').replace(OFFICIAL, '')
  if (KNOWN.has(whole)) return KNOWN.get(whole)
  if (BOTH_HALVES.test(bare)) return KNOWN.get('fullname')
  const heading = KNOWN.get(bare)
  // "Pupil name" is as whole as "Student name", and "Pupil number" is no row number.
  if (heading?.kind === 'name') return KNOWN.get('studentname')
  return bare === 'number' || bare === 'no' ? KNOWN.get('studentnumber') : heading
}

export const headingOf = (cell: string): Heading | undefined =>
  cell.length > 100 ? undefined : lookUp(headingKey(cell.replace(/#\s*$/, ' number')))

export const WHOLE_NAME: HeadingKind[] = ['full', 'name', 'person', 'people', 'calledBy']
const NAMING: HeadingKind[] = [...WHOLE_NAME, 'first', 'last', 'leadingLast']

/**
 * A heading for names counts most, and more with a second known heading beside it. Further ones add
 * nothing, so that a file's first table wins over a wider one below.
 */
export function rosterHeaderScore(keys: string[]): number {
  const kinds = new Set(keys.flatMap((key) => lookUp(key)?.kind ?? []))
  const naming = NAMING.filter((kind) => kinds.has(kind))
  if (naming.length === 0) return kinds.has('id') || kinds.size > 1 ? kinds.size : 0
  const likeTitle = naming.join() === 'people' || [...kinds].join() === 'person'
  return (kinds.size > 1 ? 200 : 100) - (likeTitle ? 1 : 0)
}

export const headsNames = (cell: string): boolean => {
  const heading = headingOf(cell)
  return !!heading && NAMING.includes(heading.kind)
}

const asciiOf = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '')
const ACCENTED = ENTRIES.filter(({ text }) => /[^\0-\x7f]/.test(text)).map(({ text }) =>
  asciiOf(text),
)

/** Whether a heading with undecoded letters could be one that we know, as "Pr?nom" could. */
export function hidesHeading(cell: string): boolean {
  if (!cell.includes(UNDECODED)) return false
  const rest = asciiOf(cell)
  return ACCENTED.some((known) => (known.length > 3 ? rest.includes(known) : rest === known))
}
