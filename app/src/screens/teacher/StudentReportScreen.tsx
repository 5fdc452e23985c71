import { plural, shownName, summariseClass, type Report, type ReportRow } from '@classround/core'
import type { ReactNode } from 'react'
import { UNCACHED, useRead } from '../../api/useRead'
import { lacksComments, printWarning } from '../../comments/wording'
import type { ScreenProps } from '../../navigation/routes'
import { PrintButtons } from '../../printing/PrintButtons'
import { studentSheets } from '../../results/studentSheets'
import { MarkCard } from '../../results/MarkCard'
import { byTeams } from '../../results/teamModel'
import { OutcomeCards } from '../../results/OutcomeCards'
import { TrendCard } from '../../results/TrendCard'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

function StudentPage({ report, row }: { report: Report; row: ReportRow }): ReactNode {
  const { period, rubric } = report
  const sheet = useSheet()
  const student = { studentId: row.studentId }
  const query = useRead('getSheets', [period.id, student], UNCACHED)
  return (
    <Loaded query={query}>
      {(sheets) => {
        const print = (): void =>
          sheet.show(
            `Sheet for ${shownName(row)}`,
            <PrintButtons
              nameParts={[shownName(row), period.title]}
              warning={printWarning(period)}
              html={async (readNow) =>
                studentSheets(
                  await readNow('getReport', period.id),
                  await readNow('getSheets', period.id, student),
                  { oneSided: true },
                )
              }
            />,
          )
        return (
          <Page footer={<Button icon="print-outline" label="Print this sheet" onPress={print} />}>
            {byTeams(report) && <MarkCard report={report} row={row} />}
            {row.members && (
              <Notice
                icon="people-outline"
                text={`Presented by ${row.members.map(shownName).join(', ')}. Each of them sees this result as their own.`}
              />
            )}
            <OutcomeCards
              {...{ rubric, title: period.title, allowSelf: period.allowSelf }}
              outcome={row}
              summary={summariseClass(report)}
              comments={sheets[0]?.comments ?? []}
              noComments={
                lacksComments(period)
                  ? 'Comments appear here once you have reviewed them.'
                  : period.comments === 'off'
                    ? 'Comments were off for this period.'
                    : 'No approved comments.'
              }
            >
              <TrendCard history={sheets[0]?.history ?? []} />
            </OutcomeCards>
          </Page>
        )
      }}
    </Loaded>
  )
}

export function StudentReportScreen({
  route: { params },
}: ScreenProps<'StudentReport'>): ReactNode {
  const query = useRead('getReport', [params.periodId])
  const row = query.data?.rows.find(({ studentId }) => studentId === params.studentId)
  return (
    <Screen title={row ? shownName(row) : 'Student'}>
      <Loaded query={query}>
        {(report) =>
          row && report.period.revealed ? (
            <StudentPage report={report} row={row} />
          ) : (
            <Page centred>
              <Message
                icon="eye-off-outline"
                title="No scores to show"
                text={
                  row
                    ? `Rated by ${plural(row.evaluatorCount, 'classmate')}. Scores have not been shown for this period yet.`
                    : 'This student is not in this period.'
                }
              />
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
