import { shownName, twoPlaces } from '@classround/core'
import type { ReactNode } from 'react'
import { UNCACHED, useRead, type ReadNow } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { PrintButtons } from '../../printing/PrintButtons'
import { OutcomeCards } from '../../results/OutcomeCards'
import { TrendCard } from '../../results/TrendCard'
import { entryDetails, historyOf } from '../../term/record'
import { recordSheet } from '../../term/recordSheet'
import { Button } from '../../ui/Button'
import { Disclosure } from '../../ui/Disclosure'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

export function StudentRecordScreen({ route }: ScreenProps<'StudentRecord'>): ReactNode {
  const { classId, studentId } = route.params
  const student = useRead('getStudent', [studentId]).data
  const name = student ? shownName(student) : 'Student'
  const sheet = useSheet()
  async function html(readNow: ReadNow): Promise<string> {
    const [fresh, schoolClass, record] = await Promise.all([
      readNow('getStudent', studentId),
      readNow('getClass', classId),
      readNow('getRecord', studentId),
    ])
    return recordSheet(shownName(fresh), schoolClass.name, record)
  }
  const print = (): void =>
    sheet.show(`Record of ${name}`, <PrintButtons nameParts={[name, 'record']} html={html} />)
  return (
    <Screen title={name}>
      <Loaded query={useRead('getRecord', [studentId], UNCACHED)}>
        {(record) =>
          record.length === 0 ? (
            <Page centred>
              <Message
                icon="ribbon-outline"
                title="No results yet"
                text="Each period that you release with a result for this student appears here."
              />
            </Page>
          ) : (
            <Page
              footer={<Button icon="print-outline" label="Print this record" onPress={print} />}
            >
              {record.length > 1 && <TrendCard history={historyOf(record)} />}
              {[...record].reverse().map((entry, index) => (
                <Disclosure
                  key={entry.periodId}
                  title={`${entry.title}: ${entry.weightedTotal === null ? 'withheld' : twoPlaces(entry.weightedTotal)}`}
                  summary={entryDetails(entry)}
                  startOpen={index === 0}
                >
                  <OutcomeCards {...entry} outcome={entry} />
                </Disclosure>
              ))}
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
