import { screen } from '@testing-library/react-native'
import { backend, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'

async function openForm(options) {
  const room = await classroom({ draft: true, ...options })
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', 'New period')
  await type('Title', 'Sprint 2')
  return room
}

async function saved({ teacher, classId, periodId }) {
  await sees('Closes when you close it')
  return (await teacher.listPeriods(classId)).filter(({ id }) => id !== periodId)
}

test.each([
  [12, null],
  [13, 5],
])('in a class of %i, classmates each is preselected as %s', async (size, peersEach) => {
  const room = await openForm({ size })
  await tap('Save draft')
  expect(await saved(room)).toMatchObject([{ peersEach }])
})

test('a rubric built from the form is chosen', async () => {
  const room = await openForm()
  await tap(/^Group work/, 'Build a rubric')
  await type('Rubric name', 'Lab skills')
  await type(/^Criterion title|^Title$/, 'Safety')
  await tap('Save rubric')
  await screen.findByRole('button', { name: /^Lab skills/ })
  await tap('Save draft')
  const [{ rubricId }] = await saved(room)
  expect((await room.teacher.getRubric(rubricId)).name).toBe('Lab skills')
})

test('a starter whose answer is lost is made once, and chosen', async () => {
  const room = await openForm()
  backend.api.failNext(/^POST \/rubrics$/, 'lost')
  await tap(/^Group work/, /^Teamwork/, 'Retry')
  await screen.findByRole('button', { name: /^Teamwork/ })
  expect(await room.teacher.listRubrics()).toHaveLength(2)
})

test('a title corrected after a lost answer makes one period', async () => {
  const room = await openForm()
  backend.api.failNext(/^POST .*\/periods$/, 'lost')
  await tap('Save draft')
  await sees('No network')
  await type('Title', 'Sprint 3')
  await tap('Retry')
  expect(await saved(room)).toMatchObject([{ title: 'Sprint 3' }])
})

test('a draft whose deletion loses its answer is shown as deleted', async () => {
  const room = await classroom({ draft: true })
  launchAsTeacher(room)
  backend.api.failNext(/^DELETE \/periods/, 'lost')
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Delete', 'Delete draft', 'Retry')
  await sees('Run your first evaluation')
  expect(screen.queryByRole('alert')).toBeNull()
})
