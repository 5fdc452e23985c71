import { starterRubric, STARTERS } from '@classround/core'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { LABEL_SETS, spreadLabels } from './labelSets'
import { blankRubric, problemsIn, toContent, toValues } from './rubricForm'
import { layoutAfter, layoutOf, leftOut } from './scaleLayout'

const [teamwork, presentation] = STARTERS.map((starter) =>
  starterRubric(starter, () => crypto.randomUUID()),
)
const undescribed = (points) => Array(points).fill(false)

/** Types each range in turn, storing and reopening the draft in between. */
const through = (start, ...ranges) =>
  ranges.reduce((values, range) => {
    const [scaleMin, scaleMax] = range.split('–')
    const typed = { scaleMin, scaleMax }
    return JSON.parse(JSON.stringify({ ...values, ...typed, layout: layoutAfter(values, typed) }))
  }, start)
const saved = (rubric, ...ranges) => toContent(through(toValues(rubric), ...ranges))
const write = (values, point, label) => {
  const { scaleMin, slots } = layoutOf(values).shown
  values.scaleLabels[slots[point - scaleMin]] = label
  return values
}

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
  expect(spreadLabels(LABEL_SETS.Agreement, undescribed(4))).toEqual([
    'Strongly disagree',
    'Disagree',
    'Agree',
    'Strongly agree',
  ])
  for (let points = 2; points <= 11; points++) {
    const labels = spreadLabels(LABEL_SETS.Frequency, undescribed(points))
    expect([labels.length, labels[0], labels.at(-1)]).toEqual([points, 'Never', 'Always'])
    expect(labels.map(Boolean)).toEqual(labels.map(Boolean).reverse())
  }
})

it('puts a label set on the points that have descriptions, on any longer scale', () => {
  for (const [rubric, set] of [
    [teamwork, LABEL_SETS.Frequency],
    [presentation, LABEL_SETS.Proficiency],
  ]) {
    for (let top = rubric.scaleMax - 1; top <= 10; top++) {
      const { levels } = saved(rubric, `0–${top}`).criteria[0]
      const labels = spreadLabels(set, levels.map(Boolean))
      expect(labels.filter((_, index) => levels[index])).toEqual(rubric.scaleLabels)
    }
  }
})

describe('a change of scale', () => {
  it('keeps "Always" and the top descriptions on 1–4, and names what it leaves out', () => {
    const values = through(toValues(teamwork), '1–4')
    expect(toContent(values)).toMatchObject({
      scaleLabels: ['Never', 'Rarely', 'Often', 'Always'],
      criteria: teamwork.criteria.map(({ levels }) => ({ levels: levels.toSpliced(2, 1) })),
    })
    expect(leftOut(values)).toEqual([
      {
        point: 3,
        label: 'Sometimes',
        levels: teamwork.criteria.map(({ title, levels }) => ({ title, text: levels[2] })),
      },
    ])
  })

  it('has "Excellent" at 10 of 0–10, also when 0–1 is typed on the way', () => {
    const rubric = saved(presentation, '–4', '0–4', '0–', '0–1', '0–10')
    expect(rubric.scaleLabels.join()).toBe('Beginning,,,Developing,,,,Proficient,,,Excellent')
    expect(rubric.criteria[0].levels[10]).toBe(presentation.criteria[0].levels[3])
    expect(saved(rubric, '1–4')).toEqual(presentation)
  })

  it('moves wording by position when the number of points stays', () => {
    expect(saved(teamwork, '0–5', '0–4')).toEqual({ ...teamwork, scaleMin: 0, scaleMax: 4 })
  })

  it('ends the same whatever is typed on the way', () => {
    const end = fc.constantFrom('', 'x', '1.5', '11', ...'0123456789', '10')
    const range = fc.tuple(end, end).map((ends) => ends.join('–'))
    fc.assert(
      fc.property(fc.array(range), range, (detours, last) => {
        expect(saved(teamwork, ...detours, last)).toEqual(saved(teamwork, last))
        expect(saved(teamwork, ...detours, '1–5')).toEqual(teamwork)
      }),
    )
  })

  it('keeps what is written between two changes', () => {
    const shorter = write(through(toValues(teamwork), '1–4'), 3, 'Mostly')
    expect(toContent(through(shorter, '1–5')).scaleLabels).toEqual(
      teamwork.scaleLabels.with(3, 'Mostly'),
    )
    const longer = write(through(toValues(presentation), '0–10'), 5, 'Fair')
    expect(toContent(through(longer, '0–1', '0–', '1–5')).scaleLabels).toEqual(
      presentation.scaleLabels.toSpliced(2, 0, 'Fair'),
    )
  })

  it('spreads wording from the scale it was written on, not from the blank one before', () => {
    const values = through(blankRubric(crypto.randomUUID()), '1–4')
    presentation.scaleLabels.forEach((label, index) => write(values, index + 1, label))
    expect(toContent(through(values, '0–10')).scaleLabels).toEqual(
      saved(presentation, '0–10').scaleLabels,
    )
  })

  it('shows a problem at the field that holds the text', () => {
    const values = write(through(toValues(teamwork), '1–4'), 4, 'x'.repeat(41))
    expect(problemsIn(values).map(({ field }) => field)).toEqual(['scaleLabels.5'])
  })
})

describe('a draft with no layout, as version 0.1 stored it', () => {
  it('opens as it was left, and can get back the wording beyond its range', () => {
    const draft = { ...toValues(teamwork), scaleMax: '4' }
    expect(toContent(draft).scaleLabels).toEqual(['Never', 'Rarely', 'Sometimes', 'Often'])
    expect(leftOut(draft)).toMatchObject([{ point: 5, label: 'Always' }])
    expect(toContent(through(draft, '1–5'))).toEqual(teamwork)
  })

  it.each(['', '1', '11'])('keeps its wording when left with "%s" as the highest', (scaleMax) => {
    expect(toContent(through({ ...toValues(teamwork), scaleMax }, '1–5'))).toEqual(teamwork)
  })
})
