import { audit, LOOKS } from './audit'
import { button, chooseFile, expect, radio, tap, test, text } from './fixtures'

const box = (page, name) => page.getByRole('checkbox', { name })

for (const { name, settings } of LOOKS) {
  test(`picks an encoding, corrects a column and imports again: ${name}`, async ({ classroom }) => {
    const room = await classroom({ size: 0, draft: true })
    const page = await room.asTeacher(`/teacher/classes/${room.classId}/import`, settings)
    const scripts = []
    page.on(
      'request',
      (request) => request.resourceType() === 'script' && scripts.push(request.url()),
    )
    const file = (...rows) => ['Name;ID;Table;Role', ...rows, 'Ms Lund;9;;Teacher', ''].join('\r\n')
    await expect(button(page, 'Choose file')).toBeVisible()
    scripts.length = 0
    await chooseFile(
      page,
      Buffer.from(
        file(
          'Hélène Brun;1;Otters;Student',
          'Jörn Weiß;2;Otters;Student',
          'Ines Vale;3;Herons;Student',
        ),
        'latin1',
      ),
    )
    await expect(button(page, /^Hélène Brun, Jörn Weiß/)).toBeVisible()
    // The larger tables came only now.
    expect(scripts).toHaveLength(1)
    await audit(page, '1 spelling')
    await page
      .getByRole('button', { name: /^Hélène Brun, Jörn Weiß/ })
      .first()
      .click()
    await expect(box(page, /^Ms Lund/)).not.toBeChecked()
    async function pickTeams() {
      await tap(page, 'Columns')
      await radio(page, 'Team').click()
      await radio(page, /^Table/).click()
      await audit(page, '2 columns')
      await tap(page, 'Use these columns')
    }
    await pickTeams()
    await tap(page, 'Add 3 students')
    await expect(text(page, '3 added, 1 skipped')).toBeVisible()
    const before = await room.teacher.listStudents(room.classId)

    await tap(page, 'Done', 'Import CSV')
    await chooseFile(
      page,
      file(
        'Hélène Petit;1;Herons;Student',
        'Jörn Weiß;2;Otters;Student',
        'Zoe Late;4;Herons;Student',
      ),
    )
    await pickTeams()
    await box(page, /^Ines Vale/).click()
    await audit(page, '3 again')
    await tap(page, 'Add 1, update 1, disable 1')
    await expect(text(page, '1 added')).toBeVisible()
    expect(await room.teacher.listStudents(room.classId)).toMatchObject([
      { ...before[0], displayName: 'Hélène Petit', team: 'Herons' },
      { ...before[1], codeActive: false },
      before[2],
      { displayName: 'Zoe Late' },
    ])
  })
}

test('a Chinese roster in GBK reads right in the browser', async ({ classroom }) => {
  const room = await classroom({ size: 0, draft: true })
  const page = await room.asTeacher(`/teacher/classes/${room.classId}/import`)
  await chooseFile(page, Buffer.from('d0d5c3fb0ac0eec3f70a', 'hex'))
  await tap(page, /李明/, 'Add 1 student')
  await expect(text(page, '1 added')).toBeVisible()
  expect(await room.teacher.listStudents(room.classId)).toMatchObject([{ displayName: '李明' }])
})
