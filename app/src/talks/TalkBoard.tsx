import { shownName, type Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet, type TextStyle } from 'react-native'
import { Ring } from '../ui/Ring'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { lineupOf, talkNumberText } from './lineup'

const LONG_NAME = 22

interface TalkBoardProps {
  progress: Progress
  ring: number
  /** Type as a share of the ring's size. */
  sized: (share: number) => TextStyle
}

/** The talk that is on, for the projector. It names presenters, and no listener. */
export function TalkBoard({ progress, ring, sized }: TalkBoardProps): ReactNode {
  const lineup = lineupOf(progress)
  const { up, next } = lineup
  const name = up ? shownName(up) : 'Starting soon'
  return (
    <Line wrap style={[styles.board, { gap: ring * 0.15 }]}>
      <Stack aria-live="polite" style={[styles.names, { flexBasis: ring * 2.2 }]}>
        {up && (
          <Text centred tone="muted" style={sized(0.09)}>
            {talkNumberText(lineup)}
          </Text>
        )}
        <Text centred weight="bold" style={sized(name.length > LONG_NAME ? 0.15 : 0.22)}>
          {name}
        </Text>
        {next && (
          <Text centred tone="muted" style={sized(0.11)}>
            {`${up ? 'Next' : 'First'}: ${shownName(next)}`}
          </Text>
        )}
      </Stack>
      {up && <Ring value={up.received} total={up.expected} size={ring} label="ratings in" />}
    </Line>
  )
}

const styles = StyleSheet.create({
  board: { justifyContent: 'center' },
  names: { flexShrink: 1, minWidth: 0 },
})
