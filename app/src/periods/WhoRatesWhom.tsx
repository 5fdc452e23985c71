import { MIN_EVALUATORS, plural, type PeriodMode, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { activeOf } from '../teams/grouping'
import { TeamReadiness } from '../teams/TeamReadiness'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Pill } from '../ui/Pill'
import { TextField, type TextFieldProps } from '../ui/TextField'
import { useRoomy } from '../ui/useRoomy'
import { SUGGESTED_PEERS, suggestsFewer, teamWorkloadText, workloadText } from './workload'

const CHOICES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'few', label: 'A few classmates' },
  { value: 'teams', label: 'Own team' },
  { value: 'presentations', label: 'Presenters' },
] as const
type Who = (typeof CHOICES)[number]['value']

interface WhoRatesWhomProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  classId: string
  roster: Student[]
  allowSelf: boolean | undefined
  mode: PeriodMode | undefined
  onMode: (mode: PeriodMode) => void
  /** How many classmates: null for everyone, and 0 while the number is being retyped. */
  value: number | null | undefined
  onChange: (value: number | null) => void
  /** Shown when "Presenters" is chosen. */
  presenters: ReactNode
}

export function WhoRatesWhom({
  classId,
  roster,
  allowSelf,
  mode,
  onMode,
  value,
  onChange,
  presenters,
  ...field
}: WhoRatesWhomProps): ReactNode {
  const students = activeOf(roster).length
  const who: Who = mode && mode !== 'class' ? mode : typeof value === 'number' ? 'few' : 'everyone'
  const suggested = Math.max(MIN_EVALUATORS, Math.min(SUGGESTED_PEERS, students - 1))
  const workload =
    who === 'teams'
      ? teamWorkloadText(roster, allowSelf)
      : who !== 'presentations' && students > 1 && workloadText(students, value, allowSelf)
  function choose(chosen: Who): void {
    onMode(chosen === 'everyone' || chosen === 'few' ? 'class' : chosen)
    onChange(chosen === 'few' ? (value ?? suggested) : null)
  }
  return (
    <Card title="Each student rates" aside={workload && <Pill label={workload} />}>
      <Choices
        label="Each student rates"
        options={CHOICES}
        maxPerRow={useRoomy() ? CHOICES.length : 2}
        value={who}
        onChange={choose}
      />
      {who === 'few' && (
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
      {who === 'everyone' && suggestsFewer(students) && (
        <Notice
          icon="bulb-outline"
          text={`With ${plural(students, 'student')}, ${SUGGESTED_PEERS} classmates each is plenty.`}
          action={{ label: `Use ${SUGGESTED_PEERS}`, onPress: () => onChange(SUGGESTED_PEERS) }}
        />
      )}
      {who === 'teams' && <TeamReadiness {...{ classId, roster }} />}
      {who === 'presentations' && presenters}
    </Card>
  )
}
