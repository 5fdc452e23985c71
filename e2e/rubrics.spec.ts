import { starterRubric, STARTERS } from '../core/src'
import { audit, LOOKS } from './audit'
import {
  button,
  chooseFile,
  download,
  expect,
  field,
  printed,
  radio,
  stopTimers,
  tap,
  test,
  text,
} from './fixtures'

const named = async ({ teacher }, name) =>
  (await teacher.listRubrics()).find((rubric) => rubric.name === name)
const saveRubric = async (page) => {
  await tap(page, 'Save rubric')
  await expect(page).toHaveURL(/\/teacher\/rubrics$/)
}

async function drag(page, index, toY, holdMs = 0) {
  await page.getByTestId(`handle-${index}`).hover()
  const { x } = await page.getByTestId(`handle-${index}`).boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + 20, toY, { steps: 25 })
  await page.waitForTimeout(holdMs)
  await page.mouse.up()
}

test('builds, drags, previews, saves, locks and duplicates a rubric', async ({ classroom }) => {
  const room = await classroom({ draft: true })
  const page = await room.asTeacher('/teacher/rubrics')
  await tap(page, 'New rubric', 'A blank rubric')
  await field(page, 'Rubric name').fill('Mine')
  await radio(page, 'Custom').click()
  await field(page, 'Lowest score').fill('0')
  await field(page, 'Highest score').fill('3')
  await field(page, 'Title').fill('Listening')
  await tap(page, 'Add criterion')
  await field(page, 'Title').fill('Effort')
  await field(page, 'Description (optional)').fill('Keeps trying')
  await field(page, 'Weight').fill('3,0')
  await tap(page, /^Level descriptions/)
  await field(page, 'Level 3').fill('Never gives up')
  await tap(page, /^Effort Keeps trying 75% weight 3/)
  await expect(text(page, /= 1\.50$/)).toBeVisible()

  await page.getByTestId('handle-1').scrollIntoViewIfNeeded()
  await drag(page, 1, (await page.getByTestId('handle-0').boundingBox()).y + 10)
  await expect(page.getByTestId('draggable-0')).toContainText('Effort')
  await tap(page, 'Preview')
  await expect(page.getByRole('radiogroup').first().getByRole('radio')).toHaveText([
    /^0/,
    /^1/,
    /^2/,
    /^3Never gives up/,
  ])
  await radio(page, 'Effort: 3').click()
  await expect(text(page, 'Never gives up')).toBeVisible()
  await tap(page, 'Back to editing')
  await saveRubric(page)
  const saved = await named(room, 'Mine')
  expect(saved.criteria).toMatchObject([
    {
      title: 'Effort',
      weight: 3,
      description: 'Keeps trying',
      levels: ['', '', '', 'Never gives up'],
    },
    { title: 'Listening', weight: 1, description: null, levels: null },
  ])

  await room.teacher.updatePeriod(room.periodId, { rubricId: saved.id })
  await room.teacher.startPeriod(room.periodId)
  await page.reload()
  await tap(page, 'Actions for Mine', 'Delete')
  await expect(page.getByRole('dialog')).toContainText('used by Sprint 1 (8B Science)')
  await tap(page, 'Dismiss', /^Mine .*Locked/, 'Duplicate to edit')
  await expect(field(page, 'Rubric name')).toHaveValue('Mine (copy)')
  await tap(page, /^Listening/, 'Move up')
  await saveRubric(page)
  expect((await named(room, 'Mine (copy)')).criteria.map((c) => [c.title, c.weight])).toEqual([
    ['Listening', 1],
    ['Effort', 3],
  ])
})

test('scrolls while a criterion is held at the edge, and Save goes to the first error', async ({
  classroom,
}) => {
  const criteria = Array.from({ length: 12 }, (_, i) => ({
    id: crypto.randomUUID(),
    title: `Point ${i + 1}`,
  }))
  const room = await classroom({ draft: true, rubric: { criteria } })
  const page = await room.asTeacher(`/teacher/rubrics/editor?rubricId=${room.rubric.id}`, {
    viewport: { width: 320, height: 640 },
  })
  await drag(page, 0, 560, 3000)
  await expect(page.getByTestId('draggable-11')).toContainText(/Point 1 ?8\.3%/)
  await tap(page, /^Point 1 /)
  await field(page, 'Weight').fill('heavy')
  await tap(page, /^Point 2 /, 'Save rubric')
  await expect(field(page, 'Weight')).toBeFocused()
  await expect(text(page, 'Weight must be from')).toBeInViewport()
  await field(page, 'Weight').fill('2')
  await expect(text(page, 'Weight must be from')).toBeHidden()
})

test('keeps labels through a change of range, and undoes a delete', async ({ classroom }) => {
  const room = await classroom()
  const page = await room.asTeacher('/teacher/rubrics/editor?starter=teamwork')
  await radio(page, '1–4').click()
  await expect(text(page, /^Never · Rarely · Often · Always$/)).toBeVisible()
  await expect(text(page, 'Saving leaves out 1 label and 4 descriptions.')).toBeVisible()
  await expect(text(page, 'Contribution: Did some of their share')).toBeVisible()
  await tap(page, 'Undo')
  await tap(
    page,
    /^Listening/,
    'Delete criterion',
    'Undo',
    /^Respect/,
    'Duplicate criterion',
    'Equal weights',
  )
  await saveRubric(page)
  const expected = starterRubric(STARTERS[0], () => expect.any(String))
  const criteria = [...expected.criteria, expected.criteria[3]].map((criterion) => ({
    ...criterion,
    weight: 1,
  }))
  expect(await named(room, 'Teamwork')).toMatchObject({ ...expected, criteria })
})

test('keeps "Excellent" on top through a typed scale and a restart', async ({ classroom }) => {
  const room = await classroom()
  const page = await room.asTeacher('/teacher/rubrics/editor?starter=presentation')
  await radio(page, 'Custom').click()
  for (const [name, keys] of [
    ['Lowest score', '0'],
    ['Highest score', '10'],
  ]) {
    await field(page, name).clear()
    await field(page, name).pressSequentially(keys)
  }
  await expect(text(page, 'The wording from 1–4 is now at 0, 3, 7, 10.')).toBeVisible()
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('"scaleMax":"10"')
  await page.reload()
  await tap(page, /^Labels/)
  await expect(field(page, 'Label for 10')).toHaveValue('Excellent')
  await saveRubric(page)
  const { scaleLabels, criteria } = await named(room, 'Presentation')
  expect(scaleLabels.join()).toBe('Beginning,,,Developing,,,,Proficient,,,Excellent')
  expect(criteria[2].levels[10]).toBe('Held our attention throughout')
})

test('loses no work to leaving, a restart, a failed save or another device', async ({
  classroom,
}) => {
  const room = await classroom({ draft: true })
  const page = await room.asTeacher('/teacher/rubrics')
  await tap(page, /^Group work/)
  await field(page, 'Rubric name').fill('From')
  await tap(page, 'Back', 'Keep editing')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await stopTimers(page)
  await field(page, 'Rubric name').fill('From the phone')
  await room.teacher.updateRubric(room.rubric.id, { ...room.rubric, name: 'From the laptop' })
  await page.goto('/teacher/rubrics')
  await tap(page, 'Continue')
  await expect(field(page, 'Rubric name')).toHaveValue('From the phone')
  await page.route('**/rubrics/*', (route) => route.abort(), { times: 1 })
  await tap(page, 'Save rubric', 'Retry')
  await expect(page.getByRole('dialog')).toContainText('changed on another device')
  await tap(page, 'Save mine as a new rubric')
  await expect(button(page, /^From the phone/)).toBeVisible()
  await expect(button(page, /^From the laptop/)).toBeVisible()
  await expect(text(page, 'unsaved changes')).toBeHidden()
})

test('shares a rubric as a CSV and as a handout', async ({ classroom }) => {
  const room = await classroom({ rubric: starterRubric(STARTERS[1], () => crypto.randomUUID()) })
  const page = await room.asTeacher('/teacher/rubrics')
  await tap(page, 'Actions for Presentation', 'Print as a handout')
  await expect(await printed(page)).toContainText('Held our attention throughout')
  await tap(page, 'Dismiss', 'Actions for Presentation')
  const { content } = await download(page, /^Export as CSV/)
  await tap(page, 'New rubric', 'A file or a pasted table')
  await chooseFile(page, content.replace('Presentation', 'Talks').replace(',2,', ',lots,'))
  await expect(text(page, 'Line 4: Weight must be')).toBeVisible()
  await tap(page, 'Open in the editor', /Needs a fix/)
  await field(page, 'Weight').fill('2')
  await expect(text(page, 'Needs a fix')).toBeHidden()
  await saveRubric(page)
  await expect(button(page, /^Talks 1–4 · 4 criteria/)).toBeVisible()
})

for (const { name, settings } of LOOKS) {
  test(`imports a pasted grid and an older file: ${name}`, async ({ classroom }) => {
    const room = await classroom()
    const page = await room.asTeacher('/teacher/rubrics/import', settings)
    await chooseFile(page, Buffer.from('Critère;9;6;3;0\nÉcoute;a;b;c;d\nTotal;9', 'latin1'))
    await tap(page, /^Critère, Écoute/)
    await expect(text(page, /laid in order on 0–3/)).toBeVisible()
    await audit(page, 'uneven')

    await tap(page, 'Start again', 'Paste instead')
    await field(page, 'A table from a document or spreadsheet').fill(
      [
        'Skill\tExcellent\tGood\tBeginning\tNotes',
        `Listening\t${'Draws others in. '.repeat(20)}\tWaits\tInterrupts\tIn groups`,
        'Effort\tPlenty\tSome\tLittle',
      ].join('\n'),
    )
    await tap(page, 'Read it')
    await radio(page, 'Add it to the descriptions').click()
    await expect(button(page, 'Open in the editor')).toBeDisabled()
    await audit(page, 'questions')
    await radio(page, /^Excellent/).click()
    await tap(page, 'Open in the editor')
    await expect(text(page, 'Needs a fix')).toBeVisible()
    await audit(page, 'marked')
    await page.reload()
    await tap(page, /Needs a fix/)
    await field(page, 'Level 3 · Excellent').fill('Draws others in')
    await saveRubric(page)
    expect((await named(room, 'Pasted rubric')).criteria[0]).toMatchObject({
      description: 'Notes: In groups',
      levels: ['Interrupts', 'Waits', 'Draws others in'],
    })
  })
}
