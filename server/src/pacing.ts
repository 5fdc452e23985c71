import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Lock, Sql, Store } from './db/store'

/** SQLite works on the event loop, so this is how long a long job keeps others waiting at a time. */
const STRETCH_MS = 10

/** For long reads: await the result in each round, and other requests get their turns. */
export function pacer(): () => Promise<void> {
  let since = performance.now()
  return async () => {
    if (performance.now() - since < STRETCH_MS) return
    await nextTurn()
    since = performance.now()
  }
}

/**
 * For long writes: repeats `step` in short transactions until it answers false, or until `stopped`
 * says so. The result is whether it finished.
 */
export async function inSteps(
  store: Store,
  lock: Lock,
  step: (tx: Sql) => Promise<boolean>,
  stopped = (): boolean => false,
): Promise<boolean> {
  let more = true
  while (more && !stopped()) {
    await store.write(async (tx) => {
      await store.lock(tx, lock)
      const end = performance.now() + STRETCH_MS
      do more = await step(tx)
      while (more && performance.now() < end)
    })
  }
  return !more
}
