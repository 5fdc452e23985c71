import { foldText } from '../text'
import { remembering } from './remembering'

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

const needsCapital = (part: string): boolean =>
  EVERYDAY.has(part) || (part.length === 2 && part < '{')

const capitalised = (text: string, part: string): boolean =>
  new RegExp(
    `[^.!?\\s]\\s*(?<!\\p{L})${part[0]!.toUpperCase()}${part.slice(1)}(?!\\p{L})`,
    'u',
  ).test(text)

/** Makes checks for any part of these people's names, other than the parts that `except` share. */
export function mentionFinder(
  names: string[],
): (except: string[]) => (text: string, words: string[]) => boolean {
  const parts = new Set(names.flatMap(partsOf))
  const unspaced = [...parts].filter((part) => UNSPACED.test(part))
  // A class repeats its words, so each is taken apart once.
  const partsIn = remembering((word) => [
    ...unspaced.filter((part) => word.includes(part)),
    ...word.split(NOT_A_LETTER).filter((part) => parts.has(part)),
  ])
  return (except) => {
    const allowed = new Set(except.flatMap(partsOf))
    return (text, words) =>
      words.some((word) =>
        partsIn(word).some(
          (part) => !allowed.has(part) && (!needsCapital(part) || capitalised(text, part)),
        ),
      )
  }
}
