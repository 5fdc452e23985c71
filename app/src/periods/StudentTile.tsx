import { MIN_EVALUATORS, shownName, type StudentProgress } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { Tile, type TileStatus } from '../ui/Tile'
import { FILTERS, isOutOfReach, standingOf, type Filter, type Standing } from './attention'
import { useStudentSheet } from './useStudentSheet'

const STATUSES: Record<Standing, TileStatus> = {
  unopened: { label: 'Not opened', kind: 'notable', icon: 'eye-off-outline' },
  idle: { label: 'Not started', kind: 'notable', icon: 'time-outline' },
  working: { label: 'In progress', kind: 'plain', icon: 'create-outline' },
  spare: { label: 'No forms', kind: 'quiet', icon: 'remove' },
  done: { label: 'Done', kind: 'good', icon: 'checkmark-circle' },
  absent: { label: 'Absent', kind: 'quiet', icon: 'exit-outline' },
  left: { label: 'Disabled', kind: 'quiet', icon: 'ban-outline' },
}

/** Among talks there is usually another form to come. */
const AMONG_TALKS: Partial<Record<Standing, string>> = { spare: 'Ready', done: 'Up to date' }

const OUTGROWN: Record<Filter, string> = {
  unfinished: 'no longer to finish',
  short: `no longer below ${MIN_EVALUATORS}`,
  all: '',
}

export const TILE_KEY = '↑ given  ↓ received'

interface StudentTileProps {
  periodId: string
  student: StudentProgress
  filter: Filter
  talks: boolean
}

export const StudentTile = memo(function StudentTile({
  periodId,
  student,
  filter,
  talks,
}: StudentTileProps): ReactNode {
  const open = useStudentSheet(periodId)
  const { given, assigned, received, rated } = student
  const standing = standingOf(student, talks)
  const label = (talks && AMONG_TALKS[standing]) || STATUSES[standing].label
  const outOfReach = rated && isOutOfReach(student)
  const outgrown = !FILTERS[filter](student)
  const spoken = [
    `gave ${given} of ${assigned}`,
    rated && `received ${received}`,
    outOfReach && `cannot reach ${MIN_EVALUATORS}`,
    outgrown && OUTGROWN[filter],
  ]
  return (
    <Tile
      title={shownName(student)}
      status={{ ...STATUSES[standing], label }}
      figures={`↑${given}/${assigned}${rated ? ` ↓${received}` : ''}`}
      share={standing === 'working' ? given / assigned : undefined}
      flagged={outOfReach}
      struck={outgrown}
      spokenFigures={spoken.filter(Boolean).join(', ')}
      onPress={() => open(student)}
    />
  )
})
