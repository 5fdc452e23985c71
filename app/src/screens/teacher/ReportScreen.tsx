import type { Report } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { printWarning } from '../../comments/wording'
import type { ScreenProps } from '../../navigation/routes'
import { PrintButtons, type PrintButtonsProps } from '../../printing/PrintButtons'
import { classReportSheet } from '../../results/classReportSheet'
import { readSheets } from '../../results/readSheets'
import { studentSheets } from '../../results/studentSheets'
import { ClassReport } from '../../results/ClassReport'
import { reportNameParts } from '../../results/CsvFooter'
import { IconButton } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

function PrintMenuButton({ report }: { report: Report }): ReactNode {
  const { id } = report.period
  const sheet = useSheet()
  const offer = (title: string, meta: string, print: Omit<PrintButtonsProps, 'nameParts'>) => ({
    title,
    meta,
    onPress: () =>
      sheet.show(title, <PrintButtons nameParts={reportNameParts(report)} {...print} />),
  })
  const open = (): void =>
    sheet.menu('Print or share as PDF', [
      offer('Class report', 'The summary and the table', {
        html: async (readNow) => classReportSheet(await readNow('getReport', id)),
      }),
      offer('All student sheets', 'Each student on pages of their own', {
        handedOut: true,
        warning: printWarning(report.period),
        async html(readNow, paper, onProgress) {
          const fresh = await readNow('getReport', id)
          return studentSheets(fresh, await readSheets(readNow, fresh, onProgress), paper)
        },
      }),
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
