import { shownName, teamsOf } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'

export function TeamsProjectorScreen({ route }: ScreenProps<'TeamsProjector'>): ReactNode {
  return (
    <Screen wide title="Teams">
      <Loaded query={useRead('listStudents', [route.params.classId])}>
        {(roster) => (
          <Page>
            {teamsOf(roster).map(({ name, members }) => (
              <Card key={name} title={name ?? 'No team'}>
                <Text>{members.map(shownName).join(', ')}</Text>
              </Card>
            ))}
          </Page>
        )}
      </Loaded>
    </Screen>
  )
}
