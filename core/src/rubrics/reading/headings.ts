import { headingKey } from '../../csv/readTable'
import { foldText } from '../../text'

/** Longer text is never a heading, which also bounds the work of the patterns here. */
const LONGEST = 120

export const keyOf = (cell = ''): string => headingKey(cell.slice(0, LONGEST))

const keyed =
  (pattern: RegExp) =>
  (cell?: string): boolean =>
    pattern.test(keyOf(cell))

export const headsCriteria = keyed(
  /^(assessment|success)?([ck]riteri\p{L}{0,3}|criteres?)(name)?$/u,
)
export const headsTitles = (cell?: string): boolean =>
  headsCriteria(cell) || /^(title|categor(y|ies)|aspects?|skills?|dimensions?)$/.test(keyOf(cell))
export const headsDescriptions = keyed(/^(criteri(a|on))?(descri|beschreibung|omschrijving)/)
export const headsWeights = keyed(/^(%?weight|gewicht|weging|poids|pondera|peso|%$|percent)/)
export const headsPoints = keyed(/^(points?|pts|scores?|marks?|levels?|ratings?)$/)
/** A column to fill in while marking, or one that says more about a criterion. */
export const headsAside = keyed(
  /^(my|your|teacher|student|self|peer|max|maximum|total)?(notes?|comments?|remarks?|feedback|evidence|examples?|standards?|outcomes?|scores?|points?|pts|marks?|grade|total|id|code)(earned|possible|awarded)?[\d/]*$/,
)

const NUMBER = String.raw`\d+(?:[.,]\d+)?`
const UNIT = String.raw`%|\+|(?:points?|pts?|marks?|stars?|punkte?|punten|puntos?)\b\.?`
const WORD = String.raw`(?:(?:level|score|band|niveau|nivel|stufe) ?)?`
/** "4", "Level 4", "4 pts" or a range, of which the last number counts. */
const value = (sign: string): string =>
  `${WORD}(?:${NUMBER} ?%? ?(?:[-–]|to) ?)?(?<points>${sign}${NUMBER})(?: ?(?:${UNIT}))?`
const FORMS = [
  String.raw`[(\[]?${value('-?')}[)\]]?(?:[ =:.,)–—-]+(?<label>.*)|(?<bracketed>\(.*))?`,
  String.raw`(?<label>.*?) ?[(\[] ?${value('-?')} ?[)\]]`,
  String.raw`(?<label>.*?)[ =:,–—-]+${value('')}`,
].map((form) => new RegExp(`^${form}$`, 'i'))

/** "Excellent (4)", "4 (Excellent)", "2 Fully" and the like. Words alone have no points. */
export function readLevelHeading(cell = ''): { points?: number; label: string } {
  // The export's own form, whose label is taken as it stands.
  const own = /^(\d+) = (.*)$/s.exec(cell)
  if (own) return { points: Number(own[1]), label: own[2]! }
  if (cell.length > LONGEST || !/\p{Nd}/u.test(cell)) return { label: cell }
  // East Asian keyboards type full-width digits and brackets.
  const heading = cell.normalize('NFKC').replace(/\s+/g, ' ')
  const found = FORMS.map((form) => form.exec(heading)).find(Boolean)?.groups
  if (!found) return { label: cell }
  return {
    points: Number(found.points!.replace(',', '.')),
    label: (found.label ?? found.bracketed ?? '').replace(/^\(([^()]*)\)$/, '$1'),
  }
}

export const isNumbered = (cell?: string): boolean => readLevelHeading(cell).points !== undefined

/** Points and nothing else, such as "4", "40%" or "3 pts". */
export const isFigure = (cell: string): boolean =>
  isNumbered(cell) && readLevelHeading(cell).label === ''

const opening =
  (pattern: RegExp) =>
  (label: string): boolean =>
    label.length < 30 && pattern.test(foldText(label))

// These only recognise a header and raise a doubt. They never decide which end is best.
export const soundsBest = opening(
  /^(excellent|outstanding|exemplary|exceed|advanced|best|always|sehr gut|uitstekend|excelente)/,
)
export const soundsWorst = opening(
  /^(poor|beginning|weak|unsatisfactory|inadequate|needs|below|worst|never|ungenugend|mangelhaft)/,
)
const soundsMiddling = opening(
  /^(good|fair|proficient|developing|emerging|satisfactory|meets|approaching|sometimes|often)/,
)
export const soundsLikeLevel = (label: string): boolean =>
  soundsBest(label) || soundsWorst(label) || soundsMiddling(label)
