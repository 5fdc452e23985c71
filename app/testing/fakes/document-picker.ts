import { Platform } from 'react-native'
import { failIfBroken, phone } from '../phone'

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  failIfBroken('picker', 'ERR_FAILED_TO_READ_DOCUMENT')
  if (!phone.pick) return { canceled: true, assets: null }
  const { name, content } = phone.pick
  // iOS makes a copy before the module makes its own. Android gives the file itself.
  const given = Platform.OS === 'ios' ? `file:///tmp/Inbox/${name}` : `content://documents/${name}`
  const uri = copyToCacheDirectory ? `file:///module-cache/DocumentPicker/${name}` : given
  for (const each of [given, uri]) phone.files.set(each, Buffer.from(content))
  // Android providers may report no size, and any type.
  return { canceled: false, assets: [{ uri, name, mimeType: 'application/octet-stream' }] }
}
