import type { Classmate, MyPeriod } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStudent } from '../api/SessionProvider'
import { useRead } from '../api/useRead'
import { useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { Disclosure } from '../ui/Disclosure'
import { Motion } from '../ui/Motion'
import { Notice } from '../ui/Notice'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { initialsOf } from './wording'

/** A longer name takes the badge's room, so that it does not break inside a word. */
const LONG_NAME = 24

interface FormOpeningProps {
  period: MyPeriod
  target: Classmate
  name: string
}

/** Whom the form is about, what the teacher asks, and on a student's first form who sees what. */
export function FormOpening({ period, target, name }: FormOpeningProps): ReactNode {
  const { navigate } = useNavigation()
  const { studentId } = useStudent()
  const { accent } = useLook().inks.card
  // Told from the forms that were sent, because a shared device forgets a student at sign-out.
  const firstHere = !period.targets.some(({ done }) => done)
  const home = useRead('myHome', [], { skip: true }).data
  const firstEver = firstHere && !home?.periods.some(({ done }) => done > 0)

  const lead =
    target.id === studentId
      ? 'Now rate yourself'
      : period.mode === 'presentations'
        ? 'You are rating the talk by'
        : 'You are rating'
  return (
    <>
      <Card key={target.id} hero style={styles.card}>
        <Motion kind="arrive">
          <Line gap="md">
            {name.length <= LONG_NAME && (
              <View aria-hidden style={[styles.badge, { backgroundColor: accent }]}>
                <Text size="heading" tone="onAccent" allowFontScaling={false}>
                  {initialsOf(target.displayName)}
                </Text>
              </View>
            )}
            <Stack gap="none" grow accessible>
              <Hint>{lead}</Hint>
              <Text size="figure">{name}</Text>
            </Stack>
          </Line>
        </Motion>
        {!!period.instructions && (
          <Disclosure title="Your teacher's instructions" startOpen={firstHere}>
            <Text>{period.instructions}</Text>
          </Disclosure>
        )}
      </Card>
      {firstEver && (
        <Notice
          icon="eye-off-outline"
          text="Nobody is shown what you gave. Your teacher can tell whom you rated, and wording can give you away."
          action={{ label: 'More', onPress: () => navigate('Privacy') }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, overflow: 'hidden', gap: GAP.xs },
  badge: {
    width: 56,
    height: 56,
    borderRadius: CORNER.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
