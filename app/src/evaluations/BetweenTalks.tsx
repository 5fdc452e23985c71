import { shownName, type Classmate, type MyPeriod } from '@classround/core'
import type { ComponentProps, ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Message } from '../ui/Message'
import { Page } from '../ui/Page'
import { Row, Rows } from '../ui/Row'
import { useEvaluationDrafts } from './drafts'
import { PassOnButton } from './PassOnButton'
import { Receipt, type Sent } from './Receipt'
import { ABSENT } from './wording'

function whatNow({
  state,
  absent,
  onStage,
  team,
  targets,
}: MyPeriod): ComponentProps<typeof Message> {
  if (state !== 'open')
    return {
      icon: 'lock-closed-outline',
      title: 'This period has closed',
      text: 'It takes no more ratings.',
    }
  if (onStage?.part === 'present') {
    const title = onStage.displayName === team ? "It is your team's turn" : 'It is your turn'
    return { icon: 'mic-outline', title, text: 'Your classmates have the form. Good luck!' }
  }
  if (absent) return { icon: 'person-remove-outline', title: 'Marked absent', text: ABSENT }
  return {
    icon: 'cafe-outline',
    title:
      onStage || targets.length > 0 ? 'Waiting for the next talk' : 'Waiting for the first talk',
    text: 'Its form appears here by itself.',
  }
}

export function BetweenTalks({
  period,
  sent,
  onChoose,
}: {
  period: MyPeriod
  sent: Sent | undefined
  onChoose: (talk: Classmate) => void
}): ReactNode {
  const drafts = useEvaluationDrafts()
  const unsent = period.state === 'open' ? period.targets.filter(({ done }) => !done) : []
  return (
    <Page centred footer={period.state !== 'open' && <PassOnButton />}>
      <Receipt sent={sent} />
      <Message {...whatNow(period)} />
      {unsent.length > 0 && (
        <Card title="Earlier talks still to rate" rows>
          <Rows>
            {unsent.map((talk) => (
              <Row
                key={talk.id}
                title={shownName(talk)}
                meta={drafts.has(period.id, talk) ? 'Draft kept on this device' : undefined}
                onPress={() => onChoose(talk)}
              />
            ))}
          </Rows>
        </Card>
      )}
    </Page>
  )
}
