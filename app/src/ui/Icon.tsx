import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'
import { GLYPHS } from '../theme/fontFiles'
import { useInk } from '../theme/LookProvider'
import { ICON_FACE } from '../theme/measures'
import type { Tone } from './Text'

export type IconName = keyof typeof GLYPHS

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'accent',
}: {
  name: IconName
  size?: number
  tone?: Tone
}): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, minWidth: size, color: useInk()[tone] }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  )
}

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FACE, userSelect: 'none' } })
