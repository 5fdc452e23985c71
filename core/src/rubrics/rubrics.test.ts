import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { rubricInput } from '../contract/rubrics'
import { sum } from '../results/decimal'
import { firstProblem } from '../contract/fields'
import { readRubricCsv } from './reading/readRubricCsv'
import { rubricCsv } from './rubricCsv'
import { nullIfBlank } from './scale'
import { starterRubric, STARTERS } from './starters'
import { readDecimal, weightShares } from './weights'

const valid = starterRubric(STARTERS[0], randomUUID)
const read = (text) => readRubricCsv(new TextEncoder().encode(text), 'From file.csv', randomUUID)
const withoutIds = (rubric) => ({
  ...rubric,
  criteria: rubric.criteria.map((c) => ({ ...c, id: '' })),
})

it('has at least five starters, all valid and fully described', () => {
  expect(STARTERS.length).toBeGreaterThanOrEqual(5)
  for (const starter of STARTERS) {
    const { criteria, commentPrompt } = rubricInput.parse(starterRubric(starter, randomUUID))
    expect(commentPrompt).toMatch(/one/i)
    expect(criteria.flatMap((c) => c.levels)).not.toContain('')
  }
})

it.each([
  [{ scaleMin: 5, scaleMax: 3 }, /greater than the lowest/],
  [{ scaleMax: 11 }, /0 to 10/],
  [{ scaleMin: 0.5 }, /whole number/],
  [{ scaleLabels: ['a'] }, /each point/],
  [{ criteria: [] }, /at least one/],
  [{ criteria: Array(13).fill(valid.criteria[0]) }, /at most 12/],
  [{ criteria: Array(2).fill(valid.criteria[0]) }, /its own id/],
  ...[0, 0.001, 1.234, 100.01].map((weight) => [
    { criteria: [{ ...valid.criteria[0], weight }] },
    /Weight/,
  ]),
])('refuses an invalid rubric in plain words (%#)', (change, message) => {
  expect(firstProblem(rubricInput, { ...valid, ...change })).toMatch(message)
})

it('reads either decimal mark, and nothing ambiguous', () => {
  expect(['1,5', '1.5', ' 2 ', '.5'].map(readDecimal)).toEqual([1.5, 1.5, 2, 0.5])
  expect(['', '1,000', '1.2.3', '1e2', '-1'].map(readDecimal)).toEqual(Array(5).fill(NaN))
})

const weight = fc.integer({ min: 1, max: 10_000 }).map((n) => n / 100)

it('shows equal shares for equal weights, and none as 0% or wrongly as 100%', () => {
  expect(weightShares([1, 1, 1])).toEqual([33.3, 33.3, 33.3])
  expect(weightShares([1, 3, NaN, 0, Infinity])).toEqual([25, 75, 0, 0, 0])
  expect(weightShares([0.01, 100])).toEqual([0.01, 99.99])
  expect(`${weightShares([0.01, ...Array(11).fill(100)])[0]}`).toBe('0.001')
  fc.assert(
    fc.property(fc.array(weight, { minLength: 1, maxLength: 11 }), (some) => {
      const weights = [...some, some[0]]
      const shares = weightShares(weights)
      expect(shares.at(-1)).toBe(shares[0])
      shares.forEach((share, i) => {
        expect(share).toBeGreaterThan(0)
        expect(Math.abs(share - (100 * weights[i]) / sum(weights))).toBeLessThan(0.0501)
      })
    }),
  )
})

describe('rubric files', () => {
  it('returns the same rubric after export and import', () => {
    const piece = fc.constantFrom(
      ...'ab1=+-@\'",;|\t\n é李😀',
      'Criterion',
      'Name',
      'Comment prompt',
      'sep=',
    )
    const text = fc.string({ unit: piece, maxLength: 4 })
    const required = text.filter((value) => value.trim() !== '')
    const rubrics = fc
      .uniqueArray(fc.integer({ min: 0, max: 10 }), { minLength: 2, maxLength: 2 })
      .chain((ends) => {
        const [scaleMin, scaleMax] = [Math.min(...ends), Math.max(...ends)]
        const perPoint = fc.array(text, {
          minLength: scaleMax - scaleMin + 1,
          maxLength: scaleMax - scaleMin + 1,
        })
        const criterion = fc.record({
          title: required,
          description: text,
          weight,
          levels: perPoint,
        })
        return fc
          .record({
            name: required,
            commentPrompt: text,
            scaleLabels: perPoint,
            criteria: fc.array(criterion, { minLength: 1, maxLength: 12 }),
          })
          .map((r) => ({
            ...r,
            scaleMin,
            scaleMax,
            criteria: r.criteria.map((c) => ({ ...c, id: randomUUID() })),
          }))
      })
    fc.assert(
      fc.property(rubrics, (input) => {
        const parsed = rubricInput.parse(input)
        const stored = {
          ...parsed,
          commentPrompt: parsed.commentPrompt || null,
          scaleLabels: nullIfBlank(parsed.scaleLabels),
          criteria: parsed.criteria.map((c) => ({
            ...c,
            description: c.description || null,
            levels: nullIfBlank(c.levels),
          })),
        }
        const { rubric, errors } = read(rubricCsv(stored))
        expect(errors).toEqual([])
        expect(withoutIds(rubric)).toEqual(withoutIds(stored))
      }),
      { numRuns: 400 },
    )
  })

  it('reads a typed file: semicolons, a title, points from high to low', () => {
    const { rubric } = read(
      'Our rubric\n\nCRITERIA;Weight;2: Yes;1: No\nEffort;1,5;Lots;Little\n\nCare;1;;\n',
    )
    expect(rubric).toMatchObject({
      name: 'From file',
      scaleLabels: ['No', 'Yes'],
      criteria: [
        { title: 'Effort', weight: 1.5, levels: ['Little', 'Lots'] },
        { title: 'Care', weight: 1, levels: null },
      ],
    })
  })

  it('reports errors by line', () => {
    expect(read('Criterion,Weight,1,2\nA,heavy\n,1,x,y').errors).toEqual([
      { line: 2, message: expect.stringMatching(/Weight/) },
      { line: 3, message: 'Title is required.' },
    ])
    expect(read(`Name,A\nComment prompt,${'x'.repeat(201)}\nCriterion,1,2\nA`).errors).toEqual([
      { line: 2, message: expect.stringMatching(/prompt can have at most 200/) },
    ])
    expect(read('Criterion,Weight,1\nA,1,x').problem).toMatch(/two levels/)
  })
})
