import { shownName, type Classmate } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { useStudent } from '../../api/SessionProvider'
import { useAmend, useRead } from '../../api/useRead'
import { hasDraft } from '../../evaluations/drafts'
import { EvaluationFields } from '../../evaluations/EvaluationFields'
import { nextPending } from '../../evaluations/nextPending'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { useToast } from '../../ui/Toasts'

export function EvaluationFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'EvaluationForm'>): ReactNode {
  const { periodId } = params
  const { studentId } = useStudent()
  const amend = useAmend()
  const toast = useToast()
  const query = useRead('myPeriod', [periodId], { offline: true })
  const targets = query.data?.targets ?? []
  const [targetId, setTargetId] = useState(params.targetId)
  // After a reload there is no classmate in the address, so unfinished work comes first.
  const resumed = targetId
    ? undefined
    : (targets.find((t) => hasDraft(studentId, periodId, t)) ?? nextPending(targets))
  if (resumed) setTargetId(resumed.id)
  const target = targets.find(({ id }) => id === targetId)
  const nameOf = (classmate: Classmate): string =>
    shownName(classmate) + (classmate.id === studentId ? ' (you)' : '')

  function moveOn(rated: Classmate, alreadySubmitted: boolean): void {
    amend('myPeriod', [periodId], (old) => ({
      ...old,
      targets: old.targets.map((t) => (t.id === rated.id ? { ...t, done: true } : t)),
    }))
    toast(`${alreadySubmitted ? 'Already submitted' : 'Submitted'} for ${nameOf(rated)}.`)
    const next = nextPending(targets, rated.id)
    if (next) setTargetId(next.id)
    else navigation.goBack()
  }

  const done = targets.filter((t) => t.done).length
  const back = { label: 'Back to the list', onPress: navigation.goBack }
  return (
    <Screen
      title={target ? nameOf(target) : 'Rate a classmate'}
      actions={
        target && (
          <Text size="small">
            {Math.min(done + 1, targets.length)} of {targets.length}
          </Text>
        )
      }
    >
      <SignedInAs />
      <Loaded query={query}>
        {(period) =>
          period.state === 'open' && target && !target.done ? (
            <EvaluationFields
              period={period}
              target={target}
              name={nameOf(target)}
              onDone={(repeated) => moveOn(target, repeated)}
            />
          ) : (
            <Page centred>
              {period.state !== 'open' ? (
                <Message
                  icon="lock-closed-outline"
                  title="This period has closed"
                  text="It takes no more ratings."
                  action={back}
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
        }
      </Loaded>
    </Screen>
  )
}
