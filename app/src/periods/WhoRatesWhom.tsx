import { MIN_EVALUATORS, plural } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Pill } from '../ui/Pill'
import { TextField, type TextFieldProps } from '../ui/TextField'
import { SUGGESTED_PEERS, suggestsFewer, workloadText } from './workload'

const MODES = [
  { value: false, label: 'Everyone' },
  { value: true, label: 'A few classmates' },
]

interface WhoRatesWhomProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  students: number
  allowSelf: boolean | undefined
  /** Null for everyone, and 0 while the number is being retyped. */
  value: number | null | undefined
  onChange: (value: number | null) => void
}

export function WhoRatesWhom({
  students,
  allowSelf,
  value,
  onChange,
  ...field
}: WhoRatesWhomProps): ReactNode {
  const few = typeof value === 'number'
  const suggested = Math.max(MIN_EVALUATORS, Math.min(SUGGESTED_PEERS, students - 1))
  return (
    <Card
      title="Each student rates"
      aside={students > 1 && <Pill label={workloadText(students, value, allowSelf)} />}
    >
      <Choices
        label="Each student rates"
        options={MODES}
        value={few}
        onChange={(chosen) => onChange(chosen ? (value ?? suggested) : null)}
      />
      {few && (
        <TextField
          {...field}
          label="How many classmates"
          inputMode="numeric"
          selectTextOnFocus
          value={String(value || '')}
          onChangeText={(text) => /^\d{0,3}$/.test(text) && onChange(Number(text))}
          hint="Drawn at random at Start, so that everyone also receives that many."
        />
      )}
      {!few && suggestsFewer(students) && (
        <Notice
          icon="bulb-outline"
          text={`With ${plural(students, 'student')}, ${SUGGESTED_PEERS} classmates each is plenty.`}
          action={{ label: `Use ${SUGGESTED_PEERS}`, onPress: () => onChange(SUGGESTED_PEERS) }}
        />
      )}
    </Card>
  )
}
