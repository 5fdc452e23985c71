import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { activeOf, hasTeams } from '../../teams/grouping'
import { TeamsEditor } from '../../teams/TeamsEditor'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

export function TeamsScreen({ route, navigation }: ScreenProps<'Teams'>): ReactNode {
  const { classId } = route.params
  const students = useRead('listStudents', [classId])
  const schoolClass = useRead('getClass', [classId]).data
  const openId = schoolClass?.openPeriod?.id
  const progress = useRead('getProgress', [openId ?? ''], { skip: !openId }).data
  const running =
    progress?.state === 'open' && progress.period.mode === 'teams' ? progress : undefined
  return (
    <Screen
      title="Teams"
      actions={
        hasTeams(students.data ?? []) && (
          <Button
            kind="bare"
            icon="easel-outline"
            label="Projector"
            onPress={() => navigation.navigate('TeamsProjector', { classId })}
          />
        )
      }
    >
      <Loaded query={students}>
        {(roster) =>
          activeOf(roster).length > 0 ? (
            <TeamsEditor {...{ classId, roster, running }} className={schoolClass?.name ?? ''} />
          ) : (
            <Page centred>
              <Message
                icon="people-outline"
                title="Nobody to put in teams"
                text="Add students, or enable their codes. A class list with a team column fills the teams in."
                action={{
                  label: 'Import CSV',
                  onPress: () => navigation.navigate('ImportRoster', { classId }),
                }}
              />
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
