import type { CommentPlace, ReviewComment } from '@classround/core'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import type { ViewToken } from 'react-native'
import { usePagedRead } from '../api/usePagedRead'
import { Button } from '../ui/Button'
import { CardList, idOf } from '../ui/CardList'
import { Unloaded } from '../ui/Loaded'
import { NoMatch } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { Footer } from '../ui/Page'
import type { Bookmark } from './bookmarks'
import { CommentRow } from './CommentRow'
import type { Moderation } from './useModeration'

interface CommentListProps extends Pick<Moderation, 'unsaved' | 'moderate'> {
  periodId: string
  /** Where the list begins. It and `onPlace` are fixed for as long as the list is mounted. */
  start: Bookmark
  onPlace: (bookmark: Bookmark) => void
  onRestart: () => void
  /** Undefined until the counts have come. */
  names: Map<string, string> | undefined
  above: ReactNode
  footer: ReactNode
}

const placeOf = ({ id, targetStudentId, flags }: ReviewComment): CommentPlace => ({
  id,
  targetStudentId,
  flagged: flags.length > 0,
})

export function CommentList({
  periodId,
  start,
  onPlace,
  onRestart,
  names,
  unsaved,
  moderate,
  above,
  footer,
}: CommentListProps): ReactNode {
  const { query, more } = usePagedRead('searchComments', periodId, start)
  const { data, error, hasNextPage, isFetchNextPageError } = query
  const comments = useMemo(() => data?.pages.flatMap((page) => page.comments) ?? [], [data])
  const [notePlace] = useState(
    () =>
      ({ viewableItems: [top] }: { viewableItems: ViewToken<ReviewComment>[] }): void => {
        if (top) onPlace(top.index ? { ...start, from: placeOf(top.item) } : start)
      },
  )
  const renderRow = useCallback(
    (comment: ReviewComment) => (
      <CommentRow
        comment={comment}
        recipient={names?.get(comment.targetStudentId) ?? 'a student who has left'}
        unsaved={unsaved[comment.id]}
        onChange={moderate}
      />
    ),
    [names, moderate, unsaved],
  )

  if (!data || !names) {
    return (
      <>
        <Unloaded query={query} />
        <Footer>{footer}</Footer>
      </>
    )
  }
  const retry = (): void => void (isFetchNextPageError ? query.fetchNextPage() : query.refetch())
  return (
    <CardList
      items={comments}
      keyOf={idOf}
      renderRow={renderRow}
      onEndReached={more}
      onViewableItemsChanged={notePlace}
      above={
        <>
          {above}
          {start.from && (
            <Notice
              icon="bookmark-outline"
              text="Carrying on where you left off."
              action={{ label: 'Go to the start', onPress: onRestart }}
            />
          )}
        </>
      }
      below={
        hasNextPage && (
          <Button
            kind="bare"
            label="Show more"
            busy={query.isFetchingNextPage && 'Loading more…'}
            onPress={more}
          />
        )
      }
      empty={<NoMatch />}
      footer={
        <>
          {error && (
            <Notice
              kind="warning"
              spoken
              text={`Could not ${isFetchNextPageError ? 'load more' : 'refresh'}. ${error.message}`}
              action={{ label: 'Retry', onPress: retry }}
            />
          )}
          {footer}
        </>
      }
    />
  )
}
