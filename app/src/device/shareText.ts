import { Platform, Share } from 'react-native'

export const CAN_SHARE_TEXT = Platform.OS !== 'web' || 'share' in navigator

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message })
  } catch (cause) {
    // How a browser reports that the person closed the share sheet.
    if ((cause as Error).name !== 'AbortError')
      throw new Error('That could not be shared.', { cause })
  }
}
