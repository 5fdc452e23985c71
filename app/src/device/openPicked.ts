import type { DocumentPickerAsset } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface OpenFile {
  size: number
  bytes(): Promise<Uint8Array>
  delete(): void
}

export const openPicked = (asset: DocumentPickerAsset): OpenFile => new File(asset.uri)
