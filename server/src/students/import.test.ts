import { expect, it } from 'vitest'
import { outcome, testRoom } from '../testing/harness'

it('adds, updates and disables in one step, and the other codes and sessions keep working', async () => {
  const { teacher, classId, periodId, seats } = await testRoom()
  await teacher.importRoster(classId, {
    students: [{ displayName: 'Adam  Berg' }],
    changes: [{ studentId: seats[0].id, displayName: 'Adam Berg', externalId: '7' }],
    disable: [seats[1].id],
  })
  expect((await teacher.listStudents(classId)).slice(0, 3)).toMatchObject([
    { displayName: 'Adam Berg', namesake: 1, externalId: '7', accessCode: seats[0].accessCode },
    { displayName: 'Adam Berg', namesake: 2 },
    { displayName: 'Bram Oyelaran', codeActive: false },
  ])
  expect(
    (await seats[0].api.myPeriod(periodId)).targets.map(({ displayName }) => displayName),
  ).toEqual(['Adam Berg', 'Ines Vale', 'Kesia Lund'])
})

it('changes nothing if a change would give two students one ID', async () => {
  const { teacher, classId, seats } = await testRoom()
  const before = await teacher.listStudents(classId)
  const changes = [0, 1].map((seat) => ({
    studentId: seats[seat].id,
    displayName: 'N',
    externalId: '7',
  }))
  expect(
    await outcome(
      teacher.importRoster(classId, { students: [{ displayName: 'Late' }], changes, disable: [] }),
    ),
  ).toMatch(/^409 id_taken/)
  expect(await teacher.listStudents(classId)).toEqual(before)
})
