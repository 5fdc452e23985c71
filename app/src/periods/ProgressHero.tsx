import type { Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { momentText } from '../time/wording'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Ring } from '../ui/Gauges'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'
import { closingVerdict, headcount, isShort } from './attention'
import { CloseTimeSheet } from './CloseTimeSheet'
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

export function ProgressHero({ progress }: { progress: Progress }): ReactNode {
  const { period, className, students, received, expected } = progress
  const sheet = useSheet()
  const open = period.state === 'open'
  const anyShort = students.some(isShort)
  const ended = period.releasedAt ?? period.closedAt
  return (
    <Card hero>
      <Line>
        <Hint grow numberOfLines={1}>
          {className}
        </Hint>
        <StatePill state={period.state} />
      </Line>
      <Line gap="xl" wrap style={styles.counts}>
        <Ring value={received} total={expected} size={124} label="evaluations received" />
        <Stack gap="xs">
          {headcount(students).map(({ label, value }) => (
            <Line key={label} accessible>
              <Text size="figure" style={styles.count}>
                {value}
              </Text>
              <Hint>{label}</Hint>
            </Line>
          ))}
        </Stack>
      </Line>
      {open && <SpokenProgress {...progress} />}
      {open ? (
        <Line style={styles.tight}>
          <Countdown closesAt={period.closesAt} size="small" weight="medium" grow />
          <Button
            kind="bare"
            label={period.closesAt ? 'Change time' : 'Set time'}
            onPress={() => sheet.show('Close time', <CloseTimeSheet period={period} />)}
          />
        </Line>
      ) : (
        ended && <Hint>{`${period.releasedAt ? 'Released' : 'Closed'} ${momentText(ended)}`}</Hint>
      )}
      {/* Tall enough for either verdict, so that the list below holds still when it changes. */}
      <Notice
        tall
        kind={anyShort ? 'warning' : 'good'}
        text={`${open && !anyShort ? 'Safe to close. ' : ''}${closingVerdict(students)}`}
        action={
          anyShort
            ? {
                label: 'Who?',
                onPress: () =>
                  sheet.show(open ? 'Can I close?' : 'Withheld', <Shortfall students={students} />),
              }
            : undefined
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  counts: { justifyContent: 'center', columnGap: 18 },
  count: { minWidth: 32 },
  tight: { marginVertical: -8 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
})
