import { plural, wasRefused, type CardLink } from '@classround/core'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { findServer } from '../api/findServer'
import { hostOf } from '../api/server'
import { DRAFTS } from '../api/session'
import { useSession } from '../api/SessionProvider'
import { useWrite } from '../api/useWrite'
import { Button } from '../ui/Button'
import { Waiting } from '../ui/Loaded'
import { Message } from '../ui/Message'
import { SubmitButton } from '../ui/SubmitButton'
import { useTask } from '../ui/useTask'
import { dropCard } from './openedCard'
import { studentSession } from './studentSession'

interface CardProps {
  card: CardLink
  onCancel: () => void
}

const costText = (drafts: number): string =>
  `Using it signs out whoever is here now${drafts > 0 ? ` and removes ${plural(drafts, 'draft that was', 'drafts that were')} not sent` : ''}.`

/** Anyone can send a link, so no other server is contacted before the person has agreed. */
export function OtherServersCard({ card: { origin }, onCancel }: CardProps): ReactNode {
  const { session, area, moveTo } = useSession()
  const write = useTask(async () => moveTo(await findServer(origin)))
  return (
    <>
      <Message
        icon="school-outline"
        title={`This card is from ${hostOf(origin)}`}
        text={`Go on only if that is your school's address. ${session ? costText(area.keys(DRAFTS).length) : ''}`}
      />
      <SubmitButton
        write={write}
        label="Use this address"
        busyLabel="Checking…"
        onPress={write.start}
      />
      <Button kind="bare" label="Cancel" disabled={write.isPending} onPress={onCancel} />
    </>
  )
}

export function CardSignIn({ card, onCancel }: CardProps): ReactNode {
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
        text={`This card is for ${next.name}, ${next.className}. ${costText(drafts)}`}
        action={{ label: `Switch to ${next.name}`, danger: drafts > 0, onPress: enter }}
      />
      <Button kind="bare" label="Stay signed in" onPress={onCancel} />
    </>
  )
}
