import type { ReactNode, Ref } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { GAP } from '../theme/measures'

interface StackProps extends ViewProps {
  gap?: keyof typeof GAP | 'none'
  grow?: boolean
  ref?: Ref<View>
}

/** Children one below another. */
export const Stack = ({ gap = 'sm', grow, style, ...rest }: StackProps): ReactNode => (
  <View {...rest} style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]} />
)

/** Children side by side. */
export const Line = ({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode => (
  <Stack {...rest} style={[styles.line, wrap && styles.wrap, style]} />
)

/** Cards side by side where there is room, and one below another where there is not. */
export const Columns = ({ children }: { children: ReactNode[] }): ReactNode => (
  <Stack gap="md" style={styles.columns}>
    {children.map(
      (child, index) =>
        child && (
          <Stack key={index} gap="md" style={styles.column}>
            {child}
          </Stack>
        ),
    )}
  </Stack>
)

export const Divider = (): ReactNode => (
  <View style={{ height: 1, backgroundColor: useInk().divider }} />
)

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(GAP).map(([name, gap]) => [name, { gap }])),
)
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380, maxWidth: '100%' },
})
