import { shownName, type Classmate } from '@classround/core'
import type { ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { useStudent } from '../../api/SessionProvider'
import { Deadline } from '../../evaluations/Deadline'
import { useEvaluationDrafts } from '../../evaluations/drafts'
import { nextPending } from '../../evaluations/nextPending'
import { PassOnButton } from '../../evaluations/PassOnButton'
import { useMyPeriod } from '../../evaluations/useMyPeriod'
import { ABSENT, noFormsText, RESULTS_FOLLOW } from '../../evaluations/wording'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CardList, idOf } from '../../ui/CardList'
import { Meter } from '../../ui/Gauges'
import { Loaded } from '../../ui/Loaded'
import { Notice } from '../../ui/Notice'
import { Pill } from '../../ui/Pill'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'

export function EvaluateListScreen({
  route: {
    params: { periodId },
  },
  navigation,
}: ScreenProps<'EvaluateList'>): ReactNode {
  const { studentId } = useStudent()
  const query = useMyPeriod(periodId)
  const drafts = useEvaluationDrafts()
  const open = query.data?.state === 'open'
  const rate = ({ id }: Classmate): void =>
    navigation.navigate('EvaluationForm', { periodId, targetId: id })
  const renderRow = (target: Classmate): ReactNode => (
    <Row
      title={shownName(target) + (target.id === studentId ? ' (you)' : '')}
      meta={drafts.has(periodId, target) ? 'Draft kept on this device' : undefined}
      status={
        target.done ? <Pill icon="checkmark" label="Done" /> : <Pill kind="quiet" label="Pending" />
      }
      onPress={open && !target.done ? () => rate(target) : undefined}
    />
  )
  return (
    <Screen title={query.data?.title ?? 'Classmates'}>
      <SignedInAs me={query.data?.me} />
      <Loaded query={query}>
        {({ targets, closesAt, mode, team, absent, instructions }) => {
          const done = targets.filter((target) => target.done).length
          const next = nextPending(targets)
          const finished = open && !absent && !next && done > 0
          return (
            <CardList
              items={targets}
              keyOf={idOf}
              renderRow={renderRow}
              above={
                <Card title={`${done} of ${targets.length} done`}>
                  {team && <Text weight="medium">Your team: {team}</Text>}
                  <Meter share={done / targets.length} />
                  {!open && <Notice icon="lock-closed-outline" text="This period has closed." />}
                  {(absent || targets.length === 0) && (
                    <Notice text={absent ? ABSENT : noFormsText({ mode, team })} />
                  )}
                  {finished && <Notice kind="good" text={`All done. ${RESULTS_FOLLOW}`} />}
                  {open && next && !!instructions && <Text>{instructions}</Text>}
                  {open && next && closesAt && <Deadline closesAt={closesAt} />}
                </Card>
              }
              footer={
                finished ? (
                  <PassOnButton />
                ) : (
                  open &&
                  next && (
                    <Button
                      label={done > 0 ? 'Continue rating' : 'Start rating'}
                      onPress={() => rate(next)}
                    />
                  )
                )
              }
            />
          )
        }}
      </Loaded>
    </Screen>
  )
}
