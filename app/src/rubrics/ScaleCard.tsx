import { scaleRange, type Scale } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Disclosure } from '../ui/Disclosure'
import { Line, Stack } from '../ui/Stack'
import { FormField, TextField } from '../ui/TextField'
import { LABEL_SETS, SCALE_PRESETS, spreadLabels } from './labelSets'
import type { RubricValues } from './rubricForm'
import { ScaleChange } from './ScaleChange'
import { layoutAfter } from './scaleLayout'
import { useShownPoints, useTypedScale } from './useScale'
import { useUndo } from './useUndo'

export type RubricForm = UseFormReturn<RubricValues>

const CUSTOM = 'Custom'
const RANGES = [...SCALE_PRESETS.map(scaleRange), CUSTOM].map((label) => ({ value: label, label }))
const CHANGED = { shouldDirty: true }

function Labels({ form: { control, getValues, setValue } }: { form: RubricForm }): ReactNode {
  const offerUndo = useUndo()
  const labels = useWatch({ control, name: 'scaleLabels' })
  const { errors } = useFormState({ control, name: 'scaleLabels' })
  const points = useShownPoints(control)
  const summary = points.flatMap(({ slot }) => labels[slot] || []).join(' · ')

  function replace(set?: string[]): void {
    const before = [...labels]
    const described = points.map(({ slot }) =>
      getValues('criteria').some(({ levels }) => levels[slot]),
    )
    const spread = set ? spreadLabels(set, described) : []
    const after = before.map((_, slot) => spread[points.findIndex((p) => p.slot === slot)] ?? '')
    setValue('scaleLabels', after, CHANGED)
    if (before.some(Boolean)) {
      offerUndo(set ? 'Labels replaced.' : 'Labels cleared.', () =>
        setValue('scaleLabels', before, CHANGED),
      )
    }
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
            onPress={() => replace(set)}
          />
        ))}
        {!!summary && (
          <Button kind="bare" label="Clear" spoken="Clear labels" onPress={() => replace()} />
        )}
      </Line>
      {points.map(({ point, slot }) => (
        <FormField
          key={slot}
          control={control}
          name={`scaleLabels.${slot}`}
          label={`Label for ${point}`}
        />
      ))}
    </Disclosure>
  )
}

interface ScaleEndProps {
  form: RubricForm
  name: 'scaleMin' | 'scaleMax'
  label: string
  hint: string
}

function ScaleEnd({ form, name, ...words }: ScaleEndProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: 'scaleMax' } })
  return (
    <Stack grow>
      <TextField
        {...words}
        {...{ ref, value, onBlur }}
        inputMode="numeric"
        selectTextOnFocus
        error={fieldState.error?.message}
        onChangeText={(text) => {
          form.setValue('layout', layoutAfter(form.getValues(), { [name]: text }))
          onChange(text)
        }}
      />
    </Stack>
  )
}

export function ScaleCard({ form }: { form: RubricForm }): ReactNode {
  const { control, getValues, setValue, clearErrors } = form
  const scale = useTypedScale(control)
  const preset = scale && RANGES.find(({ value }) => value === scaleRange(scale))
  const [custom, setCustom] = useState(!preset)
  const range = custom || !preset ? CUSTOM : preset.value

  function setScale({ scaleMin, scaleMax }: Scale): void {
    const typed = { scaleMin: String(scaleMin), scaleMax: String(scaleMax) }
    setValue('layout', layoutAfter(getValues(), typed))
    setValue('scaleMin', typed.scaleMin, CHANGED)
    setValue('scaleMax', typed.scaleMax, CHANGED)
    clearErrors(['scaleMin', 'scaleMax'])
  }

  function choose(label: string): void {
    const chosen = SCALE_PRESETS.find((option) => scaleRange(option) === label)
    setCustom(!chosen)
    if (chosen) setScale(chosen)
  }

  return (
    <Card title="Scale">
      <Choices label="Scale" options={RANGES} value={range} onChange={choose} />
      {range === CUSTOM && (
        <Line gap="md" style={{ alignItems: 'flex-start' }}>
          <ScaleEnd form={form} name="scaleMin" label="Lowest score" hint="From 0" />
          <ScaleEnd form={form} name="scaleMax" label="Highest score" hint="Up to 10" />
        </Line>
      )}
      {scale && <ScaleChange control={control} onUndo={setScale} />}
      {scale && <Labels form={form} />}
    </Card>
  )
}
