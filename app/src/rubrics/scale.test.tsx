import { screen } from '@testing-library/react-native'
import { choose, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'

const criterion = (title, weight, levels) => ({ id: crypto.randomUUID(), title, weight, levels })
const rubric = {
  scaleLabels: ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'],
  criteria: [
    criterion('Listening', 1, ['a', 'b', 'c', 'd', 'e']),
    criterion('Effort', 3, ['v', 'w', 'x', 'y', 'z']),
    criterion('Care', 0.01),
  ],
}

async function openEditor() {
  const room = await classroom({ draft: true, rubric })
  launchAsTeacher(room)
  await tap('Rubrics', /^Group work/)
  await sees('Edit rubric')
  return async function save() {
    await tap('Save rubric')
    await screen.findByRole('button', { name: 'New rubric' })
    return room.teacher.getRubric(room.rubric.id)
  }
}

test('a shorter scale says what it leaves out, and Undo brings it back after other edits', async () => {
  const save = await openEditor()
  await choose('1–4')
  await sees('Saving leaves out 1 label and 2 descriptions.')
  await sees('Level 3 of 1–5 · Sometimes')
  await sees('Effort: x')
  await tap(/^Effort/, /^Level descriptions/)
  await type('Level 4 · Always', 'Best')
  await tap('Preview', 'Back to editing', 'Undo')
  expect(screen.queryByText(/leaves out/)).toBeNull()
  expect(await save()).toMatchObject({
    scaleMax: 5,
    scaleLabels: rubric.scaleLabels,
    criteria: [rubric.criteria[0], { levels: ['v', 'w', 'x', 'y', 'Best'] }, { levels: null }],
  })
})

test('wording follows a scale typed key by key, and a label set follows the descriptions', async () => {
  const save = await openEditor()
  await choose('Custom')
  for (const text of ['', '0']) await type('Lowest score', text)
  for (const text of ['', '1', '10']) await type('Highest score', text)
  await sees('The wording from 1–5 is now at 0, 2, 5, 8, 10.')
  await type('Highest score', '5')
  await tap(/^Labels/, 'Use Agreement labels')
  const { scaleLabels, criteria } = await save()
  expect(scaleLabels.join()).toBe('Strongly disagree,Disagree,,Neutral,Agree,Strongly agree')
  expect(criteria[0].levels).toEqual(['a', 'b', '', 'c', 'd', 'e'])
})

test('"Equal weights" shows equal shares, and its Undo follows a moved criterion', async () => {
  const save = await openEditor()
  await sees('0.2%')
  await tap('Equal weights')
  expect(await screen.findAllByText('33.3%')).toHaveLength(3)
  await tap(/^Effort/, 'Move up', 'Undo')
  await type('Weight', '')
  expect(screen.queryByText('0%')).toBeNull()
  await type('Weight', '3')
  expect((await save()).criteria.map(({ title, weight }) => [title, weight])).toEqual([
    ['Effort', 3],
    ['Listening', 1],
    ['Care', 0.01],
  ])
})
