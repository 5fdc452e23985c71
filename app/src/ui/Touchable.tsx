import { use, type ReactNode } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useAppearance } from '../theme/LookProvider'
import { MOTION_MS, TAP_SIZE } from '../theme/measures'
import { Locked } from './locked'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress: () => void
}

/** The base of every control: big enough for a thumb, and it shows that it was pressed. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps): ReactNode {
  const { reducedMotion } = useAppearance()
  const disabled = use(Locked) || rest.disabled
  // react-native-web gives the space bar to buttons only.
  const spaceBar = Platform.OS === 'web' &&
    (role === 'radio' || role === 'checkbox') &&
    !disabled && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return
        event.preventDefault()
        onPress()
      },
    }
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TAP_SIZE,
    justifyContent: 'center',
    ...Platform.select({
      web: { transitionProperty: 'transform', transitionDuration: `${MOTION_MS.press}ms` },
    }),
  },
  pressed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
})
