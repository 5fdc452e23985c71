import { readdirSync, readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { spellingsOf } from '../csv/encodings'
import { readRoster } from './readRoster'
import expected from './samples/expected.json'

const read = (text) => readRoster(new TextEncoder().encode(text))
const kept = (result) => result.rows.filter((row) => !row.skipped)
const names = (text) => kept(read(text)).map((row) => row.displayName)

describe('sample files', () => {
  it('are all listed', () => {
    const files = readdirSync(new URL('samples', import.meta.url))
    expect(files.sort()).toEqual([...Object.keys(expected), 'expected.json'].sort())
  })

  // Rows that the systems add, and the blank ones among them.
  const furniture = {
    'canvas-gradebook.csv': ['blank', 'not_student', 'not_student'],
    'classroom-grades.csv': ['not_student', 'not_student'],
    'teams-sections.csv': ['blank', ...Array(5).fill('not_student')],
  }

  it.each(Object.entries(expected))('%s', (file, want) => {
    const bytes = readFileSync(new URL(`samples/${file}`, import.meta.url))
    let result = readRoster(bytes)
    if (want.problem)
      return expect(result).toMatchObject({ ask: 'columns', columns: { name: [1] } })
    if (want.encoding) {
      expect(result.ask).toBe('encoding')
      expect(spellingsOf(bytes).map(({ encoding }) => encoding)).toContain(want.encoding)
      result = readRoster(bytes, { encoding: want.encoding })
    }
    if (want.mayAsk && result.ask) result = readRoster(bytes, { columns: result.columns })
    const skipped = result.rows.filter((row) => row.skipped)
    expect(kept(result).map((row) => row.displayName)).toEqual(want.names)
    const ids = want.ids ?? (file === 'staff-role.csv' ? ['51', '52'] : [])
    expect(kept(result).flatMap((row) => row.externalId ?? [])).toEqual(ids)
    if (want.teams) expect(kept(result).map((row) => row.team ?? null)).toEqual(want.teams)
    if (furniture[file]) expect(skipped.map((row) => row.skipCode)).toEqual(furniture[file])
    else expect(skipped).toHaveLength(want.skipped ?? 0)
    expect(JSON.stringify(result.rows)).not.toContain('@')
  })
})

it('takes a team column, spelling each team as it first stands', () => {
  const file = `Group|Name\nOtters|Ines\notters |Bram\n|Noor\n${'x'.repeat(61)}|Oskar\n`
  expect(kept(read(file)).map((row) => row.team)).toEqual([
    'Otters',
    'Otters',
    undefined,
    undefined,
  ])
})

describe('the same roster, saved differently', () => {
  it.each([
    ['old Mac line endings', 'name\rInes Vale\rBram Oy\r'],
    ['a shouted header', 'STUDENT_NAME\nInes Vale\nBram Oy'],
    ['trailing separators', 'name;;\nInes Vale;;\nBram Oy;;\n'],
    ['trailing separators and no header', 'Ines Vale,\nBram Oy,\n'],
    ['an empty first column', ',name\n,Ines Vale\n,Bram Oy\n'],
    ['a separator hint', 'sep=;\nid;name\n1;Ines Vale\n2;Bram Oy\n'],
    ['pipes', 'id|name\n1|Ines Vale\n2|Bram Oy\n'],
    ['spaces before quotes', 'id, name\n1, "Ines Vale"\n2, "Bram Oy"\n'],
    ['a title that looks like a header', 'Students\n\nName\nInes Vale\nBram Oy\n'],
    ['a note and a total', '# Exported today\nInes Vale\nBram Oy\nTotal\n'],
    [
      'Canvas columns in another order',
      'Section,Student\n,Points Possible\n8B,Ines Vale\n8B,Bram Oy\n',
    ],
    ['a role column', 'Name,Role\nInes Vale,Student\nBram Oy,Student\n'],
    ['a title with commas', '8B, Science, 2027\nname;id\nInes Vale;1\nBram Oy;2\n'],
    ['name beside surname', 'Name,Surname\nInes,Vale\nBram,Oy\n'],
    ['first name beside the full name', 'First name,Name\nInes,Ines Vale\nBram,Bram Oy\n'],
    ['French headings', 'Nom;Prénom\nVale;Ines\nOy;Bram\n'],
    ['odd spaces', 'name\nInes\u00a0 Vale\n"Bram\nOy"\n'],
    ['an unannounced email', 'name\nInes Vale,ines@example.org\nBram Oy,bram@example.org\n'],
  ])('%s', (_, text) => expect(names(text)).toEqual(['Ines Vale', 'Bram Oy']))
})

it('reports blank rows by line, but not one final line ending', () => {
  expect(read('name\nA\n\nB\n\n').rows.map((row) => [row.line, !!row.skipped])).toEqual([
    [2, false],
    [3, true],
    [4, false],
    [5, true],
  ])
})

it('never takes an email as a name or an ID', () => {
  expect(kept(read('name,id\nInes,ines@example.org\nbram@example.org,7'))).toEqual([
    { line: 2, displayName: 'Ines' },
  ])
})

it('does not shift columns when a name has an unquoted comma', () => {
  expect(read('name,id\nVale, Ines,41').rows[0].skipped).toMatch(/quotation marks/)
})

it('counts length in characters', () => {
  expect(names(`name\n${'𠮷'.repeat(60)}\n${'𠮷'.repeat(61)}`)).toEqual(['𠮷'.repeat(60)])
})

it.each([
  ['', /empty/],
  ['name\n', /no students/],
  ['PK\x03\x04\0', /not a CSV/],
  ['name\n"Ines\nBram', /Line 2 .* never closed/],
  ['name\n"Ines\n"Bram"\n', /Line 2 .* never closed/],
  ['Class 8B\nStudent ID\n41\n42', /cannot be told/],
  [`${'a'.repeat(61)}\n`.repeat(1001), /More than 1000 rows.*60 characters/],
  ['a\n'.repeat(300_001), /300,000 rows/],
  ['name,name\nInes,Ms Lund', /Two columns/],
  ['a'.repeat(2 * 1024 * 1024 + 1), /2 MB/],
])('names the cause when a file cannot be read (%#)', (text, cause) => {
  expect(read(text).problem).toMatch(cause)
})

it('skips rows past the cap', () => {
  const { rows } = read(Array.from({ length: 203 }, (_, i) => `S ${i}`).join('\n'))
  expect(rows.slice(199).map((row) => /200/.test(row.skipped))).toEqual([false, true, true, true])
})

describe('a pasted list', () => {
  it.each([
    ['numbers', '1. Ines Vale\n2) Bram Oy'],
    ['bare numbers', '1 Ines Vale\n2 Bram Oy'],
    ['numbers from a document', '1.\tInes Vale\n2.\tBram Oy'],
    ['numbers in a column', '1\tInes Vale\n2\tBram Oy'],
    ['bullets', '• Ines Vale\n- Bram Oy'],
    ['bullets from a document', '•\tInes Vale\n•\tBram Oy'],
    ['tick boxes', '- [ ] Ines Vale\n- [x] Bram Oy'],
    ['emails in brackets', 'Ines Vale <ines@example.org>\nBram Oy (bram@example.org)'],
    ['a column of emails', 'ines@example.org\tInes Vale\nbram@example.org\tBram Oy'],
    ['cells with a header', 'First\tLast\tID\nInes\tVale\t1\nBram\tOy\t2'],
    ['a Markdown table', '| Name | ID |\n|---|---|\n| Ines Vale | 1 |\n| Bram Oy | 2 |'],
    ['a title', 'Period 3\n\nInes Vale\nBram Oy'],
    ['a title in words', 'Science report\nInes Vale\nBram Oy'],
    ['teachers first', 'Teachers\nHanne Lund\nStudents\nInes Vale\nBram Oy'],
  ])('with %s', (_, text) => expect(names(text)).toEqual(['Ines Vale', 'Bram Oy']))

  it.each([
    'Vale, Ines\nvan der Oy, Bram Jan',
    '1. Vale, Ines\n2. van der Oy, Bram Jan',
    'Class 8B\nVale, Ines\nvan der Oy, Bram Jan\nTotal: 2',
    'Vale, Ines\ti@example.org\nvan der Oy, Bram Jan\tb@example.org',
  ])('keeps "Last, First" lines whole (%#)', (text) => {
    expect(names(text)).toEqual(['Vale, Ines', 'van der Oy, Bram Jan'])
  })
})

describe('letters that did not decode', () => {
  const latin = (text, choices) => readRoster(Buffer.from(text, 'latin1'), choices)

  it.each([
    ['a name', 'name\nInes\nZoë'],
    ['an ID', 'name,id\nInes,é1'],
    ['a team', 'name,team\nInes,Bären'],
    ['the heading of half a name', 'Nom;Prénom\nVale;Ines'],
    ['the heading of a team', 'Nom;Équipe\nInes Vale;A'],
    ['a row far down', `name\n${'Ines\n'.repeat(9000)}Zoë`],
  ])('are asked about in %s', (_, text) => {
    expect(latin(text)).toEqual({ problem: expect.stringMatching(/line \d/), ask: 'encoding' })
    expect(kept(latin(text, { encoding: 'windows-1252' })).length).toBeGreaterThan(0)
  })

  it('do not matter in a column until it is chosen', () => {
    const text = 'Für 8B\nName;Straße\nInes Vale;Mühlweg'
    expect(latin(text).rows).toEqual([{ line: 3, displayName: 'Ines Vale' }])
    expect(latin(text, { columns: { name: [0], id: null, team: 1 } }).ask).toBe('encoding')
  })
})
