import { shownName, type Classmate } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { useStudent } from '../../api/SessionProvider'
import { useEvaluationDrafts } from '../../evaluations/drafts'
import { EvaluationFields } from '../../evaluations/EvaluationFields'
import { nextPending } from '../../evaluations/nextPending'
import { PassOnButton } from '../../evaluations/PassOnButton'
import { Receipt, type Sent } from '../../evaluations/Receipt'
import { useMyPeriod } from '../../evaluations/useMyPeriod'
import { ABSENT, OUTCOME_TEXT, RESULTS_FOLLOW, type Outcome } from '../../evaluations/wording'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'

export function EvaluationFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'EvaluationForm'>): ReactNode {
  const { periodId } = params
  const { studentId } = useStudent()
  const drafts = useEvaluationDrafts()
  const query = useMyPeriod(periodId)
  const targets = query.data?.targets ?? []
  // Held whole, because a classmate who leaves drops off the list.
  const [chosen, choose] = useState<Classmate & { sending?: boolean; over?: boolean }>()
  const [sent, setSent] = useState<Sent>()
  // After a reload there is no classmate in the address, so unfinished work comes first.
  const first = chosen
    ? undefined
    : (targets.find(({ id }) => id === params.targetId) ??
      targets.find((one) => drafts.has(periodId, one)) ??
      nextPending(targets))
  // With nobody left the finish shows, until a latecomer joins the list.
  const next = chosen?.over ? nextPending(targets, chosen.id) : first
  if (next) choose(next)
  const listed = targets.find(({ id }) => id === chosen?.id)
  const target = chosen?.over ? undefined : (listed ?? chosen)
  const nameOf = (classmate: Classmate): string =>
    shownName(classmate) + (classmate.id === studentId ? ' (you)' : '')

  const moveOn = (): void => choose({ ...target!, sending: false, over: true })
  function report(outcome: Outcome): void {
    setSent({ outcome, name: nameOf(target!) })
    moveOn()
  }

  const done = targets.filter((t) => t.done).length
  const back = { label: 'Back to the list', onPress: navigation.goBack }
  return (
    <Screen
      title={target ? nameOf(target) : (query.data?.title ?? 'Rate a classmate')}
      actions={
        target && (
          <Text size="small">
            {Math.min(done + 1, targets.length)} of {targets.length}
          </Text>
        )
      }
    >
      <SignedInAs me={query.data?.me} />
      <Loaded query={query}>
        {(period) => {
          // While it is being sent, the answer says what became of it, and not a poll.
          if (period.state === 'open' && target && (chosen?.sending || listed?.done === false)) {
            return (
              <EvaluationFields
                {...{ period, target, sent }}
                name={nameOf(target)}
                onSending={() => choose({ ...target, sending: true })}
                onDone={report}
              />
            )
          }
          if (period.state === 'open' && !period.absent && !target && done > 0) {
            return (
              <Page centred footer={<PassOnButton />}>
                <Receipt sent={sent} />
                <Message
                  icon="checkmark-done-outline"
                  title="All done. Thank you!"
                  text={RESULTS_FOLLOW}
                  action={{ ...back, kind: 'outline' }}
                />
              </Page>
            )
          }
          return (
            <Page centred>
              {!target && <Receipt sent={sent} />}
              {period.state !== 'open' ? (
                <Message
                  icon="lock-closed-outline"
                  title="This period has closed"
                  text="It takes no more ratings."
                  action={back}
                />
              ) : period.absent ? (
                <Message
                  icon="person-remove-outline"
                  title="Marked absent"
                  text={ABSENT}
                  action={back}
                />
              ) : target && !listed ? (
                <Message
                  icon="exit-outline"
                  title={OUTCOME_TEXT.not_assigned(nameOf(target))}
                  text="There is nothing to send for them."
                  action={{ label: 'Move on', onPress: moveOn }}
                />
              ) : (
                <Message
                  icon="checkmark-circle-outline"
                  title={target ? 'Already submitted' : 'Nothing to rate here'}
                  text="The list shows who is left."
                  action={back}
                />
              )}
            </Page>
          )
        }}
      </Loaded>
    </Screen>
  )
}
