import fc from 'fast-check'
import { expect, it } from 'vitest'
import { studentInput } from '../contract/classes'
import { OLDER_ENCODINGS } from '../csv/encodings'
import { LIMITS } from '../limits'
import { readRoster } from './readRoster'

const encode = (text) => new TextEncoder().encode(text)
const piece = fc.constantFrom(
  ...'name|id|surname|first|team|role|Student|Teachers|Total|Ines Vale|1. |41|a@b.org'.split('|'),
  ...',,;\t"\n\n\r é@()#',
)
const text = (maxLength) => fc.array(piece, { maxLength, size: 'max' }).map((all) => all.join(''))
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

it('gives valid rows or a message for any bytes and any choices', () => {
  const bytes = fc.oneof(fc.uint8Array({ maxLength: 200 }), text(40).map(encode))
  fc.assert(
    fc.property(bytes, choices, (file, chosen) => {
      const { problem, ask, rows = [] } = readRoster(file, chosen)
      expect(!!problem || rows.length > 0 || chosen.headed !== undefined).toBe(true)
      if (chosen.columns) expect(ask).not.toBe('columns')
      expect(JSON.stringify(rows)).not.toMatch(/a@b\.org|\ufffd/)
      for (const row of rows.filter(({ skipCode }) => !skipCode || skipCode === 'not_student')) {
        expect(studentInput.safeParse(row).error).toBeUndefined()
      }
    }),
    { numRuns: 3000 },
  )
})

it('reads the largest files within a second of processor time', { timeout: 60_000 }, () => {
  const examples = [
    ['name,id,email\n', 'Hélène Brun,41,helene@example.org\n'],
    ['', 'Vale, Ines\n'],
    ['', 'Oy, B\t41\n'],
    ['name\n', 'Total: 1\n'],
    ['name,id\n', 'name,id\n'],
    ['name\n', ','],
    ['name\nInes,', 'a,'],
    ['name\n', 'a@'],
    ['name\n', ' '],
  ]
  fc.assert(
    fc.property(text(8), text(8), (start, repeated) => {
      const times = (LIMITS.fileBytes - 200) / (encode(repeated).length || Infinity)
      const file = encode(start + repeated.repeat(times))
      // Processor time, so that a busy machine does not fail the test.
      const before = process.cpuUsage()
      readRoster(file)
      expect(process.cpuUsage(before).user).toBeLessThan(1_000_000)
    }),
    { examples, numRuns: examples.length + 12, endOnFailure: true },
  )
})
