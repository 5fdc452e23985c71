import { ApiError, plural } from '@classround/core'
import ipaddr from 'ipaddr.js'
import { instant, MINUTE, type Context } from '../context'
import { countAttempt, refundAttempt } from './queries'
import { digest } from './tokens'

const WINDOW = 15 * MINUTE

export interface Allowance {
  key: string
  attempts: number
}

/** One IPv6 network has too many addresses to count separately. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsed = ipaddr.process(address)
  return parsed.toByteArray().slice(0, 8).join('.')
}

const allow = (attempts: number, ...parts: string[]): Allowance => ({
  key: digest(parts.join(' ')),
  attempts,
})

// A whole school shares one address, so the limits by address leave room for a hall of typos.
export const codeAllowance = (address: string): Allowance[] => [
  allow(1000, 'code', networkOf(address)),
]
export const signUpAllowance = (address: string): Allowance[] => [
  allow(200, 'sign-up', networkOf(address)),
]
export const passwordAllowance = (address: string, email: string): Allowance[] => [
  allow(300, 'password', networkOf(address)),
  allow(10, 'password', networkOf(address), email),
  allow(100, 'password', email),
]
export const resetRequestAllowance = (address: string, email: string): Allowance[] => [
  allow(100, 'reset', networkOf(address)),
  allow(5, 'reset', email),
]
export const resetLinkAllowance = (address: string): Allowance[] => [
  allow(50, 'reset link', networkOf(address)),
]

/** Counts one attempt against every allowance, or against none if one is used up. */
export function spend({ store, now }: Context, allowances: Allowance[]): Promise<void> {
  return store.write(async (tx) => {
    for (const { key, attempts } of allowances) {
      const count = await countAttempt(tx, key, instant(now()), instant(now() + WINDOW))
      if (count.attempts > attempts) {
        const minutes = Math.ceil((Date.parse(count.expiresAt) - now()) / MINUTE)
        throw new ApiError('throttled', `Too many tries. Wait ${plural(minutes, 'minute')}.`)
      }
    }
  })
}

/** Counts first and refunds a success, so that guesses sent in parallel cannot outrun the limit. */
export async function throttled<T>(
  context: Context,
  allowances: Allowance[],
  guess: () => Promise<T>,
): Promise<T> {
  await spend(context, allowances)
  const result = await guess()
  await context.store.write(async (tx) => {
    for (const { key } of allowances) await refundAttempt(tx, key)
  })
  return result
}
