import { ApiError, notFound } from '@classround/core'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { describeFault, type Context } from '../context'
import { DatabaseUnreachable } from '../db/store'

// SQLite's and PostgreSQL's codes for a full or failing disk.
const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|CANTOPEN|READONLY)|53100$|ENOSPC)/
// A locked SQLite file, and PostgreSQL's codes for a lost connection, a lack of resources, a
// shutdown, and a statement or transaction that ran out of time.
const DATABASE_FAULT = /^(SQLITE_BUSY|08|53|57|25P03)/

function refusalFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error
  const [issue] = error.validation ?? []
  if (issue) {
    // The schemas word their own messages; zod's stock ones need the field's name.
    const message = issue.message ?? 'Invalid input'
    const field = issue.instancePath.slice(1, 100) || 'body'
    return new ApiError('invalid', message.endsWith('.') ? message : `${field}: ${message}.`)
  }
  if (error.statusCode === 413)
    return new ApiError('too_large', 'That request is larger than 1 MB.')
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid', 'That request could not be read. Send JSON to a valid address.')
  }
  if (STORAGE_FAULT.test(error.code)) {
    return new ApiError(
      'unavailable',
      'The server cannot save right now: its disk may be full. Tell whoever runs it.',
    )
  }
  if (error instanceof DatabaseUnreachable || DATABASE_FAULT.test(error.code)) {
    return new ApiError(
      'unavailable',
      'The server cannot reach its database. Try again in a moment.',
    )
  }
  return new ApiError('internal', 'Something went wrong on the server. Try again.')
}

function refuse(reply: FastifyReply, { status, code, message }: ApiError): void {
  void reply.status(status).header('cache-control', 'no-store').send({ code, message })
}

export const answerError =
  ({ log }: Context) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = refusalFor(error)
    // The route's pattern, never its URL.
    if (refusal.status >= 500)
      log(`${request.method} ${request.routeOptions.url}: ${describeFault(error)}`)
    refuse(reply, refusal)
  }

export const answerUnknownRoute = (_request: FastifyRequest, reply: FastifyReply): void =>
  refuse(reply, notFound('address'))
