import { deleteExpired, purgeDeletedAccounts } from './accounts/queries'
import { RESET_LIFETIME } from './accounts/service'
import { describeFault, instant, MINUTE, type Context } from './context'
import { closeDuePeriods } from './periods/queries'

const INTERVAL = 5 * MINUTE

/** Depends only on what is stored, so it catches up after downtime and is safe to run twice. */
export async function keepHouse({ store, mailer, now }: Context): Promise<void> {
  for (const chore of [purgeDeletedAccounts, closeDuePeriods, deleteExpired]) {
    await store.write(async (tx) => {
      await store.lock(tx, { key: 'housekeeping' })
      await chore(tx, instant(now()))
    })
  }
  await mailer.discardBefore(now() - RESET_LIFETIME)
  await store.scrub({ routine: true })
}

/** Runs now and then regularly. The result stops it, waiting for a run in progress. */
export function scheduleHousekeeping(context: Context): () => Promise<void> {
  const run = (): Promise<void> =>
    keepHouse(context).catch((error: unknown) =>
      context.log(`Housekeeping failed: ${describeFault(error)}`),
    )
  let latest = run()
  const timer = setInterval(() => (latest = latest.then(run)), INTERVAL)
  return () => {
    clearInterval(timer)
    return latest
  }
}
