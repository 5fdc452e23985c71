import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useInk, useLook } from '../theme/LookProvider'
import { MOTION_MS, TAP_SIZE } from '../theme/measures'
import { Icon } from './Icon'
import { edgeScrollStep, landingIndex } from './landing'
import { usePageScroll } from './pageScroll'

const NONE = -1

interface Drag {
  from: SharedValue<number>
  to: Readonly<SharedValue<number>>
  /** How far the finger has moved, and how far the page has scrolled under it. */
  moved: SharedValue<number>
  scrolled: SharedValue<number>
  fingerY: SharedValue<number>
  heights: SharedValue<Record<string, number>>
}

interface ItemProps {
  id: string
  index: number
  ids: string[]
  drag: Drag
  onLift: (lifted: boolean) => void
  onMove: (from: number, to: number) => void
  children: (handle: ReactNode) => ReactNode
}

function Item({ id, index, ids, drag, onLift, onMove, children }: ItemProps): ReactNode {
  const { from, to, moved, scrolled, fingerY, heights } = drag
  const { card } = useLook()
  const { field, divider } = useInk()
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${index}`)
        // Sooner than the page's own scrolling would start.
        .activeOffsetY([-2, 2])
        .onStart((event) => {
          moved.set(0)
          scrolled.set(0)
          fingerY.set(event.absoluteY)
          from.set(index)
          scheduleOnRN(onLift, true)
        })
        .onUpdate((event) => {
          moved.set(moved.get() + event.absoluteY - fingerY.get())
          fingerY.set(event.absoluteY)
        })
        .onEnd((_event, dropped) => {
          const sizes = ids.map((key) => heights.get()[key] ?? 0)
          const target = dropped ? landingIndex(sizes, index, moved.get() + scrolled.get()) : index
          scheduleOnRN(onLift, false)
          if (target === index) from.set(NONE)
          else scheduleOnRN(onMove, index, target)
        }),
    [index, ids, from, moved, scrolled, fingerY, heights, onLift, onMove],
  )
  const shift = useDerivedValue(() => {
    const source = from.get()
    if (source === NONE || source === index) return 0
    const size = heights.get()[ids[source] ?? ''] ?? 0
    if (source < index && index <= to.get()) return -size
    return to.get() <= index && index < source ? size : 0
  })
  const placement = useAnimatedStyle(() => {
    const lifted = from.get() === index
    const aside = from.get() === NONE ? 0 : withTiming(shift.get(), { duration: MOTION_MS.shift })
    return {
      zIndex: lifted ? 1 : 0,
      backgroundColor: lifted ? field : card,
      transform: [{ translateY: lifted ? moved.get() + scrolled.get() : aside }],
    }
  })
  const handle = useMemo(
    () => (
      <GestureDetector gesture={pan}>
        {/* Keyboards and screen readers reorder with the row's own buttons. */}
        <View testID={`handle-${index}`} aria-hidden collapsable={false} style={styles.handle}>
          <Icon name="reorder-three-outline" size={24} tone="muted" />
        </View>
      </GestureDetector>
    ),
    [pan, index],
  )
  return (
    <Animated.View
      testID={`draggable-${index}`}
      onLayout={({ nativeEvent: { layout } }) => {
        const { height } = layout
        heights.modify((sizes) => {
          'worklet'
          return { ...sizes, [id]: height }
        })
      }}
      style={[styles.item, { borderColor: divider }, placement]}
    >
      {children(handle)}
    </Animated.View>
  )
}

/** Scrolls the page while a lifted row is held near its top or bottom. */
function useEdgeScroll(lifted: boolean, { fingerY, scrolled }: Drag): void {
  const page = usePageScroll()
  useEffect(() => {
    if (!lifted || !page) return
    const start = page.offset()
    const unsubscribe = page.subscribe(() => scrolled.set(page.offset() - start))
    const timer = setInterval(() => {
      page.measure((top, bottom) => {
        const step = edgeScrollStep(fingerY.get(), top, bottom)
        if (step !== 0) page.scrollBy(step)
      })
    }, 16)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [lifted, page, fingerY, scrolled])
}

export interface ReorderListProps {
  /** Keep the array stable between changes of order. */
  ids: string[]
  onMove: (from: number, to: number) => void
  renderRow: (index: number, handle: ReactNode) => ReactNode
}

/** Rows of any height, reordered by dragging their handles. */
export function ReorderList({ ids, onMove, renderRow }: ReorderListProps): ReactNode {
  const from = useSharedValue(NONE)
  const moved = useSharedValue(0)
  const scrolled = useSharedValue(0)
  const fingerY = useSharedValue(0)
  const heights = useSharedValue<Record<string, number>>({})
  const to = useDerivedValue(() =>
    landingIndex(
      ids.map((id) => heights.get()[id] ?? 0),
      from.get(),
      moved.get() + scrolled.get(),
    ),
  )
  const drag = { from, to, moved, scrolled, fingerY, heights }
  const [lifted, setLifted] = useState(false)
  useEdgeScroll(lifted, drag)
  // Rows keep their dragged positions until the new order has rendered.
  useLayoutEffect(() => from.set(NONE), [ids, from])
  return (
    <View>
      {ids.map((id, index) => (
        <Item key={id} {...{ id, index, ids, drag, onMove }} onLift={setLifted}>
          {(handle) => renderRow(index, handle)}
        </Item>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { borderBottomWidth: 1 },
  handle: {
    width: TAP_SIZE,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
})
