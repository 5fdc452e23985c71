import type { ReactNode } from 'react'
import type { ScreenProps } from '../../navigation/routes'
import { DraftOverview } from '../../periods/DraftOverview'
import { LiveMonitor } from '../../periods/LiveMonitor'
import { PollStatus } from '../../periods/PollStatus'
import { useMonitor } from '../../periods/useMonitor'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'

export function MonitorScreen({
  route: { params },
  navigation,
}: ScreenProps<'Monitor'>): ReactNode {
  const query = useMonitor(params.periodId)
  const period = query.data?.period
  const View = period?.state === 'draft' ? DraftOverview : LiveMonitor
  return (
    <Screen
      wide={period?.state !== 'draft'}
      title={period?.title ?? 'Period'}
      actions={
        period?.state === 'open' && (
          <Button
            kind="bare"
            icon="easel-outline"
            label="Project"
            onPress={() => navigation.navigate('Projector', params)}
          />
        )
      }
    >
      <Loaded query={query} ownStaleLine>
        {(progress) => <View progress={progress} status={<PollStatus query={query} />} />}
      </Loaded>
    </Screen>
  )
}
