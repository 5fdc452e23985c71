export const ERROR_STATUS = {
  invalid: 400,
  https_required: 400,
  link_expired: 400,
  no_session: 401,
  wrong_password: 401,
  unknown_email: 401,
  code_disabled: 403,
  wrong_signup_code: 403,
  wrong_current_password: 403,
  code_not_recognised: 404,
  not_found: 404,
  not_assigned: 404,
  email_taken: 409,
  id_taken: 409,
  wrong_state: 409,
  already_submitted: 409,
  review_not_opened: 409,
  comments_closed: 409,
  rubric_locked: 409,
  rubric_in_use: 409,
  rubric_changed: 409,
  limit_reached: 409,
  too_large: 413,
  throttled: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ServerErrorCode = keyof typeof ERROR_STATUS
/** The last two are raised by the client when no answer arrives. */
export type ErrorCode = ServerErrorCode | 'network' | 'timeout'

/** A refusal whose message is written for the person using the app. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message)
  }

  get status(): number {
    return this.code === 'network' || this.code === 'timeout' ? 0 : ERROR_STATUS[this.code]
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)

/** The server understood and said no: nothing was done, and the same request would fail again. */
export const wasRefused = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500

/** Also the answer for someone else's record, so that its existence stays private. */
export const notFound = (what: string): ApiError =>
  new ApiError('not_found', `That ${what} was not found.`)
