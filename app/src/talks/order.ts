import { nameKey, shuffled, type PresenterChoice, type RandomInt } from '@classround/core'

export type Order = PresenterChoice[]

/** It can be applied to an order that has changed since, and twice does what once does. */
export type OrderEdit = (order: Order) => Order

export const keyOf = (choice: PresenterChoice): string =>
  'studentId' in choice ? choice.studentId : `team ${nameKey(choice.team)}`

export const dropping =
  (choices: Order): OrderEdit =>
  (order) => {
    const keys = new Set(choices.map(keyOf))
    return order.filter((one) => !keys.has(keyOf(one)))
  }

export const adding =
  (choices: Order): OrderEdit =>
  (order) => [...order, ...dropping(order)(choices)]

export const moving =
  (choice: PresenterChoice, place: number): OrderEdit =>
  (order) => {
    const rest = dropping([choice])(order)
    return rest.length === order.length
      ? order
      : [...rest.slice(0, place), choice, ...rest.slice(place)]
  }

/** The draw is made once. Anyone added since goes last. */
export function shuffling(choices: Order, random: RandomInt): OrderEdit {
  const places = new Map(shuffled(choices, random).map((one, place) => [keyOf(one), place]))
  const placeOf = (one: PresenterChoice): number => places.get(keyOf(one)) ?? places.size
  return (order) => [...order].sort((a, b) => placeOf(a) - placeOf(b))
}
