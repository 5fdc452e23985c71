import { isPast, obstacles, plural, type PeriodAction, type Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { serverNow } from '../time/serverClock'
import type { IconName } from '../ui/Icon'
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
  const route = { classId: period.classId, periodId: id }
  const showComments = (): void => navigate('CommentReview', route)

  function step(
    action: PeriodAction | undefined,
    label: string,
    icon: IconName,
    run: () => void,
  ): Step {
    const blocked = action
      ? obstacles(action, progress, serverNow()).map(({ message }) => message)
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
      ? attempt((api) => api.openReview(id).then(showComments))
      : showComments(),
  )
  const release = step('release', 'Release', 'send-outline', () =>
    attempt(async () => {
      const fresh = await readNow('getProgress', id)
      confirm({
        title: 'Release the results?',
        body: `Each ${period.mode === 'presentations' ? 'presenter' : 'student'} will see their own scores and approved comments. ${closingOf(fresh).withheld} withheld and ${plural(fresh.hiddenComments, 'comment is', 'comments are')} hidden. The period cannot be reopened afterwards.`,
        label: 'Release now',
        run: (api) => api.releaseResults(id),
      })
    }),
  )
  const reopen = step('reopen', 'Reopen', 'lock-open-outline', () =>
    confirm({
      title: `Reopen ${period.title}?`,
      body: [
        'Students can send the evaluations that they have left.',
        commentsClosed &&
          'It will take scores only: you have read the comments, so a new one would name its writer.',
        isPast(closesAt, serverNow()) && 'The close time has passed, so it is cleared.',
        'You will need to review comments before releasing.',
      ]
        .filter(Boolean)
        .join(' '),
      label: 'Reopen now',
      run: (api) => api.reopenPeriod(id),
    }),
  )
  const report = step(undefined, 'Report', 'stats-chart-outline', () => navigate('Report', route))

  if (state === 'draft') return { next: start, others: [] }
  if (state === 'open') return { next: close, others: [review, report] }
  if (state === 'released') return { next: report, others: [review] }
  return reviewed
    ? { next: release, others: [review, reopen, report] }
    : { next: review, others: [release, reopen, report] }
}
