import type { Transport } from '@classround/core'
import type { FastifyInstance } from 'fastify'

/** Calls the real routes without a socket. */
export const injectTransport =
  (server: FastifyInstance, remoteAddress?: string): Transport =>
  async ({ method, path, headers, body }) => {
    const answer = await server.inject({ method, url: path, headers, payload: body, remoteAddress })
    return {
      status: answer.statusCode,
      text: answer.body,
      link: answer.headers.link?.toString(),
      etag: answer.headers.etag,
    }
  }
