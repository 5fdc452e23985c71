import { pageFor } from '@classround/core'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const APP_PATHS = ['/', '/teacher', '/teacher/*', '/student', '/student/*']
/** These files have a content hash in their names. */
const HASHED = /^\/assets\//
/** These mean nothing on a script, font or image, and would be larger than many of them. */
const FOR_PAGES = /^(content-security|cross-origin-opener|origin-agent|x-(?!content-type))/

export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    wildcard: false,
    index: false,
    cacheControl: false,
  })
  server.addHook('onRequest', async ({ url }, reply) => {
    // The plugin picks a file by Accept-Encoding without saying so.
    void reply.headers({ 'cache-control': 'no-cache', vary: 'Accept-Encoding' })
    if (!HASHED.test(url)) return
    void reply.header('cache-control', 'public, max-age=31536000, immutable')
    for (const name of Object.keys(reply.getHeaders()))
      if (FOR_PAGES.test(name)) void reply.removeHeader(name)
  })
  for (const path of APP_PATHS) {
    server.get(path, { schema: { hide: true } }, ({ url }, reply) =>
      reply.sendFile(`${pageFor(url.replace(/\?.*/, '')) ?? 'index'}.html`),
    )
  }
}
