import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER } from '../theme/measures'
import { Line, Stack } from './Stack'
import { Text } from './Text'

/** A thin bar. The figure that it shows is always written beside it. */
export function Meter({ share, mark }: { share: number; mark?: number }): ReactNode {
  const ink = useInk()
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: ink.tint }]}>
      <View
        style={[styles.track, { width: `${100 * (share || 0)}%`, backgroundColor: ink.accent }]}
      />
      {mark !== undefined && (
        <View style={[styles.mark, { left: `${100 * mark}%`, backgroundColor: ink.text }]} />
      )}
    </View>
  )
}

export function LabelledMeter({
  label,
  value,
  share,
}: {
  label: string
  value: string
  share: number
}): ReactNode {
  return (
    <Stack gap="xs" accessible>
      <Line>
        <Text size="small" grow>
          {label}
        </Text>
        <Text size="small" weight="bold">
          {value}
        </Text>
      </Line>
      <Meter share={share} />
    </Stack>
  )
}

/** Large figures side by side, each over its label. */
export function Figures({
  items,
}: {
  items: { value: string | number; label: string }[]
}): ReactNode {
  const { divider } = useInk()
  return (
    <View style={styles.figures}>
      {items.map(({ value, label }, index) => (
        <Stack
          key={label}
          accessible
          gap="none"
          grow
          style={index > 0 && { borderLeftWidth: 1, borderColor: divider }}
        >
          <Text size="figure" centred maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text size="caption" tone="muted" centred>
            {label}
          </Text>
        </Stack>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: CORNER.round },
  mark: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1 },
  figures: { flexDirection: 'row' },
})
