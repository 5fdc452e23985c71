import type { Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useNextTalk } from '../talks/useNextTalk'
import { Button, IconButton } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { closingOf } from './closing'
import { useFindRaters } from './useFindRaters'
import { usePeriodSteps, type Step } from './usePeriodSteps'
import { useReminder } from './useReminder'

/** The narrowest screen on which two labels fit side by side. */
const TWO_BUTTONS = 360

/** An open period's buttons. Those that there is no room for go in a menu. */
export function OpenActions({ progress, wide }: { progress: Progress; wide: boolean }): ReactNode {
  const { id: periodId, classId, mode } = progress.period
  const { next: close, others } = usePeriodSteps(progress)
  const nextTalk = useNextTalk(progress)
  const reminder = useReminder(progress)
  const findRaters = useFindRaters(progress)
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const { width } = useWindowDimensions()
  const register: Step = {
    label: 'Take register',
    icon: 'clipboard-outline',
    blocked: [],
    press: () => navigate('Register', { classId, periodId }),
  }
  const main = nextTalk ?? close
  const lesser = [register, reminder, findRaters, nextTalk && close].filter((step) => !!step)
  const shown = wide ? lesser : mode === 'presentations' || width < TWO_BUTTONS ? [] : [register]
  const showMore = (): void =>
    sheet.menu(
      'More',
      [...lesser.slice(shown.length), ...others].map(({ label, icon, blocked, press }) => ({
        title: label,
        icon,
        meta: blocked.join(' '),
        onPress: press,
      })),
    )
  const crowded = !wide && shown.length > 0
  return (
    <Line style={styles.line}>
      {shown.map(({ label, icon, press }) => (
        <Stack key={label} style={!wide && styles.lesser}>
          <Button
            grow
            kind="outline"
            label={label}
            icon={wide ? icon : undefined}
            onPress={press}
          />
        </Stack>
      ))}
      <Stack grow={!wide} style={wide && styles.main}>
        <Button
          grow
          kind={nextTalk || closingOf(progress).safe ? 'filled' : 'outline'}
          label={main.label}
          icon={crowded ? undefined : main.icon}
          onPress={main.press}
        />
      </Stack>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={showMore} />
    </Line>
  )
}

// The main button keeps its size and place as it turns from outlined to filled.
const styles = StyleSheet.create({
  line: { minHeight: 52, alignItems: 'stretch' },
  lesser: { flexBasis: '38%' },
  main: { minWidth: 200 },
})
