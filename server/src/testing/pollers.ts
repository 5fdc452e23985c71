import { createApi, withConditionalReads, type Api } from '@classround/core'
import { injectTransport } from '../http/injectTransport'
import type { Classroom } from './classroom'
import type { MemoryApi } from './memoryApi'

/** Returns a function that gives a class's polled answers, first as the app gets them, then afresh. */
export function watchPolls(api: MemoryApi, room: Classroom): () => Promise<[unknown, unknown]> {
  const pollers = new Map<string, Api>()
  const poller = (token: string): Api => {
    if (!pollers.has(token))
      pollers.set(token, createApi(withConditionalReads(injectTransport(api.server)), token))
    return pollers.get(token)!
  }
  const answers = (as: (token: string) => Api): Promise<unknown> =>
    Promise.all(
      [
        as(room.token).getProgress(room.periodId),
        ...room.seats
          .slice(0, 2)
          .flatMap(({ token }) => [as(token).myHome(), as(token).myPeriod(room.periodId)]),
      ].map((call) => call.catch(({ code }) => code)),
    )
  return async () => [await answers(poller), await answers(api.client)]
}
