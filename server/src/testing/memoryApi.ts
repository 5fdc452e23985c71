import { createApi, ERROR_STATUS } from '@classround/core'
import type { Api, Method, ServerErrorCode } from '@classround/core'
import type { FastifyInstance } from 'fastify'
import type { Mail } from '../accounts/mailer'
import type { Context } from '../context'
import { migrate } from '../db/migrate'
import { openSqlite } from '../db/sqlite'
import type { Store } from '../db/store'
import { buildServer, type HttpOptions } from '../http/buildServer'
import { injectTransport } from '../http/injectTransport'

/** The real routes and services over an in-memory database, behind a network that can misbehave. */
export interface MemoryApi {
  server: FastifyInstance
  context: Context
  mail: Mail[]
  logs: string[]
  /** A client that bypasses the switches, for setting a test up. */
  client(token?: string): Api
  /** Stands in for the global `fetch`, and obeys the switches below. */
  fetch(url: string, init: RequestInit): Promise<Response>
  offline: boolean
  delayMs: number
  /** Added to the real time to give the server's. */
  clockOffset: number
  /**
   * Makes the next matching call fail once. With `lost`, the server acts on it but the answer
   * never arrives.
   */
  failNext(route: RegExp, fault: ServerErrorCode | 'lost'): void
  close(): Promise<void>
}

const pause = (ms: number, signal?: AbortSignal | null): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms)
    signal?.addEventListener('abort', () => {
      clearTimeout(timer)
      reject(new Error('Aborted'))
    })
  })

export async function createMemoryApi(
  store: Store = openSqlite(':memory:'),
  http?: HttpOptions,
): Promise<MemoryApi> {
  await migrate(store)
  const faults: { route: RegExp; fault: ServerErrorCode | 'lost' }[] = []
  const context: Context = {
    store,
    now: () => Date.now() + api.clockOffset,
    mailer: {
      delivery: 'outbox',
      send: async (mail) => void api.mail.push(mail),
      discardBefore: async () => {},
      discardTo: async () => {},
    },
    publicUrl: null,
    ownUrl: () => 'http://127.0.0.1',
    demo: false,
    webBuild: null,
    log: (line) => api.logs.push(line),
  }
  const server = await buildServer(context, http)
  const send = injectTransport(server)

  const api: MemoryApi = {
    server,
    context,
    mail: [],
    logs: [],
    offline: false,
    delayMs: 0,
    clockOffset: 0,
    client: (token) => createApi(send, token),
    failNext: (route, fault) => void faults.push({ route, fault }),
    async fetch(url, { method, headers, body, signal }) {
      if (api.delayMs > 0) await pause(api.delayMs, signal)
      if (api.offline) throw new TypeError('Network request failed')
      const { pathname, search } = new URL(url)
      const index = faults.findIndex(({ route }) => route.test(`${method} ${pathname}`))
      const fault = index < 0 ? undefined : faults.splice(index, 1)[0]?.fault
      if (fault && fault !== 'lost') {
        return Response.json(
          { code: fault, message: `Forced ${fault}.` },
          { status: ERROR_STATUS[fault] },
        )
      }
      const { status, text, link, etag } = await send({
        method: method as Method,
        path: pathname + search,
        headers: { ...headers } as Record<string, string>,
        body: body as string | undefined,
      })
      if (fault) throw new TypeError('Network request failed')
      return new Response(status === 304 ? null : text, {
        status,
        headers: {
          date: new Date(context.now()).toUTCString(),
          ...(link && { link }),
          ...(etag && { etag }),
        },
      })
    },
    close: () => server.close().then(() => store.close()),
  }
  return api
}
