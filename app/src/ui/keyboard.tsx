import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import type { ScrollView, ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useKeyboardState, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLook } from '../theme/LookProvider'
import { GAP } from '../theme/measures'

const FooterHeight = createContext<[number, (height: number) => void]>([0, () => {}])

/** Joins a screen's scrolling content to its footer. */
export const KeyboardFrame = ({ children }: { children: ReactNode }): ReactNode => (
  <FooterHeight value={useState(0)}>{children}</FooterHeight>
)

/** Keeps the line that is being typed clear of the keyboard, and of the footer on top of it. */
export const FieldScrollView = ({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode => (
  <KeyboardAwareScrollView
    {...props}
    ref={ref as Ref<KeyboardAwareScrollViewRef>}
    bottomOffset={use(FooterHeight)[0] + GAP.xl}
  />
)

export const listScroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <FieldScrollView {...props} />
)

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const [, setHeight] = use(FooterHeight)
  const { ground } = useLook()
  const overContent = useKeyboardState(({ isVisible }) => isVisible)
  // The keyboard covers the home bar, so the room kept for that can go behind it.
  const hidden = Math.max(0, useSafeAreaInsets().bottom - GAP.gutter)
  return (
    <KeyboardStickyView
      testID="footer"
      offset={{ opened: hidden }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - hidden)}
      style={overContent && { backgroundColor: ground[1] }}
    >
      {children}
    </KeyboardStickyView>
  )
}
