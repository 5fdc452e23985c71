import { teamsOf, type Report } from '@classround/core'
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { MARKS_FOLLOW } from '../results/teamWording'
import { FormPage } from '../ui/FormPage'
import { Notice } from '../ui/Notice'
import type { Wiring } from './MarkField'
import { MarkSettings } from './MarkSettings'
import { marksForm, teamField, type Field } from './marksForm'
import { TeamMarkCard } from './TeamMarkCard'
import { useMarksEditor } from './useMarksEditor'

/** A setting changes every mark. The teams that can be seen beside it are drawn before the rest. */
const NEAR_SETTINGS = 3

export function MarksEditor({ report }: { report: Report }): ReactNode {
  const { typed, restored, type, write, save } = useMarksEditor(report)
  const teams = useMemo(() => teamsOf(report.rows), [report.rows])
  const lagging = {
    ...typed,
    outOf: useDeferredValue(typed.outOf),
    peerWeight: useDeferredValue(typed.peerWeight),
  }

  const [inputs] = useState(() => new Map<Field, { focus(): void } | null>())
  const wiring = useMemo((): Wiring => {
    const order: Field[] = [
      'outOf',
      'peerWeight',
      ...teams.flatMap(({ name }) => (name === null ? [] : teamField(name))),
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
  }, [teams, inputs, type])

  function submit(): void {
    const [wrong] = Object.keys(marksForm(report, typed).errors) as Field[]
    if (wrong) wiring.focus(wrong)
    else save()
  }

  return (
    <FormPage label="Save marks" write={write} onPress={submit}>
      {restored && <Notice text="Marks that you had not saved are back. Save to keep them." />}
      {!report.period.revealed && <Notice text={`You can enter marks now. ${MARKS_FOLLOW}`} />}
      <MarkSettings
        saved={report.marks}
        outOf={typed.outOf}
        peerWeight={typed.peerWeight}
        wiring={wiring}
      />
      <View style={styles.teams}>
        {teams.map((team, index) => (
          <TeamMarkCard
            key={team.name ?? ''}
            {...{ report, team, wiring }}
            typed={index < NEAR_SETTINGS ? typed : lagging}
          />
        ))}
      </View>
    </FormPage>
  )
}

const styles = StyleSheet.create({
  // As flex items, a browser would lay out every team again at each keystroke.
  teams: { display: (Platform.OS === 'web' ? 'block' : 'flex') as 'flex' },
})
