import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactNode } from 'react'
import { useRead } from '../api/useRead'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Meter } from '../ui/Gauges'
import { Notice } from '../ui/Notice'
import { Pill } from '../ui/Pill'
import { Text } from '../ui/Text'
import { Deadline } from './Deadline'
import { TalkInvitation } from './TalkInvitation'
import { ABSENT, noFormsText } from './wording'

export function OpenPeriodCard({
  period,
  current,
}: ComponentProps<typeof TalkInvitation>): ReactNode {
  const { id, title, team, done, total, closesAt } = period
  const { navigate } = useNavigation()
  // Read ahead, so that the list opens at once, and with no network.
  useRead('myPeriod', [id], { skip: done >= total })
  return (
    <Card hero title={title} aside={<Pill kind="live" label="Open" />}>
      {team && <Text weight="medium">Your team: {team}</Text>}
      {period.absent ? (
        <Notice text={ABSENT} />
      ) : period.mode === 'presentations' ? (
        <TalkInvitation period={period} current={current} />
      ) : total === 0 ? (
        <Notice text={noFormsText(period)} />
      ) : (
        <>
          <Text size="heading">{`${done} of ${total} done`}</Text>
          <Meter share={done / total} />
          {closesAt && done < total && <Deadline closesAt={closesAt} />}
          <Button
            kind={done < total ? 'filled' : 'outline'}
            label={done >= total ? 'See your list' : team ? 'Rate your team' : 'Rate classmates'}
            onPress={() => navigate('EvaluateList', { periodId: id })}
          />
        </>
      )}
    </Card>
  )
}
