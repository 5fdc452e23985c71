import { expect, it } from 'vitest'
import { CODE_ALPHABET, tidyCode } from './codes'
import { byName } from './names'
import { firstProblem, paragraphText } from './contract/fields'

it('sorts names naturally', () => {
  const names = ['Zoe', 'Student 10', 'émile', 'Student 2', 'Adam']
  const sorted = names.map((displayName) => ({ displayName, namesake: 1 })).sort(byName)
  expect(sorted.map((s) => s.displayName)).toEqual([
    'Adam',
    'émile',
    'Student 2',
    'Student 10',
    'Zoe',
  ])
})

it('has 31 code symbols, none easily misread, and ignores case, spaces and hyphens', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(31)
  expect(CODE_ALPHABET).not.toMatch(/[01ILO]/)
  expect(tidyCode(' ab2c – d3-ef\n')).toBe('AB2CD3EF')
})

it('counts code points and refuses what cannot be stored', () => {
  const comment = paragraphText('A comment', 500)
  expect(firstProblem(comment, '😀'.repeat(500))).toBeUndefined()
  expect(firstProblem(comment, 'a'.repeat(501))).toMatch(/500/)
  for (const text of ['a\0b', 'a\ud800b'])
    expect(firstProblem(comment, text)).toMatch(/cannot be saved/)
})
