import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Choice<T> {
  value: T
  label: string
  spoken?: string
}

interface ChoicesProps<T> {
  label: string
  options: readonly Choice<T>[]
  value: T | undefined
  onChange: (value: T) => void
  /** More options than this wrap onto rows of even length. */
  maxPerRow?: number
  size?: 'small' | 'body'
}

export const CHOICE_GAP = 6

interface OptionProps<T> extends Choice<T> {
  chosen: boolean
  perRow: number
  size: 'small' | 'body'
  onChange: (value: T) => void
}

const Option = memo(function Option<T>({
  value,
  label,
  spoken,
  chosen,
  perRow,
  size,
  onChange,
}: OptionProps<T>): ReactNode {
  const { accent, outline } = useInk()
  // Rounded down, so that a full row never wraps early.
  const width = `${Math.floor(10_000 / perRow) / 100}%` as const
  return (
    <View style={[styles.cell, { width }]}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        aria-label={spoken ?? label}
        onPress={() => onChange(value)}
        style={[
          styles.pill,
          chosen ? { borderColor: accent, backgroundColor: accent } : { borderColor: outline },
        ]}
      >
        <Text
          size={size}
          centred
          weight={chosen ? 'bold' : 'regular'}
          tone={chosen ? 'onAccent' : 'accent'}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  )
}) as <T>(props: OptionProps<T>) => ReactNode

/** Separate, equal pills; the chosen one is filled. */
export function Choices<T>({
  label,
  options,
  value,
  onChange,
  maxPerRow = options.length,
  size = 'small',
}: ChoicesProps<T>): ReactNode {
  const perRow = Math.ceil(options.length / Math.ceil(options.length / maxPerRow))
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Option
          key={String(option.value)}
          {...option}
          {...{ perRow, size, onChange }}
          chosen={option.value === value}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHOICE_GAP / 2 },
  cell: { padding: CHOICE_GAP / 2 },
  pill: { flexGrow: 1, borderWidth: 1, borderRadius: CORNER.button, padding: GAP.xs },
})
