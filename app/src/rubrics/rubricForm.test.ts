import { expect, it } from 'vitest'
import { LABEL_SETS, spreadLabels } from './labelSets'
import { blankRubric, problemsIn } from './rubricForm'

it('names the field of each problem, from the top of the form down', () => {
  const values = { ...blankRubric(crypto.randomUUID()), scaleMin: '2' }
  values.scaleLabels[3] = 'x'.repeat(41)
  values.scaleLabels[9] = 'out of range, so never saved'.repeat(9)
  values.criteria[0].weight = '1.234'
  expect(problemsIn(values).map(({ field }) => field)).toEqual([
    'name',
    'scaleLabels.3',
    'criteria.0.title',
    'criteria.0.weight',
  ])
})

it('spreads a label set symmetrically over any scale', () => {
  expect(spreadLabels(LABEL_SETS.Agreement, 4)).toEqual([
    'Strongly disagree',
    'Disagree',
    'Agree',
    'Strongly agree',
  ])
  for (let points = 2; points <= 11; points++) {
    const labels = spreadLabels(LABEL_SETS.Frequency, points)
    expect([labels.length, labels[0], labels.at(-1)]).toEqual([points, 'Never', 'Always'])
    expect(labels.map(Boolean)).toEqual(labels.map(Boolean).reverse())
  }
})
