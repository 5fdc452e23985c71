export interface TileGroup<T> {
  key: string
  items: T[]
}

export interface TileLayout<T> {
  /** Each line of the page holds up to `perLine` groups, and each group is `span` tiles wide. */
  lines: TileGroup<T>[][]
  perLine: number
  span: number
}

export const inRowsOf = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  )

/** Groups stand side by side as columns, and share out any width that is left over. */
export function layOutGroups<T>(groups: TileGroup<T>[], columns: number): TileLayout<T> {
  const perLine = Math.max(1, Math.min(groups.length, columns))
  return { lines: inRowsOf(groups, perLine), perLine, span: Math.floor(columns / perLine) }
}

/** A line for each row, so that a long list is drawn a few rows at a time. */
export const layOutItems = <T>(items: T[], columns: number): TileLayout<T> => ({
  lines: inRowsOf(items, columns).map((row, index) => [{ key: `${index}`, items: row }]),
  perLine: 1,
  span: columns,
})
