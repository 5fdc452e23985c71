import { codedError, failIfBroken, phone } from '../phone'

/** Resolves whether or not the person picks a destination. */
export async function shareAsync(uri, options) {
  failIfBroken('sharing', 'ERR_SHARING_FAILED')
  if (!phone.files.has(uri)) throw codedError('ERR_FILE_PERMISSION')
  phone.shared.push({ uri, ...options, bytes: phone.files.get(uri) })
}
