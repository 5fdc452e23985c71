import { MIN_EVALUATORS, type Report } from '@classround/core'
import type { ReactNode } from 'react'
import { useWriteActions } from '../api/useWrite'
import { Button } from '../ui/Button'
import { Icon, type IconName } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Heading, Hint } from '../ui/Text'

interface Reason {
  icon: IconName
  title: string
  text: string
  canReveal?: boolean
}

function reasonFor({ period, received, rows }: Report): Reason {
  const canReopen = period.revealed ? '' : ' Reopen the period to collect more.'
  if (period.state === 'draft')
    return {
      icon: 'hourglass-outline',
      title: 'Not started',
      text: 'Start the period to collect evaluations.',
    }
  if (period.state === 'open')
    return {
      icon: 'eye-off-outline',
      title: 'Counts only while open',
      text: 'A score that changed just after someone submitted would name them. Close the period to see scores.',
    }
  if (received === 0)
    return {
      icon: 'file-tray-outline',
      title: 'No evaluations',
      text: `Nobody submitted anything.${canReopen}`,
    }
  if (rows.every((row) => row.withheld))
    return {
      icon: 'eye-off-outline',
      title: 'Everyone is withheld',
      text: `No student was rated by ${MIN_EVALUATORS} classmates, so there are no scores to show.${canReopen}`,
    }
  return {
    icon: 'eye-outline',
    title: 'Scores are not shown yet',
    text: 'They appear when you release, or now if you no longer need to reopen.',
    canReveal: true,
  }
}

/** Why a report has no figures, and what can be done about it. */
export function NoScoresNotice({ report }: { report: Report }): ReactNode {
  const { confirm } = useWriteActions()
  const reveal = (): void =>
    confirm({
      title: 'Show the scores?',
      body: "The period can then no longer be reopened, because comparing two reports would give away a latecomer's ratings. Students still see nothing until you release.",
      label: 'Show scores',
      run: (api) => api.revealScores(report.period.id),
    })
  const { icon, title, text, canReveal } = reasonFor(report)
  return (
    <Stack style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Line gap="md">
        <Icon name={icon} size={24} />
        <Stack gap="none" grow>
          <Heading>{title}</Heading>
          <Hint>{text}</Hint>
        </Stack>
      </Line>
      {canReveal && <Button kind="outline" label="Show scores now" onPress={reveal} />}
    </Stack>
  )
}
