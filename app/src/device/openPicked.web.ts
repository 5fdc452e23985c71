import type { DocumentPickerAsset } from 'expo-document-picker'
import type { OpenFile } from './openPicked'

export const openPicked = ({ file, uri }: DocumentPickerAsset): OpenFile => ({
  size: file!.size,
  bytes: async () => new Uint8Array(await file!.arrayBuffer()),
  close: () => URL.revokeObjectURL(uri),
})
