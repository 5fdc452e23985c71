import { describe, expect, it } from 'vitest'
import { readRoster } from './readRoster'

const read = (text, choices?) => readRoster(new TextEncoder().encode(text), choices)
const names = ({ rows }) => rows.filter((row) => !row.skipped).map((row) => row.displayName)

describe('asks, and suggests the right columns', () => {
  it.each([
    ['Last Name,Preferred Name,Grade\nLee,Sam,9', /half of the name/, 'Sam Lee'],
    ['Cognome;Nome\nRossi;Anna', /half of the name/, 'Anna Rossi'],
    ['Nombre;Primer apellido;Segundo apellido\nAna;Gil;Paz', /half of the name/, 'Ana Gil Paz'],
    ['Student #,Last Name,Preferred Name\n1001,Lee,Sam', /half of the name/, 'Sam Lee'],
    [
      'Student Name,Grade,First Name,Last Name,Relationship\nSam Lee,9,Pat,Lee,Mother',
      /differ/,
      'Sam Lee',
    ],
    ['First Name,Last Name,Relationship\nSam,Lee,Self', /parents/, 'Sam Lee'],
    ['Surname,Class\nLee,8B', /Only half/, 'Lee'],
    ['First name,Last name\nSam,', /Only half/, 'Sam'],
    ['Preferred Forename,Surname\nSam,Lee\n,Vale', /often empty/, 'Sam Lee', 'Vale'],
    ['Surname,Kutsumanimi\nLee,Sam', /half of the name/, 'Sam Lee'],
    ['Name,Cyfenw\nSam,Lee', /single words/, 'Sam Lee'],
    ['Student,Disgybl\n1001,Sam Lee', /numbers, logins/, 'Sam Lee'],
    ['Name,Disgybl\ns.lee,Sam Lee', /numbers, logins/, 'Sam Lee'],
    ['Name,Name\nSam Lee,Pat Lund', /Two columns/, 'Sam Lee'],
    ['Disgybl,Rhif\nSam Lee,41', /cannot be told/, 'Sam Lee'],
    ['41\tSam Lee', /cannot be told/, 'Sam Lee'],
    ['Sam,Lee', /cannot be told/, 'Sam Lee'],
    ['Sam Lee, Otters', /cannot be told/, 'Sam Lee'],
  ])('%j', (text, cause, ...students) => {
    const { ask, problem, columns, headed } = read(text)
    expect({ ask, problem }).toEqual({ ask: 'columns', problem: expect.stringMatching(cause) })
    expect(names(read(text, { columns, headed }))).toEqual(students)
  })

  it('when "Student" is a role and not a heading', () => {
    expect(read('Sam Lee,Student\nInes Vale,Student\nBram Oy,Student')).toMatchObject({
      ask: 'columns',
      headed: false,
      columns: { name: [0] },
    })
  })

  it('when a name in a list is a heading in some language', () => {
    const text = 'Ines\nBram\nNimi\nNoor'
    const { problem, columns } = read(text)
    expect(problem).toMatch(/Line 3 looks like the header/)
    expect(read(text, { columns, headed: false }).rows).toHaveLength(4)
  })
})

it.each([
  ['"Student Name (Last, First)",ID\n"Lee, Sam",41', 'Lee, Sam'],
  ['Student Name (Last, First),ID\n"Lee, Sam",41', 'Lee, Sam'],
  ['Student Name (Last, First),ID\nLee, Sam,41', 'Lee, Sam'],
  ['ID;Student Name (Last, First)\n41;Lee, Sam', 'Lee, Sam'],
  ['Student #,Last Name,First Name\n41,Lee,Sam', 'Sam Lee'],
  ['Student,Name,ID\n7,Sam Lee,41', 'Sam Lee'],
  ["Pupil's Legal Surname,Pupil's Forename,Adno\nLee,Sam,41", 'Sam Lee'],
  ['Name (First),Name (Last),ID\nSam,Lee,="41"', 'Sam Lee'],
  ['Name,First name,Last name,ID\n"Lee, Sam",Sam,Lee,41', 'Sam Lee'],
  ['Student name,Parent name,Parent email,ID\nSam Lee,Pat Lee,p@example.org,41', 'Sam Lee'],
  ['Name;Vorname;Matrikelnummer\nLee;Sam;41', 'Sam Lee'],
  ['Name,Student ID,ID\nSam Lee,,41', 'Sam Lee'],
  ['Фамилия;Имя;ID\nЛи;Сэм;41', 'Сэм Ли'],
  ['학번,성명\n41,이샘', '이샘'],
])('reads %j without a question', (text, displayName) => {
  expect(read(text).rows).toEqual([{ line: 2, displayName, externalId: '41' }])
})

it('takes "Student Name (Last, First)" as the only heading', () => {
  expect(names(read('Student Name (Last, First)\n"Lee, Sam"\nOy, Bram'))).toEqual([
    'Lee, Sam',
    'Oy, Bram',
  ])
})

it('takes no spreadsheet error as a name, an ID or a team', () => {
  expect(read('Name,ID,Team\nSam,#DIV/0!,#N/A\nInes,7,A\n#REF!,8,A').rows).toEqual([
    { line: 2, displayName: 'Sam' },
    { line: 3, displayName: 'Ines', externalId: '7', team: 'A' },
    expect.objectContaining({ line: 4, skipCode: 'not_student' }),
  ])
})

it('describes each column, with up to three different values', () => {
  const { columns, headed, fields } = read('8B list\nName,,Team\nA,,X\nB,,X\nC,,\nD,,Y\nTotal: 4,,')
  expect({ columns, headed, fields }).toEqual({
    columns: { name: [0], id: null, team: 2 },
    headed: true,
    fields: [
      { heading: 'Name', samples: ['A', 'B', 'C'] },
      { heading: '', samples: [] },
      { heading: 'Team', samples: ['X', 'Y'] },
    ],
  })
})

describe("the teacher's choices", () => {
  it('give the name in her order, the ID and the team', () => {
    const columns = { name: [2, 0], id: 1, team: 3 }
    expect(read('Name,a,b,c\nLee,41,Sam,Otters', { columns })).toMatchObject({
      columns,
      rows: [{ line: 2, displayName: 'Sam Lee', externalId: '41', team: 'Otters' }],
    })
  })

  it('say whether the first row is a header', () => {
    const [text, columns] = ['Disgybl\nSam Lee', { name: [0], id: null, team: null }]
    expect(names(read(text, { columns, headed: true }))).toEqual(['Sam Lee'])
    expect(names(read(text, { columns, headed: false }))).toEqual(['Disgybl', 'Sam Lee'])
  })

  it('cannot bring an email into the rows', () => {
    const columns = { name: [0, 1], id: 1, team: 1 }
    expect(read('name,email\nSam,s@example.org\n,t@example.org', { columns }).rows).toEqual([
      { line: 2, displayName: 'Sam' },
      { line: 3, displayName: '', skipCode: 'invalid', skipped: expect.stringMatching(/email/) },
    ])
  })
})
