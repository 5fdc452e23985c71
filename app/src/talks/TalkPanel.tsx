import { plural, shownName, type Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useWriteActions } from '../api/useWrite'
import { GAP, TAP_SIZE } from '../theme/measures'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Meter } from '../ui/Gauges'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { useAnnouncement } from '../ui/useAnnouncement'
import { countText, lineupOf, talkNumberText, type Lineup } from './lineup'

function nextText({ next, toCome }: Lineup): string {
  if (next) return `Next: ${shownName(next)}`
  return toCome.length > 0
    ? `${plural(toCome.length, 'presenter')} left, absent or disabled`
    : 'Nobody is left to present'
}

/** The talk that is on. It keeps one height, so the room below it holds still. */
export function TalkPanel({ progress }: { progress: Progress }): ReactNode {
  const { period, students } = progress
  const { navigate } = useNavigation()
  const { attempt } = useWriteActions()
  const sheet = useSheet()
  const lineup = lineupOf(progress)
  const { up } = lineup
  const open = period.state === 'open'
  const waiting = (up?.waitingFor ?? []).map((place) => shownName(students[place]!))
  useAnnouncement(up && `${shownName(up)} is up.`)
  return (
    <Card hero={open} style={styles.card}>
      <Line>
        <Text size="heading" grow numberOfLines={1} aria-live="polite">
          {up ? shownName(up) : open ? 'Nobody is up yet' : talkNumberText(lineup)}
        </Text>
        {up && (
          <Text size="title" tone="accent">
            {countText(up)}
          </Text>
        )}
      </Line>
      {open && <Meter share={up ? up.received / up.expected : 0} />}
      <Line wrap gap="none" style={styles.lines}>
        {open && (
          <Line gap="none" style={styles.line}>
            {waiting.length > 0 ? (
              <Touchable
                style={styles.waiting}
                onPress={() => sheet.show('Yet to send', <Text>{waiting.join('\n')}</Text>)}
              >
                <Text size="small" numberOfLines={1}>
                  <Text size="small" weight="bold" tone="accent">
                    {`${waiting.length} yet to send: `}
                  </Text>
                  {waiting.join(', ')}
                </Text>
              </Touchable>
            ) : (
              <Hint grow numberOfLines={1}>
                {up ? 'Nobody is left to send.' : 'Students wait for the first talk.'}
              </Hint>
            )}
            {up?.received === 0 && (
              <Button
                kind="bare"
                icon="arrow-undo-outline"
                label="Take back"
                onPress={() => attempt((api) => api.takeBack(period.id, { presenterId: up.id }))}
              />
            )}
          </Line>
        )}
        <Line gap="none" style={styles.line}>
          <Hint grow numberOfLines={1}>
            {open ? nextText(lineup) : `${lineup.toCome.length} did not present`}
          </Hint>
          <Button
            kind="bare"
            icon="list-outline"
            label="Order"
            spoken="Order of presenters"
            onPress={() => navigate('Presenters', { classId: period.classId, periodId: period.id })}
          />
        </Line>
      </Line>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: GAP.sm, paddingBottom: 0 },
  // Side by side where there is room.
  lines: { columnGap: GAP.xl },
  line: { minHeight: TAP_SIZE, flexGrow: 1, flexShrink: 1, flexBasis: 400, minWidth: 0 },
  waiting: { flex: 1, minWidth: 0 },
})
