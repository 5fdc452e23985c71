import { screen } from '@testing-library/react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'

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

test('Own team leads to making teams, and the form keeps what was typed', async () => {
  const room = await openForm({ size: 15 })
  await choose('Own team')
  await sees('This class has no teams yet.')
  await tap('Make teams')
  await sees('15 students: 3 teams of 5')
  await tap('Make teams', 'Done')
  await sees('4 forms each')
  await tap('Save draft')
  expect(await saved(room)).toMatchObject([{ title: 'Sprint 2', mode: 'teams', peersEach: null }])
  await sees('Each student rates their own team')
})

test('a team draft names who would be left out, until that is fixed', async () => {
  const teams = ['Herons', null, ...Array(4).fill('Otters')]
  launchAsTeacher(await classroom({ teams, period: { mode: 'teams' }, draft: true }))
  await tap(/8B Science/, 'Periods', /Sprint 1/)
  await sees(/Too small: Herons \(1 student\).*no forms and no results/)
  await sees('No team: Bram Oyelaran. They get no forms and no results.')
  await sees('one missing member withholds the results of the other three')
  await tap('Fix teams')
  for (const name of ['Adam Rask', 'Bram Oyelaran']) {
    await tap(`Move ${name}`)
    await choose(/Otters/)
    await sees(`Moved ${name}`)
  }
  await tap('Done')
  await sees('1 team of 6')
  expect(screen.queryByText(/no forms|withholds/)).toBeNull()
})

test('a team draft can go back to everyone', async () => {
  const room = await classroom({ period: { mode: 'teams' }, draft: true })
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Edit')
  await choose('Everyone')
  await tap('Save draft')
  await sees('Everyone rates everyone')
  expect((await room.teacher.getPeriod(room.periodId)).mode).toBe('class')
})
