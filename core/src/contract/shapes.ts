import * as z from 'zod'

export * from './accounts'
export * from './classes'
export * from './comments'
export * from './evaluations'
export * from './marks'
export * from './periods'
export * from './presenters'
export * from './results'
export * from './rubrics'
export * from './term'

export const done = z.object({ ok: z.literal(true) })
export const errorBody = z.object({ code: z.string(), message: z.string() })
