import { LIMITS } from '../../limits'
import { sum } from '../../results/decimal'
import { readDecimal } from '../weights'
import { sampleOf, type Inquiry, type Outline } from './outline'

const rounded = (weight: number): number => Math.round(weight * 100) / 100

/** "40%", "x2" and a spreadsheet's "33.3333". NaN where it is unclear, for the editor to mark. */
function readWeight(cell: string): number {
  const figure = cell
    .slice(0, 40)
    .replace(/^[x×]|(%|[x×]|pts?|points?)$/gi, '')
    .trim()
  const long = cell.endsWith('%') ? /^\d+[.,]\d+$/ : /^(0[.,]\d+|\d+[.,]\d{4,})$/
  return long.test(figure) ? rounded(Number(figure.replace(',', '.'))) : readDecimal(figure)
}

function blankWeight({ entries, percentages }: Outline, inquiry: Inquiry): number {
  const blank = entries.filter(({ weight }) => !weight)
  const given = entries.flatMap(({ weight }) => (weight ? readWeight(weight) : []))
  const marked = percentages || entries.some(({ weight }) => weight.endsWith('%'))
  // A spreadsheet can save 40% as 40 or as 0.4.
  const fractions = !marked && given.every((weight) => weight < 1)
  const shares = marked || fractions || given.some((weight) => weight >= 10)
  if (blank.length === 0 || !shares) return 1
  const rest = rounded(((fractions ? 1 : 100) - sum(given)) / blank.length)
  const answer = inquiry.ask({
    id: 'weight',
    text: `What weight should this have, since the others look like percentages? ${sampleOf(blank.map(({ title }) => title))}`,
    options: [
      ...(rest > 0
        ? [
            {
              value: 'rest',
              label: `What is left: ${rest}${fractions ? '' : '%'}${blank.length > 1 ? ' each' : ''}`,
            },
          ]
        : []),
      { value: 'later', label: 'I will type it in the editor' },
    ],
  })
  return answer === 'rest' ? rest : NaN
}

/** The file's own weights; failing those, the top points of an uneven rubric; failing those, 1. */
export function entryWeights(
  outline: Outline,
  tops: number[] | undefined,
  inquiry: Inquiry,
): number[] {
  const { entries } = outline
  if (entries.some(({ weight }) => weight)) {
    const blank = blankWeight(outline, inquiry)
    return entries.map(({ weight }) => (weight ? readWeight(weight) : blank))
  }
  if (!tops) return entries.map(() => 1)
  inquiry.notes.push("Each criterion's top points set its weight.")
  const shrink = Math.max(1, ...tops.map((top) => top / LIMITS.weight || 0))
  return tops.map((top) => rounded(top / shrink))
}
