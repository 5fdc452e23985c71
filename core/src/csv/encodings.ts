import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'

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
  /** The first few cells that have a letter beyond ASCII. */
  samples: string[]
}

const SAMPLE_BYTES = 32_000

/** How a file's own words look in each encoding, for the teacher to pick from. No two look alike. */
export function spellingsOf(bytes: Uint8Array): Spelling[] {
  const spellings = Object.entries(OLDER_ENCODINGS).map(([encoding, label]) => {
    const cells = decodeText(bytes.subarray(0, SAMPLE_BYTES), encoding).split(/[\r\n,;\t|"]+/)
    const foreign = [
      ...new Set(
        cells.filter((cell) => /[^\0-\x7f]/.test(cell)).map((cell) => cell.trim().slice(0, 40)),
      ),
    ]
    return { encoding, label, foreign }
  })
  const seen = new Set<string>()
  return spellings.flatMap(({ foreign, ...spelling }) => {
    const look = foreign.join()
    if (seen.has(look) || foreign.slice(0, 3).join().includes(UNDECODED)) return []
    seen.add(look)
    return { ...spelling, samples: foreign.slice(0, 3) }
  })
}
