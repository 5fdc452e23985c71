import { hash } from 'node:crypto'
import type { onSendAsyncHookHandler } from 'fastify'

/** What a browser needs on an answer that has no body. The rest would be most of its size. */
const KEPT = /^(etag|cache-control|vary|access-control-.*)$/

/** Answers a poll with 304 and no body when the caller has this very answer already. */
export const answerIfChanged: onSendAsyncHookHandler = async (request, reply, payload) => {
  if (reply.statusCode !== 200 || typeof payload !== 'string') return payload
  const etag = `W/"${hash('sha256', payload, 'base64url').slice(0, 22)}"`
  void reply.header('etag', etag)
  if (request.headers['if-none-match'] !== etag) return payload
  for (const name of Object.keys(reply.getHeaders()))
    if (!KEPT.test(name)) void reply.removeHeader(name)
  void reply.code(304)
  return null
}
