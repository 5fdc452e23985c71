import { foldText } from '../text'

/** Names that are also everyday words. They count only with a capital, in mid-sentence. */
const EVERYDAY = new Set(
  (
    'will may mark grace hope rose joy faith bill art max pat ray sue rob drew chase summer april june ' +
    'august dawn sky sunny best good well long young king white black brown green park hall read page ' +
    'price field wood stone bell cook love day low rich sharp strong bright lead can han van von der ' +
    'den del the and her his not one you too per student'
  ).split(' '),
)
const NOT_A_LETTER = /[^\p{L}\p{M}]+/u
/** Scripts that put no spaces between words. */
const UNSPACED =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u

const partsOf = (name: string): string[] =>
  foldText(name)
    .split(NOT_A_LETTER)
    .filter((part) => part.length >= 2)

/** Makes a check for any part of these people's names, other than the parts that `except` share. */
export function mentionFinder(
  names: string[],
  except: string[],
): (text: string, folded: string) => boolean {
  const allowed = new Set(except.flatMap(partsOf))
  const parts = new Set(names.flatMap(partsOf).filter((part) => !allowed.has(part)))
  const unspaced = [...parts].filter((part) => UNSPACED.test(part))
  const needsCapital = (part: string): boolean =>
    EVERYDAY.has(part) || (part.length === 2 && part < '{')
  const capitalised = (text: string, part: string): boolean =>
    new RegExp(
      `[^.!?\\s]\\s*(?<!\\p{L})${part[0]!.toUpperCase()}${part.slice(1)}(?!\\p{L})`,
      'u',
    ).test(text)
  return (text, folded) =>
    unspaced.some((part) => folded.includes(part)) ||
    folded
      .split(NOT_A_LETTER)
      .some((word) => parts.has(word) && (!needsCapital(word) || capitalised(text, word)))
}
