import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Surface, useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { IconButton } from './Button'
import { Motion } from './Motion'
import { Overlay, type OverlayProps } from './Overlay'
import { SCROLLING } from './Page'
import { Line } from './Stack'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'
import { useRoomy } from './useRoomy'

/** Rises from the bottom of a phone, and sits in the middle of a laptop. */
export function SheetFrame({ label, onClose, children }: OverlayProps): ReactNode {
  const { card, scrim } = useLook()
  const insets = useSafeAreaInsets()
  const roomy = useRoomy()
  useAnnouncement(label)
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.stage, roomy && styles.middle, { paddingTop: insets.top + GAP.xl }]}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Surface value="card">
          <Motion
            kind="rise"
            style={[
              styles.sheet,
              roomy && styles.floating,
              { backgroundColor: card, paddingBottom: insets.bottom },
            ]}
          >
            <Line style={styles.title}>
              <Text role="heading" aria-level={2} size="title" grow>
                {label}
              </Text>
              <IconButton icon="close" label="Dismiss" onPress={onClose} />
            </Line>
            <ScrollView {...SCROLLING} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </Motion>
        </Surface>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center', paddingBottom: GAP.xl },
  sheet: {
    width: '100%',
    maxHeight: '100%',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  floating: { maxWidth: 480, borderRadius: CORNER.sheet },
  title: { paddingLeft: GAP.lg, paddingRight: GAP.xs, paddingTop: GAP.sm },
  content: { padding: GAP.lg, paddingTop: GAP.xs, gap: GAP.md },
})
