import { expect, it } from 'vitest'
import { outcome, testRoom } from '../testing/harness'

it('keeps weights and descriptions with their criteria when reordered', async () => {
  const { teacher, rubric } = await testRoom({ draft: true })
  const [listening, effort] = rubric.criteria
  await teacher.updateRubric(rubric.id, {
    ...rubric,
    criteria: [{ ...effort, description: 'Tries' }, listening],
  })
  expect((await teacher.getRubric(rubric.id)).criteria).toMatchObject([
    { id: effort.id, position: 0, title: 'Effort', weight: 3, description: 'Tries' },
    { id: listening.id, position: 1, title: 'Listening', weight: 1, description: null },
  ])
})

it('refuses a save over a newer version', async () => {
  const { teacher, rubric } = await testRoom({ draft: true })
  await teacher.updateRubric(rubric.id, { ...rubric, name: 'Phone' })
  expect(await outcome(teacher.updateRubric(rubric.id, { ...rubric, name: 'Laptop' }))).toMatch(
    /^409 rubric_changed/,
  )
  expect((await teacher.getRubric(rubric.id)).name).toBe('Phone')
})

it('locks at Start, names its periods, and duplicates to an editable copy', async () => {
  const { teacher, rubric } = await testRoom()
  expect(await teacher.getRubric(rubric.id)).toMatchObject({
    locked: true,
    usedBy: [{ title: 'Sprint 1' }],
  })
  expect(await outcome(teacher.updateRubric(rubric.id, rubric))).toMatch(/^409 rubric_locked/)
  expect(await outcome(teacher.deleteRubric(rubric.id))).toMatch(/^409 .*"Sprint 1" in 8B Science/)
  const copy = await teacher.duplicateRubric(rubric.id)
  expect(copy).toMatchObject({ name: 'Group work (copy)', locked: false, usedBy: [] })
  await teacher.deleteRubric(copy.id)
  expect(await teacher.listRubrics()).toHaveLength(1)
})
