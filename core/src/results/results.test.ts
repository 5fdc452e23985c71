import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { safeFileName } from '../fileName'
import { sum, twoPlaces } from './decimal'
import { canvasHeading, moodleRows } from './gradebooks'
import { reportCsv } from './reportCsv'
import { criterionMeans, weightedTotal, workedTotal } from './scoring'
import { distribution, summariseClass } from './summary'

describe('scoring', () => {
  it('rounds half up, and totals from the rounded means', () => {
    expect(criterionMeans([...Array(39).fill([1]), [2]])).toEqual([1.03])
    expect(weightedTotal([3.33, 3.67], [1, 3])).toBe(3.59)
    expect(workedTotal([4, 2], [1, 3]).replace(/\s/g, ' ')).toBe('(4.00 × 1 + 2.00 × 3) ÷ 4 = 2.50')
  })

  it('agrees with exact fractions', () => {
    // Long division on BigInt: the third decimal decides the rounding.
    const cents = (top, bottom) => {
      const thousandths = (top * 1000n) / bottom
      return thousandths / 10n + (thousandths % 10n >= 5n ? 1n : 0n)
    }
    const written = (value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`
    const cases = fc
      .array(fc.integer({ min: 1, max: 10_000 }), { minLength: 1, maxLength: 12 })
      .chain((weights) => {
        const form = fc.array(fc.integer({ min: 0, max: 10 }), {
          minLength: weights.length,
          maxLength: weights.length,
        })
        return fc.tuple(
          fc.constant(weights),
          fc.array(form, { minLength: 3, maxLength: 200, size: 'max' }),
        )
      })
    fc.assert(
      fc.property(cases, ([weights, forms]) => {
        const exact = weights.map((_, i) =>
          cents(
            forms.reduce((t, f) => t + BigInt(f[i]), 0n),
            BigInt(forms.length),
          ),
        )
        const top = exact.reduce((t, mean, i) => t + mean * BigInt(weights[i]), 0n)
        const means = criterionMeans(forms)
        expect(means.map(twoPlaces)).toEqual(exact.map(written))
        expect(
          twoPlaces(
            weightedTotal(
              means,
              weights.map((w) => w / 100),
            ),
          ),
        ).toBe(written(cents(top, BigInt(sum(weights)) * 100n)))
      }),
      { numRuns: 300 },
    )
  })
})

const row = (displayName, a, b, more = {}) => ({
  displayName,
  namesake: 1,
  externalId: null,
  evaluatorCount: a === null ? 2 : 3,
  withheld: a === null,
  criterionMeans: a === null ? null : { a, b },
  weightedTotal: a === null ? null : weightedTotal([a, b], [1, 3]),
  team: null,
  factor: null,
  mark: null,
  ...more,
})
const reportOf = (...rows) => ({
  className: '8B',
  period: { title: 'Sprint 1' },
  rubric: {
    scaleMin: 0,
    scaleMax: 5,
    criteria: [
      { id: 'a', title: '-Effort' },
      { id: 'b', title: 'Care' },
    ],
  },
  rows,
})

describe('summary', () => {
  it('leaves withheld students out of every figure', () => {
    expect(summariseClass(reportOf(row('A', 4, 2), row('B', null), row('C', 5, 4)))).toMatchObject({
      mean: 3.38,
      median: 3.38,
      lowest: 2.5,
      highest: 4.25,
      strongest: ['-Effort'],
      weakest: ['Care'],
    })
    expect(summariseClass(reportOf(row('B', null)))).toBeNull()
  })

  it('puts every possible figure in exactly one bin, on every scale', () => {
    for (let scaleMin = 0; scaleMin < 10; scaleMin++) {
      for (let scaleMax = scaleMin + 1; scaleMax <= 10; scaleMax++) {
        const values = Array.from(
          { length: (scaleMax - scaleMin) * 100 + 1 },
          (_, i) => (scaleMin * 100 + i) / 100,
        )
        const bins = distribution({ scaleMin, scaleMax }, values)
        expect(sum(bins.map((bin) => bin.count))).toBe(values.length)
        expect(bins.length).toBeLessThanOrEqual(10)
      }
    }
  })
})

describe('report CSV', () => {
  it('keeps names intact, text as text, and withheld cells empty', () => {
    const csv = reportCsv(
      reportOf(
        row('Zoë Núñez', 4, 2),
        row('李明', 0, 0),
        row('=1+1', null),
        row("O'Neil / A&B", 5, 5),
      ),
    )
    expect([...new TextEncoder().encode(csv).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
    expect(csv.slice(1).split('\r\n')).toEqual([
      "Name,Evaluator count,Status,'-Effort,Care,Weighted total,Percent of maximum",
      'Zoë Núñez,3,scored,4.00,2.00,2.50,50.00',
      '李明,3,scored,0.00,0.00,0.00,0.00',
      "'=1+1,2,withheld (<3),,,,",
      "O'Neil / A&B,3,scored,5.00,5.00,5.00,100.00",
      '',
    ])
  })

  const report = reportOf(
    row('Vale, Ines', 4, 2, { externalId: '0041' }),
    row('Sam', null, null, { namesake: 2 }),
  )

  it('has a layout with semicolons and decimal commas', () => {
    expect(reportCsv(report, 'semicolon').split('\r\n').slice(1, 3)).toEqual([
      '"Vale, Ines";0041;3;scored;4,00;2,00;2,50;50,00',
      'Sam (2);;2;withheld (<3);;;;',
    ])
  })

  it('has a gradebook layout', () => {
    expect(reportCsv(report, 'gradebook')).toBe(
      '\ufeffStudent,ID,Section,Sprint 1\r\nSam (2),,8B,\r\n"Vale, Ines",0041,8B,2.50\r\n',
    )
  })

  const teamReport = (...rows) => ({
    ...reportOf(...rows),
    period: { title: 'Sprint 1', mode: 'teams' },
  })
  const lines = (...input) =>
    reportCsv(...input)
      .slice(1)
      .split('\r\n')
      .slice(0, -1)
  const teams = teamReport(
    row('Ann', 4, 2, { team: '=1+1', factor: 1.29, mark: 80.15 }),
    row('Tom', null, null, { team: 'Red; "A", B', mark: 0 }),
    row('Zoe', null),
  )

  it('ends a team period with team, factor and mark, and keeps team names as text', () => {
    expect(lines(teams)).toEqual([
      "Name,Evaluator count,Status,'-Effort,Care,Weighted total,Percent of maximum,Team,Factor,Mark",
      "Ann,3,scored,4.00,2.00,2.50,50.00,'=1+1,1.29,80.15",
      'Tom,2,withheld (<3),,,,,"Red; ""A"", B",,0.00',
      'Zoe,2,withheld (<3),,,,,,,',
    ])
    expect(lines(teams, 'semicolon').slice(1, 3)).toEqual([
      "Ann;3;scored;4,00;2,00;2,50;50,00;'=1+1;1,29;80,15",
      'Tom;2;withheld (<3);;;;;"Red; ""A"", B";;0,00',
    ])
  })

  it('gives a gradebook totals until there is a mark, and then only marks', () => {
    const [ann, tom] = [row('Ann', 4, 2), row('Tom', 5, 5)]
    const cells = (...rows) => lines(teamReport(...rows), 'gradebook').slice(1)
    expect(cells(ann, tom)).toEqual(['Ann,,8B,2.50', 'Tom,,8B,5.00'])
    expect(cells({ ...ann, mark: 0 }, tom)).toEqual(['Ann,,8B,0.00', 'Tom,,8B,'])
  })

  it.each([
    ['Sprint 1', 'Sprint 1'],
    ['Project Final Score', 'Project Final-Score'],
    ['Current Grades (2)', 'Current-Grades [2]'],
    ['Talks (2) again', 'Talks (2) again'],
    ['Section', 'Section evaluation'],
  ])('heads "%s" as "%s", which Canvas keeps', (title, heading) => {
    expect(canvasHeading(title)).toBe(heading)
    expect(lines({ ...report, period: { title } }, 'gradebook')[0]).toBe(
      `Student,ID,Section,${heading}`,
    )
  })

  it('gives Moodle only students with an ID of their own and a grade', () => {
    const mixed = reportOf(
      row('Ann', 4, 2, { externalId: '0041' }),
      row('Bo', 4, 2),
      row('Cy', null, null, { externalId: '7' }),
      row('Di', 4, 2, { externalId: '0' }),
      row('Ed', 4, 2, { externalId: '9' }),
      row('Otters', 0, 0, {
        members: [
          { displayName: 'Flo', namesake: 1, externalId: '9' },
          { displayName: 'Gus', namesake: 1, externalId: '10' },
        ],
      }),
    )
    expect(lines(mixed, 'moodle')).toEqual([
      'ID number,Name,Sprint 1',
      '0041,Ann,2.50',
      '10,Gus,0.00',
    ])
    const { noId, sharedId, noGrade } = moodleRows(mixed.rows)
    expect([noId, sharedId, noGrade].map((rows) => rows.map((one) => one.displayName))).toEqual([
      ['Bo', 'Di'],
      ['Ed', 'Flo'],
      ['Cy'],
    ])
  })

  it('has participation as counts only, for an audience too', () => {
    const ann = row('Ann', 4, 2, { given: 2, assigned: 3, absent: false })
    const tom = row('=Tom', 5, 5, { given: 0, assigned: 0, absent: true, externalId: '07' })
    expect(lines(reportOf(ann), 'participation')).toEqual([
      'Name,Given,Assigned,Absent',
      'Ann,2,3,no',
    ])
    expect(lines({ ...reportOf(ann), audience: [ann, tom] }, 'participation')).toEqual([
      'Name,Student ID,Given,Assigned,Absent',
      "'=Tom,07,0,0,yes",
      'Ann,,2,3,no',
    ])
  })

  it('gets a safe file name', () => {
    expect(safeFileName(['../8B: "Sci"', '李明 #1?', '2027-01-06'], 'csv')).toBe(
      '8B-Sci_李明-1_2027-01-06.csv',
    )
    expect(
      Buffer.byteLength(safeFileName(['𠮷'.repeat(80), '𠮷'.repeat(80), '2027-01-06'], 'csv')),
    ).toBeLessThan(255)
  })
})
