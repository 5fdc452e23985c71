import type { Period } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { lacksComments } from '../comments/wording'
import { useInk } from '../theme/LookProvider'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import type { Step } from './usePeriodSteps'

const STAGES = ['Draft', 'Open', 'Closed', 'Reviewed', 'Released']

const stageOf = ({ state, reviewed }: Period): number =>
  ({ draft: 0, open: 1, closed: reviewed ? 3 : 2, released: 4 })[state]

function StepLine({ stage }: { stage: number }): ReactNode {
  const { accent, divider } = useInk()
  const link = (to: number): ReactNode => (
    <View
      style={[
        styles.link,
        to > 0 && to < STAGES.length && { backgroundColor: to <= stage ? accent : divider },
      ]}
    />
  )
  return (
    <Line
      gap="none"
      accessible
      role="img"
      aria-label={`Step ${stage + 1} of ${STAGES.length}: ${STAGES[stage]}`}
    >
      {STAGES.map((name, index) => (
        <Stack key={name} gap="xs" grow>
          <Line gap="none">
            {link(index)}
            <Icon
              name={
                index < stage
                  ? 'checkmark-circle'
                  : index === stage
                    ? 'radio-button-on'
                    : 'ellipse-outline'
              }
              tone={index <= stage ? 'accent' : 'muted'}
            />
            {link(index + 1)}
          </Line>
          <Text
            size="caption"
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            weight={index === stage ? 'bold' : 'regular'}
            tone={index === stage ? 'accent' : 'muted'}
          >
            {name}
          </Text>
        </Stack>
      ))}
    </Line>
  )
}

export function StepsCard({ period, others }: { period: Period; others: Step[] }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.edgeToEdge}>
        <StepLine stage={stageOf(period)} />
      </View>
      {period.state === 'closed' && lacksComments(period) && !period.revealed && (
        <Hint>To let latecomers write comments, reopen before you review.</Hint>
      )}
      {others.length > 0 && (
        <Line wrap>
          {others.map(({ label, icon, blocked, press }) => (
            <Button
              key={label}
              kind="outline"
              grow
              label={label}
              icon={blocked.length ? 'ban-outline' : icon}
              spoken={blocked.length ? `${label}, unavailable. ${blocked.join(' ')}` : undefined}
              onPress={press}
            />
          ))}
        </Line>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  edgeToEdge: { marginHorizontal: -10 },
  link: { flex: 1, height: 2 },
})
