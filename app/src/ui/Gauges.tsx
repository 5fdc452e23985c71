import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { useInk } from '../theme/LookProvider'
import { CORNER, MOTION_MS } from '../theme/measures'
import { Line, Stack } from './Stack'
import { Text } from './Text'

const MovingCircle = Animated.createAnimatedComponent(Circle)
const RADIUS = 45
const LAP = 2 * Math.PI * RADIUS

/** "98 of 140", as a ring that fills. */
export function Ring({
  value,
  total,
  size,
  label,
}: {
  value: number
  total: number
  size: number
  label: string
}): ReactNode {
  const ink = useInk()
  const gap = LAP * (1 - (total > 0 ? value / total : 0))
  const offset = useSharedValue(gap)
  useEffect(() => offset.set(withTiming(gap, { duration: MOTION_MS.fill })), [offset, gap])
  const fill = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }))
  const circle = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 9 }
  const scaled = (share: number): object => ({
    fontSize: size * share,
    lineHeight: size * share * 1.25,
  })
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} of ${total} ${label}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circle} stroke={ink.tint} />
          {value > 0 && (
            <MovingCircle
              {...circle}
              stroke={ink.accent}
              strokeLinecap="round"
              strokeDasharray={`${LAP} ${LAP}`}
              animatedProps={fill}
            />
          )}
        </Svg>
      </View>
      <Text weight="bold" allowFontScaling={false} style={scaled(value > 9999 ? 0.19 : 0.24)}>
        {value}
      </Text>
      <Text tone="muted" allowFontScaling={false} style={scaled(0.105)}>
        of {total}
      </Text>
    </View>
  )
}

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
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  track: { height: 8, borderRadius: CORNER.round },
  mark: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1 },
  figures: { flexDirection: 'row' },
})
