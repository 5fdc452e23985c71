import { clipText, LIMITS, shownName, type PlannedRow } from '@classround/core'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Pill, type PillProps } from '../ui/Pill'
import { Row } from '../ui/Row'
import { Line, Stack } from '../ui/Stack'

const FATES: Record<PlannedRow['fate'], PillProps> = {
  new: { label: 'New' },
  changed: { label: 'Changed', kind: 'warning' },
  unchanged: { label: 'Unchanged', kind: 'quiet' },
  skipped: { label: 'Skipped', kind: 'danger' },
}
const DUPLICATE = {
  class: 'This name is already in the class.',
  file: 'This name is in the file more than once.',
}

function details({
  line,
  externalId,
  team,
  skipped,
  duplicate,
  match,
  changes,
}: PlannedRow): string {
  const newTeam = changes.includes('team')
  return [
    `Line ${line}`,
    changes.includes('displayName') && `Was ${shownName(match!)}`,
    skipped ?? (externalId && `${changes.includes('externalId') ? 'New ID' : 'ID'} ${externalId}`),
    newTeam
      ? `Team: ${match!.team ?? 'none'} → ${team ?? 'none'}`
      : !skipped && team && `Team: ${team}`,
    duplicate && DUPLICATE[duplicate],
    match && !match.codeActive && 'Their code stays disabled.',
  ]
    .filter(Boolean)
    .join(' · ')
}

interface PlannedRowProps {
  row: PlannedRow
  /** She has said that it is not the student with this name. */
  other?: boolean
  onTick?: (line: number, ticked: boolean) => void
  onOther?: (line: number) => void
}

export function PlannedRowView({ row, other, onTick, onOther }: PlannedRowProps): ReactNode {
  const { line, displayName, ticked } = row
  const pill: PillProps =
    ticked === false
      ? { label: 'Left out', kind: 'quiet' }
      : row.duplicate
        ? { label: 'Duplicate', kind: 'warning' }
        : FATES[row.fate]
  const correction = other
    ? 'The same student after all'
    : row.matchedBy === 'name' && 'This is someone else'
  return (
    <Stack gap="none">
      <Row
        title={clipText(displayName, LIMITS.studentName + 20) || '(blank)'}
        meta={details(row)}
        status={<Pill {...pill} />}
        several
        chosen={ticked}
        onPress={ticked === undefined ? undefined : () => onTick?.(line, !ticked)}
      />
      {correction && (
        <Line style={{ marginTop: -12, marginLeft: -8 }}>
          <Button
            kind="bare"
            label={correction}
            spoken={`${correction}: line ${line}`}
            onPress={() => onOther?.(line)}
          />
        </Line>
      )}
    </Stack>
  )
}
