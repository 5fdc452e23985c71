import type { Classmate } from '@classround/core'

/** The next classmate still to rate, going on from `afterId` and round to the start. */
export function nextPending(targets: Classmate[], afterId?: string): Classmate | undefined {
  const at = targets.findIndex(({ id }) => id === afterId)
  return [...targets.slice(at + 1), ...targets.slice(0, Math.max(0, at))].find(({ done }) => !done)
}
