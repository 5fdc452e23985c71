import { clipText, LIMITS } from '@classround/core'
import { useEffect, useMemo, useState } from 'react'
import { useSession } from '../api/SessionProvider'
import { bookmarksOf, type Bookmark, type Filter } from './bookmarks'

const TYPING_PAUSE_MS = 300

interface ReviewFilter {
  /** The filter in force, and where its list begins. */
  start: Bookmark
  search: { value: string; onChange: (text: string) => void }
  /** Returns to her place under the changed filter, if she has one. */
  change: (part: Partial<Filter>) => void
  restart: () => void
  keep: (bookmark: Bookmark) => void
}

export function useReviewFilter(periodId: string): ReviewFilter {
  const { area } = useSession()
  const bookmarks = useMemo(() => bookmarksOf(area, periodId), [area, periodId])
  const [start, setStart] = useState(bookmarks.latest)
  const [typed, setTyped] = useState(start.text)
  const text = clipText(typed.trim(), LIMITS.comment)

  useEffect(() => bookmarks.keep(start), [bookmarks, start])
  useEffect(() => {
    if (text === start.text) return
    const timer = setTimeout(() => setStart(bookmarks.under({ ...start, text })), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [bookmarks, start, text])

  return {
    start,
    search: { value: typed, onChange: setTyped },
    change: (part) => setStart(bookmarks.under({ ...start, ...part })),
    restart: () => setStart({ ...start, from: undefined }),
    keep: bookmarks.keep,
  }
}
