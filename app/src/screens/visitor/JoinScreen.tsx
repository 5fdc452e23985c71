import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { CardSignIn, OtherServersCard } from '../../accounts/CardSignIn'
import { dropCard, useOpenedCard } from '../../accounts/openedCard'
import { CAN_CHOOSE_SERVER } from '../../api/server'
import { useSession } from '../../api/SessionProvider'
import type { ScreenProps } from '../../navigation/routes'
import { Waiting } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

/** Where a card's link leads, whoever is signed in. */
export function JoinScreen({ navigation }: ScreenProps<'Join'>): ReactNode {
  const { server } = useSession()
  const card = useOpenedCard()
  const leave = (): void =>
    navigation.getState().routeNames.includes('CodeEntry')
      ? navigation.popTo('CodeEntry')
      : navigation.goBack()
  // After a reload, or from a link that was cut short, there is no card.
  const arrive = useEffectEvent(() => void (card ?? leave()))
  useEffect(() => arrive(), [])
  useEffect(() => navigation.addListener('beforeRemove', () => dropCard(card)), [navigation, card])
  const Step = CAN_CHOOSE_SERVER && card?.origin !== server ? OtherServersCard : CardSignIn
  return (
    <Screen title="Sign in">
      <Page centred>
        {card ? <Step key={card.key} card={card} onCancel={leave} /> : <Waiting />}
      </Page>
    </Screen>
  )
}
