import { ApiError, DEVICE_HEADER, ENDPOINT_NAMES, ENDPOINTS, SHAPES } from '@classround/core'
import { IDEMPOTENCY_HEADER, notFound, routeOf } from '@classround/core'
import type { Endpoint, EndpointName, Role } from '@classround/core'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { z } from 'zod'
import { requireAccess, type RecordKind } from '../access'
import { identifyTeacher } from '../accounts/service'
import type { Caller, Context, TeacherCaller, Visitor } from '../context'
import { pageOf, type Listing } from '../paging'
import { identifyStudent } from '../students/sessions'
import { skipIfUnchanged } from './conditional'
import { endedSession, runOnce } from './receipts'
import { ANSWERED_BY, SERVICES } from './services'

const RECORD_KINDS: Record<string, RecordKind | undefined> = {
  classes: 'class',
  students: 'student',
  periods: 'period',
  comments: 'comment',
  rubrics: 'rubric',
}

const POLLED: EndpointName[] = ['getProgress', 'myHome', 'myPeriods', 'myPeriod']

const DONE = { ok: true }
const idParams = z.object({ id: z.string() })
const pageQuery = z.object({ from: z.coerce.number().int().min(0).default(0) })
const recordId = z.guid()

const tokenOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1]
const keyOf = ({ headers }: FastifyRequest): string | undefined =>
  headers[IDEMPOTENCY_HEADER]?.toString()

async function identify(
  shared: Context,
  role: Role,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  const context = { ...shared, commit: shared.store.write }
  if (role === 'anyone') {
    const deviceId = recordId.safeParse(request.headers[DEVICE_HEADER]).data
    return { ...context, address: request.ip, deviceId } as Visitor
  }
  const token = tokenOf(request)
  return token
    ? (role === 'teacher' ? identifyTeacher : identifyStudent)(context, token)
    : undefined
}

/** An endpoint's service, behind the check that a teacher owns the record in its path. */
function guardedService(
  name: EndpointName,
): (caller: Caller, id: string, body: unknown) => Promise<unknown> {
  const { path, takesId } = routeOf(name)
  const service = SERVICES[name] as (caller: Caller, ...args: unknown[]) => Promise<unknown>
  const owned = ENDPOINTS[name].role === 'teacher' && takesId && RECORD_KINDS[path.split('/')[1]!]
  if (owned === undefined) throw new Error(`Nothing says who owns the record in ${path}.`)
  return async (caller, id, body) => {
    if (owned) await requireAccess(caller as TeacherCaller, owned, id)
    return takesId ? service(caller, id, body) : service(caller, body)
  }
}

export function registerRoutes(server: FastifyInstance, context: Context): void {
  server.decorateRequest('caller', null)
  for (const name of ENDPOINT_NAMES) {
    const { role, kind, body, answer }: Endpoint = ENDPOINTS[name]
    const { method, path, takesId } = routeOf(name)
    const service = guardedService(name)
    const reader = (ANSWERED_BY as Partial<Record<string, EndpointName>>)[name]
    const isList = SHAPES[answer] instanceof z.ZodArray
    server.route<{ Params: { id: string }; Querystring: { from: number } }>({
      method,
      url: path,
      schema: {
        operationId: name,
        tags: [role],
        security: role === 'anyone' ? [] : [{ bearer: [] }],
        ...(takesId && { params: idParams }),
        ...(body && { body: SHAPES[body] }),
        ...(isList && { querystring: pageQuery }),
        response: { 200: SHAPES[answer], default: SHAPES.errorBody },
      },
      // Before the body is read, so that a stranger cannot make the server parse anything.
      async onRequest(request, reply) {
        const caller = await identify(context, role, request)
        if (!caller) {
          const [token, key] = [tokenOf(request), keyOf(request)]
          if (token && key && (await endedSession(context, token, { name, key })))
            return reply.send(DONE)
          throw new ApiError('no_session', 'You have been signed out. Sign in again.')
        }
        request.setDecorator('caller', caller)
        if (takesId && !recordId.safeParse(request.params.id).success) throw notFound('record')
      },
      ...(POLLED.includes(name) && { preHandler: skipIfUnchanged }),
      async handler(request, reply) {
        const caller = request.getDecorator<Caller>('caller')
        const { id } = request.params
        const run = (as: Caller): Promise<unknown> => service(as, id, request.body)
        const write = { name, id, key: keyOf(request), body: body && request.body }
        let result = await (kind === 'write' ? runOnce(caller, write, run) : run(caller))
        if (reader) result = await guardedService(reader)(caller, id, undefined)
        if (!isList) return result ?? DONE
        const { items, next } = await pageOf(result as Listing<unknown>, request.query.from)
        const rest = routeOf(reader ?? name).path.replace(':id', id)
        if (next) void reply.header('link', `<${rest}?from=${next}>; rel="next"`)
        return items
      },
    })
  }
}
