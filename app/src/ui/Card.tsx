import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Surface, useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Line } from './Stack'
import { Heading } from './Text'

interface CardProps extends ViewProps {
  title?: string
  /** Beside the title: a count, a pill or a small action. */
  aside?: ReactNode
  /** Outlined in the accent colour, for the one card that matters most. */
  hero?: boolean
  /** For rows, which bring their own padding. */
  rows?: boolean
}

export function Card({ title, aside, hero, rows, style, children, ...rest }: CardProps): ReactNode {
  const look = useLook()
  const colours = {
    backgroundColor: look.card,
    borderColor: hero ? look.inks.card.accent : look.cardBorder,
  }
  return (
    <Surface value="card">
      <View {...rest} style={[styles.card, colours, rows && styles.rows, style]}>
        {title !== undefined && (
          <Line style={rows && styles.rowsTitle}>
            <Heading grow>{title}</Heading>
            {aside}
          </Line>
        )}
        {children}
      </View>
    </Surface>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.card, borderWidth: 1, padding: GAP.gutter, gap: GAP.md },
  rows: { paddingVertical: GAP.xs, gap: 0 },
  rowsTitle: { paddingTop: GAP.md, paddingBottom: GAP.xs },
})
