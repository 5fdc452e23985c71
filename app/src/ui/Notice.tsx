import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Surface, useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Line } from './Stack'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const KINDS = {
  info: ['muted', 'field', 'information-circle-outline'],
  good: ['accent', 'tint', 'checkmark-circle-outline'],
  warning: ['warning', 'warningTint', 'alert-circle-outline'],
  danger: ['danger', 'dangerTint', 'alert-circle-outline'],
} as const

interface NoticeProps {
  text: string
  kind?: keyof typeof KINDS
  icon?: IconName
  /** Two lines high whatever it says, so that what is below holds still. */
  tall?: boolean
  /** It appears unasked, so a screen reader says it. */
  spoken?: boolean
  action?: { label: string; onPress: () => void }
}

/** A sentence on its own tint, so that it is legible on any ground. Errors are spoken. */
export function Notice({
  text,
  kind = 'info',
  icon,
  tall,
  spoken,
  action,
}: NoticeProps): ReactNode {
  const [tone, background, usualIcon] = KINDS[kind]
  const urgent = spoken || kind === 'danger'
  useAnnouncement(urgent ? text : undefined)
  return (
    <Surface value="card">
      <Line
        style={[
          styles.notice,
          tall && styles.tall,
          { backgroundColor: useLook().inks.card[background] },
        ]}
      >
        <Icon name={icon ?? usualIcon} size={18} tone={tone} />
        <Text
          size="small"
          tone={tone}
          grow
          style={!tall && styles.text}
          numberOfLines={tall ? 2 : undefined}
          role={urgent ? 'alert' : undefined}
          aria-live={urgent ? 'assertive' : undefined}
        >
          {text}
        </Text>
        {action && <Button kind="bare" {...action} />}
      </Line>
    </Surface>
  )
}

const styles = StyleSheet.create({
  notice: { borderRadius: CORNER.input, paddingHorizontal: GAP.md },
  tall: { minHeight: 48 },
  text: { paddingVertical: 10 },
})
