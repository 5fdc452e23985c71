import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import jsQR from 'jsqr'
import { button, download, expect, field, periodPath, printed, radio } from './fixtures'
import { score, tap, test, text } from './fixtures'

const DOTS_PER_MM = 6

/** Reads a QR code from part of a PDF's page, given in millimetres. */
function scan(file, page, area) {
  const [x, y, W, H] = area.map((mm) => Math.round(mm * DOTS_PER_MM))
  const options = Object.entries({ r: DOTS_PER_MM * 25.4, f: page, l: page, x, y, W, H })
  const flags = options.flatMap(([name, value]) => [`-${name}`, `${value}`])
  const greys = execFileSync('pdftoppm', ['-gray', ...flags, file], { maxBuffer: 1e8 })
  const dots = Uint32Array.from(greys.subarray(-W * H), (grey) => grey * 0x01010101)
  return jsQR(new Uint8ClampedArray(dots.buffer), W, H)?.data
}

const signedInAs = (page, name) => expect(text(page, `Signed in as ${name}`)).toBeVisible()

for (const [paper, options] of Object.entries({
  A4: { format: 'A4' },
  'Letter at the size that iOS prints': { format: 'Letter', scale: 1.075 },
})) {
  test(`every card's QR code reads from ${paper}, and backs are blank`, async ({
    classroom,
    device,
  }) => {
    const names = Array.from({ length: 10 }, (_, seat) => `${seat} ${'W'.repeat(seat * 6 + 4)}`)
    const room = await classroom({ names })
    await room.teacher.updateClass(room.classId, { name: 'W'.repeat(80) })
    const page = await room.asTeacher(`/teacher/classes/${room.classId}/codes`)
    await expect(text(page, /opens on this computer only.*--lan/)).toBeVisible()
    const [printer, file] = [await device(), test.info().outputPath('cards.pdf')]
    async function print() {
      await page.locator('iframe').evaluateAll((frames) => frames[0]?.remove())
      const body = await printed(page)
      await expect(body).toContainText(names[0])
      await printer.setContent(await page.locator('iframe').getAttribute('srcdoc'))
      writeFileSync(file, await printer.pdf(options))
      return execFileSync('pdftotext', [file, '-']).toString().split('\f').slice(0, -1)
    }

    const pages = await print()
    expect([pages.length, pages[1].trim()]).toEqual([3, 'This side is left blank.'])
    const height = 57 * (options.scale ?? 1)
    const read = names.map((_, at) =>
      scan(file, at < 8 ? 1 : 3, [15 + 95 * (at % 2), 12 + height * ((at % 8) >> 1), 94, height]),
    )
    expect(read).toEqual(room.seats.map(({ joinLink }) => joinLink))

    await radio(page, 'One-sided').click()
    expect(await print()).toHaveLength(2)
  })
}

test("the projector's QR code leads to code entry", async ({ classroom, server }) => {
  const room = await classroom()
  const page = await room.asTeacher(`${periodPath(room)}/projector`, { theme: 'dark' })
  await tap(page, 'Enlarge the QR code')
  const path = test.info().outputPath('projector.pdf')
  await page.pdf({ path, printBackground: true, format: 'A4' })
  expect(scan(path, 1, [0, 0, 205, 290])).toBe(`${server.url}/student`)
})

test('a link signs in, and its secret leaves the address and the history', async ({
  classroom,
  device,
}) => {
  const { seats } = await classroom()
  const page = await device()
  const [addresses, secret] = [[], seats[0].joinLink.split('#')[1]]
  page.on('request', (request) => request.method() === 'POST' && addresses.push(page.url()))
  await page.goto(seats[0].joinLink)
  await signedInAs(page, 'Adam Rask')
  await expect(page).toHaveURL('/student')
  const session = await page.context().newCDPSession(page)
  const { entries } = await session.send('Page.getNavigationHistory')
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))
  expect(addresses.length).toBeGreaterThan(0)
  expect([...addresses, ...entries.map(({ url }) => url), stored].join()).not.toContain(secret)
})

test('a link asks before signing someone else out, and its owner keeps their draft', async ({
  classroom,
}) => {
  const room = await classroom()
  const [adam, bram] = room.seats
  const page = await room.asStudent(0)
  await tap(page, 'Rate classmates', 'Start rating')
  await score(page)

  await page.goto(adam.joinLink)
  await tap(page, 'Rate classmates')
  await expect(text(page, 'Draft kept on this device')).toBeVisible()

  await page.goto(bram.joinLink)
  await expect(text(page, 'Adam Rask is signed in here')).toBeVisible()
  await expect(text(page, 'removes 1 draft that was not sent')).toBeVisible()
  await tap(page, 'Stay signed in')
  await signedInAs(page, 'Adam Rask')

  await page.goto(bram.joinLink)
  await tap(page, 'Switch to Bram Oyelaran')
  await signedInAs(page, 'Bram Oyelaran')
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(adam.id)
})

test('a lost answer can be retried, and an old link says so', async ({ classroom, device }) => {
  const room = await classroom()
  const renewed = await room.teacher.regenerateCode(room.seats[0].id)
  const page = await device()
  await page.goto(room.seats[0].joinLink)
  await expect(text(page, 'This link no longer works')).toBeVisible()

  await page.route('**/session', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await page.goto(renewed.joinLink)
  await tap(page, 'Retry')
  await signedInAs(page, 'Adam Rask')
})

test('a link that was cut short leads to code entry, which takes a pasted one', async ({
  classroom,
  device,
}) => {
  const { seats } = await classroom()
  const page = await device()
  await page.goto(seats[0].joinLink.split('#')[0])
  await field(page, 'Access code').fill(seats[0].joinLink)
  await signedInAs(page, 'Adam Rask')
})

test("the teacher copies one student's link, or exports all behind a warning", async ({
  classroom,
}) => {
  const room = await classroom()
  await room.teacher.updateStudent(room.seats[3].id, { codeActive: false })
  const page = await room.asTeacher(`/teacher/classes/${room.classId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  await tap(page, 'Actions for Ines Vale', 'Copy or share their link', 'Copy link')
  await expect(text(page, 'Copied.')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(room.seats[2].joinLink)

  await tap(page, 'Dismiss', 'Print codes', 'Export links instead')
  await expect(text(page, 'This file signs its holder in as anyone')).toBeVisible()
  const { name, content } = await download(page, 'Download CSV')
  expect(name).toBe('8B-Science_links.csv')
  expect(content.match(/http\S+/g)).toEqual(room.seats.slice(0, 3).map((seat) => seat.joinLink))
  await expect(button(page, 'Print')).toBeVisible()
})
