import type { Mailer } from './accounts/mailer'
import type { Store } from './db/store'

/** What every service may use. */
export interface Context {
  store: Store
  now: () => number
  mailer: Mailer
  /** The address that people open, when the operator has set one. */
  publicUrl: string | null
  /** Where the server listens; links fall back to it. Never taken from a request. */
  ownUrl: () => string
  demo: boolean
  /** When set, only those who know it can make a teacher's account. */
  signupCode?: string
  /** Names the build of the web app that is served, if one is. */
  webBuild: string | null
  /** Takes fixed text only: never a body, token, code, name or address. */
  log: (line: string) => void
}

export const linkOrigin = ({ publicUrl, ownUrl }: Context): string => publicUrl ?? ownUrl()

/** The context of one request. */
export interface Caller extends Context {
  /**
   * Runs the transaction that is the request's effect, and whose result is its answer. A write has
   * exactly one. Bookkeeping around it, such as a throttle's count, uses `store.write`.
   */
  commit: Store['write']
}

export interface Visitor extends Caller {
  address: string
  /** The random id that the app keeps on a device. Anyone can make one up. */
  deviceId?: string
}

export interface TeacherCaller extends Caller {
  teacherId: string
  tokenHash: string
}

export interface StudentCaller extends Caller {
  studentId: string
  classId: string
  tokenHash: string
}

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const instant = (time: number): string => new Date(time).toISOString()

/** An error's kind and stack, without its message: databases quote row values in theirs. */
export function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown error'
  const stack = error.stack ?? ''
  const frames = stack
    .slice(stack.indexOf(error.message) + error.message.length)
    .match(/^ +at .*/gm)
  return [`${error.name} ${'code' in error ? error.code : ''}`, ...(frames ?? [])].join('\n')
}

/** A reason not to start, printed to the operator as one line. */
export class SetupError extends Error {}
