import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Speaks on a phone. `aria-live` does so only in a browser: Android drops it from text and plain views. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
  }, [text])
}
