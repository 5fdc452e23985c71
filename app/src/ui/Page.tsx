import { useImperativeHandle, useLayoutEffect, type ReactNode, type Ref } from 'react'
import { Platform, StyleSheet, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP } from '../theme/measures'
import { AboveKeyboard, FieldScrollView } from './keyboard'
import { PageScrollContext, useScrollWiring, type PageScroll } from './pageScroll'
import { useColumn } from './Screen'
import { Stack } from './Stack'

export const SCROLLING: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  // On the web this would blur the field that a form has just scrolled to.
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
  // So that a keyboard can scroll a page that has no controls.
  ...(Platform.OS === 'web' && { tabIndex: 0 }),
}

/** Pinned under the content, above the home bar or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const padding = children
    ? { paddingTop: GAP.sm, paddingBottom: Math.max(bottom, GAP.gutter) }
    : { paddingBottom: bottom }
  return (
    <AboveKeyboard>
      <Stack style={[useColumn(), padding]}>{children}</Stack>
    </AboveKeyboard>
  )
}

interface PageProps extends Pick<ScrollViewProps, 'stickyHeaderIndices'> {
  footer?: ReactNode
  centred?: boolean
  /** What the page is about. A change returns it to the top. */
  subject?: string
  ref?: Ref<PageScroll>
  children: ReactNode
}

/** Scrolling content: cards one below another. */
export function Page({ footer, centred, subject, ref, children, ...rest }: PageProps): ReactNode {
  const { control, scroller, onScroll } = useScrollWiring()
  useImperativeHandle(ref, () => control, [control])
  useLayoutEffect(() => {
    if (control.offset() > 0) control.scrollBy(-Infinity)
  }, [control, subject])
  return (
    <PageScrollContext value={control}>
      <FieldScrollView
        {...SCROLLING}
        {...rest}
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[useColumn(), styles.content, centred && styles.centred]}
      >
        {children}
      </FieldScrollView>
      <Footer>{footer}</Footer>
    </PageScrollContext>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: GAP.md, gap: GAP.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
})
