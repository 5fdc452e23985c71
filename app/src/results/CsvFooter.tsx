import {
  CSV_LAYOUTS,
  hasMarks,
  reportCsv,
  rowsByStudent,
  safeFileName,
  type CsvLayout,
  type Report,
} from '@classround/core'
import type { ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { shareCsv } from '../device/output'
import { usePreference } from '../storage/usePreference'
import { dayStamp } from '../time/wording'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { useTask } from '../ui/useTask'
import { byTeams } from './teamModel'
import { MARKS_FOLLOW, namesText } from './teamWording'

const LAYOUTS: Record<CsvLayout, { title: string; meta: string }> = {
  standard: { title: 'Standard', meta: 'Every figure, separated by commas: 3.50' },
  semicolon: { title: 'Semicolons', meta: 'For spreadsheets that use a decimal comma: 3,50' },
  gradebook: { title: 'Gradebook', meta: 'Name, ID and total, to import into Canvas or Moodle' },
}

const FOR_TEAMS: Record<CsvLayout, string> = {
  standard: 'Every figure, then team, factor and mark, separated by commas: 3.50',
  semicolon: 'The same, for spreadsheets that use a decimal comma: 3,50',
  gradebook: 'Name, ID and mark, to import into Canvas or Moodle. Totals, until there is a mark.',
}

/** What a team period's gradebook file lacks. */
function missingMarks({ rows, period }: Report): string | false {
  if (!period.revealed) return MARKS_FOLLOW
  if (!hasMarks(rows)) return 'There are no marks yet, so this file has weighted totals.'
  const unmarked = rows.filter(({ mark }) => mark === null)
  return unmarked.length > 0 && `No mark for ${namesText(unmarked)}: left empty in this file.`
}

export const reportNameParts = ({ className, period }: Report): string[] => [
  className,
  period.title,
  dayStamp(Date.now()),
]

export function CsvFooter({ report }: { report: Report }): ReactNode {
  const sheet = useSheet()
  const [layout, setLayout] = usePreference('csv-layout', CSV_LAYOUTS)
  const readNow = useReadNow()
  const { start, error, isPending } = useTask(async () => {
    const fresh = await readNow('getReport', report.period.id)
    await shareCsv(safeFileName(reportNameParts(fresh), 'csv'), reportCsv(fresh, layout))
  })
  const choose = (): void =>
    sheet.menu(
      'CSV layout',
      CSV_LAYOUTS.map((value) => ({
        ...LAYOUTS[value],
        ...(byTeams(report) && { meta: FOR_TEAMS[value] }),
        chosen: value === layout,
        onPress: () => setLayout(value),
      })),
    )
  const missingIds =
    layout === 'gradebook' && rowsByStudent(report.rows).some((row) => !row.externalId)
  const lacking = layout === 'gradebook' && byTeams(report) && missingMarks(report)
  return (
    <>
      {error && (
        <Notice kind="danger" text={error.message} action={{ label: 'Retry', onPress: start }} />
      )}
      {lacking && <Notice kind="warning" text={lacking} />}
      {missingIds && (
        <Notice text="Some students have no ID. Add them on the class page, or match them by hand when you import." />
      )}
      <Line wrap>
        <Button grow label="Download CSV" busy={isPending && 'Preparing…'} onPress={start} />
        <Button
          kind="outline"
          icon="options-outline"
          label={LAYOUTS[layout].title}
          spoken={`CSV layout: ${LAYOUTS[layout].title}`}
          onPress={choose}
        />
      </Line>
    </>
  )
}
