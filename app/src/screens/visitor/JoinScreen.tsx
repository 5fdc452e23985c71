import { plural, wasRefused, type CardLink } from '@classround/core'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { dropCard, useOpenedCard } from '../../accounts/openedCard'
import { studentSession } from '../../accounts/studentSession'
import { DRAFTS } from '../../api/session'
import { useSession } from '../../api/SessionProvider'
import { useWrite } from '../../api/useWrite'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Waiting } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

function Joining({ card, onCancel }: { card: CardLink; onCancel: () => void }): ReactNode {
  const { session, area, begin } = useSession()
  const entering = useWrite(async (api) => {
    const next = studentSession(await api.enterCode({ code: card.code, key: card.key }))
    // Going back has turned the card down, even if its answer was on its way.
    const enter = async (): Promise<void> => void (dropCard(card) && (await begin(next)))
    if (!session || (session.role === 'student' && session.studentId === next.studentId))
      return void (await enter())
    return { next, enter, drafts: (await area.storedKeys(DRAFTS)).length }
  })
  const start = useEffectEvent(entering.start)
  useEffect(() => start(), [card])

  const { error, result } = entering
  if (wasRefused(error)) {
    return (
      <Message
        failed
        icon="link-outline"
        title="This link no longer works"
        text="Ask your teacher for a new card."
        action={{ label: 'Continue', onPress: onCancel }}
      />
    )
  }
  if (error) {
    return (
      <Message
        failed
        icon="cloud-offline-outline"
        title="You are not signed in yet"
        text={error.message}
        action={{ label: 'Retry', onPress: () => entering.start() }}
      />
    )
  }
  if (!result) return <Waiting />
  const { next, enter, drafts } = result
  return (
    <>
      <Message
        icon="swap-horizontal-outline"
        title={`${session?.role === 'student' ? session.name : 'A teacher'} is signed in here`}
        text={`This card is for ${next.name}, ${next.className}. Using it signs out whoever is here now${drafts > 0 ? ` and removes ${plural(drafts, 'draft that was', 'drafts that were')} not sent` : ''}.`}
        action={{ label: `Switch to ${next.name}`, danger: drafts > 0, onPress: enter }}
      />
      <Button kind="bare" label="Stay signed in" onPress={onCancel} />
    </>
  )
}

/** Where a card's link leads, whoever is signed in. */
export function JoinScreen({ navigation }: ScreenProps<'Join'>): ReactNode {
  const { session } = useSession()
  const card = useOpenedCard()
  const leave = (): void => (session ? navigation.goBack() : navigation.replace('CodeEntry'))
  // After a reload, or from a link that was cut short, there is no card.
  const arrive = useEffectEvent(() => void (card ?? leave()))
  useEffect(() => arrive(), [])
  useEffect(() => navigation.addListener('beforeRemove', () => dropCard(card)), [navigation, card])
  return (
    <Screen title="Sign in">
      <Page centred>
        {card ? <Joining key={card.key} card={card} onCancel={leave} /> : <Waiting />}
      </Page>
    </Screen>
  )
}
