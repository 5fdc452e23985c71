import { scalePoints, scaleRange, textAt, weightShares, type RubricView } from '@classround/core'
import { markup, printDocument, type Html } from '../printing/html'

/** A grid up to this many points; past it the columns would be too narrow to read. */
const WIDEST_GRID = 6

export function rubricHandout(rubric: RubricView): string {
  const points = scalePoints(rubric)
  const shares = weightShares(rubric.criteria.map(({ weight }) => weight))
  const pointName = (point: number): string =>
    `${point} ${textAt(rubric, rubric.scaleLabels, point)}`
  const grid = points.length <= WIDEST_GRID
  const levelCells = (levels: string[] | null): Html[] =>
    grid
      ? points.map((point) => markup`<td class="typed">${textAt(rubric, levels, point)}</td>`)
      : [
          markup`<td>${points.map((point) => markup`<p class="typed"><b>${pointName(point)}</b> ${textAt(rubric, levels, point)}</p>`)}</td>`,
        ]
  return printDocument(
    rubric.name,
    markup`<h1>${rubric.name}</h1>
      <p class="muted">Each criterion is scored ${scaleRange(rubric)}.</p>
      <table>
        <thead><tr><th style="width: 24%">Criterion</th>${(grid ? points.map(pointName) : ['Scores']).map((name) => markup`<th>${name}</th>`)}</tr></thead>
        ${rubric.criteria.map(
          ({ title, description, levels }, index) => markup`<tr>
            <td><b>${title}</b> (${shares[index]}%)<p class="muted typed">${description}</p></td>${levelCells(levels)}
          </tr>`,
        )}
      </table>`,
    'table { table-layout: fixed; font-size: 9.5pt }',
  )
}
