import {
  plural,
  shownName,
  type CommentStatus,
  type ReviewComment,
  type StudentProgress,
} from '@classround/core'
import { useCallback, useMemo, type ReactNode } from 'react'
import { useSession } from '../../api/SessionProvider'
import { useAmend, useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { CommentRow } from '../../results/CommentRow'
import { GAP } from '../../theme/measures'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CardList, idOf } from '../../ui/CardList'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'
import { Heading, Hint } from '../../ui/Text'
import { useAttempt, useToast } from '../../ui/Toasts'

/** A recipient's name, or one of the comments that follow it. */
type Entry = StudentProgress | ReviewComment
const isRecipient = (entry: Entry): entry is StudentProgress => 'displayName' in entry

interface ReviewProps {
  periodId: string
  comments: ReviewComment[]
  students: StudentProgress[]
  onDone: () => void
}

function Review({ periodId, comments, students, onDone }: ReviewProps): ReactNode {
  const { api } = useSession()
  const amend = useAmend()
  const attempt = useAttempt()
  const sheet = useSheet()
  const toast = useToast()
  const entries = useMemo(() => {
    const groups = new Map(students.map((student): [string, Entry[]] => [student.id, [student]]))
    for (const comment of comments) groups.get(comment.targetStudentId)?.push(comment)
    return [...groups.values()].filter((group) => group.length > 1).flat()
  }, [comments, students])

  // A comment shows as hidden only once the server has hidden it.
  const moderate = useCallback(
    ({ id }: ReviewComment, status: CommentStatus) =>
      attempt(async () => {
        await api.moderateComment(id, { status })
        amend('openReview', [periodId], (all) =>
          all.map((comment) => (comment.id === id ? { ...comment, status } : comment)),
        )
      }),
    [api, amend, attempt, periodId],
  )
  const renderEntry = useCallback(
    (entry: Entry) =>
      isRecipient(entry) ? (
        <Heading style={{ paddingVertical: GAP.md }}>For {shownName(entry)}</Heading>
      ) : (
        <CommentRow comment={entry} onChange={moderate} />
      ),
    [moderate],
  )

  const hidden = comments.filter(({ status }) => status === 'hidden').length
  function approveAll(): void {
    if (hidden === 0) return toast('Every comment is approved.')
    sheet.confirm({
      title: `Unhide ${plural(hidden, 'comment')}?`,
      body: 'Students will be able to read them once the results are released.',
      label: 'Unhide and approve',
      async run() {
        await api.approveAll(periodId, {
          ids: comments.filter(({ status }) => status === 'hidden').map(({ id }) => id),
        })
        amend('openReview', [periodId], (all) =>
          all.map((comment) => ({ ...comment, status: 'approved' })),
        )
      },
    })
  }

  return (
    <CardList
      items={entries}
      keyOf={idOf}
      renderRow={renderEntry}
      startsCard={isRecipient}
      above={
        comments.length > 0 && (
          <Card
            title={`${plural(comments.length, 'comment')} · ${hidden} hidden`}
            aside={<Button kind="chip" label="Approve all" onPress={approveAll} />}
          >
            <Hint>Students see only approved comments, in random order and without names.</Hint>
          </Card>
        )
      }
      empty={
        <Message
          icon="chatbubbles-outline"
          title="No comments to review"
          text="Nobody wrote one, or they are about students whose results are withheld."
        />
      }
      footer={<Button label="Done" onPress={onDone} />}
    />
  )
}

export function CommentReviewScreen({
  route: {
    params: { periodId },
  },
  navigation,
}: ScreenProps<'CommentReview'>): ReactNode {
  // Opening the review is recorded, so it is asked for on each visit and never in the background.
  const review = useRead('openReview', [periodId], {
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  })
  const progress = useRead('getProgress', [periodId])
  return (
    <Screen title="Comment review">
      <Loaded query={review}>
        {(comments) => (
          <Loaded query={progress} ownStaleLine>
            {({ students }) => (
              <Review {...{ periodId, comments, students }} onDone={navigation.goBack} />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  )
}
