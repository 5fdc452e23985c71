import { CSV_LAYOUTS, reportCsv, safeFileName, type CsvLayout, type Report } from '@classround/core'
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

const LAYOUTS: Record<CsvLayout, { title: string; meta: string }> = {
  standard: { title: 'Standard', meta: 'Every figure, separated by commas: 3.50' },
  semicolon: { title: 'Semicolons', meta: 'For spreadsheets that use a decimal comma: 3,50' },
  gradebook: { title: 'Gradebook', meta: 'Name, ID and total, to import into Canvas or Moodle' },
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
        chosen: value === layout,
        onPress: () => setLayout(value),
      })),
    )
  const missingIds = layout === 'gradebook' && report.rows.some((row) => !row.externalId)
  return (
    <>
      {error && (
        <Notice kind="danger" text={error.message} action={{ label: 'Retry', onPress: start }} />
      )}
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
