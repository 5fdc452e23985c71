import { MIN_EVALUATORS, type Progress } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { IconButton } from '../ui/Button'
import { Choices } from '../ui/Choices'
import { Line, Stack } from '../ui/Stack'
import { SearchField } from '../ui/TextField'
import { useRoomy } from '../ui/useRoomy'
import { FILTERS, type Filter } from './attention'

const FILTER_NAMES: Record<Filter, string> = {
  unfinished: 'To finish',
  short: `Below ${MIN_EVALUATORS}`,
  all: 'All',
}

interface RoomToolsProps {
  progress: Progress
  filter: Filter
  onFilter: (filter: Filter) => void
  search: { value: string; onChange: (text: string) => void }
  resort?: () => void
}

/** Filter, search and sort on one line. A phone shows the search field on request. */
export function RoomTools({
  progress,
  filter,
  onFilter,
  search,
  resort,
}: RoomToolsProps): ReactNode {
  const roomy = useRoomy()
  const [searching, setSearching] = useState(false)
  const filters: Filter[] =
    progress.period.mode === 'presentations'
      ? ['unfinished', 'all']
      : ['unfinished', 'short', 'all']
  const options = filters.map((value) => {
    const parts = [FILTER_NAMES[value], progress.students.filter(FILTERS[value]).length]
    return { value, label: parts.join(roomy ? ' · ' : '\n'), spoken: parts.join(' · ') }
  })
  const field = <SearchField label="Find a student" {...search} />
  const asked = searching || !!search.value
  return (
    <>
      <Line gap={roomy ? 'sm' : 'none'} style={styles.line}>
        <Stack grow>
          <Choices label="Show" options={options} value={filter} onChange={onFilter} />
        </Stack>
        {roomy ? (
          <Stack grow>{field}</Stack>
        ) : (
          <IconButton
            icon={asked ? 'close' : 'search-outline'}
            label={asked ? 'End search' : 'Search'}
            onPress={() => {
              setSearching(!asked)
              search.onChange('')
            }}
          />
        )}
        <IconButton
          icon="swap-vertical"
          label="Sort again by who needs attention"
          disabled={!resort}
          onPress={() => resort?.()}
        />
      </Line>
      {!roomy && asked && field}
    </>
  )
}

const styles = StyleSheet.create({ line: { marginRight: -GAP.md } })
