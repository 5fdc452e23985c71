import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Surface, useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Icon, type IconName } from './Icon'
import { Line } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** The colour of the status, and of the tile if it is filled. */
const KINDS = {
  plain: ['accent', undefined],
  quiet: ['muted', undefined],
  notable: ['warning', undefined],
  good: ['accent', 'tint'],
  warning: ['warning', 'warningTint'],
  danger: ['danger', 'dangerTint'],
} as const

export interface TileStatus {
  label: string
  icon: IconName
  kind: keyof typeof KINDS
}

interface TileProps {
  title: string
  status: TileStatus
  figures?: string
  /** The figures in words, if they need it. */
  spokenFigures?: string
  /** Draws a line this far along the bottom edge. */
  share?: number
  flagged?: boolean
  /** No longer belongs in the grid, but keeps its place for now. */
  struck?: boolean
  disabled?: boolean
  onPress: () => void
}

/** A cell of a TileGrid. It is always two lines high, so a change moves nothing around it. */
export function Tile({
  title,
  status,
  figures,
  spokenFigures = figures,
  share,
  flagged,
  struck,
  ...press
}: TileProps): ReactNode {
  const { card, inks } = useLook()
  const [tone, fill] = KINDS[status.kind]
  // A browser names the tile from its content, which keeps the name true to what is written on it.
  const spoken = [title, status.label, spokenFigures].filter(Boolean).join(', ')
  const colours = {
    backgroundColor: fill && !struck ? inks.card[fill] : card,
    borderColor: struck ? inks.card.outline : inks.card.divider,
  }
  return (
    <Surface value="card">
      <Touchable
        {...press}
        aria-label={Platform.OS === 'web' ? undefined : spoken}
        style={[styles.tile, colours, struck && styles.dashed]}
      >
        <Line gap="xs">
          <Icon name={status.icon} size={15} tone={tone} />
          <Text size="small" weight="medium" grow numberOfLines={1} style={struck && styles.struck}>
            {title}
          </Text>
          {flagged && <Icon name="warning" size={15} tone="warning" />}
        </Line>
        <Line gap="xs">
          <Text size="caption" tone={tone} grow numberOfLines={1}>
            {status.label}
          </Text>
          {!!figures && (
            <Text size="caption" weight="medium" role="img" aria-label={spokenFigures}>
              {figures}
            </Text>
          )}
        </Line>
        {!!share && (
          <View
            style={[
              styles.share,
              { right: `${100 * (1 - share)}%`, backgroundColor: inks.card.accent },
            ]}
          />
        )}
      </Touchable>
    </Surface>
  )
}

const styles = StyleSheet.create({
  tile: {
    borderWidth: 1,
    borderRadius: CORNER.input,
    paddingHorizontal: GAP.sm,
    paddingTop: 3,
    paddingBottom: GAP.xs,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed' },
  struck: { textDecorationLine: 'line-through' },
  share: { position: 'absolute', left: 0, bottom: 0, height: 3 },
})
