import { FILE_TOO_LARGE, LIMITS } from '@classround/core'
import { getDocumentAsync } from 'expo-document-picker'
import { openPicked } from './openPicked'

export interface PickedFile {
  name: string
  bytes: Uint8Array
}

const unreadable = (): never => {
  throw new Error('That file could not be opened. Save a copy on this device and try again.')
}

/** Null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android labels CSV files inconsistently, so any file can be picked and the content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false }).catch(unreadable)
  const asset = assets?.[0]
  if (!asset) return null
  const file = openPicked(asset)
  try {
    if (file.size > LIMITS.fileBytes) throw new Error(FILE_TOO_LARGE)
    return { name: asset.name, bytes: await file.bytes().catch(unreadable) }
  } finally {
    // The picker's copy may hold columns, such as emails, that the app must not keep.
    file.delete()
  }
}
