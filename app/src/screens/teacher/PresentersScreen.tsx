import { shownName, stateObstacle, type Progress } from '@classround/core'
import { useMemo, type ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { useMonitor } from '../../periods/useMonitor'
import { membersOf } from '../../talks/candidates'
import { countText, lineupOf } from '../../talks/lineup'
import { TalksGiven } from '../../talks/TalksGiven'
import { ToCome } from '../../talks/ToCome'
import { usePutUp } from '../../talks/usePutUp'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Loaded, Unloaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Pill } from '../../ui/Pill'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { useGoBack } from '../../ui/useGoBack'

function Presenters({ progress }: { progress: Progress }): ReactNode {
  const { period, students, absentees } = progress
  const goBack = useGoBack()
  const { putUp, busy } = usePutUp(progress)
  const draft = period.state === 'draft'
  const roster = useRead('listStudents', [period.classId], { skip: !draft })
  // A period that has started goes by its own teams.
  const members = useMemo(
    () => (draft ? roster.data && membersOf(roster.data, absentees) : students),
    [draft, roster.data, absentees, students],
  )
  if (!members) return <Unloaded query={roster} />
  const { up, toCome } = lineupOf(progress)
  const onPutUp = (id: string): void => putUp(id, goBack)
  return (
    <Page footer={<Button label="Done" busy={busy && 'Putting up…'} onPress={goBack} />}>
      {up && (
        <Card hero rows>
          <Row
            title={shownName(up)}
            meta={countText(up)}
            status={<Pill kind="live" label="Up now" />}
          />
        </Card>
      )}
      <TalksGiven {...{ progress, onPutUp }} />
      {!stateObstacle('adjust', period.state) ? (
        <ToCome {...{ progress, members, onPutUp }} />
      ) : (
        toCome.length > 0 && (
          <Card title={`Did not present · ${toCome.length}`}>
            <Text>{toCome.map(shownName).join(', ')}</Text>
          </Card>
        )
      )}
    </Page>
  )
}

export function PresentersScreen({ route }: ScreenProps<'Presenters'>): ReactNode {
  return (
    <Screen title="Presenters">
      <Loaded query={useMonitor(route.params.periodId)}>
        {(progress) =>
          progress.period.mode === 'presentations' ? (
            <Presenters progress={progress} />
          ) : (
            <Message
              icon="easel-outline"
              title="This period has no presenters"
              text='To rate talks, choose "Presenters" in a new period.'
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
