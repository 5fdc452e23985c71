import type { Gradebook } from '../contract/term'
import { writeCsv } from '../csv/write'
import { shownName } from '../names'
import { meanOf, percentOf, twoPlaces } from './decimal'

type Row = Gradebook['rows'][number]

/** Totals on different scales cannot be averaged as they stand. */
export const hasMixedScales = ({ periods }: Pick<Gradebook, 'periods'>): boolean =>
  new Set(periods.map(({ scaleMin, scaleMax }) => `${scaleMin} ${scaleMax}`)).size > 1

/**
 * The mean of a student's totals, leaving out empty cells. With mixed scales, each total first
 * becomes a percentage of the way up its own scale, as in the trend.
 */
export function termAverages({ periods, rows }: Gradebook): Map<string, number | null> {
  const mixed = hasMixedScales({ periods })
  const averageOf = ({ totals }: Row): number | null => {
    const figures = periods.flatMap(({ id, scaleMin, scaleMax }) => {
      const total = totals[id] ?? null
      return total === null ? [] : mixed ? percentOf(total - scaleMin, scaleMax - scaleMin) : total
    })
    return figures.length > 0 ? meanOf(figures) : null
  }
  return new Map(rows.map((row) => [row.studentId, averageOf(row)]))
}

export const averageHeading = (gradebook: Gradebook): string =>
  hasMixedScales(gradebook) ? 'Average (% of scale)' : 'Average'

export function termCsv(gradebook: Gradebook, separator: ',' | ';' = ','): string {
  const { periods, rows } = gradebook
  const averages = termAverages(gradebook)
  const figure = (value: number | null | undefined): string =>
    typeof value === 'number' ? twoPlaces(value).replace('.', separator === ';' ? ',' : '.') : ''
  const withIds = rows.some(({ externalId }) => externalId)
  return writeCsv(
    [
      [
        'Name',
        ...(withIds ? ['Student ID'] : []),
        ...periods.map(({ title }) => title),
        averageHeading(gradebook),
      ],
      ...rows.map((row) => [
        row.externalId ? row.displayName : shownName(row),
        ...(withIds ? [row.externalId ?? ''] : []),
        ...periods.map(({ id }) => figure(row.totals[id])),
        figure(averages.get(row.studentId)),
      ]),
    ],
    separator,
  )
}
