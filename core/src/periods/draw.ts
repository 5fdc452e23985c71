import type { RandomInt } from '../codes'

/** Enough for every list to be dealt again many times over. */
const TRADES_EACH = 10

export function shuffled<T>(items: readonly T[], random: RandomInt): T[] {
  const result = [...items]
  for (let last = result.length - 1; last > 0; last--) {
    const pick = random(last + 1)
    ;[result[last], result[pick]] = [result[pick]!, result[last]!]
  }
  return result
}

/**
 * Whom each of `size` people rates, so that everyone gives and receives `each`. It starts as a
 * circle, in which a list would tell its owner who rates them. Then random pairs pool the targets
 * that only one of them has and deal them out again, which keeps every count.
 */
export function drawLists(size: number, each: number, random: RandomInt): number[][] {
  const places = Array.from({ length: size }, (_, place) => place)
  const rates = places.map((giver) =>
    places.map((target) => target !== giver && (target - giver + size) % size <= each),
  )
  for (let trades = each < size - 1 ? TRADES_EACH * size : 0; trades > 0; trades--) {
    const [a, b] = [random(size), random(size)]
    const [first, second] = [rates[a]!, rates[b]!]
    const pool = places.filter(
      (target) => first[target] !== second[target] && target !== a && target !== b,
    )
    let owed = pool.filter((target) => first[target]).length
    pool.forEach((target, dealt) => {
      first[target] = random(pool.length - dealt) < owed
      second[target] = !first[target]
      if (first[target]) owed--
    })
  }
  return rates.map((row) => places.filter((target) => row[target]))
}
