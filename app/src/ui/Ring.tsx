import { useEffect, useState, type ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useAppearance, useInk } from '../theme/LookProvider'
import { MOTION_MS } from '../theme/measures'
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
  const duration = useAppearance().reducedMotion ? 0 : MOTION_MS.fill
  const [offset] = useState(() => new Animated.Value(gap))
  useEffect(() => {
    Animated.timing(offset, { toValue: gap, duration, useNativeDriver: false }).start()
  }, [offset, gap, duration])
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
              strokeDashoffset={offset}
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

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
})
