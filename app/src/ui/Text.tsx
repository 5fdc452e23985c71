import type { ReactNode } from 'react'
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native'
import { useInk } from '../theme/LookProvider'
import { FACES, TEXT_SIZES, WEIGHTS } from '../theme/measures'

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'onDanger' | 'warning'
type Size = keyof typeof TEXT_SIZES
type Weight = keyof typeof FACES

export interface TextProps extends NativeTextProps {
  size?: Size
  weight?: Weight
  tone?: Tone
  centred?: boolean
  /** Takes the free width of a line, and wraps rather than pushing its neighbours out. */
  grow?: boolean
}

const BOLD_SIZES: Size[] = ['title', 'heading', 'figure']

/** A browser shows its own font until ours arrives, and that one needs telling the weight. */
export const faceOf = (
  weight: Weight,
): { fontFamily: string; fontWeight?: (typeof WEIGHTS)[Weight] } =>
  Platform.OS === 'web'
    ? { fontFamily: `${FACES[weight]}, system-ui, sans-serif`, fontWeight: WEIGHTS[weight] }
    : { fontFamily: FACES[weight] }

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
  regular: faceOf('regular'),
  medium: faceOf('medium'),
  bold: faceOf('bold'),
})
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
})
