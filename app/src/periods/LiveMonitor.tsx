import type { Progress } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { studentText } from '../classes/studentText'
import { TalkPanel } from '../talks/TalkPanel'
import { Button } from '../ui/Button'
import { NoMatch } from '../ui/Message'
import { Columns, Line, Stack } from '../ui/Stack'
import { TileGrid } from '../ui/TileGrid'
import { useSearch } from '../ui/useSearch'
import type { Filter } from './attention'
import { OpenActions } from './OpenActions'
import { ProgressHero } from './ProgressHero'
import { RoomTools } from './RoomTools'
import { StepsCard } from './StepsCard'
import { StudentTile } from './StudentTile'
import { TeamHeading } from './TeamHeading'
import { progressByTeam } from './teamProgress'
import { usePeriodSteps } from './usePeriodSteps'
import { useSteadyOrder } from './useSteadyOrder'

/** From this width the footer has room for every button beside the status. */
const WIDE = 1100

export function LiveMonitor({
  progress,
  status,
}: {
  progress: Progress
  status: ReactNode
}): ReactNode {
  const { students, period } = progress
  const open = period.state === 'open'
  const talks = period.mode === 'presentations'
  const wide = useWindowDimensions().width >= WIDE
  const { next, others } = usePeriodSteps(progress)
  const [filter, setFilter] = useState<Filter>('all')
  const { rows, resort } = useSteadyOrder(students, filter, talks)
  const { found, field } = useSearch(rows, studentText)
  const teams =
    period.mode === 'teams'
      ? progressByTeam(students)
          .map((team) => ({
            key: `team ${team.name ?? ''}`,
            heading: <TeamHeading team={team} />,
            items: found.filter((student) => student.team === team.name),
          }))
          .filter(({ items }) => items.length > 0)
      : undefined
  const actions = open ? (
    <OpenActions progress={progress} wide={wide} />
  ) : (
    <Button label={next.label} icon={next.icon} onPress={next.press} />
  )
  return (
    <TileGrid
      items={found}
      groups={teams}
      renderTile={(student) => <StudentTile periodId={period.id} {...{ student, filter, talks }} />}
      above={
        <>
          <Columns>
            {talks && <TalkPanel progress={progress} />}
            <ProgressHero progress={progress} />
            {!open && <StepsCard period={period} others={others} />}
          </Columns>
          <RoomTools {...{ progress, filter, resort }} onFilter={setFilter} search={field} />
        </>
      }
      empty={<NoMatch />}
      footer={
        wide ? (
          <Line gap="xl">
            <Stack grow>{status}</Stack>
            {actions}
          </Line>
        ) : (
          <Stack gap="xs">
            {status}
            {actions}
          </Stack>
        )
      }
    />
  )
}
