import type { CsvRecord } from '../../csv/parse'

const isRule = (line: string): boolean =>
  line.includes('|') && line.includes('-') && /^[\s|:-]+$/.test(line)

const plain = (cell: string): string =>
  cell
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/\*\*|__/g, '')
    .trim()
    .replace(/^([*_])([^*_]+)\1$/, '$2')

function cellsOf(line: string): string[] {
  const cells = line
    .trim()
    .replace(/\\\|/g, '\0')
    .replace(/^\||\|$/g, '')
    .split('|')
  return cells.map((cell) => cell && plain(cell.replace(/\0/g, '|')))
}

/** The rows of a Markdown table and the headings over it, if the text has one. Prose is no row. */
export function markdownRows(text: string, most: number): CsvRecord[] | undefined {
  const lines = text.split(/\r\n?|\n/)
  const rule = lines.findIndex(isRule)
  if (rule < 1) return undefined
  const rows: CsvRecord[] = []
  for (let index = 0; index < lines.length && rows.length <= most; index++) {
    const line = lines[index]!
    const wanted = line.includes('|') ? !isRule(line) : index < rule && line.startsWith('#')
    if (wanted) rows.push({ line: index + 1, cells: cellsOf(line.replace(/^#+ (?!\|)/, '')) })
  }
  return rows
}
