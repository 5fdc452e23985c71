import type { Marks } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { MARK_RULE } from '../results/teamWording'
import { Card } from '../ui/Card'
import { Line, Stack } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { MarkField, type Wiring } from './MarkField'
import { marksForm } from './marksForm'
import { useTyped } from './typing'

interface MarkSettingsProps {
  saved: Marks | null
  wiring: Wiring
}

export const MarkSettings = memo(function MarkSettings({
  saved,
  wiring,
}: MarkSettingsProps): ReactNode {
  const typed = useTyped(wiring.typing, ['outOf', 'peerWeight'])
  const { entry } = marksForm({ rows: [], marks: saved }, typed)
  return (
    <Card>
      <Line wrap gap="md" style={styles.fields}>
        <Stack style={styles.outOf}>
          <MarkField label="Out of" {...entry('outOf')} wiring={wiring} />
        </Stack>
        <Stack style={styles.peerWeight}>
          <MarkField label="Peer weighting (%)" {...entry('peerWeight')} wiring={wiring} />
        </Stack>
      </Line>
      <Hint>{MARK_RULE} Tap a student to give them a mark of their own.</Hint>
    </Card>
  )
})

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  outOf: { flexGrow: 1, flexBasis: 90, minWidth: 0 },
  peerWeight: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
})
