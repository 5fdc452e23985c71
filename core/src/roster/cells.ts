import { teamName } from '../contract/classes'

/** Longer than anything that can be stored, so a clipped cell is still refused as too long. */
const LONGEST_CELL = 400
const EMAIL = /\S@[^\s@]+\.\S/
const WORD = /[<([]?[^\s<>()[\],;]+[>)\]]?/g
const LIST_MARK =
  /^(\(?\d{1,3}[.)、]\s*(?=\D|$)|\d{1,3} [-–] |[-*+–—]( \[.?\])?(\s|$)|[•·▪◦●○■‣☐\uf0b7]\s*)/
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/

export const tidy = (cell = ''): string =>
  cell &&
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    .replace(/[\s\u200b]+/g, ' ')
    .trim()

export const hasEmail = (text: string): boolean => text.includes('@') && EMAIL.test(text)

export const hasLetter = (text: string): boolean => /[\p{L}\ufffd]/u.test(text)

export const withoutListMark = (text: string): string => text.replace(LIST_MARK, '')

/** "Ines Vale <ines@example.org>" is Ines Vale. */
export const withoutEmails = (text: string): string =>
  hasEmail(text)
    ? tidy(text.replace(WORD, (word) => (word.includes('@') ? '' : word))).replace(
        /^[ ,;]+|[ ,;:–-]+$/g,
        '',
      )
    : text

/** Only what people's names are made of: no digits, and no signs but the usual ones. */
export const looksLikeName = (text: string): boolean =>
  /^[\p{L}\ufffd][\p{L}\p{M}\ufffd .,'’"()・·-]+$|^[\u3400-\u9fff]$/u.test(text) &&
  !looksLikeLogin(text)

export const looksLikeFullName = (text: string): boolean =>
  looksLikeName(text) && (/[ ,]/.test(text) || UNSPACED_SCRIPT.test(text))

export const looksLikeLogin = (text: string): boolean => /^[a-z\d]+([._][a-z\d]+)+$/.test(text)

/** True of more than half. */
export const most = <T>(items: T[], test: (item: T) => boolean): boolean =>
  items.filter(test).length * 2 > items.length

export const mostlyDistinct = (values: string[]): boolean =>
  new Set(values).size * 2 > values.length

/** A failed lookup, such as #N/A, is an empty cell. */
const valueIn = (cell?: string): string => tidy(cell).replace(FORMULA_ERROR, '')

/** Without what keeps its leading zeros in a spreadsheet: #0041, '0041 or ="0041". */
export function idIn(cell?: string): string | undefined {
  const id = valueIn(cell).replace(/^[#']|^="(.*)"$/, '$1')
  return id && !id.includes('@') ? id : undefined
}

/** A cell that cannot be a team's name, such as a long list of groups, costs no student their place. */
export function teamIn(cell?: string): string | undefined {
  const team = valueIn(cell)
  return (team && !hasEmail(team) && teamName.safeParse(team).data) || undefined
}
