import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { require as load } from 'tsx/cjs/api'
import { starterRubric, STARTERS } from '../core/src'

// The app is not an ES module package, so its source cannot be imported by name from here.
const { studentSheets } = load('../app/src/results/studentSheets.ts', import.meta.url)

const times = (length, make) => Array.from({ length }, (_, index) => make(index))
const filled = (text, length) => [...text.repeat(length)].slice(0, length).join('')

const PAPERS = {
  A4: { format: 'A4' },
  Letter: { format: 'Letter' },
  // WebKit prints at 0.8 pt to the pixel, not 0.75, and iOS has half-inch margins.
  'A4 at the size that iOS prints': { format: 'A4', scale: 1.075 },
  'Letter at the size that iOS prints': { format: 'Letter', scale: 1.075 },
}

/** A class in which each comment ends with a mark that says whose it is: "s3c12". */
function classOf(names, rubric, commentsOf, { title = 'Sprint 3', periods = 3 } = {}) {
  const rows = names.map((displayName, seat) => ({
    studentId: `${seat}`,
    displayName,
    evaluatorCount: 20,
    criterionMeans: Object.fromEntries(rubric.criteria.map(({ id }) => [id, 3.85])),
    weightedTotal: 3.85,
  }))
  const sheets = rows.map(({ studentId }, seat) => ({
    studentId,
    comments: commentsOf(seat).map((comment, index) => `${comment} s${seat}c${index}`),
    history: times(periods, (index) => ({
      ...rubric,
      title: index === periods - 1 ? title : `Sprint ${index + 1}`,
      weightedTotal: index === 1 ? null : 3.85,
    })),
  }))
  return [{ className: '8B Science', period: { title }, rubric, rows }, sheets]
}

const teamwork = starterRubric(STARTERS[0], () => crypto.randomUUID())
const REMARKS = [
  'Always ready to help.',
  'You explained the method so that all of us understood it, and you kept the notes tidy. Next time, let the others try the measuring too.',
  'Good ideas in the planning.\nSometimes late.',
]
const ordinary = classOf(
  times(30, (seat) => `Pupil ${seat} Lund`),
  teamwork,
  () => times(20, (index) => REMARKS[index % 3]),
)

const WRITING = [
  'You kept the whole group working, and we all knew what to do. ',
  'WOW MUMMY WOW ',
  'W',
  'm',
  'line\n',
  'a\n\n\n',
  'a\tb\t',
  `${'w'.repeat(28)}-`,
  '小组合作非常认真,值得学习。',
  '모둠 활동에 열심히 참여했어요 ',
  'Широкие ЖЖЩЩ шишки ',
  'عمل رائع مع الفريق ',
  '😀🎉',
]
const extreme = classOf(
  WRITING.map((_, seat) => `Pupil ${seat} ${'W'.repeat(50)}`),
  {
    ...teamwork,
    scaleLabels: times(5, () => filled('Wide label ', 40)),
    criteria: times(12, (index) => ({
      id: `${index}`,
      title: filled(WRITING[index].replace(/\s/g, ' '), 80),
      weight: 99.99,
      levels: times(5, () => filled(WRITING[index], 300)),
    })),
  },
  (seat) => times(20, (index) => filled(WRITING[seat], 490 - 23 * index)),
  { title: filled('Long title ', 80), periods: 30 },
)

/** The text of each page of the PDF that the browser makes. */
async function print(page, html, paper) {
  const path = test.info().outputPath('sheets.pdf')
  writeFileSync(test.info().outputPath('sheets.html'), html)
  await page.setContent(html)
  await page.pdf({ ...paper, path })
  return execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
}

const marksIn = (text) => text.match(/s\d+c\d+/g) ?? []
const marksOf = (sheets) => sheets.flatMap(({ comments }) => comments.flatMap(marksIn))
const ownerOf = (text) => Number(/^Pupil (\d+)\s/.exec(text)?.[1])

/** Checks each student's pages, and returns how many each has, a blank back aside. */
function pageCounts(pages, sheets) {
  expect(pages.filter((text) => Number.isNaN(ownerOf(text)))).toEqual([])
  return sheets.map((sheet, seat) => {
    const own = pages.filter((text) => ownerOf(text) === seat && !/left\sblank/.test(text))
    expect(own.map((text) => /page\s(\d+)\sof\s(\d+)/.exec(text).slice(1).map(Number))).toEqual(
      times(own.length, (index) => [index + 1, own.length]),
    )
    expect(own.flatMap(marksIn)).toEqual(marksOf([sheet]))
    return own.length
  })
}

const sharedLeaves = (pages) =>
  pages.filter((text, index) => index % 2 === 1 && ownerOf(text) !== ownerOf(pages[index - 1]))

for (const [name, paper] of Object.entries(PAPERS)) {
  test(`30 students with 20 comments each get a leaf each, on ${name}`, async ({ page }) => {
    const pages = await print(page, studentSheets(...ordinary), paper)
    expect(pageCounts(pages, ordinary[1])).toEqual(times(30, () => 2))
    expect(sharedLeaves(pages)).toEqual([])
  })

  test(`the longest and widest text keeps to its own named pages, on ${name}`, async ({ page }) => {
    const pages = await print(page, studentSheets(...extreme), paper)
    expect(pageCounts(pages, extreme[1]).some((count) => count % 2 === 1)).toBe(true)
    expect(sharedLeaves(pages)).toEqual([])
  })
}

test('one-sided sheets have no blank backs', async ({ page }) => {
  const short = classOf(['Pupil 0', 'Pupil 1', 'Pupil 2'], teamwork, () => REMARKS)
  expect((await print(page, studentSheets(...short), PAPERS.A4)).map(ownerOf)).toEqual([
    0, 0, 1, 1, 2,
  ])
  const pages = await print(page, studentSheets(...short, { oneSided: true }), PAPERS.A4)
  expect(pages.map(ownerOf)).toEqual([0, 1, 2])
})

test('on paper too small for the estimates, no comment is lost', async ({ page }) => {
  const pages = await print(page, studentSheets(...ordinary), { format: 'A6' })
  expect(pages.length).toBeGreaterThan(60)
  expect(pages.flatMap(marksIn)).toEqual(marksOf(ordinary[1]))
})
