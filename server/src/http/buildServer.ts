import { constants } from 'node:zlib'
import { ApiError, LIMITS } from '@classround/core'
import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import swagger from '@fastify/swagger'
import Fastify, { type FastifyInstance } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'
import { version } from '../../../package.json'
import { isLoopback } from '../addresses'
import { linkOrigin, type Context } from '../context'
import { redirectPlainHttp } from './plainHttp'
import { answerError, answerUnknownRoute } from './refusals'
import { registerRoutes } from './routes'
import { serveWebApp } from './webApp'

export interface HttpOptions {
  tls?: { cert: Buffer; key: Buffer }
  /** Browsers must be able to pass its warning, and its address will be typed without "https". */
  selfSigned?: boolean
  /** Addresses or ranges of the TLS proxies in front. Only they may forward an address. */
  proxies?: string[]
  webRoot?: string
}

/** Where Metro serves the web app during development. */
const METRO_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):8081$/

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web and the print sheets write their styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'"],
  manifestSrc: ["'self'"],
  workerSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
}

function acceptEmptyJson(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error')
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parse(request, body, done),
  )
}

function requireProxyTls(server: FastifyInstance): void {
  server.addHook('onRequest', async (request) => {
    if (request.protocol === 'https' || isLoopback(request.ip) || request.url === '/health') return
    throw new ApiError('https_required', 'Use this server through its https address.')
  })
}

async function serveApi(
  server: FastifyInstance,
  context: Context,
  { tls, proxies }: HttpOptions,
): Promise<void> {
  if (!tls && !proxies) {
    await server.register(cors, {
      origin: METRO_ORIGIN,
      methods: '*',
      exposedHeaders: ['date', 'link', 'etag'],
    })
  }
  await server.register(compress, {
    threshold: 2048,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    globalDecompression: false,
  })
  server.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('cache-control', 'no-store'),
  )
  registerRoutes(server, context)
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger())
}

/** Assembles the server without listening. There is no request log: see docs/privacy.md. */
export async function buildServer(
  context: Context,
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const { tls, selfSigned, proxies, webRoot } = options
  const server = Fastify({
    ...(tls && { https: tls }),
    trustProxy: proxies ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    frameworkErrors: answerError(context),
  }) as FastifyInstance
  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(answerError(context))
  server.setNotFoundHandler(answerUnknownRoute)
  acceptEmptyJson(server)

  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: !selfSigned,
  })
  if (selfSigned) redirectPlainHttp(server.server, () => linkOrigin(context))
  if (proxies) requireProxyTls(server)
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Classround API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  await server.register((scope) => serveApi(scope, context, options))
  if (webRoot) await server.register((scope) => serveWebApp(scope, webRoot))
  return server
}
