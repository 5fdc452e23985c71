import {
  ApiError,
  DEVICE_HEADER,
  ENDPOINT_NAMES,
  ENDPOINTS,
  errorBody,
  notFound,
  routeOf,
} from '@classround/core'
import type { Answer, Endpoint, EndpointName, Endpoints, Role, ServiceArgs } from '@classround/core'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { z } from 'zod'
import { requireAccess, type RecordKind } from '../access'
import * as accounts from '../accounts/service'
import * as classes from '../classes/service'
import type { Caller, Context, StudentCaller, TeacherCaller, Visitor } from '../context'
import * as evaluations from '../evaluations/service'
import * as periods from '../periods/service'
import * as comments from '../results/comments'
import * as results from '../results/service'
import * as rubrics from '../rubrics/service'
import * as site from '../site'
import * as students from '../students/service'
import * as studentSessions from '../students/sessions'

interface Callers {
  anyone: Visitor
  teacher: TeacherCaller
  student: StudentCaller
}

/** Each endpoint is served by the service function of the same name; the compiler checks that. */
type Services = {
  [N in EndpointName]: (
    caller: Callers[Endpoints[N]['role']],
    ...args: ServiceArgs<N>
  ) => Promise<Answer<N> extends { ok: true } ? void : Answer<N>>
}

const SERVICES: Services = {
  ...site,
  ...accounts,
  ...classes,
  ...students,
  ...studentSessions,
  ...rubrics,
  ...periods,
  ...evaluations,
  ...comments,
  ...results,
}

const RECORD_KINDS: Record<string, RecordKind | undefined> = {
  classes: 'class',
  students: 'student',
  periods: 'period',
  comments: 'comment',
  rubrics: 'rubric',
}

const idParams = z.object({ id: z.string() })
const recordId = z.guid()

async function identify(shared: Context, role: Role, request: FastifyRequest): Promise<Caller> {
  const context = { ...shared, commit: shared.store.write }
  if (role === 'anyone') {
    const deviceId = recordId.safeParse(request.headers[DEVICE_HEADER]).data
    return { ...context, address: request.ip, deviceId } as Visitor
  }
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  const lookUp = role === 'teacher' ? accounts.identifyTeacher : studentSessions.identifyStudent
  const caller = token && (await lookUp(context, token))
  if (!caller) throw new ApiError('no_session', 'You have been signed out. Sign in again.')
  return caller
}

export function registerRoutes(server: FastifyInstance, context: Context): void {
  server.decorateRequest('caller', null)
  for (const name of ENDPOINT_NAMES) {
    const { role, body, answer }: Endpoint = ENDPOINTS[name]
    const { method, path, takesId } = routeOf(name)
    const service = SERVICES[name] as (caller: Context, ...args: unknown[]) => Promise<unknown>
    const owned = role === 'teacher' && takesId && RECORD_KINDS[path.split('/')[1]!]
    if (owned === undefined) throw new Error(`Nothing says who owns the record in ${path}.`)
    server.route<{ Params: { id: string } }>({
      method,
      url: path,
      schema: {
        operationId: name,
        tags: [role],
        security: role === 'anyone' ? [] : [{ bearer: [] }],
        ...(takesId && { params: idParams }),
        ...(body && { body }),
        response: { 200: answer, default: errorBody },
      },
      // Before the body is read, so that a stranger cannot make the server parse anything.
      async onRequest(request) {
        request.setDecorator('caller', await identify(context, role, request))
        if (takesId && !recordId.safeParse(request.params.id).success) throw notFound('record')
      },
      async handler(request) {
        const caller = request.getDecorator<Caller>('caller')
        const args = takesId ? [request.params.id, request.body] : [request.body]
        if (owned) await requireAccess(caller as TeacherCaller, owned, request.params.id)
        return (await service(caller, ...args)) ?? { ok: true }
      },
    })
  }
}
