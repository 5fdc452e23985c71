import type { studentInput } from '@classround/core'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { Card } from '../ui/Card'
import { FormField } from '../ui/TextField'

interface StudentFieldsProps {
  control: Control<z.input<typeof studentInput>, unknown, z.output<typeof studentInput>>
  onSubmit: () => void
}

export function StudentFields({ control, onSubmit }: StudentFieldsProps): ReactNode {
  const shared = { control, onSubmitEditing: onSubmit, autoCorrect: false, blurOnSubmit: false }
  return (
    <Card>
      <FormField
        {...shared}
        name="displayName"
        label="Student's name"
        autoCapitalize="words"
        autoFocus
      />
      <FormField
        {...shared}
        name="externalId"
        label="Student ID (optional)"
        autoCapitalize="none"
        hint="Your gradebook matches exported marks by this."
      />
    </Card>
  )
}
