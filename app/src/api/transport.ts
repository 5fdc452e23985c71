import { ApiError, type Transport } from '@classround/core'
import { serverUrl } from '../device/serverUrl'
import { noteServerDate } from '../time/serverClock'

const TIMEOUT_MS = 15_000

/** The app's only use of the network. */
export const send: Transport = async ({ path, ...init }) => {
  if (!serverUrl) throw new Error('This app was built without an https server address.')
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(serverUrl + path, { ...init, signal: controller.signal })
    noteServerDate(response.headers.get('date'))
    return {
      status: response.status,
      text: await response.text(),
      link: response.headers.get('link'),
      etag: response.headers.get('etag'),
    }
  } catch {
    throw controller.signal.aborted
      ? new ApiError('timeout', 'The server took too long to answer.')
      : new ApiError('network', 'No network. Check your connection.')
  } finally {
    clearTimeout(timer)
  }
}
