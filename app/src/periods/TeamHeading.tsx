import { plural } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { GAP, TEXT_SIZES } from '../theme/measures'
import { Icon } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Heading, Text } from '../ui/Text'
import { FILTERS } from './attention'
import type { TeamProgress } from './teamProgress'

function noteOn({ name, assigned, complete, holdUps }: TeamProgress): string | undefined {
  if (complete) return 'Complete'
  if (assigned === 0) return name ? 'Too small' : 'No forms'
  return holdUps.length > 1
    ? `${holdUps.map(({ by }) => by).join(' and ')} are holding up results`
    : holdUps[0]?.summary
}

/** Its note always has room for two lines, so that the tiles below hold still. */
export function TeamHeading({ team }: { team: TeamProgress }): ReactNode {
  const { name, given, assigned, complete, members } = team
  const note = noteOn(team)
  const unfinished = members.filter(FILTERS.unfinished).length
  const minHeight = 2 * TEXT_SIZES.caption.lineHeight * useWindowDimensions().fontScale
  const tone = complete ? 'accent' : 'warning'
  return (
    <Stack
      gap="none"
      style={[styles.heading, { minHeight: minHeight + TEXT_SIZES.small.lineHeight }]}
    >
      <Line gap="xs">
        <Heading numberOfLines={1} grow>
          {name ?? 'No team'}
        </Heading>
        {assigned > 0 && <Text size="caption" tone="muted">{`${given} of ${assigned}`}</Text>}
      </Line>
      {note ? (
        <Line gap="xs">
          <Icon name={complete ? 'checkmark-done' : 'alert-circle-outline'} size={14} tone={tone} />
          <Text size="caption" weight="medium" tone={tone} grow numberOfLines={2}>
            {note}
          </Text>
        </Line>
      ) : (
        <Text size="caption" tone="muted">{`${plural(unfinished, 'student')} to finish`}</Text>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: 2, paddingHorizontal: GAP.sm },
})
