import type { ReactNode } from 'react'
import type { ScreenProps } from '../../navigation/routes'
import { useMonitor } from '../../periods/useMonitor'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'

export function RegisterScreen({ route: { params } }: ScreenProps<'Register'>): ReactNode {
  return (
    <Screen wide title="Register">
      <Loaded query={useMonitor(params.periodId)}>
        {({ absentees }) => <Text>{absentees.length} absent</Text>}
      </Loaded>
    </Screen>
  )
}
