import { readCardLink, type CardLink } from '@classround/core'
import { useSyncExternalStore } from 'react'

// In memory alone: as a route's parameter, its secret would go back into the address.
let opened: CardLink | undefined
const listeners = new Set<() => void>()

function set(card: CardLink | undefined): void {
  opened = card
  for (const listener of listeners) listener()
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Leads to the Join screen, if there is a card's link in the text. */
export function openCard(text: string): boolean {
  const card = readCardLink(text)
  if (card && card.key !== opened?.key) set(card)
  return !!card
}

/** Says whether this card was still the open one. */
export function dropCard(card: CardLink | undefined): boolean {
  const current = card === opened
  if (current) set(undefined)
  return current
}

/** The card's link that has been opened, and neither used nor turned down yet. */
export const openedCard = (): CardLink | undefined => opened

export const useOpenedCard = (): CardLink | undefined => useSyncExternalStore(subscribe, openedCard)
