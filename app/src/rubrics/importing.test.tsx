import { screen } from '@testing-library/react-native'
import {
  choose,
  classroom,
  launchAsTeacher,
  sees,
  storedDrafts,
  tap,
  type,
} from '../../testing/driver'

async function paste(text) {
  await tap('New rubric', 'A file or a pasted table', 'Paste instead')
  await type('A table from a document or spreadsheet', text)
  await tap('Read it')
}

test('an import is asked about, marked and fixed, and leaves another draft alone', async () => {
  const room = await classroom()
  launchAsTeacher(room)
  await tap('Rubrics')
  await paste('Rubric name,Earlier\nCriterion,1,2\nCare')
  await tap('Open in the editor')
  await sees('Imported, and not saved yet')

  launchAsTeacher(room)
  await tap('Rubrics')
  const rows = Array.from({ length: 13 }, (_, i) => `Point ${i + 1}\t${i ? 1 : 'lots'}\tYes\tNo`)
  await paste(['Criteria\tWeight\tAlways\tNever', ...rows].join('\n'))
  await choose(/^Always/)
  await sees('2 things to fix in the editor')
  await tap('Open in the editor')
  await sees('at most 12 criteria. Delete 1.')
  await sees('Needs a fix')
  expect(await storedDrafts()).toHaveLength(2)
  await tap(/^Point 13/, 'Delete criterion', /Needs a fix/)
  await type('Weight', '2')
  await tap('Save rubric')

  await screen.findByRole('button', { name: 'Actions for Pasted rubric' })
  await sees('Earlier has unsaved changes')
  const saved = (await room.teacher.listRubrics()).find(({ name }) => name === 'Pasted rubric')
  expect(saved.scaleLabels).toEqual(['Never', 'Always'])
  expect(saved.criteria.map(({ weight }) => weight)).toEqual([2, ...Array(11).fill(1)])
})

test('text that is no table is refused, and stays to be corrected', async () => {
  launchAsTeacher(await classroom())
  await tap('Rubrics')
  await paste('Be kind')
  await sees('No table was found')
  expect(screen.getByDisplayValue('Be kind')).toBeTruthy()
})
