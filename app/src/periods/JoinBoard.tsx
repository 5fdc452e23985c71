import type { ReactNode } from 'react'
import { StyleSheet, type TextStyle } from 'react-native'
import { useJoining } from '../classes/useJoining'
import { Notice } from '../ui/Notice'
import { QrCode } from '../ui/QrCode'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface JoinBoardProps {
  qrSize: number
  lead: TextStyle
  address: TextStyle
  enlarged: boolean
  onToggle: () => void
}

/** Where the room signs in. This QR code holds nobody's secret. */
export function JoinBoard({
  qrSize,
  lead,
  address,
  enlarged,
  onToggle,
}: JoinBoardProps): ReactNode {
  const joining = useJoining()
  return (
    joining && (
      <Line wrap gap="lg" style={styles.board}>
        <Touchable aria-label={`${enlarged ? 'Shrink' : 'Enlarge'} the QR code`} onPress={onToggle}>
          <QrCode text={joining.address} label="QR code of the address" size={qrSize} />
        </Touchable>
        <Stack gap="xs" style={styles.words}>
          <Text centred tone="muted" style={lead}>
            Scan your card, or enter its code at
          </Text>
          <Text centred weight="bold" tone="accent" style={address}>
            {/* Given a port, a browser does not try https by itself. */}
            {joining.address.replace(/^https:\/\/(?!.*:)/, '')}
          </Text>
          {joining.warning && <Notice kind="warning" text={joining.warning} />}
        </Stack>
      </Line>
    )
  )
}

const styles = StyleSheet.create({
  board: { justifyContent: 'center' },
  words: { flexShrink: 1, maxWidth: 760 },
})
