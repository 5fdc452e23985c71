import { useEffect, useState, type ReactNode } from 'react'
import { Animated, type ViewProps } from 'react-native'
import { useAppearance } from '../theme/LookProvider'
import { MOTIONS } from '../theme/measures'

export interface MotionProps extends ViewProps {
  kind: keyof typeof MOTIONS
}

/** A view that moves into place when it appears, unless the device asks for reduced motion. */
export function Motion({ kind, style, ...rest }: MotionProps): ReactNode {
  const { reducedMotion } = useAppearance()
  const { x, y, opacity, ms, endless } = MOTIONS[kind]
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => {
    if (reducedMotion) return progress.setValue(1)
    const to = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(progress, { toValue, duration: ms, useNativeDriver: true })
    const animation = endless ? Animated.loop(Animated.sequence([to(1), to(0)])) : to(1)
    animation.start()
    return animation.stop
  }, [progress, ms, endless, reducedMotion])
  const [moving] = useState(() => {
    const between = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      progress.interpolate({ inputRange: [0, 1], outputRange })
    return {
      opacity: between(opacity, 1),
      transform: [{ translateX: between(x, 0) }, { translateY: between(y, 0) }],
    }
  })
  return <Animated.View {...rest} style={[style, moving]} />
}
