import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { MarksEditor } from '../../marks/MarksEditor'
import type { ScreenProps } from '../../navigation/routes'
import { takesMarks } from '../../results/teamModel'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

export function MarksScreen({ route }: ScreenProps<'Marks'>): ReactNode {
  const query = useRead('getReport', [route.params.periodId])
  return (
    <Screen title="Marks">
      <Loaded query={query}>
        {(report) =>
          takesMarks(report) ? (
            <MarksEditor report={report} />
          ) : (
            <Page centred>
              <Message
                icon="people-outline"
                title="No teams to mark"
                text="Marks belong to a period in which students rate their own team, once it has started."
              />
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
