import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** iOS has no live regions, so text that has `aria-live` for the others is spoken through this. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
  }, [text])
}
