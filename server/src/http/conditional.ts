import { hash } from 'node:crypto'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { version } from '../../../package.json'
import type { StudentCaller, TeacherCaller } from '../context'
import { readStamp } from '../participation'

/** What a browser needs on an answer that has no body. The rest would be most of its size. */
const KEPT = /^(etag|cache-control|vary|access-control-.*)$/

/**
 * Answers a poll with 304, before any of its work, when the caller has today's answer already. The
 * stamp is read first, so a change during the work can only cause one more full answer.
 */
export async function skipIfUnchanged(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const caller = request.getDecorator<StudentCaller | TeacherCaller>('caller')
  const stamp = await readStamp(caller, (request.params as { id: string }).id)
  if (!stamp) return
  const digest = hash('sha256', [version, caller.tokenHash, request.url, stamp].join(), 'base64url')
  const etag = `W/"${digest.slice(0, 22)}"`
  void reply.header('etag', etag)
  if (request.headers['if-none-match'] !== etag) return
  for (const name of Object.keys(reply.getHeaders()))
    if (!KEPT.test(name)) void reply.removeHeader(name)
  return reply.code(304).send()
}
