import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { clipText } from '../text'

export { loadEncodings } from './moreEncodings'

/** What a spreadsheet's plain "CSV" is saved in, from place to place. */
export const OLDER_ENCODINGS = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  macintosh: 'Older Mac',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
}

/** The one way from bytes to text. A byte order mark wins over the encoding that is named. */
export const decodeText = (bytes: Uint8Array, encoding = 'utf-8'): string =>
  legacyHookDecode(bytes, encoding)

export const UNDECODED = '\ufffd'

export interface Spelling {
  encoding: string
  label: string
  /** A few cells that have a letter beyond ASCII. */
  samples: string[]
}

const SAMPLE_BYTES = 32_000
const SAMPLES = 3
const BEYOND_ASCII = /[^\0-\x7f]/
/** Control codes are what a single-byte encoding makes of bytes that it has no letter for. */
const NO_LETTER = /[\ufffd\x80-\x9f]/

/** The first lines with a byte beyond ASCII. No encoding here has a line end inside a letter. */
function foreignLines(bytes: Uint8Array): Uint8Array {
  const kept: number[] = []
  let start = 0
  let foreign = false
  for (let at = 0; at <= bytes.length && kept.length < SAMPLE_BYTES; at++) {
    const byte = bytes[at] ?? 10
    foreign ||= byte > 127
    // A long line is cut at a space or a comma, which are never inside a letter either.
    if (byte !== 10 && byte !== 13 && (at - start < 1000 || (byte !== 32 && byte !== 44))) continue
    if (foreign && at - start < SAMPLE_BYTES) kept.push(...bytes.subarray(start, at), 10)
    start = at + 1
    foreign = false
  }
  return Uint8Array.from(kept)
}

function foreignCells(text: string): string[] {
  const cells = text.split(/[\n,;\t|"]+/).filter((cell) => BEYOND_ASCII.test(cell))
  const excerpt = (cell: string): string =>
    clipText(cell.slice(Math.max(0, cell.search(BEYOND_ASCII) - 25)).trim(), 40)
  return [...new Set(cells.map(excerpt))]
}

/** How a file's own words look in each encoding, for the teacher to pick from. No two look alike. */
export function spellingsOf(bytes: Uint8Array): Spelling[] {
  const lines = foreignLines(bytes)
  const readings: { encoding: string; label: string; cells: string[] }[] = []
  for (const [encoding, label] of Object.entries(OLDER_ENCODINGS)) {
    const text = decodeText(lines, encoding)
    const cells = NO_LETTER.test(text) ? [] : foreignCells(text)
    const isNew = readings.every((other) => other.cells.join() !== cells.join())
    if (cells.length > 0 && isNew) readings.push({ encoding, label, cells })
  }
  return readings.map(({ cells, ...spelling }, index) => {
    // Related encodings agree on most letters, so each shows the cells that set it apart.
    const telling = readings
      .slice(0, index)
      .filter((other) => cells.slice(0, SAMPLES).every((cell, at) => cell === other.cells[at]))
      .flatMap((other) => cells.find((cell, at) => cell !== other.cells[at]) ?? [])
    return { ...spelling, samples: [...new Set([...telling, ...cells])].slice(0, SAMPLES) }
  })
}
