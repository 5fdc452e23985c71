import { audit, LOOKS } from './audit'
import { download, expect, field, periodPath, radio, score, tap, test, text } from './fixtures'

// With weights 1 and 3, totals of 4.50, 4.00, 3.50 and 2.00.
const SCORES = [
  [3, 5],
  [4, 4],
  [2, 4],
  [2, 2],
]

test('a team project goes from making teams to downloaded marks', async ({ classroom }) => {
  const room = await classroom({ draft: true })
  const teacher = await room.asTeacher(`/teacher/classes/${room.classId}/periods`)
  await tap(teacher, 'New period')
  await field(teacher, 'Title').fill('Bridge project')
  await radio(teacher, 'Own team').click()
  await tap(teacher, 'Make teams')
  await expect(text(teacher, /1 team of 4/)).toBeVisible()
  await tap(teacher, 'Make teams', 'Done', 'Save draft', 'Start', 'Start now')
  await expect(text(teacher, '0 of 12')).toBeVisible()
  room.periodId = (await room.teacher.getClass(room.classId)).openPeriod.id

  for (const giver of [1, 2, 3])
    for (const target of [0, 1, 2, 3])
      if (target !== giver) await room.rate(giver, target, SCORES[target])
  await expect(text(teacher, 'Adam Rask is holding up 3 results')).toBeVisible()
  const student = await room.asStudent(0)
  await tap(student, 'Rate your team', 'Start rating')
  for (const [Listening, Effort] of SCORES.slice(1)) {
    await expect(student.getByRole('dialog')).toHaveCount(0)
    await score(student, { Listening, Effort })
    await tap(student, 'Submit', 'Yes, submit')
  }
  await expect(text(teacher, 'Complete')).toBeVisible()

  await tap(teacher, 'Close period', 'Close now', 'Review comments', 'Start review')
  await expect(text(teacher, 'No comments to review')).toBeVisible()
  await tap(teacher, 'Done', 'Release', 'Release now')
  await expect(teacher.getByRole('dialog')).toHaveCount(0)
  await tap(teacher, 'Report', 'Enter marks')
  await field(teacher, 'Mark for Team 1').fill('70')
  await tap(teacher, 'Save marks')
  const { content } = await download(teacher, 'Download CSV')
  expect(content.match(/Team 1,.*/g)).toEqual(
    ['1.29,80.15', '1.14,74.90', '1.00,70.00', '0.57,54.95'].map((end) => `Team 1,${end}`),
  )
  await student.goto(`/student/results/${room.periodId}`)
  await expect(text(student, '4.50')).toBeVisible()
  await expect(student.locator('body')).not.toContainText(/1\.29|80\.15|3\.50/)
})

for (const { name, settings } of LOOKS) {
  test(`axe finds nothing in an open team period: ${name}`, async ({ classroom }) => {
    const names = [
      'The Extraordinarily Determined Otters of the Upper Riverbank',
      'Wrens',
      'Yaks',
      'Lynxes',
      'Herons',
    ]
    const teams = [...names.flatMap((team) => Array(4).fill(team)), 'Duo', 'Duo', null]
    const room = await classroom({ teams, period: { mode: 'teams' } })
    for (const giver of [1, 2, 3, 4, 5, 6, 7, 8])
      for (const target of teams.keys())
        if (target !== giver && teams[target] === teams[giver]) await room.rate(giver, target)
    const page = await room.asTeacher(periodPath(room), settings)
    await audit(page, 'monitor')
    await page.goto(`${periodPath(room)}/projector`)
    await audit(page, 'projector')
    await audit(await room.asStudent(0, '/student', settings), 'home')
  })
}
