import { teamsOf, type Report } from '@classround/core'
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { MARK_RULE, MARKS_FOLLOW } from '../results/teamWording'
import { Card } from '../ui/Card'
import { FormPage } from '../ui/FormPage'
import { Notice } from '../ui/Notice'
import { Line, Stack } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { MarkField, type Wiring } from './MarkField'
import { marksForm, teamField, type Field } from './marksForm'
import { teamEntries } from './teamEntries'
import { TeamMarkCard } from './TeamMarkCard'
import { useMarksEditor } from './useMarksEditor'

const SETTINGS = [
  ['outOf', 'Out of'],
  ['peerWeight', 'Peer weighting (%)'],
] as const

/** A setting changes every mark. The teams that can be seen beside it are drawn before the rest. */
const NEAR_SETTINGS = 3

export function MarksEditor({ report }: { report: Report }): ReactNode {
  const { typed, restored, type, write, save } = useMarksEditor(report)
  const form = marksForm(report, typed)
  const near = teamEntries(report, form)
  const late = {
    outOf: useDeferredValue(typed.outOf),
    peerWeight: useDeferredValue(typed.peerWeight),
  }
  const far = SETTINGS.every(([field]) => late[field] === typed[field])
    ? near
    : teamEntries(report, marksForm(report, { ...typed, ...late }))

  const [inputs] = useState(() => new Map<Field, { focus(): void } | null>())
  const wiring = useMemo((): Wiring => {
    const order = [
      ...SETTINGS.map(([field]) => field),
      ...teamsOf(report.rows).flatMap(({ name }) => (name === null ? [] : teamField(name))),
    ]
    const focus: Wiring['focus'] = (field) => inputs.get(field)?.focus()
    return {
      type,
      focus,
      register: (field, input) => void inputs.set(field, input),
      next(field) {
        const following = order.includes(field) && order[order.indexOf(field) + 1]
        if (following) focus(following)
        else Keyboard.dismiss()
      },
    }
  }, [report.rows, inputs, type])

  function submit(): void {
    const [wrong] = Object.keys(form.errors) as Field[]
    if (wrong) wiring.focus(wrong)
    else save()
  }

  return (
    <FormPage label="Save marks" write={write} onPress={submit}>
      {restored && <Notice text="Marks that you had not saved are back. Save to keep them." />}
      {!report.period.revealed && <Notice text={`You can enter marks now. ${MARKS_FOLLOW}`} />}
      <Card>
        <Line wrap gap="md" style={styles.settings}>
          {SETTINGS.map(([field, label]) => (
            <Stack key={field} style={styles[field]}>
              <MarkField
                label={label}
                entry={{ field, text: form.text(field), error: form.errors[field] }}
                wiring={wiring}
              />
            </Stack>
          ))}
        </Line>
        <Hint>{MARK_RULE} Tap a student to give them a mark of their own.</Hint>
      </Card>
      {near.map((team, index) => (
        <TeamMarkCard
          key={team.entry?.field ?? ''}
          team={index < NEAR_SETTINGS ? team : far[index]!}
          wiring={wiring}
        />
      ))}
    </FormPage>
  )
}

const styles = StyleSheet.create({
  settings: { alignItems: 'flex-start' },
  outOf: { flexGrow: 1, flexBasis: 90, minWidth: 0 },
  peerWeight: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
})
