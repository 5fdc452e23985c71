import type { ReactNode } from 'react'
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native'
import { useInk } from '../theme/LookProvider'
import { FACES, TEXT_SIZES } from '../theme/measures'

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'onDanger' | 'warning'
type Size = keyof typeof TEXT_SIZES

export interface TextProps extends NativeTextProps {
  size?: Size
  weight?: keyof typeof FACES
  tone?: Tone
  centred?: boolean
  /** Takes the free width of a line, and wraps rather than pushing its neighbours out. */
  grow?: boolean
}

const BOLD_SIZES: Size[] = ['title', 'heading', 'figure']

export const faceOf = (weight: keyof typeof FACES): string =>
  Platform.OS === 'web' ? `${FACES[weight]}, system-ui, sans-serif` : FACES[weight]

export function Text({
  size = 'body',
  weight,
  tone = 'text',
  centred,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const face = faces[weight ?? (BOLD_SIZES.includes(size) ? 'bold' : 'regular')]
  return (
    <NativeText
      {...rest}
      style={[
        sizes[size],
        face,
        { color: useInk()[tone] },
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  )
}

/** The title of a card or section. */
export const Heading = (props: TextProps): ReactNode => (
  <Text role="heading" aria-level={2} size="small" weight="bold" tone="accent" {...props} />
)

export const Hint = (props: TextProps): ReactNode => <Text size="small" tone="muted" {...props} />

const sizes = StyleSheet.create({ ...TEXT_SIZES })
const faces = StyleSheet.create({
  regular: { fontFamily: faceOf('regular') },
  medium: { fontFamily: faceOf('medium') },
  bold: { fontFamily: faceOf('bold') },
})
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
})
