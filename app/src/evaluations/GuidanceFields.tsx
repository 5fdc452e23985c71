import { LIMITS, type periodInput } from '@classround/core'
import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import type { z } from 'zod'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Hint } from '../ui/Text'
import { FormField } from '../ui/TextField'

const RULES = [
  { value: 'optional', label: 'Optional', hint: 'Students may add a comment to each rating.' },
  { value: 'required', label: 'Required', hint: 'Students must write a comment with each rating.' },
  { value: 'off', label: 'Scores only', hint: 'Comments are off: the form has no box for them.' },
]

/** What a period tells its students, and whether it asks them to write. */
export function GuidanceFields({
  control,
}: {
  control: Control<z.input<typeof periodInput>, unknown, z.output<typeof periodInput>>
}): ReactNode {
  const { value, onChange } = useController({ control, name: 'comments' }).field
  return (
    <>
      <Card title="Comments">
        <Choices label="Comments" options={RULES} value={value} onChange={onChange} />
        <Hint>{RULES.find((rule) => rule.value === value)?.hint}</Hint>
      </Card>
      <Card>
        <FormField
          control={control}
          name="instructions"
          label="Instructions (optional)"
          placeholder="e.g. Think about the last two weeks only."
          hint="Students see these on their form."
          limit={LIMITS.instructions}
          multiline
        />
      </Card>
    </>
  )
}
