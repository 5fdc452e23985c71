import { shownName, type Answer } from '@classround/core'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { useShownTalks } from './useShownTalks'

interface TalkInvitationProps {
  period: Answer<'myPeriods'>[number]
  /** The server has just said so. An answer kept on the device may name a talk that is long over. */
  current: boolean
}

/** On the home screen. A student who waits there is taken to each new talk's form, once. */
export function TalkInvitation({ period, current }: TalkInvitationProps): ReactNode {
  const { id: periodId, onStage } = period
  const { navigate } = useNavigation()
  const shown = useShownTalks(periodId)
  const due = useIsFocused() && current && onStage?.part === 'rate' && onStage.id
  useEffect(() => {
    if (due && !shown.has(due)) navigate('Talks', { periodId })
  }, [due, shown, navigate, periodId])
  return (
    <>
      <Text size="heading">
        {!onStage
          ? 'Waiting for a talk'
          : onStage.part === 'present'
            ? 'It is your turn'
            : `${shownName(onStage)} is up`}
      </Text>
      <Button label="Follow the talks" onPress={() => navigate('Talks', { periodId })} />
    </>
  )
}
