import { expect, it } from 'vitest'
import { readRoster } from './readRoster'

const rowsOf = (text) => readRoster(new TextEncoder().encode(text)).rows
const named = (rows, code) => rows.filter((row) => row.skipCode === code).map((r) => r.displayName)

it.each([
  ['Name,ID\nInes Vale,1\nTotal students: 2,', ['Total students: 2'], /total/],
  ['Last,First\nVale,Ines\nTotal,2', ['2 Total'], /total/],
  ['ID,Name\n1,Ines Vale\nTotal,1', ['1'], /total/],
  ['Name\nInes Vale\n1 student', ['1 student'], /total/],
  ['Name;Klasse\nInes Vale;8b\nAnzahl Schüler: 1', ['Anzahl Schüler: 1'], /total/],
  ['Name,ID\nInes Vale,1\nPage 1 of 1', ['Page 1 of 1'], /footer/],
  ['Name,ID\nInes Vale,1\nPrinted on 4 May, by, Lund', ['Printed on 4 May'], /footer/],
  ['Name,ID\nName,ID\nInes Vale,1', ['Name'], /repeats the header/],
  ['Name,Role\nInes Vale,Student\nHanne Lund,Teaching Assistant', ['Hanne Lund'], /Assistant/],
  ['Name,Role\nInes Vale,Note taker\nHanne Lund,Organizer', ['Hanne Lund'], /Organizer/],
  ['Name,Status\nInes Vale,Active\nBram Oy,Dropped', ['Bram Oy'], /Dropped/],
  ['Ines Vale\nMs Lund', ['Ms Lund'], /staff/],
  ['Ines Vale\nHanne Lund (teacher)', ['Hanne Lund (teacher)'], /staff/],
  ['Name\nInes Vale\nStaff\nHanne Lund', ['Staff', 'Hanne Lund'], /staff/],
  [
    'Teachers\nName,ID\nHanne Lund,9\nStudents\nName,ID\nInes Vale,1',
    ['Hanne Lund', 'Students', 'Name'],
    /header/,
  ],
  [
    'Class 8B\nName,ID\nInes Vale,1\n\nClass 8C\nName,ID\nBram Oy,2',
    ['Class 8C', 'Name', 'Bram Oy'],
    /later section/,
  ],
  ['Name,Class\nInes Vale,8B\n\nName,Class,ID\nBram Oy,8C,2', ['Name', 'Bram Oy'], /later section/],
  [
    'LastName,FirstName,ID,Section\n    Points Possible,,,\nVale,Ines,1,8B\nStudent,Test,9,8B',
    ['Points Possible', 'Test Student'],
    /gradebook/,
  ],
])('lists what is not a student in %j', (text, others, reason) => {
  const rows = rowsOf(text)
  expect(named(rows, undefined)).toEqual(['Ines Vale'])
  expect(named(rows, 'not_student')).toEqual(others)
  expect(rows.at(-1).skipped ?? rows.findLast((row) => row.skipped).skipped).toMatch(reason)
})

it('reads on across a page break', () => {
  const page = (name, number) => `Oak School\nName,ID\n${name},${number}\nPage ${number} of 2\n\n`
  expect(named(rowsOf(page('Ines', 1) + page('Bram', 2)), undefined)).toEqual(['Ines', 'Bram'])
})

it('keeps students whose names are also such words', () => {
  const names = [
    'Page Turner',
    'Date Masamune',
    'Count Basie',
    'Sum Yi',
    'Ta',
    'Miss',
    'Drew Staff',
  ]
  expect(named(rowsOf(`name\n${names.join('\n')}`), undefined)).toEqual(names)
  expect(named(rowsOf('Mr A Vale\nMiss B Oy'), undefined)).toHaveLength(2)
  expect(named(rowsOf('Name,Role,Team\nInes,Student,Group\nBram,Student,A'), undefined)).toEqual([
    'Ines',
    'Bram',
  ])
})

it.each([
  'Role,Name\nStudent,Ines Vale\nStudent,Bram Oy',
  'Last,First\nChild,Ines\nOy,Bram',
  'Name\nNimi\nBram',
  'Last,First\nStudent,Test\nVale,Ines\nOy,Bram',
])('does not take one word for the header of a later section in %j', (text) => {
  expect(named(rowsOf(text), undefined)).toHaveLength(2)
})

it('offers only rows that could be added', () => {
  const rows = rowsOf(`Name,Role\nInes,Student\n${'x'.repeat(61)},Teacher`)
  expect(rows[1]).toMatchObject({ skipCode: 'invalid', skipped: expect.stringMatching(/60/) })
})

it('gives them none of the 200 places', () => {
  const students = Array.from({ length: 201 }, (_, index) => `S ${index}`)
  const rows = rowsOf(['name', 'Ms Lund', ...students, 'Total: 201'].join('\n'))
  expect(named(rows, undefined)).toHaveLength(200)
  expect(named(rows, 'class_full')).toEqual(['S 200'])
  expect(named(rows, 'not_student')).toEqual(['Ms Lund', 'Total: 201'])
})
