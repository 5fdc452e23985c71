import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import type { TeamSummary } from './teamModel'
import { NO_TEAM } from './teamWording'

/** The teams to show: all, those that need a conversation, or one. */
export type TeamFilter = 'all' | 'troubled' | { name: string | null }

export const passes = (filter: TeamFilter, { name, concern }: TeamSummary): boolean =>
  filter === 'all' || (filter === 'troubled' ? !!concern : filter.name === name)

const GROUPS = { all: 'All teams', troubled: 'Teams that need a conversation' }
const titleOf = (filter: TeamFilter): string =>
  typeof filter === 'string' ? GROUPS[filter] : (filter.name ?? NO_TEAM)

interface TeamChoiceProps {
  teams: TeamSummary[]
  value: TeamFilter
  onChange: (filter: TeamFilter) => void
}

export function TeamChoice({ teams, value, onChange }: TeamChoiceProps): ReactNode {
  const sheet = useSheet()
  const option = (filter: TeamFilter, chosen: boolean, meta?: string) => ({
    title: titleOf(filter),
    meta,
    chosen,
    onPress: () => onChange(filter),
  })
  const choose = (): void =>
    sheet.menu('Show', [
      option('all', value === 'all'),
      teams.some(({ concern }) => concern) && option('troubled', value === 'troubled'),
      ...teams.map(({ name, facts }) =>
        option({ name }, typeof value !== 'string' && value.name === name, facts),
      ),
    ])
  return (
    <Button
      kind={value === 'all' ? 'outline' : 'chip'}
      icon="funnel-outline"
      label={titleOf(value)}
      spoken={`Filter by team: ${titleOf(value)}`}
      onPress={choose}
    />
  )
}
