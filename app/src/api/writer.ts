import { ENDPOINT_NAMES, ENDPOINTS, wasRefused } from '@classround/core'
import type { Answer, Api, EndpointName, WriteName } from '@classround/core'
import { newId } from '../device/newId'
import type { Cache } from './cache'
import { OUTDATES, PATCHES } from './effects'

export type Call = (name: EndpointName, args: unknown[], key?: string) => Promise<unknown>

/** The write endpoints, for one thing that a person is trying to do, and for its retries. */
export interface Writer extends Pick<Api, WriteName> {
  /**
   * What an earlier try of this write came to, sending it again if its answer was lost. A form that
   * has been edited since can then correct that record instead of making a second.
   */
  settle<N extends WriteName>(name: N): Promise<Answer<N> | undefined>
}

const WRITES = ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].kind === 'write') as WriteName[]

export function writersFor(call: Call, cache: Cache): () => Writer {
  const inFlight = new Map<string, Promise<unknown>>()

  async function perform(name: WriteName, args: unknown[], key: string): Promise<unknown> {
    try {
      const answer = await call(name, args, key)
      const patch = PATCHES[name]
      if (patch) patch(cache, args as never)
      else await cache.refresh(OUTDATES[name])
      return answer
    } catch (error) {
      // A refusal usually means that the screen is out of date.
      if (wasRefused(error)) await cache.refresh(OUTDATES[name])
      throw error
    }
  }

  return () => {
    const unanswered = new Map<WriteName, { signature: string; args: unknown[]; key: string }>()
    const answers = new Map<WriteName, unknown>()

    async function write(name: WriteName, args: unknown[]): Promise<unknown> {
      const signature = JSON.stringify([name, args])
      const earlier = unanswered.get(name)
      const key = earlier?.signature === signature ? earlier.key : newId()
      // The same write from a second tap joins the first.
      if (!inFlight.has(signature)) {
        unanswered.set(name, { signature, args, key })
        inFlight.set(
          signature,
          perform(name, args, key).finally(() => inFlight.delete(signature)),
        )
      }
      try {
        answers.set(name, await inFlight.get(signature))
        unanswered.delete(name)
        return answers.get(name)
      } catch (error) {
        if (wasRefused(error)) unanswered.delete(name)
        throw error
      }
    }

    async function settle(name: WriteName): Promise<unknown> {
      const earlier = unanswered.get(name)
      if (earlier) {
        await write(name, earlier.args).catch((error) => {
          if (!wasRefused(error)) throw error
        })
      }
      return answers.get(name)
    }

    const calls = WRITES.map((name) => [name, (...args: unknown[]) => write(name, args)])
    return { ...Object.fromEntries(calls), settle }
  }
}
