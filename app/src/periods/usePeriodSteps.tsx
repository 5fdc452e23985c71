import { isPast, obstacles, plural, type PeriodAction, type Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useSession } from '../api/SessionProvider'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { bookmarksOf, EVERYTHING } from '../comments/bookmarks'
import { droppedText } from '../comments/wording'
import { serverNow } from '../time/serverClock'
import type { IconName } from '../ui/Icon'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Text } from '../ui/Text'
import { closingOf } from './closing'
import { Shortfall } from './Shortfall'

export interface Step {
  label: string
  icon: IconName
  /** Why it is unavailable. Pressing it then says so. */
  blocked: string[]
  press: () => void
}

/** The one next action, and the others that make sense in this state. */
export function usePeriodSteps(progress: Progress): { next: Step; others: Step[] } {
  const { period, received, expected } = progress
  const { id, state, reviewed, commentsClosed, closesAt } = period
  const { confirm, attempt } = useWriteActions()
  const readNow = useReadNow()
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const { area } = useSession()
  // With comments off there is nothing to read, so Release takes the review step itself.
  const hasComments = period.comments !== 'off'
  const facts = hasComments ? progress : { ...progress, period: { ...period, reviewed: true } }
  const route = { classId: period.classId, periodId: id }
  const showComments = (): void => navigate('CommentReview', route)
  function showFlagged(): void {
    bookmarksOf(area, id).keep({ ...EVERYTHING, show: 'flagged' })
    sheet.close()
    showComments()
  }

  function step(
    action: PeriodAction | undefined,
    label: string,
    icon: IconName,
    run: () => void,
  ): Step {
    const blocked = action
      ? obstacles(action, facts, serverNow()).map(({ message }) => message)
      : []
    return {
      label,
      icon,
      blocked,
      press: blocked.length
        ? () => sheet.menu(`${label} is not available`, [], blocked.join('\n\n'))
        : run,
    }
  }

  const start = step('start', 'Start', 'play', () =>
    confirm({
      title: `Start ${period.title}?`,
      body: 'Students can begin at once. The rubric locks, and who rates whom is fixed.',
      label: 'Start now',
      run: (api) => api.startPeriod(id),
    }),
  )
  const close = step('close', 'Close period', 'lock-closed-outline', () =>
    confirm({
      title: `Close ${period.title}?`,
      body: (
        <>
          <Shortfall progress={progress} />
          <Text>{`${received} of ${expected} evaluations are in. You can reopen it until scores are shown.`}</Text>
        </>
      ),
      label: 'Close now',
      run: (api) => api.closePeriod(id),
    }),
  )
  const review = step('review', 'Review comments', 'chatbubbles-outline', () =>
    // The screen asks before a review that would end commenting.
    !reviewed && (commentsClosed || period.revealed)
      ? attempt((api) => api.beginReview(id).then(showComments))
      : showComments(),
  )
  const release = step('release', 'Release', 'send-outline', () =>
    attempt(async () => {
      const fresh = await readNow('getProgress', id)
      const { flaggedComments: flagged, hiddenComments: hidden } = fresh
      const each = `Each ${period.mode === 'presentations' ? 'presenter' : 'student'} will see their own scores`
      const withheld = `${closingOf(fresh).withheld} withheld`
      confirm({
        title: 'Release the results?',
        body: (
          <>
            {flagged > 0 && (
              <Notice
                kind="warning"
                icon="flag-outline"
                text={`${plural(flagged, 'flagged comment is', 'flagged comments are')} about to go out.`}
                action={{
                  label: flagged === 1 ? 'Look at it' : 'Look at them',
                  onPress: showFlagged,
                }}
              />
            )}
            <Text>
              {hasComments
                ? `${each} and approved comments. ${withheld} and ${plural(hidden, 'comment is', 'comments are')} hidden.`
                : `${each}. ${withheld}.`}{' '}
              The period cannot be reopened afterwards.
            </Text>
          </>
        ),
        label: 'Release now',
        async run(api) {
          if (!hasComments) await api.beginReview(id)
          await api.releaseResults(id)
        },
      })
    }),
  )
  const reopen = step('reopen', 'Reopen', 'lock-open-outline', () => {
    const { waiting, outOfReach, leftOut } = closingOf(progress)
    const short = [...waiting, ...outOfReach, ...leftOut].map(({ name }) => name)
    const haveRead = hasComments && commentsClosed
    confirm({
      title: `Reopen ${period.title}?`,
      body: (
        <>
          <Text>
            {[
              'Students can send the evaluations that they have left.',
              haveRead &&
                'It will take scores only: you have read the comments, so a new one would name its writer.',
              isPast(closesAt, serverNow()) && 'The close time has passed, so it is cleared.',
              hasComments && 'You will need to review comments before releasing.',
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
          {haveRead && short.length > 0 && <Notice kind="warning" text={droppedText(short)} />}
        </>
      ),
      label: 'Reopen now',
      run: (api) => api.reopenPeriod(id),
    })
  })
  const report = step(undefined, 'Report', 'stats-chart-outline', () => navigate('Report', route))

  const reviews = hasComments ? [review] : []
  if (state === 'draft') return { next: start, others: [] }
  if (state === 'open') return { next: close, others: [...reviews, report] }
  if (state === 'released') return { next: report, others: reviews }
  return facts.period.reviewed
    ? { next: release, others: [...reviews, reopen, report] }
    : { next: review, others: [release, reopen, report] }
}
