import { excerpt, sampleOf, type Inquiry } from './outline'

export interface Column {
  column: number
  heading: string
  /** One for each row under the header. */
  cells: string[]
}

const USES = {
  description: 'Add it to the descriptions',
  weight: 'It holds the weights',
  level: 'It is a level of the scale',
  omit: 'Leave it out',
}

type Use = keyof typeof USES

export function askAboutColumn(
  { column, heading, cells }: Column,
  also: Use[],
  inquiry: Inquiry,
): string | undefined {
  const sample = sampleOf(cells)
  const what = heading
    ? `What is the column "${excerpt(heading)}"?`
    : 'A column has no heading. A comma outside quotation marks can cause that. What is it?'
  return inquiry.ask({
    id: `column ${column}`,
    text: `${what} ${sample ? `It has: ${sample}` : 'It is empty.'}`,
    options: [...also, ...(sample ? (['description'] as const) : []), 'omit' as const].map(
      (value) => ({ value, label: USES[value] }),
    ),
  })
}

/** A row's description, followed by its cells in the columns that she added to it. */
export const describe = (description: string, added: Column[], row: number): string =>
  [
    description,
    ...added.map(
      ({ heading, cells }) => cells[row] && [heading, cells[row]].filter(Boolean).join(': '),
    ),
  ]
    .filter(Boolean)
    .join('\n')
