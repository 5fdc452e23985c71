import { plural, type Report } from '@classround/core'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { brief } from './Distribution'
import { binRange } from './Histogram'
import { EVERYONE, filterRows, isAboutGiving, type RowFilter } from './rowFilter'
import type { TeamSummary } from './teamModel'
import { NO_TEAM } from './teamWording'

/** In full for the menu, and short for the button. */
const TITLES = {
  all: ['All', 'All'],
  withheld: ['Withheld', 'Withheld'],
  participation: ['Participation', 'Participation'],
  unfinished: ['Did not finish rating', 'Unfinished'],
  troubled: ['Teams that need a conversation', 'Talk to'],
} as const

function titlesOf(filter: RowFilter): readonly [string, string] {
  if (filter.kind === 'bar') return [binRange(filter.bin), binRange(filter.bin)]
  if (filter.kind === 'team') return [filter.name ?? NO_TEAM, brief(filter.name ?? NO_TEAM, 12)]
  return TITLES[filter.kind]
}

interface FilterButtonProps {
  report: Report
  teams: TeamSummary[]
  value: RowFilter
  onChange: (filter: RowFilter) => void
}

export function FilterButton({ report, teams, value, onChange }: FilterButtonProps): ReactNode {
  const sheet = useSheet()
  const count = (filter: RowFilter): string =>
    plural(
      filterRows(report, teams, filter).length,
      report.audience && !isAboutGiving(filter) ? 'presenter' : 'student',
    )
  const option = (filter: RowFilter, meta = count(filter)) => ({
    title: titlesOf(filter)[0],
    meta,
    chosen: JSON.stringify(filter) === JSON.stringify(value),
    onPress: () => onChange(filter),
  })
  const choose = (): void =>
    sheet.menu('Show', [
      option(EVERYONE),
      option({ kind: 'withheld' }),
      option({ kind: 'participation' }, 'The evaluations that each student gave'),
      option({ kind: 'unfinished' }),
      teams.some(({ concern }) => concern) && option({ kind: 'troubled' }),
      ...teams.map(({ name, facts }) => option({ kind: 'team', name }, facts)),
    ])
  const [title, short] = titlesOf(value)
  return (
    <Button
      kind={value.kind === 'all' ? 'outline' : 'chip'}
      icon={value.kind === 'all' ? 'funnel-outline' : 'funnel'}
      label={short}
      spoken={`Filter: ${title}`}
      onPress={choose}
    />
  )
}
