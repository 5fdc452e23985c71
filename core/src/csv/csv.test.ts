import fc from 'fast-check'
import { expect, it } from 'vitest'
import { parseCsv } from './parse'
import { fromSpreadsheetText, writeCsv } from './write'

it('reads quotes, embedded line endings and empty cells, and knows each line', () => {
  expect(parseCsv('a,"b ""c""",\r\n"1\n2",,5\'2" tall\n"Tom" Rask,').records).toEqual([
    { line: 1, cells: ['a', 'b "c"', ''] },
    { line: 2, cells: ['1\n2', '', '5\'2" tall'] },
    { line: 4, cells: ['"Tom" Rask', ''] },
  ])
})

it('reads back whatever it writes, and no cell starts a formula', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a1=+-@\'",;\t\r\n é') })
  const rows = fc.array(fc.array(cell, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 4,
  })
  fc.assert(
    fc.property(rows, fc.constantFrom(',', ';'), (table, separator) => {
      const read = parseCsv(writeCsv(table, separator).slice(1), separator).records.map(
        ({ cells }) => cells,
      )
      expect(read.map((cells) => cells.map(fromSpreadsheetText))).toEqual(table)
      expect(read.flat().filter((text) => /^[=+\-@\t\r]/.test(text))).toEqual([])
    }),
    { numRuns: 500 },
  )
})
