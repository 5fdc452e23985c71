import { ApiError, plural } from '@classround/core'
import { instant, MINUTE, type Context } from '../context'
import type { Sql } from '../db/store'
import { saveThrottles, selectThrottles } from './queries'

/** A bucket of tries that refills. Its row expires at the moment when it is full again. */
export interface Allowance {
  key: string
  tries: number
  /** How long one try takes to come back. */
  refillMs: number
}

interface Bucket extends Allowance {
  msUntilFull: number
}

/** Locks the buckets, in one order, so that parallel guesses on any server take turns. */
async function openBuckets(context: Context, tx: Sql, allowances: Allowance[]): Promise<Bucket[]> {
  const keys = allowances.map(({ key }) => key).sort()
  await context.store.lock(tx, ...keys.map((key) => ({ key })))
  const rows = await selectThrottles(tx, keys)
  return allowances.map((allowance) => {
    const row = rows.find(({ key }) => key === allowance.key)
    const msUntilFull = row ? Math.max(0, Date.parse(row.expiresAt) - context.now()) : 0
    return { ...allowance, msUntilFull }
  })
}

function requireOneTry(buckets: Bucket[]): void {
  const wait = Math.max(...buckets.map((one) => one.msUntilFull - (one.tries - 1) * one.refillMs))
  if (wait <= 0) return
  const time =
    wait < MINUTE
      ? plural(Math.ceil(wait / 1000), 'second')
      : plural(Math.ceil(wait / MINUTE), 'minute')
  throw new ApiError('throttled', `Too many tries. Wait ${time}.`)
}

const count = ({ now }: Context, tx: Sql, buckets: Bucket[], change: 1 | -1): Promise<void> =>
  saveThrottles(
    tx,
    buckets.map(({ key, refillMs, msUntilFull }) => ({
      key,
      attempts: Math.ceil(msUntilFull / refillMs) + change,
      expiresAt: instant(now() + msUntilFull + change * refillMs),
    })),
  )

/** Counts one attempt against every allowance, or against none if one is used up. */
export const spend = (context: Context, allowances: Allowance[]): Promise<void> =>
  context.store.write(async (tx) => {
    const buckets = await openBuckets(context, tx, allowances)
    requireOneTry(buckets)
    await count(context, tx, buckets, 1)
  })

export const refund = (context: Context, allowances: Allowance[]): Promise<void> =>
  context.store.write(async (tx) =>
    count(context, tx, await openBuckets(context, tx, allowances), -1),
  )

/**
 * For a guess that a query can judge. Only one that is refused counts, so any number of right ones
 * pass together while a single try is left.
 */
export async function lookUp<T>(
  context: Context,
  allowances: Allowance[],
  guess: (tx: Sql) => Promise<T>,
): Promise<T> {
  const result = await context.store.write(async (tx) => {
    const buckets = await openBuckets(context, tx, allowances)
    requireOneTry(buckets)
    return guess(tx).catch(async (error: unknown) => {
      if (!(error instanceof ApiError)) throw error
      await count(context, tx, buckets, 1)
      // Thrown here, it would undo the count.
      return error
    })
  })
  if (result instanceof ApiError) throw result
  return result
}

/** For a slow guess. Counts first and refunds a success, so parallel ones cannot outrun the limit. */
export async function throttled<T>(
  context: Context,
  allowances: Allowance[],
  guess: () => Promise<T>,
): Promise<T> {
  await spend(context, allowances)
  const result = await guess()
  await refund(context, allowances)
  return result
}
