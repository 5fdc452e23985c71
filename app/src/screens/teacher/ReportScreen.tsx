import type { Report } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead, type ReadNow } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { PrintButtons } from '../../printing/PrintButtons'
import { classReportSheet, studentSheets } from '../../results/reportSheets'
import { ClassReport } from '../../results/ClassReport'
import { reportNameParts } from '../../results/CsvFooter'
import { IconButton } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

function PrintMenuButton({ report }: { report: Report }): ReactNode {
  const { id } = report.period
  const sheet = useSheet()
  const offer = (title: string, meta: string, html: (readNow: ReadNow) => Promise<string>) => ({
    title,
    meta,
    onPress: () =>
      sheet.show(title, <PrintButtons nameParts={reportNameParts(report)} html={html} />),
  })
  const open = (): void =>
    sheet.menu('Print or share as PDF', [
      offer('Class report', 'The summary and the table', async (readNow) =>
        classReportSheet(await readNow('getReport', id)),
      ),
      offer('All student sheets', 'Each student on a page of their own', async (readNow) =>
        studentSheets(await readNow('getReport', id), await readNow('getSheets', id, {})),
      ),
    ])
  return <IconButton icon="print-outline" label="Print or share as PDF" onPress={open} />
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const query = useRead('getReport', [route.params.periodId])
  return (
    <Screen
      wide
      title="Report"
      actions={query.data?.period.revealed && <PrintMenuButton report={query.data} />}
    >
      <Loaded query={query}>{(report) => <ClassReport report={report} />}</Loaded>
    </Screen>
  )
}
