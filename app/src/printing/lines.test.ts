import * as fc from 'fast-check'
import { expect, it } from 'vitest'
import { wrapLines } from './lines'

it('wraps at spaces and line breaks, and inside a word only if it fills a line', () => {
  expect(wrapLines('one two\nthree', 40)).toEqual(['one two\n', 'three'])
  expect(wrapLines('one one', 3)).toEqual(['one ', 'one'])
  expect(wrapLines('一二三四五', 3)).toEqual(['一二', '三四', '五'])
})

it('loses no character, and parts no emoji in the middle of its code', () => {
  const unit = fc.constantFrom(...'aW -?\n\t\u2028李😀﷽\u0301')
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      const lines = wrapLines(text, 8)
      expect(lines.join('')).toBe(text)
      expect(lines.every((line) => line.isWellFormed())).toBe(true)
    }),
  )
})
