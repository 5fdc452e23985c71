import {
  CSV_LAYOUTS,
  reportCsv,
  safeFileName,
  shownName,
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
import { Hint, Text } from '../ui/Text'
import { useTask } from '../ui/useTask'
import { csvGaps, IMPORT_STEPS, UPLOAD_AS_IS } from './csvNotes'
import { byTeams } from './teamModel'
import { namesText } from './teamWording'

const LAYOUTS: Record<CsvLayout, { title: string; meta: string }> = {
  standard: { title: 'Standard', meta: 'Every figure, separated by commas: 3.50' },
  semicolon: { title: 'Semicolons', meta: 'For spreadsheets that use a decimal comma: 3,50' },
  gradebook: { title: 'Gradebook', meta: 'Name, ID and total, to import into Canvas' },
  moodle: { title: 'Moodle', meta: `ID, name and total of those who have both. ${UPLOAD_AS_IS}` },
  participation: {
    title: 'Participation',
    meta: 'Evaluations given and assigned, for completion credit',
  },
}

const FOR_TEAMS: Partial<Record<CsvLayout, string>> = {
  standard: 'Every figure, then team, factor and mark, separated by commas: 3.50',
  semicolon: 'The same, for spreadsheets that use a decimal comma: 3,50',
  gradebook: 'Name, ID and mark, to import into Canvas. Totals, until there is a mark.',
  moodle: `ID, name and mark of those who have both. ${UPLOAD_AS_IS}`,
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
    const parts = [...reportNameParts(fresh), ...(layout === 'participation' ? [layout] : [])]
    await shareCsv(safeFileName(parts, 'csv'), reportCsv(fresh, layout))
  })
  const choose = (): void =>
    sheet.menu(
      'CSV layout',
      CSV_LAYOUTS.map((value) => ({
        ...LAYOUTS[value],
        meta: (byTeams(report) && FOR_TEAMS[value]) || LAYOUTS[value].meta,
        chosen: value === layout,
        onPress: () => setLayout(value),
      })),
    )
  const gaps = csvGaps(report, layout, namesText)
  const explain = (): void =>
    sheet.show(
      `The ${LAYOUTS[layout].title} file`,
      <>
        {csvGaps(report, layout, (rows) => rows.map(shownName).join('; ')).map((gap) => (
          <Text key={gap}>{gap}</Text>
        ))}
        <Hint>{IMPORT_STEPS[layout]}</Hint>
      </>,
    )
  return (
    <>
      {error && (
        <Notice kind="danger" text={error.message} action={{ label: 'Retry', onPress: start }} />
      )}
      {layout in IMPORT_STEPS && (
        <Notice
          tall
          kind={gaps.length > 0 ? 'warning' : 'info'}
          text={[...gaps, UPLOAD_AS_IS].join(' ')}
          action={{ label: 'Details', onPress: explain }}
        />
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
