import { LIMITS } from '@classround/core'
import { pacer } from './pacing'

/** A list that is read a part at a time, because the whole of it may not fit in memory. */
export class Listing<Item> {
  private constructor(readonly parts: (() => Item[] | Promise<Item[]>)[]) {}

  static of<Key, Item>(keys: Key[], read: (key: Key) => Item[] | Promise<Item[]>): Listing<Item> {
    return new Listing(keys.map((key) => () => read(key)))
  }
}

/** As many whole parts as fit in one answer, and where the next answer starts if any are left. */
export async function pageOf<Item>(
  list: Item[] | Listing<Item>,
  from: number,
): Promise<{ items: Item[]; next?: number }> {
  const { parts } = Array.isArray(list) ? Listing.of(list, (item) => [item]) : list
  const pace = pacer()
  const items: Item[] = []
  let bytes = 0
  for (let next = from; next < parts.length; next++) {
    const part = await parts[next]!()
    bytes += Buffer.byteLength(JSON.stringify(part))
    if (bytes > LIMITS.answerBytes && items.length > 0) return { items, next }
    items.push(...part)
    await pace()
  }
  return { items }
}
