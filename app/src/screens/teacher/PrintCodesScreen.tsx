import { plural, shownName } from '@classround/core'
import type { ReactNode } from 'react'
import { joinAddress } from '../../api/joinAddress'
import { useSession } from '../../api/SessionProvider'
import { useRead } from '../../api/useRead'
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
  const { api } = useSession()
  const className = useRead('getClass', [classId]).data?.name ?? ''
  return (
    <Screen title="Print codes">
      <Loaded query={useRead('listStudents', [classId])}>
        {(roster) => {
          const students = roster.filter(
            ({ id, codeActive }) => codeActive && id === (studentId ?? id),
          )
          const html = async (): Promise<string> => {
            const [{ name }, site] = await Promise.all([api.getClass(classId), api.site()])
            return codeCards(name, students, joinAddress(site))
          }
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
