import { scalePoints, type Scale } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Disclosure } from '../ui/Disclosure'
import { Line, Stack } from '../ui/Stack'
import { FormField } from '../ui/TextField'
import { useToast } from '../ui/Toasts'
import { LABEL_SETS, SCALE_PRESETS, spreadLabels } from './labelSets'
import { intoSlots, typedScale, type RubricValues } from './rubricForm'

export type RubricForm = UseFormReturn<RubricValues>

const CUSTOM = 'Custom'
const RANGES = [...SCALE_PRESETS.map(({ label }) => label), CUSTOM].map((label) => ({
  value: label,
  label,
}))
const CHANGED = { shouldDirty: true }

export function useTypedScale(control: Control<RubricValues>): Scale | undefined {
  return typedScale(...useWatch({ control, name: ['scaleMin', 'scaleMax'] }))
}

function Labels({
  form: { control, setValue },
  scale,
}: {
  form: RubricForm
  scale: Scale
}): ReactNode {
  const toast = useToast()
  const slots = useWatch({ control, name: 'scaleLabels' })
  const { errors } = useFormState({ control, name: 'scaleLabels' })
  const points = scalePoints(scale)
  const summary = points.flatMap((point) => slots[point] || []).join(' · ')
  const replace = (labels: string[]): void => {
    const before = [...slots]
    setValue('scaleLabels', intoSlots(scale.scaleMin, labels), CHANGED)
    if (summary)
      toast('Labels replaced.', {
        label: 'Undo',
        onPress: () => setValue('scaleLabels', before, CHANGED),
      })
  }
  return (
    <Disclosure
      title="Labels"
      summary={summary || 'Optional: a word for each point'}
      insist={!!errors.scaleLabels}
    >
      <Line wrap>
        {Object.entries(LABEL_SETS).map(([name, set]) => (
          <Button
            key={name}
            kind="chip"
            label={name}
            spoken={`Use ${name} labels`}
            onPress={() => replace(spreadLabels(set, points.length))}
          />
        ))}
        {!!summary && (
          <Button kind="bare" label="Clear" spoken="Clear labels" onPress={() => replace([])} />
        )}
      </Line>
      {points.map((point) => (
        <FormField
          key={point}
          control={control}
          name={`scaleLabels.${point}`}
          label={`Label for ${point}`}
        />
      ))}
    </Disclosure>
  )
}

export function ScaleCard({ form }: { form: RubricForm }): ReactNode {
  const { control, setValue, clearErrors } = form
  const [scaleMin, scaleMax] = useWatch({ control, name: ['scaleMin', 'scaleMax'] })
  const preset = SCALE_PRESETS.find(
    (option) => option.scaleMin === scaleMin && option.scaleMax === scaleMax,
  )
  const [custom, setCustom] = useState(!preset)
  const range = custom || !preset ? CUSTOM : preset.label
  const scale = typedScale(scaleMin, scaleMax)

  function choose(label: string): void {
    const chosen = SCALE_PRESETS.find((option) => option.label === label)
    setCustom(!chosen)
    if (!chosen) return
    setValue('scaleMin', chosen.scaleMin, CHANGED)
    setValue('scaleMax', chosen.scaleMax, CHANGED)
    clearErrors(['scaleMin', 'scaleMax'])
  }

  return (
    <Card title="Scale">
      <Choices label="Scale" options={RANGES} value={range} onChange={choose} />
      {range === CUSTOM && (
        <Line gap="md" style={{ alignItems: 'flex-start' }}>
          <Stack grow>
            <FormField
              control={control}
              name="scaleMin"
              deps="scaleMax"
              label="Lowest score"
              inputMode="numeric"
              selectTextOnFocus
              hint="From 0"
            />
          </Stack>
          <Stack grow>
            <FormField
              control={control}
              name="scaleMax"
              label="Highest score"
              inputMode="numeric"
              selectTextOnFocus
              hint="Up to 10"
            />
          </Stack>
        </Line>
      )}
      {scale && <Labels form={form} scale={scale} />}
    </Card>
  )
}
