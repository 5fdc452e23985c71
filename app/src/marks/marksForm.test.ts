import { expect, it } from 'vitest'
import { marksForm } from './marksForm'

const [ann, tom] = [crypto.randomUUID(), crypto.randomUUID()]
const report = {
  rows: [
    { studentId: ann, team: 'Otters' },
    { studentId: tom, team: 'Herons' },
  ],
  marks: {
    outOf: 20,
    peerWeight: 50,
    teams: [{ team: 'Herons', mark: 12 }],
    overrides: [{ studentId: tom, mark: 9 }],
  },
}

it('lays what was typed over the saved marks; 0 is a mark and a blank is none', () => {
  const typed = { 'team Otters': ' 7,5', [`own ${ann}`]: '0', [`own ${tom}`]: '' }
  expect(marksForm(report, typed).marks).toEqual({
    outOf: 20,
    peerWeight: 50,
    teams: [
      { team: 'Herons', mark: 12 },
      { team: 'Otters', mark: 7.5 },
    ],
    overrides: [{ studentId: ann, mark: 0 }],
  })
})

it('ignores what was typed for a team or a student who has gone', () => {
  const { marks, errors } = marksForm(report, { 'team Gone': 'x', 'own gone': '1' })
  expect([marks, errors]).toEqual([report.marks, {}])
})

it.each(['x', '-1', '1e1', '7.125', '20.01'])('refuses a mark of %s beside its field', (text) => {
  const { marks, errors } = marksForm(report, { 'team Otters': text })
  expect([marks, Object.keys(errors)]).toEqual([report.marks, ['team Otters']])
})

it('checks saved marks against a lower "out of", and works out nothing from a wrong setting', () => {
  expect(marksForm(report, { outOf: '10' }).errors).toEqual({
    'team Herons': 'A mark can be at most 10.',
  })
  for (const typed of [{ outOf: '' }, { peerWeight: '101' }])
    expect(marksForm(report, typed).marks).toBeNull()
})
