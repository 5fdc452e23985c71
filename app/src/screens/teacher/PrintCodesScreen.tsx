import { linksCsv, plural, safeFileName, shownName, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead, useReadNow } from '../../api/useRead'
import { CARDS_PER_PAGE, codeCards } from '../../classes/codeCards'
import type { Joining } from '../../classes/joining'
import { useJoining, useJoiningNow } from '../../classes/useJoining'
import { shareCsv } from '../../device/output'
import type { ScreenProps } from '../../navigation/routes'
import { PrintButtons, type PrintButtonsProps } from '../../printing/PrintButtons'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

interface Batch {
  className: string
  roster: Student[]
  students: Student[]
  joining: Joining
}

export function PrintCodesScreen({
  route: {
    params: { classId, studentId },
  },
}: ScreenProps<'PrintCodes'>): ReactNode {
  const className = useRead('getClass', [classId]).data?.name ?? ''
  const warning = useJoining()?.warning
  const joiningNow = useJoiningNow()
  const readNow = useReadNow()
  const sheet = useSheet()
  const withCards = (roster: Student[]): Student[] =>
    roster.filter(({ id, codeActive }) => codeActive && id === (studentId ?? id))

  async function readBatch(): Promise<Batch> {
    const [{ name }, roster, joining] = await Promise.all([
      readNow('getClass', classId),
      readNow('listStudents', classId),
      joiningNow(),
    ])
    const students = withCards(roster)
    if (students.length === 0) throw new Error('There is no active code to hand out.')
    return { className: name, roster, students, joining }
  }
  const html: PrintButtonsProps['html'] = async (_, paper) => {
    const batch = await readBatch()
    return codeCards(batch.students, { ...batch, ...paper })
  }
  const offerLinks = (): void =>
    sheet.confirm({
      title: 'Export codes and links?',
      body: "This file signs its holder in as anyone in the class. It has each student's name, ID, code and link, for your own mail merge. Delete it afterwards.",
      label: 'Download CSV',
      async run() {
        const { students, joining } = await readBatch()
        await shareCsv(
          safeFileName([className, 'links'], 'csv'),
          linksCsv(students.map((one) => ({ ...one, joinLink: joining.linkOf(one) }))),
        )
      },
    })

  return (
    <Screen title="Print codes">
      <Loaded query={useRead('listStudents', [classId])}>
        {(roster) => {
          const students = withCards(roster)
          return students[0] ? (
            <Page
              centred
              footer={
                <PrintButtons
                  nameParts={[className, 'codes']}
                  html={html}
                  handedOut={students.length > CARDS_PER_PAGE}
                />
              }
            >
              {warning && <Notice kind="warning" text={warning} />}
              <Message
                icon="cut-outline"
                title={
                  studentId
                    ? `A card for ${shownName(students[0])}`
                    : `${plural(students.length, 'card')} to cut out`
                }
                text="Each has the student's name, their code and a QR code that signs them in. Disabled codes are left out."
              />
              {!studentId && (
                <Button
                  kind="bare"
                  icon="link-outline"
                  label="Export links instead"
                  onPress={offerLinks}
                />
              )}
            </Page>
          ) : (
            <Page centred>
              <Message
                icon="key-outline"
                title="No active codes"
                text="Add students, or enable their codes, and come back."
              />
            </Page>
          )
        }}
      </Loaded>
    </Screen>
  )
}
