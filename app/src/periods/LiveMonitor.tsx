import type { Progress, StudentProgress } from '@classround/core'
import { useCallback, useState, type ReactNode } from 'react'
import { studentText } from '../classes/studentText'
import { Button, IconButton } from '../ui/Button'
import { CardList } from '../ui/CardList'
import { Choices } from '../ui/Choices'
import { NoMatch } from '../ui/Message'
import { useSheet } from '../ui/Sheets'
import { Columns, Line, Stack } from '../ui/Stack'
import { SearchField } from '../ui/TextField'
import { useRoomy } from '../ui/useRoomy'
import { useSearch } from '../ui/useSearch'
import { FILTERS, type Filter } from './attention'
import { ProgressHero } from './ProgressHero'
import { ProgressRow } from './ProgressRow'
import { StepsCard } from './StepsCard'
import { TeamHeading } from './TeamHeading'
import { progressByTeam, type TeamProgress } from './teamProgress'
import { usePeriodSteps } from './usePeriodSteps'
import { useSteadyOrder } from './useSteadyOrder'

const FILTER_NAMES: Record<Filter, string> = {
  unfinished: 'To finish',
  short: 'Below 3',
  all: 'All',
}

type Entry = StudentProgress | TeamProgress
const isTeam = (entry: Entry): entry is TeamProgress => 'members' in entry
const keyOf = (entry: Entry): string => (isTeam(entry) ? `team ${entry.name}` : entry.id)

export function LiveMonitor({
  progress,
  status,
}: {
  progress: Progress
  status: ReactNode
}): ReactNode {
  const { students, period } = progress
  const { next, others } = usePeriodSteps(progress)
  const sheet = useSheet()
  // On a phone an open period's list needs the room, so the lesser actions go in a menu.
  const tight = !useRoomy() && period.state === 'open'
  const showOthers = (): void =>
    sheet.menu(
      'More',
      others.map(({ label, icon, blocked, press }) => ({
        title: label,
        icon,
        meta: blocked.join(' '),
        onPress: press,
      })),
    )
  const [filter, setFilter] = useState<Filter>('all')
  const { rows, resort } = useSteadyOrder(students, filter)
  const { found, field } = useSearch(rows, studentText)
  const options = (Object.keys(FILTERS) as Filter[]).map((value) => ({
    value,
    label: `${FILTER_NAMES[value]} · ${students.filter(FILTERS[value]).length}`,
  }))
  const entries =
    period.mode !== 'teams'
      ? found
      : progressByTeam(students).flatMap((team): Entry[] => {
          const members = found.filter((student) => student.team === team.name)
          return members.length > 0 ? [team, ...members] : []
        })
  const renderRow = useCallback(
    (entry: Entry) =>
      isTeam(entry) ? (
        <TeamHeading team={entry} />
      ) : (
        <ProgressRow periodId={period.id} student={entry} />
      ),
    [period.id],
  )
  return (
    <CardList
      items={entries}
      keyOf={keyOf}
      startsCard={isTeam}
      renderRow={renderRow}
      above={
        <Stack gap="xs">
          {status}
          <Columns>
            <ProgressHero progress={progress} />
            <>
              <StepsCard period={period} others={tight ? [] : others} />
              <Choices label="Show" options={options} value={filter} onChange={setFilter} />
              <Line gap="xs">
                <Stack grow>
                  <SearchField label="Find a student" {...field} />
                </Stack>
                <IconButton
                  icon="swap-vertical"
                  label="Sort again by who needs attention"
                  disabled={!resort}
                  onPress={() => resort?.()}
                />
              </Line>
            </>
          </Columns>
        </Stack>
      }
      empty={<NoMatch />}
      footer={
        <Line>
          <Button grow label={next.label} icon={next.icon} onPress={next.press} />
          {tight && (
            <IconButton icon="ellipsis-horizontal" label="More actions" onPress={showOthers} />
          )}
        </Line>
      }
    />
  )
}
