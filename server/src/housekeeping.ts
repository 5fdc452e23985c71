import { deleteExpired } from './accounts/queries'
import { RESET_LIFETIME } from './accounts/service'
import { reviewsAhead } from './comments/preparation'
import { describeFault, instant, MINUTE, type Context } from './context'
import { sweep } from './deletion'
import { closeDuePeriods } from './periods/queries'

const ROUTINE_EVERY_MS = 5 * MINUTE
const SWEEP_EVERY_MS = 2000

async function routine({ store, mailer, now }: Context): Promise<void> {
  for (const chore of [closeDuePeriods, deleteExpired]) {
    await store.write(async (tx) => {
      await store.lock(tx, { key: 'housekeeping' })
      await chore(tx, instant(now()))
    })
  }
  await mailer.discardBefore(now() - RESET_LIFETIME)
  await store.scrub({ routine: true })
}

/** Depends only on what is stored, so it catches up after downtime and is safe to run twice. */
export async function keepHouse(context: Context): Promise<void> {
  await sweep(context)
  await routine(context)
}

/** Runs now and then regularly. The result stops it, waiting for a step in progress. */
export function scheduleHousekeeping(context: Context): () => Promise<void> {
  let stopped = false
  function every(interval: number, chore: () => Promise<void>): () => Promise<void> {
    let failing = false
    let timer: NodeJS.Timeout | undefined
    let latest = run()
    async function run(): Promise<void> {
      try {
        await chore()
        failing = false
      } catch (error) {
        if (!failing) context.log(`Housekeeping failed: ${describeFault(error)}`)
        failing = true
      }
      timer = setTimeout(() => (latest = run()), interval)
    }
    return () => latest.then(() => clearTimeout(timer))
  }
  const chores = [
    every(SWEEP_EVERY_MS, () => sweep(context, () => stopped)),
    every(
      SWEEP_EVERY_MS,
      reviewsAhead(context, () => stopped),
    ),
    every(ROUTINE_EVERY_MS, () => routine(context)),
  ]
  return async () => {
    stopped = true
    await Promise.all(chores.map((stop) => stop()))
  }
}
