import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { rubricInput } from '../../contract/rubrics'
import { CANVAS, filledText, RUBRIC_SHAPES } from '../../testing/largeFiles'
import { rubricReadings } from '../../testing/rubricReadings'
import { readLevelHeading } from './headings'
import { readRubricCsv } from './readRubricCsv'

const folder = new URL('../samples/', import.meta.url)
const sample = (name) => readFileSync(new URL(name, folder), 'utf8')
const expected = JSON.parse(sample('expected.json'))
const files = readdirSync(folder).filter((name) => name.endsWith('.csv'))
const read = (text, answers, name = 'File.csv') =>
  readRubricCsv(new TextEncoder().encode(text), name, randomUUID, { answers })
const shape = ({ rubric, errors, problem }) =>
  problem ?? {
    errors,
    scaleMin: rubric.scaleMin,
    scaleMax: rubric.scaleMax,
    labels: rubric.scaleLabels,
    criteria: rubric.criteria.map(({ title, weight, levels }) => ({ title, weight, levels })),
  }
const each = (field, { rubric }) => rubric.criteria.map((criterion) => criterion[field])

const ANSWERS = {
  'words-only.csv': { best: 'first' },
  'no-header.csv': { header: 'criterion', best: 'last' },
}
const lines = (change) => (text) => text.trimEnd().split('\n').map(change).join('\n')
const VARIATIONS = {
  'as it is': (text) => text,
  semicolons: (text) => text.replaceAll(',', ';'),
  tabs: (text) => text.replaceAll(',', '\t'),
  'a mark and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'empty rows': lines((line) => `${line}\n,,`),
  'empty columns': lines((line) => `,${line},,`),
  'quotes and spaces': lines((line) => `" ${line.replaceAll(',', ' ", "')}"`),
  'a title': (text) => `Year 8 group work\nSpring term,2026\n\n${text}`,
  'a total and a footnote': (text) => `${text}\nTOTAL:,8\n* Adapted from last year's`,
  'a code fence': (text) => `\`\`\`csv\n${text}\n\`\`\``,
}

describe.each(files)('%s', (name) => {
  const { eitherWay, ...rubric } = expected[name]
  it.each(Object.keys(VARIATIONS))('%s', (variation) => {
    const text = VARIATIONS[variation](sample(name))
    expect(shape(read(text, ANSWERS[name]))).toEqual({ ...rubric, errors: [] })
    expect('ask' in read(text)).toBe(!!eitherWay)
  })
})

it.each([
  ['Excellent (4)', 4, 'Excellent'],
  ['4 (Excellent)', 4, 'Excellent'],
  ['よくできた（４）', 4, 'よくできた'],
  ['2 Fully', 2, 'Fully'],
  ['3.0', 3, ''],
  ['Level 3: Secure', 3, 'Secure'],
  ['Good\n3 pts', 3, 'Good'],
  ['Good - 2,5 points', 2.5, 'Good'],
  ['Strong (9–10)', 10, 'Strong'],
  ['1. Not yet', 1, 'Not yet'],
  ['2 = (a) 1-2', 2, '(a) 1-2'],
  ['21st century', undefined, '21st century'],
])('reads the heading %j', (heading, points, label) => {
  expect(readLevelHeading(heading)).toEqual({ points, label })
})

it.each([
  '\tYes (2)\tNo (1)\nCare\tNeat, kind, calm, fair\tLate, loud, rude, rough',
  '2 Yes\t1 No\nCare\tNeat, kind, calm, fair\tLate, loud, rude, rough',
  'What we do;Yes;No\n;2;1\nCare;Neat, kind, calm, fair;Late, loud, rude, rough',
  '#,CRITERIA,2,1,Score\n,,Yes,No\n1,Care,"Neat, kind, calm, fair","Late, loud, rude, rough"',
  'Level,Care\n2 Yes,"Neat, kind, calm, fair"\n1 No,"Late, loud, rude, rough"'.replace(/$/gm, ',x'),
  'Here it is:\n```md\n| Area | **Yes (2)** | No (1) |\n|:--|---|--:|\n| **Care** | Neat, kind, calm, fair | Late, loud, rude, rough |\n```\nAnything else?',
  'Area | 1: No | 2: Yes\n--- | --- | ---\nCare | Late, loud, rude, rough | Neat, kind, calm, fair',
])('reads the table %j', (text) => {
  const { labels, criteria } = shape(read(text))
  expect(labels).toEqual(['No', 'Yes'])
  expect(criteria[0]).toEqual({
    title: 'Care',
    weight: 1,
    levels: ['Late, loud, rude, rough', 'Neat, kind, calm, fair'],
  })
})

it('names a pasted table by its title', () => {
  expect(read('## Talks\n|Area|1|2|\n|-|-|-|\n|A|a \\| b|c<br>d|', {}, '').rubric).toMatchObject({
    name: 'Talks',
    criteria: [{ levels: ['a | b', 'c\nd'] }],
  })
  expect(read('Area,1,2\nA', {}, '').rubric.name).toBe('Pasted rubric')
})

describe('questions', () => {
  it('asks which rubric, and lays uneven points in order', () => {
    expect(read(CANVAS).questions[0].options.map(({ label }) => label)).toEqual(['Essay', 'Talk'])
    expect(shape(read(CANVAS, { rubric: '1' })).labels).toEqual(['Soft', 'Loud'])
    const essay = read(CANVAS, { rubric: '0' })
    expect(essay.rubric).toMatchObject({ name: 'Essay', scaleMin: 0, scaleMax: 3 })
    expect(each('weight', essay)).toEqual([50, 9])
    expect(each('levels', essay)[1]).toEqual(['No: Muddled', '', '', 'Yes: Clear'])
    expect(essay.notes.join()).toMatch(/0, 20, 36, 50.*on 0–3.*top points set its weight/)
  })

  it('asks which end is best when the labels deny the numbers', () => {
    const text = 'Kriterium;1 sehr gut;2 gut;3 mangelhaft\nA;top;mid;low'
    expect(read(text).ask).toBe('best')
    expect(each('levels', read(text, { best: 'first' }))).toEqual([['low', 'mid', 'top']])
  })

  it('asks about an extra column', () => {
    const text = 'Criteria,2,1,Notes,Max\nA,y,n,Week 3,5'
    expect(read(text).problem).toMatch(/"Notes".*Week 3/)
    expect(
      read(text, { 'column 3': 'description', 'column 4': 'weight' }).rubric.criteria,
    ).toMatchObject([{ description: 'Notes: Week 3', weight: 5 }])
    expect(read('Criterion,1,2\nA,one,two,three').problem).toMatch(/no heading.*three/)
    const level = read('Criterion,Low,2,3\nA,x,y,z', { 'column 1': 'level', best: 'last' })
    expect(each('levels', level)).toEqual([['x', 'y', 'z']])
  })

  it('asks about an empty level', () => {
    const text = 'Criteria,3,2,1,0\nA,x,y,z,'
    expect(read(text).ask).toBe('column 4')
    expect(read(text, { 'column 4': 'level' }).rubric.scaleMin).toBe(0)
    expect(read(text, { 'column 4': 'omit' }).rubric.scaleMin).toBe(1)
  })

  it('asks about a blank weight among percentages', () => {
    const text = 'Criteria,Weight,1,2\nA,40%,x,y\nB,,x,y'
    expect(read(text).ask).toBe('weight')
    expect(each('weight', read(text, { weight: 'rest' }))).toEqual([40, 60])
    expect(read(text, { weight: 'later' }).errors).toMatchObject([{ line: 3 }])
    expect(each('weight', read('Area,1,2\nA (25%),x,y\nB (75%),x,y'))).toEqual([25, 75])
  })

  it('asks about a title alone among described criteria', () => {
    const text = 'Criteria,1,2\nPart one\nA,x,y'
    expect(read(text).ask).toBe('line 2')
    expect(each('title', read(text, { 'line 2': 'omit' }))).toEqual(['A'])
    expect(each('title', read(text, { 'line 2': 'keep' }))).toEqual(['Part one', 'A'])
  })

  it('asks for the spelling of an older file', () => {
    const bytes = Buffer.from('Critère;1;2\nÉcoute;a;b', 'latin1')
    expect(readRubricCsv(bytes, 'a.csv', randomUUID).ask).toBe('encoding')
    const file = readRubricCsv(bytes, 'a.csv', randomUUID, { encoding: 'windows-1252' })
    expect(each('title', file)).toEqual(['Écoute'])
  })
})

it('keeps all that is too long or too many, with an error for each', () => {
  const rows = Array.from({ length: 14 }, (_, i) => `C${i},a,${'b'.repeat(i === 13 ? 301 : 1)}`)
  const { rubric, errors } = read(['Criterion,1,2', ...rows].join('\n'))
  expect(rubric.criteria[13].levels[1]).toHaveLength(301)
  expect(errors).toEqual([
    { line: 14, message: expect.stringMatching(/at most 12 criteria/) },
    { line: 15, message: expect.stringMatching(/at most 300/) },
  ])
})

describe('any input', () => {
  function settle(text, pick) {
    for (const { result } of rubricReadings(new TextEncoder().encode(text), pick)) {
      if (result.rubric) {
        expect(rubricInput.safeParse(result.rubric).success).toBe(result.errors.length === 0)
      } else expect(result.problem).toBeTruthy()
    }
  }
  const pieces = [
    ...',,,;\t|\n\n" 0124%(-*é',
    'Criteria',
    'Weight',
    'Total',
    'Good',
    '|---|',
    '```',
  ]
  const noise = fc.string({ unit: fc.constantFrom(...pieces, 'v1.0-s'), maxLength: 60 })

  it('gives a rubric, a question or a reason', () => {
    const damaged = fc
      .tuple(fc.constantFrom('', CANVAS, ...files.map(sample)), fc.nat(400), fc.nat(200), noise)
      .map(([text, at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut))
    fc.assert(fc.property(damaged, fc.nat(3), settle), { numRuns: 2000 })
  })

  it.each(RUBRIC_SHAPES)('does so for a megabyte of shape %#', (...shape) => {
    settle(filledText(shape, 1_000_000))
  })
})
