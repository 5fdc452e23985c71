import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Icon, type IconName } from './Icon'
import { Motion } from './Motion'
import { Text } from './Text'

const KINDS = {
  good: ['accent', 'tint'],
  live: ['onAccent', 'accent'],
  quiet: ['muted', 'field'],
  warning: ['warning', 'warningTint'],
  danger: ['danger', 'dangerTint'],
} as const

export interface PillProps {
  label: string
  kind?: keyof typeof KINDS
  icon?: IconName
}

export function Pill({ label, kind = 'good', icon }: PillProps): ReactNode {
  const [tone, background] = KINDS[kind]
  const ink = useInk()
  return (
    <View style={[styles.pill, { backgroundColor: ink[background] }]}>
      {kind === 'live' && (
        <Motion kind="breathe" style={[styles.dot, { backgroundColor: ink.onAccent }]} />
      )}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text size="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    borderRadius: CORNER.round,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  dot: { width: 7, height: 7, borderRadius: CORNER.round },
})
