import type { Transport, WireAnswer } from './client'

const REMEMBERED = 8

/**
 * For one person's calls. A poll names the answer that it had last time, and the server sends no
 * body if that still stands. The browser's own cache would leave answers on a shared device.
 */
export function withConditionalReads(send: Transport): Transport {
  const latest = new Map<string, WireAnswer>()
  return async (request) => {
    if (request.method !== 'GET') return send(request)
    const known = latest.get(request.path)
    const condition = known && { 'if-none-match': known.etag! }
    const answer = await send({ ...request, headers: { ...request.headers, ...condition } })
    if (known && answer.status === 304) return known
    latest.delete(request.path)
    if (answer.etag && answer.status === 200) latest.set(request.path, answer)
    if (latest.size > REMEMBERED) latest.delete(latest.keys().next().value!)
    return answer
  }
}
