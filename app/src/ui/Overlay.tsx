import { useEffect, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useHardwareBack } from './useHardwareBack'

export interface OverlayProps {
  label: string
  onClose: () => void
  children: ReactNode
}

/**
 * A plain view rather than a Modal: iOS cannot present the share sheet or the print dialog from a
 * Modal that is closing.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), [])
  useHardwareBack(onClose)
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  )
}
