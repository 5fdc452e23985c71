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
  // Expo Go would not let the module's own copy be read.
  const options = { type: '*/*', base64: false, copyToCacheDirectory: false }
  const { assets } = await getDocumentAsync(options).catch(unreadable)
  const asset = assets?.[0]
  if (!asset) return null
  const file = openPicked(asset)
  try {
    if (file.size > LIMITS.fileBytes) throw new Error(FILE_TOO_LARGE)
    return { name: asset.name, bytes: await file.bytes().catch(unreadable) }
  } finally {
    file.close()
  }
}
