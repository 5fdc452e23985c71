import { ENDPOINT_NAMES, ENDPOINTS, routeOf } from './endpoints'
import type { Answer, CallArgs, EndpointName, Method } from './endpoints'
import { ApiError, type ErrorCode } from './errors'

export interface WireRequest {
  method: Method
  path: string
  headers: Record<string, string>
  body?: string
}
export interface WireAnswer {
  status: number
  text: string
  /** The `Link` header, which a long list uses to say where it goes on. */
  link?: string | null
  etag?: string | null
}

/** Raise this when a phone app and a server from either side of a change cannot work together. */
export const PROTOCOL = 2

/** On a write: sent again with the same key and body, it changes nothing more. */
export const IDEMPOTENCY_HEADER = 'idempotency-key'
/** On calls made before signing in: a random id that the app keeps, for the throttles. */
export const DEVICE_HEADER = 'device-id'

export type Transport = (request: WireRequest) => Promise<WireAnswer>
export type Api = { [N in EndpointName]: (...args: CallArgs<N>) => Promise<Answer<N>> }

const NOT_OURS = 'The server is not answering properly. Try again in a moment.'

function readAnswer({ status, text }: WireAnswer): unknown {
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    // A proxy's error page, or a Wi-Fi sign-in page.
    throw new ApiError('unavailable', NOT_OURS)
  }
  if (status < 300) return json
  const { code, message } = Object(json)
  throw typeof code === 'string' && typeof message === 'string'
    ? new ApiError(code as ErrorCode, message)
    : new ApiError('unavailable', NOT_OURS)
}

/** Only a path on the same server is followed, because the token goes with it. */
const nextPage = ({ link }: WireAnswer): string | undefined =>
  /^<(\/\w[^>]*)>; rel="next"$/.exec(link ?? '')?.[1]

export function createApi(send: Transport, token?: string): Api {
  const request = (method: Method, path: string, body: unknown): Promise<WireAnswer> =>
    send({
      method,
      path,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    })
  const calls = ENDPOINT_NAMES.map((name) => {
    const { method, path, takesId } = routeOf(name)
    const call = async (...args: unknown[]): Promise<unknown> => {
      const body = args[takesId ? 1 : 0]
      let page = await request(
        method,
        takesId ? path.replace(':id', encodeURIComponent(String(args[0]))) : path,
        body,
      )
      const answer = readAnswer(page)
      for (let next; (next = nextPage(page));) {
        page = await (ENDPOINTS[name].kind === 'read'
          ? request(method, next, body)
          : request('GET', next, undefined))
        ;(answer as unknown[]).push(...(readAnswer(page) as unknown[]))
      }
      return answer
    }
    return [name, call]
  })
  return Object.fromEntries(calls) as Api
}
