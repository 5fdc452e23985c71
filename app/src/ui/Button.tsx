import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP, TAP_SIZE } from '../theme/measures'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface ButtonProps {
  label: string
  onPress: () => void
  /** Filled for the main action, outlined for others, a chip in headers, bare for the least. */
  kind?: 'filled' | 'outline' | 'chip' | 'bare'
  icon?: IconName
  danger?: boolean
  disabled?: boolean
  /** Shown instead of the label while the action runs. */
  busy?: string | false
  /** For screen readers, when the label leans on what is around it. */
  spoken?: string
  grow?: boolean
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  danger,
  disabled,
  busy,
  spoken,
  grow,
}: ButtonProps): ReactNode {
  const ink = useInk()
  const colour = danger ? 'danger' : 'accent'
  const tone = kind !== 'filled' ? colour : danger ? 'onDanger' : 'onAccent'
  const colours = {
    filled: { backgroundColor: ink[colour] },
    outline: { borderColor: ink.outline },
    chip: { backgroundColor: ink.tint },
    bare: undefined,
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || !!busy}
      aria-busy={!!busy}
      aria-label={busy || spoken || label}
      style={[
        styles.button,
        styles[kind],
        colours[kind],
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text
        size={kind === 'filled' ? 'body' : 'small'}
        weight="bold"
        tone={tone}
        centred
        style={styles.label}
      >
        {busy || label}
      </Text>
    </Touchable>
  )
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  danger,
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'danger'> & { icon: IconName }): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={[styles.icon, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'accent'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: CORNER.button,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    maxWidth: '100%',
  },
  filled: { minHeight: 52, paddingHorizontal: GAP.xl },
  outline: { borderWidth: 1 },
  chip: { borderRadius: CORNER.round },
  bare: { paddingHorizontal: GAP.sm },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  icon: { width: TAP_SIZE, alignItems: 'center' },
  disabled: { opacity: 0.45 },
})
