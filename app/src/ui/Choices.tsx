import type { ReactNode } from 'react'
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

/** Separate, equal pills; the chosen one is filled. */
export function Choices<T>({
  label,
  options,
  value,
  onChange,
  maxPerRow = options.length,
  size = 'small',
}: ChoicesProps<T>): ReactNode {
  const ink = useInk()
  const perRow = Math.ceil(options.length / Math.ceil(options.length / maxPerRow))
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          // Rounded down, so that a full row never wraps early.
          <View
            key={String(option.value)}
            style={[styles.cell, { width: `${Math.floor(10_000 / perRow) / 100}%` }]}
          >
            <Touchable
              role="radio"
              aria-checked={chosen}
              aria-label={option.spoken ?? option.label}
              onPress={() => onChange(option.value)}
              style={[
                styles.pill,
                { borderColor: chosen ? ink.accent : ink.outline },
                chosen && { backgroundColor: ink.accent },
              ]}
            >
              <Text
                size={size}
                centred
                weight={chosen ? 'bold' : 'regular'}
                tone={chosen ? 'onAccent' : 'accent'}
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHOICE_GAP / 2 },
  cell: { padding: CHOICE_GAP / 2 },
  pill: { flexGrow: 1, borderWidth: 1, borderRadius: CORNER.button, padding: GAP.xs },
})
