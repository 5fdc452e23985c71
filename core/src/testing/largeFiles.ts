// Files at the size limit that are hard on a reader. The tests read them, and the benchmark times them.
import fc from 'fast-check'
import { LIMITS } from '../limits'

/** A file's start, and what is repeated to fill the rest. */
export type Shape = [start: string, repeated: string]

const piece = fc.constantFrom(
  ...'name|id|surname|first|team|role|Student|Teachers|Total|Ines Vale|1. |41|a@b.org'.split('|'),
  ...',,;\t"\n\n\r é@()#',
)

export const rosterText = (maxLength: number): fc.Arbitrary<string> =>
  fc.array(piece, { maxLength, size: 'max' }).map((all) => all.join(''))

export const ROSTER_SHAPES: Shape[] = [
  ['name,id,email\n', 'Hélène Brun,41,helene@example.org\n'],
  ['', 'Vale, Ines\n'],
  ['', 'Oy, B\t41\n'],
  ['name\n', 'Total: 1\n'],
  ['name,id\n', 'name,id\n'],
  ['name\n', ','],
  ['name\nInes\n', `${','.repeat(1500)}\n`],
  ['name\nInes,', 'a,'],
  ['name\n', 'a@'],
  ['name\n', ' '],
  ...fc.sample(fc.tuple(rosterText(8), rosterText(8)), { seed: 20270106, numRuns: 12 }),
]

/** Canvas's template with two rubrics, so that the reader has to ask. */
export const CANVAS = `Rubric Name,Criteria Name,Criteria Description${',Rating Name,Rating Description,Rating Points'.repeat(2)}
Essay,Ideas,,Full,Rich,50,Most,Sound,36,Some,Thin,20,None,Absent,0
Essay,Style,,Yes,Clear,9,No,Muddled,0
Talk,Voice,,Loud,,2,Soft,,1`

const RUBRIC_STARTS = ['', 'Criteria,1,2\nA', `${CANVAS}\n`]
const RANGES = `${'1 - '.repeat(25)}x,`.repeat(19) + '\n'

export const RUBRIC_SHAPES: Shape[] = RUBRIC_STARTS.flatMap((start) =>
  [',', ' ', '1 ', '|', '\n', 'a,b,c\n', '|-|\n', '(', RANGES].map((unit): Shape => [start, unit]),
)

export function filledText([start, repeated]: Shape, bytes: number = LIMITS.fileBytes): string {
  const room = bytes - Buffer.byteLength(start)
  return start + repeated.repeat(repeated ? room / Buffer.byteLength(repeated) : 0)
}
