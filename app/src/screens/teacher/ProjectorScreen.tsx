import { useState, type ReactNode } from 'react'
import { useWindowDimensions, type TextStyle } from 'react-native'
import { useKeepAwake } from '../../device/keepAwake'
import type { ScreenProps } from '../../navigation/routes'
import { headcount } from '../../periods/attention'
import { JoinBoard } from '../../periods/JoinBoard'
import { Countdown } from '../../periods/PeriodBadges'
import { PollStatus } from '../../periods/PollStatus'
import { TeamBoard } from '../../periods/TeamBoard'
import { useMonitor } from '../../periods/useMonitor'
import { TalkBoard } from '../../talks/TalkBoard'
import { Ring } from '../../ui/Ring'
import { Loaded } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Line, Stack } from '../../ui/Stack'
import { Text } from '../../ui/Text'

/** For the whole room to see, so it has no codes, and no names but the presenters'. */
export function ProjectorScreen({ route }: ScreenProps<'Projector'>): ReactNode {
  useKeepAwake()
  const query = useMonitor(route.params.periodId)
  const [enlarged, setEnlarged] = useState(false)
  const { width, height } = useWindowDimensions()
  const ring = Math.min(width * 0.6, height * (query.data?.period.mode === 'teams' ? 0.28 : 0.46))
  const sized = (share: number): TextStyle => {
    const fontSize = Math.max(16, ring * share)
    return { fontSize, lineHeight: fontSize * 1.3 }
  }
  const joinBoard = (
    <JoinBoard
      qrSize={enlarged ? Math.min(width * 0.85, height * 0.6) : height * 0.19}
      lead={sized(0.07)}
      address={sized(Math.min(0.11, width / ring / 22))}
      enlarged={enlarged}
      onToggle={() => setEnlarged(!enlarged)}
    />
  )
  return (
    <Screen wide title={query.data?.period.title ?? 'Period'}>
      <Loaded query={query} ownStaleLine>
        {(progress) => {
          const { period, received, expected, students } = progress
          if (enlarged && period.state === 'open') return <Page centred>{joinBoard}</Page>
          return (
            <Page centred footer={<PollStatus query={query} />}>
              {period.mode === 'presentations' && period.state === 'open' ? (
                <TalkBoard {...{ progress, ring, sized }} />
              ) : (
                <Line wrap style={{ justifyContent: 'center', gap: ring * 0.15 }}>
                  <Ring
                    value={received}
                    total={expected}
                    size={ring}
                    label="evaluations received"
                  />
                  <Stack>
                    {headcount(students).map(({ label, value }) => (
                      <Text key={label} tone="muted" style={sized(0.09)}>
                        <Text weight="bold" style={sized(0.17)}>
                          {value}
                        </Text>{' '}
                        {label}
                      </Text>
                    ))}
                  </Stack>
                </Line>
              )}
              {period.mode === 'teams' && <TeamBoard students={students} />}
              {period.state !== 'open' ? (
                <Text centred weight="bold" style={sized(0.14)}>
                  Closed
                </Text>
              ) : (
                period.closesAt && (
                  <Countdown closesAt={period.closesAt} centred weight="bold" style={sized(0.14)} />
                )
              )}
              {period.state === 'open' && joinBoard}
            </Page>
          )
        }}
      </Loaded>
    </Screen>
  )
}
