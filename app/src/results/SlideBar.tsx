import type { ReactNode } from 'react'
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import type { TableLayout } from './useTableLayout'

const LEAST_THUMB = 32

interface SlideBarProps {
  layout: TableLayout
  scrollX: Animated.Value
  onSlide: (x: number) => void
}

/**
 * The figures' scrollbar, pinned with the headings: their own would be under the last student.
 * It is for a mouse. A finger slides the figures themselves, and so do the arrow keys.
 */
export function SlideBar({
  layout: { room, nameWidth, fullWidth },
  scrollX,
  onSlide,
}: SlideBarProps): ReactNode {
  const ink = useInk()
  const seen = room - nameWidth
  const track = seen - GAP.gutter
  const thumb = Math.max(LEAST_THUMB, (track * seen) / fullWidth)
  const pace = (track - thumb) / (fullWidth - seen)
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onSlide(Math.max(0, Math.min(nativeEvent.locationX - thumb / 2, track - thumb)) / pace)
  const slid = [{ translateX: Animated.multiply(scrollX, pace) }]
  return (
    <View
      aria-hidden
      testID="slide-bar"
      style={[styles.bar, { width: track, marginLeft: nameWidth }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      <View style={[styles.rail, { backgroundColor: ink.divider }]}>
        <Animated.View
          style={[styles.rail, { width: thumb, backgroundColor: ink.outline, transform: slid }]}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 16, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  rail: { height: 6, borderRadius: CORNER.round, pointerEvents: 'none' },
})
