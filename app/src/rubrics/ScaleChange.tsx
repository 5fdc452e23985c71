import { plural, scaleRange, type Scale } from '@classround/core'
import type { ReactNode } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { Disclosure } from '../ui/Disclosure'
import { Notice } from '../ui/Notice'
import { Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'
import type { RubricValues } from './rubricForm'
import { layoutOf, leftOut, wordedSlots, type LeftOut } from './scaleLayout'

/** A longer list of what is left out starts closed. */
const OPEN_UP_TO = 8

interface Change {
  from: Scale
  text: string
  dropped: LeftOut[]
}

function changeIn(values: RubricValues): Change | null {
  const { written: from, shown } = layoutOf(values)
  const worded = wordedSlots(values).filter((slot) => from.slots.includes(slot))
  const [before, after] = [scaleRange(from), scaleRange(shown)]
  if (before === after || worded.length === 0) return null

  const dropped = leftOut(values)
  const labels = dropped.filter(({ label }) => label).length
  const levels = dropped.flatMap((point) => point.levels).length
  const lost = [labels && plural(labels, 'label'), levels && plural(levels, 'description')]
  const points = shown.slots.flatMap((slot, index) =>
    worded.includes(slot) ? shown.scaleMin + index : [],
  )
  const text = dropped.length
    ? `${after} has fewer points than ${before}. Saving leaves out ${lost.filter(Boolean).join(' and ')}.`
    : `The wording from ${before} is now at ${points.join(', ')}.`
  return { from, text, dropped }
}

interface ScaleChangeProps {
  control: Control<RubricValues>
  onUndo: (scale: Scale) => void
}

/** What a change of scale did to the wording. It stays, with its Undo, until the rubric is saved. */
export function ScaleChange({ control, onUndo }: ScaleChangeProps): ReactNode {
  const change = useWatch({ control, compute: changeIn })
  useAnnouncement(change?.text)
  if (!change) return null
  const { from, text, dropped } = change
  const lines = dropped.length + dropped.flatMap(({ levels }) => levels).length
  return (
    <Stack gap="xs" aria-live="polite">
      <Notice
        kind={dropped.length ? 'warning' : 'info'}
        text={text}
        action={{ label: 'Undo', onPress: () => onUndo(from) }}
      />
      {dropped.length > 0 && (
        <Disclosure title="What is left out" startOpen={lines <= OPEN_UP_TO}>
          {dropped.map(({ point, label, levels }) => (
            <Stack key={point} gap="none" accessible>
              <Text size="small" weight="bold">
                {[`Level ${point} of ${scaleRange(from)}`, label].filter(Boolean).join(' · ')}
              </Text>
              {levels.map(({ title, text: description }, index) => (
                <Hint key={index}>
                  {title || 'New criterion'}: {description}
                </Hint>
              ))}
            </Stack>
          ))}
        </Disclosure>
      )}
    </Stack>
  )
}
