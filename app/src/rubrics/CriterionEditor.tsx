import { weightShares } from '@classround/core'
import { memo, useDeferredValue, type ReactNode } from 'react'
import { useFormState, useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { IconButton } from '../ui/Button'
import { Disclosure } from '../ui/Disclosure'
import { Icon } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { FormField } from '../ui/TextField'
import { Touchable } from '../ui/Touchable'
import type { RubricValues } from './rubricForm'
import { useShownPoints, useTypedScale } from './useScale'
import { useWeights } from './useWeights'

export interface CriterionActions {
  toggle(index: number): void
  move(from: number, to: number): void
  duplicate(index: number): void
  remove(index: number): void
}

interface Place {
  control: Control<RubricValues>
  index: number
}

function Share({ control, index }: Place): ReactNode {
  const weights = useWeights(control)
  const share = weightShares(weights)[index]
  return (
    <Stack gap="none" style={styles.share}>
      <Text size="small" weight="bold">
        {share ? `${share}%` : '–'}
      </Text>
      <Text size="caption" tone="muted">
        weight {weights[index] || '?'}
      </Text>
    </Stack>
  )
}

function Summary({ control, index }: Place): ReactNode {
  const typed = useWatch({
    control,
    name: [`criteria.${index}.title`, `criteria.${index}.description`],
  })
  // This echo of the field can follow a frame later.
  const [title, description] = useDeferredValue(typed)
  const wrong = !!useFormState({ control, name: `criteria.${index}` }).errors.criteria?.[index]
  return (
    <Stack gap="none" grow>
      <Text weight="medium" tone={title ? 'text' : 'muted'} numberOfLines={2}>
        {title || 'New criterion'}
      </Text>
      {(wrong || !!description) && (
        <Text size="caption" tone={wrong ? 'danger' : 'muted'} numberOfLines={1}>
          {wrong ? 'Needs a fix' : description}
        </Text>
      )}
    </Stack>
  )
}

function Levels({ control, index }: Place): ReactNode {
  const scale = useTypedScale(control)
  const points = useShownPoints(control)
  const labels = useWatch({ control, name: 'scaleLabels' })
  const wrong = !!useFormState({ control, name: `criteria.${index}.levels` }).errors.criteria?.[
    index
  ]?.levels
  const filled = useWatch({
    control,
    name: `criteria.${index}.levels`,
    compute: (levels) => levels?.map(Boolean),
  })
  if (!scale) return null
  const written = points.filter(({ slot }) => filled?.[slot]).length
  return (
    <Disclosure
      title="Level descriptions"
      summary={
        written
          ? `${written} of ${points.length} written`
          : `Optional: what a ${scale.scaleMin} or a ${scale.scaleMax} looks like`
      }
      insist={wrong}
    >
      {points.map(({ point, slot }) => (
        <FormField
          key={slot}
          control={control}
          name={`criteria.${index}.levels.${slot}`}
          label={[`Level ${point}`, labels[slot]].filter(Boolean).join(' · ')}
          multiline
        />
      ))}
    </Disclosure>
  )
}

interface CriterionEditorProps extends Place {
  open: boolean
  last: boolean
  canAdd: boolean
  handle: ReactNode
  actions: CriterionActions
}

/** Each part watches only its own fields, so a keystroke renders no other criterion. */
export const CriterionEditor = memo(function CriterionEditor({
  open,
  last,
  canAdd,
  handle,
  actions,
  ...place
}: CriterionEditorProps): ReactNode {
  const { control, index } = place
  return (
    <>
      <Line gap="none" style={styles.head}>
        {handle}
        <Touchable aria-expanded={open} onPress={() => actions.toggle(index)} style={styles.toggle}>
          <Summary {...place} />
          <Share {...place} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Touchable>
      </Line>
      {open && (
        <Stack gap="md" style={styles.body}>
          <FormField
            control={control}
            name={`criteria.${index}.title`}
            label="Title"
            placeholder="e.g. Listening"
          />
          <FormField
            control={control}
            name={`criteria.${index}.description`}
            label="Description (optional)"
            multiline
          />
          <FormField
            control={control}
            name={`criteria.${index}.weight`}
            label="Weight"
            inputMode="decimal"
            selectTextOnFocus
            hint="A weight of 2 counts twice as much as a weight of 1."
          />
          <Levels {...place} />
          <Line style={styles.tools}>
            <IconButton
              icon="arrow-up"
              label="Move up"
              disabled={index === 0}
              onPress={() => actions.move(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              disabled={last}
              onPress={() => actions.move(index, index + 1)}
            />
            <IconButton
              icon="copy-outline"
              label="Duplicate criterion"
              disabled={!canAdd}
              onPress={() => actions.duplicate(index)}
            />
            <IconButton
              icon="trash-outline"
              label="Delete criterion"
              danger
              onPress={() => actions.remove(index)}
            />
          </Line>
        </Stack>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  head: { marginLeft: -10 },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
  },
  share: { alignItems: 'flex-end' },
  body: { paddingBottom: GAP.sm },
  tools: { justifyContent: 'flex-end' },
})
