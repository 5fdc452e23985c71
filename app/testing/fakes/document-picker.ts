import { failIfBroken, phone } from '../phone'

export async function getDocumentAsync() {
  failIfBroken('picker', 'ERR_FAILED_TO_READ_DOCUMENT')
  if (!phone.pick) return { canceled: true, assets: null }
  const uri = `file:///cache/DocumentPicker/${phone.pick.name}`
  phone.files.set(uri, Buffer.from(phone.pick.content))
  // Android providers may report no size, and any type.
  return {
    canceled: false,
    assets: [{ uri, name: phone.pick.name, mimeType: 'application/octet-stream' }],
  }
}
