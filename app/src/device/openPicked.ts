import type { DocumentPickerAsset } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

export interface OpenFile {
  size: number
  bytes(): Promise<Uint8Array>
  /** Leaves no copy behind: it may hold columns, such as emails, that the app must not keep. */
  close(): void
}

export function openPicked({ uri }: DocumentPickerAsset): OpenFile {
  const file = new File(uri)
  return {
    size: file.size,
    bytes: () => file.bytes(),
    // iOS hands over a copy. On Android this is the teacher's own file.
    close: () => void (Platform.OS === 'ios' && file.delete()),
  }
}
