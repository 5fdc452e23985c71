import { MIN_EVALUATORS, type Report } from '@classround/core'
import type { ReactNode } from 'react'
import { useWriteActions } from '../api/useWrite'
import { Card } from '../ui/Card'
import { Message } from '../ui/Message'

/** Why a report has no figures, and what can be done about it. */
export function NoScoresNotice({
  report: { period, received, rows },
}: {
  report: Report
}): ReactNode {
  const { confirm } = useWriteActions()
  const reveal = (): void =>
    confirm({
      title: 'Show the scores?',
      body: "The period can then no longer be reopened, because comparing two reports would give away a latecomer's ratings. Students still see nothing until you release.",
      label: 'Show scores',
      run: (api) => api.revealScores(period.id),
    })
  const canReopen = period.revealed ? '' : ' Reopen the period to collect more.'

  function message(): ReactNode {
    if (period.state === 'draft')
      return (
        <Message
          icon="hourglass-outline"
          title="Not started"
          text="Start the period to collect evaluations."
        />
      )
    if (period.state === 'open') {
      return (
        <Message
          icon="eye-off-outline"
          title="Counts only while open"
          text="A score that changed just after someone submitted would name them. Close the period to see scores."
        />
      )
    }
    if (received === 0)
      return (
        <Message
          icon="file-tray-outline"
          title="No evaluations"
          text={`Nobody submitted anything.${canReopen}`}
        />
      )
    if (rows.every((row) => row.withheld)) {
      return (
        <Message
          icon="eye-off-outline"
          title="Everyone is withheld"
          text={`No student was rated by ${MIN_EVALUATORS} classmates, so there are no scores to show.${canReopen}`}
        />
      )
    }
    return (
      <Message
        icon="eye-outline"
        title="Scores are not shown yet"
        text="They appear when you release, or now if you no longer need to reopen."
        action={{ label: 'Show scores now', onPress: reveal }}
      />
    )
  }
  return <Card>{message()}</Card>
}
