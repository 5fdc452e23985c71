import { createContext, use, useMemo, useRef, type RefObject } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native'

type Measurable = Pick<View, 'measureInWindow'>
const MARGIN = 56

/** Lets a page's content follow and steer the page's scrolling. */
export interface PageScroll {
  offset(): number
  scrollBy(distance: number): void
  /** The window position of the visible part. */
  measure(receive: (top: number, bottom: number) => void): void
  bringIntoView(target: Measurable | null): void
  /** Scrolls the least that shows this stretch of the content, or as much of its start as fits. */
  reveal(start: number, length: number): void
  subscribe(listener: () => void): () => void
}

export const PageScrollContext = createContext<PageScroll | null>(null)
export const usePageScroll = (): PageScroll | null => use(PageScrollContext)

interface ScrollWiring {
  control: PageScroll
  scroller: RefObject<ScrollView | null>
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
}

export function useScrollWiring(): ScrollWiring {
  const scroller = useRef<ScrollView>(null)
  const offset = useRef(0)
  return useMemo(() => {
    const listeners = new Set<() => void>()
    const control: PageScroll = {
      offset: () => offset.current,
      scrollBy: (distance) =>
        scroller.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: false }),
      measure: (receive) =>
        scroller.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, y, _width, height) => receive(y, y + height)),
      bringIntoView: (target) =>
        control.measure((top, bottom) =>
          target?.measureInWindow((_x, y, _width, height) => {
            if (y < top + MARGIN || y + height > bottom - MARGIN) control.scrollBy(y - top - MARGIN)
          }),
        ),
      reveal: (start, length) =>
        control.measure((top, bottom) => {
          const least = start + length - (bottom - top)
          control.scrollBy(Math.min(start, Math.max(least, offset.current)) - offset.current)
        }),
      subscribe(listener) {
        listeners.add(listener)
        return () => listeners.delete(listener)
      },
    }
    const onScroll: ScrollWiring['onScroll'] = ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y
      for (const listener of listeners) listener()
    }
    return { control, scroller, onScroll }
  }, [])
}
