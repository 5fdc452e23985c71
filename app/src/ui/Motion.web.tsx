import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useAppearance } from '../theme/LookProvider'
import { MOTIONS } from '../theme/measures'
import type { MotionProps } from './Motion'

/** The browser runs these by itself, so they cost a slow phone no script. */
export function Motion({ kind, style, ...rest }: MotionProps): ReactNode {
  return <View {...rest} style={[style, !useAppearance().reducedMotion && styles[kind]]} />
}

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOTIONS).map(([kind, { x, y, opacity, ms, endless }]) => [
      kind,
      {
        animationKeyframes: { from: { opacity, transform: `translate(${x}px, ${y}px)` } },
        animationDuration: `${ms}ms`,
        ...(endless && { animationIterationCount: 'infinite', animationDirection: 'alternate' }),
      } as ViewStyle,
    ]),
  ),
)
