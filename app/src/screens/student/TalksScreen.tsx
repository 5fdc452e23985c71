import { shownName, type Classmate, type MyPeriod } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { useWriteActions } from '../../api/useWrite'
import { BetweenTalks } from '../../evaluations/BetweenTalks'
import { useEvaluationDrafts } from '../../evaluations/drafts'
import { EvaluationFields } from '../../evaluations/EvaluationFields'
import type { Sent } from '../../evaluations/Receipt'
import { useMyPeriod } from '../../evaluations/useMyPeriod'
import { useTalkForm } from '../../evaluations/useTalkForm'
import { ABSENT } from '../../evaluations/wording'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Notice } from '../../ui/Notice'
import { Screen } from '../../ui/Screen'

/** What has changed in the room since this form was begun. */
function newsFor({ onStage, targets, absent }: MyPeriod, talk: Classmate): string | undefined {
  if (absent) return ABSENT
  if (!targets.some(({ id }) => id === talk.id))
    return `${shownName(talk)} is not up after all. Your draft is kept for their turn.`
  if (!onStage || onStage.id === talk.id) return undefined
  return `${onStage.part === 'present' ? 'It is your turn' : `${shownName(onStage)} is up`} now. This form is for ${shownName(talk)}, and stays open.`
}

export function TalksScreen({ route }: ScreenProps<'Talks'>): ReactNode {
  const { periodId } = route.params
  const query = useMyPeriod(periodId)
  const { talk, due, choose, hold, finish } = useTalkForm(periodId, query.data)
  const { keepOnly } = useEvaluationDrafts()
  const { confirm } = useWriteActions()
  const [sent, setSent] = useState<Sent>()

  const skip = (missed: Classmate): void =>
    confirm({
      title: `Skip ${shownName(missed)}?`,
      body: 'The form goes for good. That is no rating, and does not count against them.',
      label: 'Skip this talk',
      async run(api) {
        hold()
        await api.skipTalk(periodId, { targetStudentId: missed.id })
        keepOnly(periodId, (id) => id !== missed.id)
        setSent(undefined)
        finish()
      },
    })

  return (
    <Screen title={talk ? shownName(talk) : (query.data?.title ?? 'Talks')}>
      <SignedInAs me={query.data?.me} />
      <Loaded query={query}>
        {(period) => {
          if (!talk) return <BetweenTalks period={period} sent={sent} onChoose={choose} />
          const news = newsFor(period, talk)
          const action = due && { label: 'Switch', onPress: () => choose(due) }
          return (
            <EvaluationFields
              period={period}
              target={talk}
              name={shownName(talk)}
              sent={sent}
              news={
                news && (
                  <Notice
                    kind="warning"
                    icon="megaphone-outline"
                    text={news}
                    action={action}
                    spoken
                  />
                )
              }
              wayOut={
                <Button
                  kind="bare"
                  icon="eye-off-outline"
                  label="I didn't see this"
                  onPress={() => skip(talk)}
                />
              }
              onSending={hold}
              onDone={(outcome) => {
                setSent({ outcome, name: shownName(talk) })
                finish()
              }}
            />
          )
        }}
      </Loaded>
    </Screen>
  )
}
