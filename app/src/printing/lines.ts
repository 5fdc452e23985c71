// Nothing can measure text before it is printed on a phone, so these widths, in ems, are on the
// generous side for the widest fonts that devices fall back to. The first match counts.
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\u200b-\u200d]/u, 0],
  [/[\t ijlI.,']/, 0.33],
  [/[frt:;!()-]/, 0.43],
  [/[mwMW]/, 1],
  [/[a-z0-9à-åç-öø-ÿ]/, 0.65],
  [/[A-Z]/, 0.8],
  [/[\0-\u01c3\u0370-\u05ff\u2010-\u2027\u3000-\u9fff\uac00-\ud7a3\uff00-\uffef]/, 1.1],
  // Ligatures of whole phrases, long dashes, Javanese ornaments and cuneiform.
  [/[\ufdfd\u2e3a\u2e3b\ua9c1-\ua9c5\u{12000}-\u{1254f}]/u, 11],
]
/** Emoji, and the scripts of South and South-East Asia among others. */
const OTHER_WIDTH = 1.7

const known = new Map<string, number>()

function charWidth(char: string): number {
  if (!known.has(char))
    known.set(char, WIDTHS.find(([chars]) => chars.test(char))?.[1] ?? OTHER_WIDTH)
  return known.get(char)!
}

const PIECES = /[\n\u2028\u2029]|[^\n\u2028\u2029\t ?–—-]+[\t ?–—-]?|[\t ?–—-]/g
const BREAK = /[\n\u2028\u2029]/

/** Text cut where a line `ems` wide would wrap it, or sooner. Joined, the lines are the text. */
export function wrapLines(text: string, ems: number): string[] {
  const lines = ['']
  let used = 0
  const startLine = (): void => {
    lines.push('')
    used = 0
  }
  for (const piece of text.match(PIECES) ?? []) {
    if (BREAK.test(piece)) {
      lines[lines.length - 1] += piece
      startLine()
      continue
    }
    const chars = Array.from(piece)
    const width = chars.reduce((total, char) => total + charWidth(char), 0)
    if (used > 0 && used + width > ems) startLine()
    for (const char of chars) {
      if (used > 0 && used + charWidth(char) > ems) startLine()
      lines[lines.length - 1] += char
      used += charWidth(char)
    }
  }
  return lines
}

/** Whether a line `ems` wide has room for each word. Chinese and Japanese may break anywhere. */
export const keepsWordsWhole = (text: string, ems: number): boolean =>
  text.split(/[\s\u3000-\u9fff]+/).every((word) => wrapLines(word, ems).length === 1)
