import { ApiError, type Transport, type WireAnswer, type WireRequest } from '@classround/core'
import { noteServerDate } from '../time/serverClock'

const TIMEOUT_MS = 15_000

/** The app's only use of the network. */
async function send(server: string, { path, ...init }: WireRequest): Promise<WireAnswer> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(server + path, { ...init, signal: controller.signal })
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

export const sendTo =
  (server: string): Transport =>
  (request) =>
    send(server, request)
