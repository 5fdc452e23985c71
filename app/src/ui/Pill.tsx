import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP, MOTION_MS } from '../theme/measures'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const KINDS = {
  good: ['accent', 'tint'],
  live: ['onAccent', 'accent'],
  quiet: ['muted', 'field'],
  warning: ['warning', 'warningTint'],
  danger: ['danger', 'dangerTint'],
} as const

export interface PillProps {
  label: string
  kind?: keyof typeof KINDS
  icon?: IconName
}

function BreathingDot(): ReactNode {
  const opacity = useSharedValue(1)
  // Reanimated leaves this still when the device asks for reduced motion.
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: MOTION_MS.breath / 2 }), -1, true)),
    [opacity],
  )
  const breath = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={[styles.dot, { backgroundColor: useInk().onAccent }, breath]} />
}

export function Pill({ label, kind = 'good', icon }: PillProps): ReactNode {
  const [tone, background] = KINDS[kind]
  return (
    <View style={[styles.pill, { backgroundColor: useInk()[background] }]}>
      {kind === 'live' && <BreathingDot />}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text size="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    borderRadius: CORNER.round,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  dot: { width: 7, height: 7, borderRadius: CORNER.round },
})
