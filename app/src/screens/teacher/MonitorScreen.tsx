import type { ReactNode } from 'react'
import type { ScreenProps } from '../../navigation/routes'
import { DraftOverview } from '../../periods/DraftOverview'
import { LiveMonitor } from '../../periods/LiveMonitor'
import { PollStatus } from '../../periods/PollStatus'
import { TILE_KEY } from '../../periods/StudentTile'
import { useMonitor } from '../../periods/useMonitor'
import { Button, IconButton } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'
import { useRoomy } from '../../ui/useRoomy'

export function MonitorScreen({
  route: { params },
  navigation,
}: ScreenProps<'Monitor'>): ReactNode {
  const query = useMonitor(params.periodId)
  const period = query.data?.period
  const roomy = useRoomy()
  const project = {
    icon: 'easel-outline',
    label: 'Show on projector',
    onPress: () => navigation.navigate('Projector', params),
  } as const
  return (
    <Screen
      wide={period?.state !== 'draft'}
      title={period?.title ?? 'Period'}
      actions={
        period?.state === 'open' &&
        (roomy ? <Button kind="bare" {...project} /> : <IconButton {...project} />)
      }
    >
      <Loaded query={query} ownStaleLine>
        {(progress) =>
          progress.state === 'draft' ? (
            <DraftOverview progress={progress} status={<PollStatus query={query} />} />
          ) : (
            <LiveMonitor
              progress={progress}
              status={<PollStatus query={query} note={TILE_KEY} />}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
