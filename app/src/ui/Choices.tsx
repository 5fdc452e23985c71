import { memo, useId, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Choice<T> {
  value: T
  label: string
  spoken?: string
  /** What a short label, such as a number, stands for. */
  words?: string
  /** A sentence about the option. Only a listed one has room for it. */
  detail?: string
}

interface ChoicesProps<T> {
  label: string
  options: readonly Choice<T>[]
  value: T | undefined
  onChange: (value: T) => void
  /** More options than this wrap onto rows of even length. */
  maxPerRow?: number
  size?: 'small' | 'body'
  /** One option to a row, read from the left. */
  listed?: boolean
}

export const CHOICE_GAP = 6

const isPicture = (words: string): boolean => !/[\p{L}\p{N}]/u.test(words)

interface OptionProps<T> extends Choice<T> {
  chosen: boolean
  perRow: number
  listed: boolean
  size: 'small' | 'body'
  onChange: (value: T) => void
}

const Option = memo(function Option<T>({
  value,
  label,
  spoken,
  words,
  detail,
  chosen,
  listed,
  perRow,
  size,
  onChange,
}: OptionProps<T>): ReactNode {
  const { accent, outline } = useInk()
  const detailId = useId()
  const tone = chosen ? 'onAccent' : 'text'
  // Rounded down, so that a full row never wraps early.
  const width = `${Math.floor(10_000 / perRow) / 100}%` as const
  return (
    <View style={[styles.cell, { width }]}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        aria-label={spoken ?? label}
        aria-describedby={detail ? detailId : undefined}
        accessibilityHint={detail}
        onPress={() => onChange(value)}
        style={[
          styles.pill,
          !!words && styles.worded,
          listed && styles.listed,
          chosen ? { borderColor: accent, backgroundColor: accent } : { borderColor: outline },
        ]}
      >
        <Text
          size={size}
          centred
          weight={chosen || listed ? 'bold' : 'regular'}
          tone={chosen ? 'onAccent' : 'accent'}
        >
          {label}
        </Text>
        {listed ? (
          <>
            <Stack gap="none" grow>
              {!!words && (
                <Text weight="medium" tone={tone}>
                  {words}
                </Text>
              )}
              {!!detail && (
                <Text id={detailId} size="small" tone={tone}>
                  {detail}
                </Text>
              )}
            </Stack>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              tone={chosen ? 'onAccent' : 'muted'}
            />
          </>
        ) : (
          !!words && (
            <Text size={isPicture(words) ? 'figure' : 'small'} centred tone={tone}>
              {words}
            </Text>
          )
        )}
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
  listed = false,
}: ChoicesProps<T>): ReactNode {
  const perRow = listed ? 1 : Math.ceil(options.length / Math.ceil(options.length / maxPerRow))
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Option
          key={String(option.value)}
          {...option}
          {...{ perRow, size, listed, onChange }}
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
  worded: { justifyContent: 'flex-start' },
  listed: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, paddingHorizontal: GAP.md },
})
