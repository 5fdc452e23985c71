import { expect, it } from 'vitest'
import { rubricHandout } from './rubricHandout'

const handout = (scaleMax, levels, more = {}) =>
  rubricHandout({
    name: 'Talks',
    scaleMin: 1,
    scaleMax,
    scaleLabels: null,
    commentPrompt: null,
    criteria: [{ title: 'Voice', description: '', weight: 1, levels }],
    ...more,
  })
const words = (html) =>
  html
    .split('<body>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()

it('lists only the points that have something to say', () => {
  expect(words(handout(10, null))).toBe('Talks Each criterion is scored 1–10. Voice (100%)')
  expect(words(handout(10, ['Quiet', ...Array(8).fill(''), 'Clear']))).toMatch(
    /\(100%\) 1: Quiet 10: Clear$/,
  )
})

it('is a grid only while every word fits its column', () => {
  expect(handout(6, Array(6).fill('Is heard'))).toContain('<table>')
  expect(handout(6, Array(6).fill('Communicates'))).not.toContain('<table>')
  expect(handout(3, Array(3).fill('Communicates'))).toContain('<table>')
})

it('ends with the comment prompt, as text', () => {
  expect(words(handout(3, null, { commentPrompt: '<One> next step' }))).toMatch(
    /Your comment &#60;One&#62; next step$/,
  )
})
