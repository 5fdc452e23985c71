import { MIN_CLASS_SIZE, plural, type Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useRead } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { rubricShape } from '../rubrics/wording'
import { DraftOrder } from '../talks/DraftOrder'
import { TeamReadiness } from '../teams/TeamReadiness'
import { momentText } from '../time/wording'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Unloaded } from '../ui/Loaded'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Row, Rows } from '../ui/Row'
import { Line } from '../ui/Stack'
import { useGoBack } from '../ui/useGoBack'
import { StatePill } from './PeriodBadges'
import { RegisterRow } from './RegisterRow'
import { StepsCard } from './StepsCard'
import { usePeriodSteps } from './usePeriodSteps'
import { teamWorkloadText, workloadText } from './workload'

export function DraftOverview({
  progress,
  status,
}: {
  progress: Progress
  status: ReactNode
}): ReactNode {
  const { period, className, activeStudents } = progress
  const { id, classId, peersEach, allowSelf, closesAt } = period
  const { confirm } = useWriteActions()
  const { navigate } = useNavigation()
  const goBack = useGoBack()
  const { next } = usePeriodSteps(progress)
  const rubric = useRead('getRubric', [period.rubricId]).data
  const inTeams = period.mode === 'teams'
  const talks = period.mode === 'presentations'
  const students = useRead('listStudents', [classId], { skip: !inTeams && !talks })
  const roster = students.data
  // Start is not offered before the teacher can see who would be left out.
  if ((inTeams || talks) && !roster) return <Unloaded query={students} />
  const [who, workload] = inTeams
    ? ['Each student rates their own team', teamWorkloadText(roster!, allowSelf)]
    : talks
      ? ['The class rates each presenter', 'one form for each talk']
      : [
          peersEach ? `Each student rates ${peersEach} classmates` : 'Everyone rates everyone',
          workloadText(activeStudents, peersEach, allowSelf),
        ]
  const remove = (): void =>
    confirm({
      title: `Delete ${period.title}?`,
      body: 'The rubric is kept.',
      label: 'Delete draft',
      danger: true,
      run: (api) => api.deletePeriod(id).then(goBack),
    })
  return (
    <Page footer={<Button label={next.label} icon={next.icon} onPress={next.press} />}>
      {status}
      {next.blocked.map((reason) => (
        <Notice key={reason} kind="warning" text={reason} />
      ))}
      {activeStudents < MIN_CLASS_SIZE && (
        <Button
          kind="outline"
          icon="person-add-outline"
          label="Add students"
          onPress={() => navigate('AddStudent', { classId })}
        />
      )}
      {inTeams && (
        <Card title="Teams">
          <TeamReadiness classId={classId} roster={roster!} />
        </Card>
      )}
      {talks && <DraftOrder progress={progress} roster={roster!} />}
      <Card hero rows title={className} aside={<StatePill state="draft" />}>
        <Rows>
          {rubric && (
            <Row
              icon="list-outline"
              title={rubric.name}
              meta={rubricShape(rubric)}
              onPress={() => navigate('RubricEditor', { rubricId: rubric.id })}
            />
          )}
          <Row
            icon="people-outline"
            title={who}
            meta={[plural(activeStudents, 'student'), workload].filter(Boolean).join(' · ')}
          />
          <RegisterRow progress={progress} />
          {!talks && (
            <Row
              icon="person-outline"
              title={allowSelf ? 'Students also rate themselves' : 'No self-evaluation'}
            />
          )}
          <Row
            icon="alarm-outline"
            title={closesAt ? `Closes ${momentText(closesAt)}` : 'Closes when you close it'}
          />
        </Rows>
      </Card>
      <Line>
        <Button
          kind="outline"
          grow
          icon="create-outline"
          label="Edit"
          onPress={() => navigate('PeriodForm', { classId, periodId: id })}
        />
        <Button kind="outline" grow danger icon="trash-outline" label="Delete" onPress={remove} />
      </Line>
      <StepsCard period={period} others={[]} />
    </Page>
  )
}
