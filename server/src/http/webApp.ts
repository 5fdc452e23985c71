import { pageFor } from '@classround/core'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const APP_PATHS = ['/', '/teacher', '/teacher/*', '/student', '/student/*']
/** These files have a content hash in their names. */
const HASHED = /^\/assets\//

export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    wildcard: false,
    index: false,
    cacheControl: false,
  })
  server.addHook('onRequest', async (request, reply) => {
    void reply.header(
      'cache-control',
      HASHED.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
    )
    // The plugin picks a file by this header without saying so.
    void reply.header('vary', [reply.getHeader('vary') ?? [], 'Accept-Encoding'].flat().join(', '))
  })
  for (const path of APP_PATHS) {
    server.get(path, { schema: { hide: true } }, ({ url }, reply) =>
      reply.sendFile(`${pageFor(url.split('?')[0]!) ?? 'index'}.html`),
    )
  }
}
