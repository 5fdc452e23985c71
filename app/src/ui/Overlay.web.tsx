import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import type { OverlayProps } from './Overlay'

/** On the web, Modal brings the focus trap and the Escape key. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
