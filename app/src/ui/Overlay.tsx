import { useEffect, type ReactNode } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'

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
  useEffect(() => {
    Keyboard.dismiss()
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  )
}
