import { ENDPOINT_NAMES, routeOf } from './endpoints'
import type { Answer, CallArgs, EndpointName, Method } from './endpoints'
import { ApiError, errorBody, type ErrorCode } from './errors'

export interface WireRequest {
  method: Method
  path: string
  headers: Record<string, string>
  body?: string
}
export interface WireAnswer {
  status: number
  text: string
}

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
  const refusal = errorBody.safeParse(json).data
  throw new ApiError((refusal?.code ?? 'unavailable') as ErrorCode, refusal?.message ?? NOT_OURS)
}

export function createApi(send: Transport, token?: string): Api {
  const calls = ENDPOINT_NAMES.map((name) => {
    const { method, path, takesId } = routeOf(name)
    const call = async (...args: unknown[]): Promise<unknown> => {
      const body = args[takesId ? 1 : 0]
      const answer = await send({
        method,
        path: takesId ? path.replace(':id', encodeURIComponent(String(args[0]))) : path,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      })
      return readAnswer(answer)
    }
    return [name, call]
  })
  return Object.fromEntries(calls) as Api
}
