import { expect, it } from 'vitest'
import { studentSheets } from './studentSheets'

const rubric = {
  scaleMin: 1,
  scaleMax: 5,
  scaleLabels: null,
  criteria: [{ id: 'c', title: 'Effort', weight: 1, levels: null }],
}
const row = (displayName, total) => ({
  studentId: displayName,
  displayName,
  evaluatorCount: total ? 3 : 2,
  withheld: !total,
  criterionMeans: total && { c: total },
  weightedTotal: total,
})
const report = (...rows) => ({ className: '8B', period: { title: 'Sprint 2' }, rubric, rows })
const sheet = (studentId, more) => ({ studentId, comments: [], history: [], ...more })
const pages = (html) =>
  html.match(/<section>.*?<\/section>/gs).map((page) => page.replace(/(<.*?>|\s)+/g, ' '))

it('prints the same sheet whatever the rest of the class scored', () => {
  const beside = (...others) => studentSheets(report(row('Ann', 4), ...others), [sheet('Ann')])
  expect(beside(row('Tom', 1.33), row('Zoe', null))).toBe(beside())
  expect(pages(beside())).toEqual([expect.stringContaining('Weighted total 4.00 of 5')])
})

it('gives a withheld student the trend, and no comment', () => {
  const history = [
    { ...rubric, title: 'Sprint 1', weightedTotal: 3.5 },
    { ...rubric, title: 'Sprint 2', weightedTotal: null },
  ]
  const [page] = pages(
    studentSheets(report(row('Zoe', null)), [sheet('Zoe', { history, comments: ['Kind'] })]),
  )
  expect(page).toMatch(/Not enough.*Over time 3\.50 Sprint 1 Withheld Sprint 2/)
  expect(page).not.toContain('Kind')
})

it('leaves a back blank between students, unless printing is one-sided', () => {
  const both = [report(row('Ann', 4), row('Tom', 2)), [sheet('Ann'), sheet('Tom')]]
  const [ann, tom] = ['Ann', 'Tom'].map((name) => expect.stringMatching(`^ ${name} .*page 1 of 1`))
  expect(pages(studentSheets(...both))).toEqual([
    ann,
    ' Ann 8B · Sprint 2 · this side is left blank ',
    tom,
  ])
  expect(pages(studentSheets(...both, { oneSided: true }))).toEqual([ann, tom])
})

it('keeps names and comments as text', () => {
  const html = studentSheets(report(row('<i>', 4)), [sheet('<i>', { comments: ['<script>'] })])
  expect(html).not.toMatch(/<i>|<script>/)
})
