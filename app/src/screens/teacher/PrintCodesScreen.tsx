import { plural, shownName, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { joinAddress } from '../../api/joinAddress'
import { useRead, type ReadNow } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { codeCards } from '../../classes/codeCards'
import { PrintButtons } from '../../printing/PrintButtons'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

export function PrintCodesScreen({
  route: {
    params: { classId, studentId },
  },
}: ScreenProps<'PrintCodes'>): ReactNode {
  const className = useRead('getClass', [classId]).data?.name ?? ''
  const withCards = (roster: Student[]): Student[] =>
    roster.filter(({ id, codeActive }) => codeActive && id === (studentId ?? id))
  async function html(readNow: ReadNow): Promise<string> {
    const [{ name }, roster, site] = await Promise.all([
      readNow('getClass', classId),
      readNow('listStudents', classId),
      readNow('site'),
    ])
    if (withCards(roster).length === 0) throw new Error('There is no active code to print.')
    return codeCards(name, withCards(roster), roster, joinAddress(site))
  }
  return (
    <Screen title="Print codes">
      <Loaded query={useRead('listStudents', [classId])}>
        {(roster) => {
          const students = withCards(roster)
          return students[0] ? (
            <Page centred footer={<PrintButtons nameParts={[className, 'codes']} html={html} />}>
              <Message
                icon="cut-outline"
                title={
                  studentId
                    ? `A card for ${shownName(students[0])}`
                    : `${plural(students.length, 'card')} to cut out`
                }
                text="Each has the class, the student's name, their code and the address to join. Disabled codes are left out."
              />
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
