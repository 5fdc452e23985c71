import type { RecordEntry, StudentSheet } from '@classround/core'

export const historyOf = (record: RecordEntry[]): StudentSheet['history'] =>
  record.map(({ rubric: { scaleMin, scaleMax }, ...entry }) => ({ ...entry, scaleMin, scaleMax }))

export const entryDetails = ({ releasedAt, given, assigned, presentedAs }: RecordEntry): string =>
  [
    `Released ${new Date(releasedAt).toLocaleDateString(undefined, { dateStyle: 'medium' })}`,
    presentedAs && `presented with ${presentedAs}`,
    assigned > 0 && `gave ${given} of ${assigned} ratings`,
  ]
    .filter(Boolean)
    .join(' · ')
