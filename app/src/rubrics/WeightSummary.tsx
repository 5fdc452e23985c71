import { weightShares, workedTotal } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER } from '../theme/measures'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Hint, Text } from '../ui/Text'
import type { RubricForm } from './ScaleCard'
import { useTypedScale } from './useScale'
import { useUndo } from './useUndo'
import { useWeights } from './useWeights'

const SHADES = [1, 0.7, 0.45]

export function WeightBar({ form }: { form: RubricForm }): ReactNode {
  const { accent } = useInk()
  return (
    <View aria-hidden style={styles.bar}>
      {weightShares(useWeights(form.control)).map((share, index) => (
        <View
          key={index}
          style={[
            styles.part,
            { flex: share, backgroundColor: accent, opacity: SHADES[index % SHADES.length] },
          ]}
        />
      ))}
    </View>
  )
}

export function WorkedExample({ form }: { form: RubricForm }): ReactNode {
  const { control, getValues, setValue } = form
  const offerUndo = useUndo()
  const weights = useWeights(control)
  const scale = useTypedScale(control)
  if (!scale || weights.length < 2 || !weights.every((weight) => weight > 0)) return null
  const { scaleMin, scaleMax } = scale
  const rest = Math.floor((scaleMin + scaleMax) / 2)

  function equalise(): void {
    // By id, since criteria can be moved or deleted before the Undo.
    const before = new Map(getValues('criteria').map(({ id, weight }) => [id, weight]))
    const setWeights = (weightOf: (id: string) => string | undefined): void =>
      getValues('criteria').forEach(({ id, weight }, index) =>
        setValue(`criteria.${index}.weight`, weightOf(id) ?? weight, { shouldDirty: true }),
      )
    setWeights(() => '1')
    offerUndo('Every weight is now 1.', () => setWeights((id) => before.get(id)))
  }

  return (
    <Card
      title="How the total works"
      aside={
        new Set(weights).size > 1 && <Button kind="chip" label="Equal weights" onPress={equalise} />
      }
    >
      <Hint>
        A student who averages {scaleMax} on the first criterion and {rest} on the rest gets:
      </Hint>
      <Text size="small" weight="medium">
        {workedTotal(
          weights.map((_, index) => (index === 0 ? scaleMax : rest)),
          weights,
        )}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 8 },
  part: { borderRadius: CORNER.round },
})
