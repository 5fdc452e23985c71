import { useState, type ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Text } from './Text'

interface CodeCellsProps {
  label: string
  length: number
  /** What the cells show. */
  code: string
  /** What was typed or pasted, untouched: rewriting it confuses Android keyboards. */
  typed: string
  onType: (text: string) => void
  onSubmit: () => void
}

/** A row of large cells over one real input, so that paste and screen readers work. */
export function CodeCells({
  label,
  length,
  code,
  typed,
  onType,
  onSubmit,
}: CodeCellsProps): ReactNode {
  const ink = useInk()
  const [focused, setFocused] = useState(false)
  return (
    <View>
      <View style={styles.cells} aria-hidden>
        {Array.from({ length }, (_, index) => {
          const next = focused && index === Math.min(code.length, length - 1)
          return (
            <View
              key={index}
              style={[
                styles.cell,
                index === length / 2 && styles.secondHalf,
                {
                  backgroundColor: ink.field,
                  borderColor: next ? ink.accent : ink.outline,
                  borderWidth: next ? 2 : 1,
                },
              ]}
            >
              <Text size="heading" maxFontSizeMultiplier={1.3}>
                {code[index] ?? ''}
              </Text>
            </View>
          )
        })}
      </View>
      <TextInput
        aria-label={label}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        // Lets the page's own styles tell that something has been typed.
        placeholder=" "
        returnKeyType="go"
        submitBehavior="submit"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: GAP.xs },
  cell: {
    flex: 1,
    height: 56,
    borderRadius: CORNER.input - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  secondHalf: { marginLeft: GAP.sm },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
})
