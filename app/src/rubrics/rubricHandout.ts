import { scalePoints, scaleRange, textAt, weightShares, type RubricView } from '@classround/core'
import { markup, printDocument, type Html } from '../printing/html'
import { keepsWordsWhole } from '../printing/lines'

/** In points: the narrowest page's width, a cell's padding, and an em, with room for bold. */
const [PAGE, PADDING, EM] = [488, 8, 9.5]
const CRITERION_SHARE = 0.24
/** Past this many points, a grid's columns would be too narrow to read. */
const WIDEST_GRID = 6

const STYLE = `
  table { table-layout: fixed; font-size: 9pt }
  .criterion { margin-top: 8pt; padding-top: 6pt; border-top: 0.5pt solid; break-inside: avoid }
  .criterion h2 { margin: 0 }
  .scale span { display: inline-block; margin-right: 12pt }
`

/** A grid has level descriptions to hold, and room for each of their words. */
function suitsGrid(rubric: RubricView): boolean {
  const { criteria, scaleLabels } = rubric
  const columns = scalePoints(rubric).length
  const levels = criteria.flatMap((criterion) => criterion.levels ?? [])
  const fit = (texts: string[], share: number): boolean =>
    texts.every((text) => keepsWordsWhole(text, (PAGE * share - PADDING) / EM))
  return (
    columns <= WIDEST_GRID &&
    levels.some(Boolean) &&
    fit([...levels, ...(scaleLabels ?? [])], (1 - CRITERION_SHARE) / columns) &&
    fit(
      criteria.map(({ title, description }) => `${title} ${description ?? ''}`),
      CRITERION_SHARE,
    )
  )
}

const pointName = (rubric: RubricView, point: number): string =>
  `${point} ${textAt(rubric, rubric.scaleLabels, point)}`.trim()

function asGrid(rubric: RubricView, shares: number[]): Html {
  const points = scalePoints(rubric)
  return markup`<table>
    <thead><tr><th style="width: ${100 * CRITERION_SHARE}%">Criterion</th>${points.map((point) => markup`<th>${pointName(rubric, point)}</th>`)}</tr></thead>
    ${rubric.criteria.map(
      ({ title, description, levels }, index) => markup`<tr>
        <td><b>${title}</b> (${shares[index]}%)<p class="muted typed">${description}</p></td>
        ${points.map((point) => markup`<td class="typed">${textAt(rubric, levels, point)}</td>`)}
      </tr>`,
    )}
  </table>`
}

/** The scale's labels once, then each criterion with only the levels that it describes. */
function asList(rubric: RubricView, shares: number[]): Html {
  const having = (texts: string[] | null): number[] =>
    scalePoints(rubric).filter((point) => textAt(rubric, texts, point))
  return markup`<p class="scale">${having(rubric.scaleLabels).map((point) => markup`<span dir="auto"><b>${point}</b> ${textAt(rubric, rubric.scaleLabels, point)}</span>`)}</p>
    ${rubric.criteria.map(
      ({ title, description, levels }, index) => markup`<div class="criterion">
        <h2>${title} (${shares[index]}%)</h2><p class="muted typed">${description}</p>
        ${having(levels).map((point) => markup`<p class="typed"><b>${pointName(rubric, point)}:</b> ${textAt(rubric, levels, point)}</p>`)}
      </div>`,
    )}`
}

export function rubricHandout(rubric: RubricView): string {
  const shares = weightShares(rubric.criteria.map(({ weight }) => weight))
  return printDocument(
    rubric.name,
    markup`<h1>${rubric.name}</h1>
      <p class="muted">Each criterion is scored ${scaleRange(rubric)}.</p>
      ${(suitsGrid(rubric) ? asGrid : asList)(rubric, shares)}
      ${rubric.commentPrompt && markup`<h2>Your comment</h2><p>${rubric.commentPrompt}</p>`}`,
    STYLE,
  )
}
