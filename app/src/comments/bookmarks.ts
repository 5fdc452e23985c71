import type { Body, CommentPlace } from '@classround/core'
import type { StoreArea } from '../storage/deviceStore'

type Search = Body<'searchComments'>

/** Which comments she is looking at. */
export interface Filter {
  show: NonNullable<Search['show']>
  text: string
  about?: string
}

/** A filter, and the comment at the top of the screen. Without one, the list is at its start. */
export interface Bookmark extends Filter {
  from?: CommentPlace
}

export const EVERYTHING: Filter = { show: 'all', text: '' }
const KEPT = 10

export const keyOfFilter = ({ show, text, about }: Filter): string =>
  JSON.stringify([show, text, about])

export interface Bookmarks {
  latest(): Bookmark
  /** Where she last was under this filter. */
  under(filter: Filter): Bookmark
  keep(bookmark: Bookmark): void
}

/** Her places in a period's review. They stay on this device until she signs out. */
export function bookmarksOf(area: StoreArea, periodId: string): Bookmarks {
  const key = `review/${periodId}`
  const all = (): Bookmark[] => area.read<Bookmark[]>(key) ?? []
  return {
    latest: () => all()[0] ?? EVERYTHING,
    under: ({ show, text, about }) =>
      all().find((one) => keyOfFilter(one) === keyOfFilter({ show, text, about })) ?? {
        show,
        text,
        about,
      },
    keep(bookmark) {
      const others = all().filter((one) => keyOfFilter(one) !== keyOfFilter(bookmark))
      // However many searches she makes, her place in the whole list stays.
      const kept = [bookmark, ...others].filter(
        (one, index) => index < KEPT || (!one.text && !one.about),
      )
      // If it cannot be stored, it still holds until the app closes.
      area.write(key, kept).catch(() => {})
    },
  }
}
