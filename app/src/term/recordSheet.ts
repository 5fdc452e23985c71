import type { RecordEntry } from '@classround/core'
import { paragraph, printHandouts, together } from '../printing/pages'
import { outcomeBlocks, trendBlocks } from '../results/outcomeBlocks'
import { entryDetails, historyOf } from './record'

/** One document for a parent. Like a student's sheet, it has no figure of the class or a team. */
export function recordSheet(name: string, className: string, record: RecordEntry[]): string {
  const periods = record.flatMap((entry) => {
    const [first, ...rest] = outcomeBlocks(entry, entry, entry)
    const title = [...paragraph('section', entry.title), ...paragraph('note', entryDetails(entry))]
    return [together(...title, first!), ...rest]
  })
  const blocks = [...trendBlocks(historyOf(record)), ...periods]
  return printHandouts(`${name} record`, [
    { name, caption: `${className} · peer evaluation record`, blocks },
  ])
}
