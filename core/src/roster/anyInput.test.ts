import fc from 'fast-check'
import { expect, it } from 'vitest'
import { studentInput } from '../contract/classes'
import { OLDER_ENCODINGS } from '../csv/encodings'
import { FILE_TOO_LARGE } from '../csv/readTable'
import { filledText, ROSTER_SHAPES, rosterText } from '../testing/largeFiles'
import { readRoster } from './readRoster'

const encode = (text) => new TextEncoder().encode(text)
const index = fc.nat(4)
const choices = fc.record(
  {
    encoding: fc.constantFrom(...Object.keys(OLDER_ENCODINGS)),
    headed: fc.boolean(),
    columns: fc.record({
      name: fc.array(index, { maxLength: 3 }),
      id: fc.option(index),
      team: fc.option(index),
    }),
  },
  { requiredKeys: [] },
)

function expectRowsOrMessage(file, chosen = {}) {
  const { problem, ask, rows = [] } = readRoster(file, chosen)
  expect(!!problem || rows.length > 0 || chosen.headed !== undefined).toBe(true)
  expect(problem).not.toBe(FILE_TOO_LARGE)
  if (chosen.columns) expect(ask).not.toBe('columns')
  expect(JSON.stringify(rows)).not.toMatch(/a@b\.org|\ufffd/)
  for (const row of rows.filter(({ skipCode }) => !skipCode || skipCode === 'not_student')) {
    expect(studentInput.safeParse(row).error).toBeUndefined()
  }
}

it('gives valid rows or a message for any bytes and any choices', () => {
  const bytes = fc.oneof(fc.uint8Array({ maxLength: 200 }), rosterText(40).map(encode))
  fc.assert(fc.property(bytes, choices, expectRowsOrMessage), { numRuns: 3000 })
})

it.each(ROSTER_SHAPES)('does so at the size limit, for shape %#', (...shape) => {
  expectRowsOrMessage(encode(filledText(shape)))
})
