import { stateObstacle, type Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { useWrite } from '../../api/useWrite'
import { Review } from '../../comments/Review'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'

/** Starting a review ends commenting for good, so loading the screen never does it. */
function NotStarted({ period }: Progress): ReactNode {
  const write = useWrite((api) => api.beginReview(period.id))
  const obstacle = stateObstacle('review', period.state)
  const warning =
    "Once you have read the comments, a reopened period takes scores only: a new comment would be a latecomer's. To let latecomers comment, reopen first."
  return (
    <Page
      centred
      footer={
        !obstacle && (
          <SubmitButton
            write={write}
            label="Start review"
            busyLabel="Opening…"
            onPress={write.start}
          />
        )
      }
    >
      <Message
        icon="chatbubbles-outline"
        title={obstacle ? 'No comments to read yet' : 'Ready to read the comments?'}
        text={
          obstacle?.message ??
          (period.commentsClosed || period.revealed
            ? 'Review them before you release the results.'
            : warning)
        }
      />
    </Page>
  )
}

const CommentsOff = (): ReactNode => (
  <Page centred>
    <Message
      icon="chatbubbles-outline"
      title="Comments are off"
      text="This period takes scores only, so there is nothing to review."
    />
  </Page>
)

export function CommentReviewScreen({ route }: ScreenProps<'CommentReview'>): ReactNode {
  return (
    <Screen title="Comment review">
      <Loaded query={useRead('getProgress', [route.params.periodId])} ownStaleLine>
        {(progress) =>
          progress.period.comments === 'off' ? (
            <CommentsOff />
          ) : progress.period.reviewed ? (
            <Review periodId={progress.period.id} />
          ) : (
            <NotStarted {...progress} />
          )
        }
      </Loaded>
    </Screen>
  )
}
