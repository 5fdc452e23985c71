import type { Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { momentText } from '../time/wording'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Figures, Meter } from '../ui/Gauges'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'
import { headcount } from './attention'
import { CloseTimeSheet } from './CloseTimeSheet'
import { closingOf } from './closing'
import { Countdown, StatePill } from './PeriodBadges'
import { Shortfall } from './Shortfall'

/** Spoken at each tenth of the way, rather than at every poll. */
function SpokenProgress({ received, expected }: Progress): ReactNode {
  const text = `${expected ? Math.floor((10 * received) / expected) * 10 : 0} percent of evaluations are in.`
  useAnnouncement(text)
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  )
}

function Received({ received, expected, className, period }: Progress): ReactNode {
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={`${received} of ${expected} evaluations received`}
    >
      <Line gap="xs" style={styles.baseline}>
        <Text size="heading">{received}</Text>
        <Hint>{`of ${expected} in${period.mode === 'presentations' ? ' all' : ''}`}</Hint>
        <Hint grow numberOfLines={1} style={styles.end}>
          {className}
        </Hint>
      </Line>
      <Meter share={received / expected} />
    </Stack>
  )
}

function Timing({ period }: Progress): ReactNode {
  const sheet = useSheet()
  const ended = period.releasedAt ?? period.closedAt
  return (
    <Line style={styles.timing}>
      <StatePill state={period.state} />
      {period.state === 'open' ? (
        <>
          <Countdown
            closesAt={period.closesAt}
            size="small"
            weight="medium"
            grow
            numberOfLines={1}
          />
          <Button
            kind="bare"
            label={period.closesAt ? 'Change time' : 'Set time'}
            onPress={() => sheet.show('Close time', <CloseTimeSheet period={period} />)}
          />
        </>
      ) : (
        ended && <Hint grow>{momentText(ended)}</Hint>
      )}
    </Line>
  )
}

function Verdict({ progress }: { progress: Progress }): ReactNode {
  const sheet = useSheet()
  const { safe, verdict, waiting, outOfReach, leftOut } = closingOf(progress)
  const anyShort = [...waiting, ...outOfReach, ...leftOut].length > 0
  const title = progress.period.state === 'open' ? 'Can I close?' : 'Withheld'
  const explain = (): void => sheet.show(title, <Shortfall progress={progress} />)
  return (
    <Notice
      tall
      kind={safe ? 'good' : anyShort ? 'warning' : 'info'}
      text={verdict}
      action={anyShort ? { label: 'Who?', onPress: explain } : undefined}
    />
  )
}

/** The period in three parts: one band on a laptop, and one below another on a phone. */
export function ProgressHero({ progress }: { progress: Progress }): ReactNode {
  return (
    <Card hero style={styles.card}>
      <Stack gap="none" style={styles.part}>
        <Received {...progress} />
        <Timing {...progress} />
      </Stack>
      {/* Among talks, the panel above says who has yet to send. */}
      {progress.period.mode !== 'presentations' && (
        <Stack style={styles.part}>
          {' '}
          <Figures items={headcount(progress.students)} />{' '}
        </Stack>
      )}
      <Stack style={styles.part}>
        <Verdict progress={progress} />
      </Stack>
      {progress.period.state === 'open' && <SpokenProgress {...progress} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: GAP.xs,
    columnGap: GAP.xl,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.md,
  },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: '100%' },
  baseline: { alignItems: 'baseline' },
  end: { textAlign: 'right' },
  timing: { minHeight: 44, marginBottom: -GAP.sm },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
})
